import { formatRate } from '@family/core';
import { setImmediate as nextTurn } from 'node:timers/promises';
import type { Words } from '../../platform/words';
import type { Settings } from '../../services';
import { newPaper, type Column, type Paper } from './paper';
import type { Statement } from './read-statement';
import { lineOf, tallyRelatives, type Line } from './statement-lines';

const lineColumns: Column[] = [
  { share: 13 },
  { share: 53 },
  { share: 17, align: 'right' },
  { share: 17, align: 'right' },
];
const relativeColumns: Column[] = [
  { share: 40 },
  { share: 20, align: 'right' },
  { share: 20, align: 'right' },
  { share: 20, align: 'right' },
];

/** In points: the longest name and note that a line can have. */
const TALLEST_LINE = 110;

export async function* statementPdf(statement: Statement, words: Words, settings: Settings) {
  const { t, money, day, language } = words;
  const period = day(statement.firstDay, {
    year: 'numeric',
    ...(!statement.isYear && { month: 'long' }),
  });
  const title = t('statement.titleFor', { period });
  const paper = newPaper({ title, language, dated: statement.dated });
  const writeHeadings = () =>
    paper.row(
      lineColumns,
      (['date', 'counterparty', 'amount', 'balance'] as const).map((key) =>
        t(`statement.columns.${key}`),
      ),
      'small',
    );

  paper.write('strong', settings.providerName);
  paper.write('title', title);
  paper.write('strong', statement.holder);
  paper.write(
    'small',
    t('statement.covers', {
      from: day(statement.firstDay),
      to: day(statement.lastDay),
      zone: statement.timeZone.replaceAll('_', ' '),
    }),
  );
  if (statement.isOpen) paper.write('small', t('statement.stillOpen'));
  paper.skip();
  paper.fact(t('statement.opening'), money(statement.openingCents));
  paper.fact(t('statement.closing'), money(statement.closingCents), 'heading');
  if (!statement.isYear) paper.fact(t('statement.monthFees'), money(statement.feeCents));
  paper.fact(t('statement.yearFees'), money(statement.yearFeeCents));
  paper.write('small', t('statement.whereToAsk', settings));
  paper.skip();
  writeHeadings();

  const relatives = tallyRelatives(statement);
  for await (const page of statement.pages) {
    for (const entry of page) {
      if (!paper.hasRoomFor(TALLEST_LINE)) {
        paper.newPage();
        writeHeadings();
        yield paper.take();
      }
      const line = lineOf(entry, statement.timeZone, words);
      relatives.count(entry, line);
      writeLine(paper, line, words);
      // Setting type is slow, and a card may be waiting at a till.
      await nextTurn();
    }
  }

  if (statement.isYear) writeRelatives(paper, relatives.totals(), words);
  yield* paper.finish();
}

function writeLine(paper: Paper, line: Line, { t, money, day, locale }: Words) {
  const { original, rate } = line;
  const exchange =
    original &&
    rate &&
    t('statement.atRate', {
      amount: money(original.minor, original.currency),
      rate: formatRate(rate, locale),
    });
  const details = [line.type, exchange, line.member, line.reference, line.note]
    .filter(Boolean)
    .join(' · ');
  paper.row(lineColumns, [
    day(line.day, { month: 'short', day: 'numeric' }),
    [line.counterparty || line.type, details],
    money(line.amountCents),
    money(line.balanceCents),
  ]);
}

function writeRelatives(
  paper: Paper,
  totals: ReturnType<ReturnType<typeof tallyRelatives>['totals']>,
  { t, money }: Words,
) {
  if (totals.length === 0) return;
  paper.newPage();
  paper.write('heading', t('statement.toEachRelative'));
  paper.row(
    relativeColumns,
    ['', t('statement.columns.byCard'), t('statement.columns.byTransfer'), t('send.figures.total')],
    'small',
  );
  for (const { name, cardCents, transferCents } of totals) {
    if (!paper.hasRoomFor(TALLEST_LINE)) paper.newPage();
    paper.row(relativeColumns, [
      name,
      money(cardCents),
      money(transferCents),
      money(cardCents + transferCents),
    ]);
  }
}
