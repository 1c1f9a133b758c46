import type { TFunction } from 'i18next';
import type { YearSummary } from '../contract/documents';

type Named = YearSummary['payers'];

export const totalOf = (lines: Named) => lines.reduce((total, { cents }) => total + cents, 0);

/** A year's summary as titled lists, for its screen and its PDF. A list longer than `most` ends with one line for the rest. */
export function sectionsOfYear(t: TFunction, year: YearSummary, most = Infinity) {
  const people = (list: Named, unknown: string) => {
    const [shown, rest] =
      list.length > most ? [list.slice(0, most - 1), list.slice(most - 1)] : [list, []];
    return [
      ...shown.map(({ name, cents }) => ({ name: name || unknown, cents })),
      { name: t('year.rest', { number: rest.length }), cents: totalOf(rest) },
    ];
  };
  const lines = {
    income: [
      ...people(year.payers, t('activity.unknownSender')),
      { name: t('rewards.title'), cents: year.rewardCents },
    ],
    otherIn: [
      { name: t('year.added'), cents: year.addedCents },
      { name: t('year.credits'), cents: year.otherCents },
    ],
    relatives: people(year.relatives, t('activity.formerMember')),
    otherOut: [
      ...people(year.others, t('transfer.recipient')),
      { name: t('year.ownCard'), cents: year.ownCardCents },
      { name: t('year.fees'), cents: year.feeCents },
      { name: t('year.saved'), cents: year.savedCents },
    ],
  };
  return (['income', 'otherIn', 'relatives', 'otherOut'] as const)
    .map((key) => ({
      key,
      title: t(`year.sections.${key}`),
      cents: totalOf(lines[key]),
      lines: lines[key].filter(({ cents }) => cents !== 0),
    }))
    .filter((section) => section.lines.length > 0);
}
