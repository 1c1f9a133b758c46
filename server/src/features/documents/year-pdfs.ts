import {
  monthsThrough,
  normalizeForSearch,
  plusMonths,
  refuse,
  searchWords,
  sectionsOfYear,
  type YearRequest,
} from '@family/core';
import { startOf } from '../../platform/days';
import { fileReply } from '../../platform/file-reply';
import { wordsForDevice } from '../../platform/words';
import type { Actor, Services } from '../../services';
import { totalsByRelative } from '../activity/totals';
import { limitRate } from '../sign-in/limit-rate';
import { createPdfWriter, type Column } from './pdf-writer';
import { readYearStatement, summarizeYear } from './read-year';

/** With this many names in each list, and names this long, the summary fits on one page. */
const MOST_NAMES = 4;
const NAME_LENGTH = 60;

const summaryColumns: Column[] = [{ share: 78 }, { share: 22, align: 'right' }];
const monthColumns: Column[] = [
  { share: 40 },
  { share: 20, align: 'right' },
  { share: 20, align: 'right' },
  { share: 20, align: 'right' },
];

async function startPage(
  services: Services,
  actor: Actor,
  request: YearRequest,
  titleKey: 'year.summaryOf' | 'year.supportIn',
) {
  const { db, clock, settings } = services;
  const statement = await readYearStatement(db, actor, request, clock.now());
  await limitRate(services, 'documentsPerUser', actor.userId);
  const words = await wordsForDevice(db, actor);
  const { t, day, language } = words;

  const title = t(titleKey, { year: request.year });
  const pdf = createPdfWriter({ title, language, dated: statement.dated });
  pdf.write('strong', settings.providerName);
  pdf.write('title', title);
  pdf.write(
    'strong',
    `${statement.holder} · ${t('statement.account', { last4: statement.last4 })}`,
  );
  pdf.write(
    'small',
    t('statement.covers', {
      from: day(statement.firstDay),
      to: day(statement.lastDay),
      zone: statement.timeZone.replaceAll('_', ' '),
    }),
  );
  return { statement, words, pdf };
}

export async function getYearSummary(services: Services, actor: Actor, request: YearRequest) {
  const {
    statement,
    words: { t, money },
    pdf,
  } = await startPage(services, actor, request, 'year.summaryOf');
  const summary = await summarizeYear(services.db, statement, actor);

  pdf.row(summaryColumns, [t('statement.opening'), money(summary.openingCents)], 'strong');
  for (const { title, cents, lines } of sectionsOfYear(t, summary, MOST_NAMES)) {
    pdf.row(summaryColumns, [title, money(cents)], 'heading');
    for (const line of lines)
      pdf.row(summaryColumns, [line.name.slice(0, NAME_LENGTH), money(line.cents)]);
  }
  pdf.row(summaryColumns, [t('statement.closing'), money(summary.closingCents)], 'strong');
  return fileReply(actor, {
    name: `summary-${request.year}.pdf`,
    type: 'application/pdf',
    content: pdf.finish(),
  });
}

export async function getSupportRecord(
  services: Services,
  actor: Actor,
  request: YearRequest & { name: string },
) {
  const {
    statement,
    words: { t, money, day },
    pdf,
  } = await startPage(services, actor, request, 'year.supportIn');
  const { scope, timeZone } = statement;
  const isHers = ({ name }: { name: string }) =>
    normalizeForSearch(name) === normalizeForSearch(request.name);
  const { name } = statement.relatives.find(isHers) ?? refuse('not_found');
  const cellsOf = ({ cardCents = 0, transferCents = 0 }) => [
    money(cardCents),
    money(transferCents),
    money(cardCents + transferCents),
  ];

  pdf.skip();
  pdf.write('heading', name);
  pdf.write('body', t('year.supportText', { name }));
  pdf.skip();
  pdf.row(
    monthColumns,
    ['', t('statement.columns.byCard'), t('statement.columns.byTransfer'), t('send.figures.total')],
    'small',
  );
  const year = { cardCents: 0, transferCents: 0 };
  for (const month of monthsThrough(`${request.year}-01`, statement.lastDay.slice(0, 7))) {
    const during = {
      from: startOf(`${month}-01`, timeZone),
      before: startOf(`${plusMonths(month, 1)}-01`, timeZone),
    };
    const hers = (await totalsByRelative(services.db, { ...scope, ...during })).find(isHers);
    year.cardCents += hers?.cardCents ?? 0;
    year.transferCents += hers?.transferCents ?? 0;
    pdf.row(monthColumns, [day(`${month}-01`, { month: 'long' }), ...cellsOf(hers ?? {})]);
  }
  pdf.row(monthColumns, [t('send.figures.total'), ...cellsOf(year)], 'heading');
  pdf.skip();
  pdf.write('small', t('statement.whereToAsk', services.settings));
  return fileReply(actor, {
    name: `${['support', request.year, ...searchWords(request.name).filter((word) => /^\w+$/.test(word))].join('-')}.pdf`,
    type: 'application/pdf',
    content: pdf.finish(),
  });
}
