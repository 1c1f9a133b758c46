import { decimalsOf, fixedRateOf, internalCounterpartyName, rateBetween } from '@family/core';
import { dayOf } from '../../platform/days';
import type { Words } from '../../platform/words';
import type { StatementRow } from './read-statement';

/** Turns a row into the text of a statement line, for both the PDF and the CSV. */
export function lineOf(row: StatementRow, timeZone: string, { t, day }: Words) {
  const { amountCents, balanceCents, originalMinor, originalCurrency, originalAt, rail, type } =
    row;
  const original =
    originalMinor !== null && originalCurrency
      ? { minor: originalMinor, currency: originalCurrency }
      : null;
  const isChange = type === 'card' && originalAt !== null;
  const kind = isChange
    ? t('activity.changeTo', {
        day: day(dayOf(originalAt, timeZone), { month: 'short', day: 'numeric' }),
      })
    : t(rail === 'correction' ? 'activity.correction' : `statement.types.${type}`);
  const ours = internalCounterpartyName(t, row);
  // A fixed rate is shown as it is, whatever was lost in rounding down to cents.
  const knownRate = (original && fixedRateOf(original.currency)) ?? row.rate;
  const isBankRail =
    rail !== 'card' &&
    rail !== 'jar' &&
    rail !== 'rewards' &&
    rail !== 'remainder' &&
    rail !== 'support' &&
    rail !== 'correction';
  return {
    day: dayOf(row.occurredAt, timeZone),
    type: isBankRail ? `${kind} (${t(`rails.${rail}`)})` : kind,
    counterparty: ours
      ? [ours, row.originalCounterparty].filter(Boolean).join(' · ')
      : row.counterparty,
    member: row.legalName ?? t('activity.formerMember'),
    reference: row.reference,
    /** Whether the notice about errors in electronic transfers covers it. */
    isTransfer: isBankRail || rail === 'card',
    note: row.memo ?? '',
    original,
    rate:
      original &&
      (knownRate ??
        rateBetween(Math.abs(amountCents), original.minor, decimalsOf(original.currency))),
    amountCents,
    balanceCents,
  };
}

export type Line = ReturnType<typeof lineOf>;
