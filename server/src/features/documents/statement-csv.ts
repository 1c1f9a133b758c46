import { formatFigure, formatRate } from '@family/core';
import { stringify } from 'csv-stringify/sync';
import type { Words } from '../../platform/words';
import type { Actor } from '../../services';
import type { Statement } from './read-statement';
import { lineOf } from './statement-lines';

const columns = [
  'date',
  'type',
  'counterparty',
  'member',
  'reference',
  'note',
  'originalAmount',
  'originalCurrency',
  'rate',
  'amount',
  'balance',
] as const;
const yearColumns = [...columns, 'byCard', 'byTransfer'] as const;

/** Text cells are escaped so spreadsheets cannot run them. Amounts are not, to keep a minus. */
type CsvRow = Partial<Record<(typeof yearColumns)[number], string | { figure: string } | null>>;

/**
 * Writes a statement as CSV, with the reader's decimal mark so that their spreadsheet sees numbers.
 * Unlike the PDF, which is meant for sharing, it includes the reader's own private notes.
 */
export async function* statementCsv(statement: Statement, words: Words, reader: Actor) {
  const { t, locale } = words;
  const keys = statement.isYear ? yearColumns : columns;
  const figure = (minor: number, currency = 'USD') => ({
    figure: (minor < 0 ? '-' : '') + formatFigure(Math.abs(minor), { currency, locale }),
  });
  const csv = (rows: CsvRow[], bom = false) =>
    stringify(rows, {
      bom,
      columns: keys,
      delimiter: figure(0).figure.includes(',') ? ';' : ',',
      record_delimiter: 'windows',
      escape_formulas: true,
      cast: { object: (cell) => ({ value: String(cell.figure), escape_formulas: false }) },
    });

  yield csv(
    [
      Object.fromEntries(keys.map((key) => [key, t(`statement.columns.${key}`)])),
      {
        date: statement.firstDay,
        type: t('statement.opening'),
        balance: figure(statement.openingCents),
      },
    ],
    true,
  );

  for await (const page of statement.pages) {
    yield csv(
      page.map((row) => {
        const line = lineOf(row, statement.timeZone, words);
        const { original, rate } = line;

        return {
          ...line,
          date: line.day,
          note: (row.senderId === reader.userId && row.note) || line.note,
          originalAmount: original && figure(original.minor, original.currency),
          originalCurrency: original?.currency,
          rate: rate && { figure: formatRate(rate, locale) },
          amount: figure(line.amountCents),
          balance: figure(line.balanceCents),
        };
      }),
    );
  }

  yield csv([
    {
      date: statement.lastDay,
      type: t('statement.closing'),
      balance: figure(statement.closingCents),
    },
  ]);
  if (statement.closingSavedCents)
    yield csv([
      {
        date: statement.lastDay,
        type: t('statement.closingSaved'),
        balance: figure(statement.closingSavedCents),
      },
    ]);
  if (!statement.isYear) return;
  yield csv(
    statement.relatives.map(({ name, cardCents, transferCents }) => ({
      type: t('statement.toEachRelative'),
      counterparty: name || t('activity.formerMember'),
      byCard: figure(cardCents),
      byTransfer: figure(transferCents),
    })),
  );
}
