import { formatRate } from '@family/core';
import { setImmediate as nextTurn } from 'node:timers/promises';
import type { Words } from '../../platform/words';
import type { Services } from '../../services';
import { createPdfWriter, type Cell, type Column } from './pdf-writer';
import type { Statement } from './read-statement';
import { lineOf, type Line } from './statement-lines';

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

export async function* statementPdf(
  statement: Statement & { issuedOn?: string },
  words: Words,
  { settings, payments: { disclosures } }: Services,
) {
  const { t, money, day, language } = words;
  const period = day(statement.firstDay, {
    year: 'numeric',
    ...(!statement.isYear && { month: 'long' }),
  });
  const title = t('statement.titleFor', { period });
  const pdf = createPdfWriter({ title, language, dated: statement.dated });
  const headings = (columns: Column[], cells: Cell[]) => pdf.row(columns, cells, 'small');
  const lineHeadings = (['date', 'counterparty', 'amount', 'balance'] as const).map((key) =>
    t(`statement.columns.${key}`),
  );
  let pageNumber = 1;
  function turnPage() {
    pageNumber += 1;
    pdf.newPage();
    pdf.fact(title, String(pageNumber), 'strong');
  }

  pdf.write('strong', settings.providerName);
  pdf.write('title', title);
  pdf.write('strong', statement.holder);
  pdf.write('small', t('statement.account', { last4: statement.last4 }));
  if (statement.issuedOn)
    pdf.write('small', t('statement.issuedOn', { day: day(statement.issuedOn) }));
  pdf.write(
    'small',
    t('statement.covers', {
      from: day(statement.firstDay),
      to: day(statement.lastDay),
      zone: statement.timeZone.replaceAll('_', ' '),
    }),
  );
  if (statement.isOpen) pdf.write('small', t('statement.stillOpen'));
  pdf.skip();
  pdf.fact(t('statement.opening'), money(statement.openingCents));
  pdf.fact(t('statement.closing'), money(statement.closingCents), 'heading');
  if (statement.openingSavedCents || statement.closingSavedCents) {
    pdf.fact(t('statement.openingSaved'), money(statement.openingSavedCents));
    pdf.fact(t('statement.closingSaved'), money(statement.closingSavedCents));
  }
  if (!statement.isYear) pdf.fact(t('statement.monthFees'), money(statement.feeCents));
  pdf.fact(t('statement.yearFees'), money(statement.yearFeeCents));
  pdf.write('small', t('statement.whereToAsk', settings));
  pdf.write(
    'small',
    `* ${t('statement.errorNotice', { phone: disclosures.phone, address: disclosures.address })}`,
  );
  pdf.write('small', disclosures.accountNotice);
  pdf.skip();
  headings(lineColumns, lineHeadings);

  for await (const page of statement.pages) {
    for (const row of page) {
      const line = lineOf(row, statement.timeZone, words);
      const cells = cellsOf(line, words);
      if (!pdf.hasRoomFor(lineColumns, cells)) {
        turnPage();
        headings(lineColumns, lineHeadings);
      }

      pdf.row(lineColumns, cells);
      // Yield to the event loop, because PDF layout is slow and a card decision may be waiting.
      await nextTurn();
    }
    yield pdf.take();
  }

  for (const [index, { name, cardCents, transferCents }] of statement.relatives.entries()) {
    const cells = [
      name || t('activity.formerMember'),
      money(cardCents),
      money(transferCents),
      money(cardCents + transferCents),
    ];
    if (index === 0 || !pdf.hasRoomFor(relativeColumns, cells)) {
      turnPage();
      pdf.skip();
      pdf.write('heading', t('statement.toEachPerson'));
      headings(relativeColumns, [
        '',
        t('statement.columns.byCard'),
        t('statement.columns.byTransfer'),
        t('send.figures.total'),
      ]);
    }
    pdf.row(relativeColumns, cells);
  }
  yield* pdf.finish();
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
    [
      day(line.day, { month: 'short', day: 'numeric' }),
      line.isTransfer ? `${line.reference} *` : line.reference,
    ],
    [line.counterparty || line.type, `${details}\n${line.note}`],
    money(line.amountCents),
    money(line.balanceCents),
  ];
}
