import { formatRate } from '@family/core';
import { setImmediate as nextTurn } from 'node:timers/promises';
import type { Words } from '../../platform/words';
import type { Settings } from '../../services';
import { newPaper, type Cell, type Column } from './paper';
import type { Statement } from './read-statement';
import { lineOf, tallyRelatives, type Line } from './statement-lines';

const lineColumns: Column[] = [
  { share: 15 },
  { share: 53 },
  { share: 16, align: 'right' },
  { share: 16, align: 'right' },
];
const relativeColumns: Column[] = [
  { share: 40 },
  { share: 20, align: 'right' },
  { share: 20, align: 'right' },
  { share: 20, align: 'right' },
];

export async function* statementPdf(statement: Statement, words: Words, settings: Settings) {
  const { t, money, day, language } = words;
  const period = day(statement.firstDay, {
    year: 'numeric',
    ...(!statement.isYear && { month: 'long' }),
  });
  const title = t('statement.titleFor', { period });
  const paper = newPaper({ title, language, dated: statement.dated, mayBeLong: true });
  const headings = (columns: Column[], cells: Cell[]) => paper.row(columns, cells, 'small');
  const lineHeadings = (['date', 'counterparty', 'amount', 'balance'] as const).map((key) =>
    t(`statement.columns.${key}`),
  );
  let pageNumber = 1;
  function turnPage() {
    pageNumber += 1;
    paper.newPage();
    paper.fact(title, String(pageNumber), 'strong');
  }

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
  headings(lineColumns, lineHeadings);

  const relatives = tallyRelatives(statement);
  for await (const page of statement.pages) {
    for (const row of page) {
      const line = lineOf(row, statement.timeZone, words);
      const cells = cellsOf(line, words);
      if (!paper.hasRoomFor(lineColumns, cells)) {
        turnPage();
        headings(lineColumns, lineHeadings);
        yield paper.take();
      }
      relatives.count(row, line);
      paper.row(lineColumns, cells);
      // Yield to the event loop, because PDF layout is slow and a card decision may be waiting.
      await nextTurn();
    }
  }

  const totals = statement.isYear ? relatives.totals() : [];
  for (const [place, { name, cardCents, transferCents }] of totals.entries()) {
    const cells = [name, money(cardCents), money(transferCents), money(cardCents + transferCents)];
    if (place === 0 || !paper.hasRoomFor(relativeColumns, cells)) {
      turnPage();
      paper.skip();
      paper.write('heading', t('statement.toEachRelative'));
      headings(relativeColumns, [
        '',
        t('statement.columns.byCard'),
        t('statement.columns.byTransfer'),
        t('send.figures.total'),
      ]);
    }
    paper.row(relativeColumns, cells);
  }
  yield* paper.finish();
}

function cellsOf(line: Line, { t, money, day, locale }: Words): Cell[] {
  const { original, rate } = line;
  const exchange =
    original &&
    rate &&
    t('statement.atRate', {
      amount: money(original.minor, original.currency),
      rate: formatRate(rate, locale),
    });
  const details = [line.type, exchange, line.member].filter(Boolean).join(' · ');
  return [
    [day(line.day, { month: 'short', day: 'numeric' }), line.reference],
    [line.counterparty || line.type, `${details}\n${line.note}`],
    money(line.amountCents),
    money(line.balanceCents),
  ];
}
