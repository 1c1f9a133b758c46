import { formatRate } from '@family/core';
import type { Words } from '../../platform/words';
import { csvWriter } from './csv-writer';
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
const yearColumns = ['byCard', 'byTransfer'] as const;
const depositColumns = ['payerName', 'memo'] as const;

/** Writes a statement as CSV. Unlike the PDF, which is meant for sharing, it includes the reader's own notes and names for payers. */
export async function* statementCsv(statement: Statement, words: Words) {
  const { t, locale } = words;
  const keys = [...columns, ...(statement.isYear ? yearColumns : []), ...depositColumns];
  const { figure, csv } = csvWriter(keys, locale);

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
          note: row.note ?? line.note,
          payerName: row.payerName,
          memo: row.memo,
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
      type: t('statement.toEachPerson'),
      counterparty: name || t('activity.formerMember'),
      byCard: figure(cardCents),
      byTransfer: figure(transferCents),
    })),
  );
}
