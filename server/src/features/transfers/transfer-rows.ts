import { noDestination, reversedTransferStates, type Transfer } from '@family/core';
import { sql, type InferResult } from 'kysely';
import { lockAccount, type Locked } from '../../ledger/locks';
import type { Database, Tx } from '../../platform/database';
import { prepared } from '../../platform/prepared';
import { noteOn } from '../activity/notes';
import { dateAvailable, givenUpAt, leavesAt } from './arrival';

const withQuotes = (db: Database) =>
  db.selectFrom('transfers').innerJoin('quotes', 'quotes.id', 'quoteId');

export const unrefundedTransfersOf = (db: Database, userId: string) =>
  withQuotes(db)
    .where('transfers.userId', '=', userId)
    .where('state', 'not in', reversedTransferStates);

export const transferRows = (db: Database) =>
  withQuotes(db)
    .selectAll('transfers')
    .select([
      'sourceCents',
      'targetCurrency',
      'targetMinor',
      'rate',
      'feeCents',
      'rail',
      'typedSide',
      'closing',
      'purpose',
      'nameAccepted',
      'partnerFeeCents',
      noteOn('transfers.id', sql.ref('transfers.userId')),
      sql<boolean>`exists (
        select from challenges where challenges.id = transfers.id and challenges.user_id <> transfers.user_id
      )`.as('awaitsOwnersCode'),
    ]);

export const transferById = (db: Database, id: string) =>
  transferRows(db).where('transfers.id', '=', id).modifyEnd(prepared);

export type TransferRow = InferResult<ReturnType<typeof transferById>>[number];

export async function lockTransfer(
  tx: Tx,
  { id, accountId }: Pick<TransferRow, 'id' | 'accountId'>,
): Promise<Locked<TransferRow>> {
  const account = await lockAccount(tx, accountId);
  return { ...(await transferById(tx, id).executeTakeFirstOrThrow()), account };
}

export const showTransfer = (row: TransferRow): Transfer => ({
  ...row,
  recipient: { ...noDestination, ...row.recipient },
  trackingExpiresAt: row.trackingExpiresAt?.toISOString() ?? null,
  deliveredAfterRefund: Boolean(row.latePayoutCents),
  dateAvailable: dateAvailable(row),
  heldByUsUntil:
    row.state === 'pending' && row.delayed && (row.unfunded || !row.dispatchedAt)
      ? givenUpAt(row).toISOString()
      : null,
  leavesAt: leavesAt(row).toISOString(),
  createdAt: row.createdAt.toISOString(),
  updatedAt: row.updatedAt.toISOString(),
});
