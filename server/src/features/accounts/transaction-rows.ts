import { institutionOf, type Transaction } from '@family/core';
import type { InferResult } from 'kysely';
import type { Database } from '../../platform/database';

/** Transactions, each with the transfer behind it if there is one. */
export const transactionRows = (db: Database) =>
  db
    .selectFrom('transactions as row')
    .leftJoin('transfers', 'transfers.id', 'row.refId')
    .selectAll('row')
    .select(['transfers.state as transferState', 'transfers.recipient']);

type TransactionRow = InferResult<ReturnType<typeof transactionRows>>[number];

export function showTransaction({ transferState, recipient, ...row }: TransactionRow): Transaction {
  return {
    ...row,
    occurredAt: row.occurredAt.toISOString(),
    transfer: transferState &&
      recipient && {
        state: transferState,
        nickname: recipient.nickname,
        institution: institutionOf(recipient) ?? null,
      },
  };
}
