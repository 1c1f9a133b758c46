import { chargedCents, countedCents } from '@family/core';
import type { InferResult, Updateable } from 'kysely';
import { lockAccount, type Locked } from '../../ledger/locks';
import type { Database, Tx } from '../../platform/database';
import type { Disputes } from '../../platform/tables';

export const disputeRows = (db: Database) =>
  db
    .selectFrom('disputes')
    .innerJoin('cases', 'cases.id', 'disputes.id')
    .innerJoin('purchases', 'purchases.id', 'purchaseId')
    .innerJoin('cards', 'cards.id', 'cardId')
    .select(['cardId', 'cards.userId as holderId'])
    .selectAll('disputes')
    .select(['cases.accountId', 'cases.userId', 'cases.kind', 'counterparty', 'openedAt'])
    .select([
      'partnerPurchaseId',
      'heldCents',
      'clearedCents',
      'refundedCents',
      'cashCents',
      'purchases.creditedCents as allCreditsCents',
    ]);

export type DisputeRow = InferResult<ReturnType<typeof disputeRows>>[number];

export const disputeById = (db: Database, id: string) =>
  disputeRows(db).where('disputes.id', '=', id).executeTakeFirstOrThrow();

export async function lockDispute(
  tx: Tx,
  { id, accountId }: Pick<DisputeRow, 'id' | 'accountId'>,
): Promise<Locked<DisputeRow>> {
  const account = await lockAccount(tx, accountId);
  return { ...(await disputeById(tx, id)), account };
}

export const updateDispute = (db: Database, id: string, changes: Updateable<Disputes>) =>
  db.updateTable('disputes').set(changes).where('id', '=', id).execute();

/** The disputed amount that has not come back from the merchant or from support. */
export function unreturnedCentsOf(dispute: DisputeRow): number {
  const { acceptedCents, refundedCents, allCreditsCents, creditedCents } = dispute;
  if (dispute.refundId || dispute.state === 'refunded') return 0;
  const returnedCents = refundedCents + allCreditsCents - creditedCents;
  return Math.max(chargedCents(dispute) - acceptedCents - returnedCents, 0);
}

/** Opens a dispute for a case, unless its purchase already has one or has been refunded. */
export async function openDispute(
  tx: Tx,
  {
    cents = Infinity,
    ...opened
  }: { id: string; purchaseId: string; cents?: number; creditAt: Date; dueAt: Date },
): Promise<void> {
  const purchase = await tx
    .selectFrom('purchases')
    .selectAll()
    .where('id', '=', opened.purchaseId)
    .executeTakeFirstOrThrow();
  const paidCents = countedCents({ ...purchase, coveredCents: 0 });
  if (paidCents === 0) return;
  await tx
    .insertInto('disputes')
    .values({
      ...opened,
      state: 'waiting',
      acceptedCents: Math.max(paidCents - cents, 0),
    })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}
