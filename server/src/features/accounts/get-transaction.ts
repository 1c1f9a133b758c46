import type { TransactionDetail } from '@family/core';
import { referenceOf } from '../../ledger/reference';
import type { Actor, Services } from '../../services';
import { requireVisible } from '../membership/access';
import { showTransaction, transactionRows } from './transaction-rows';

export async function getTransaction(
  { db }: Services,
  actor: Actor,
  { id }: { id: string },
): Promise<TransactionDetail> {
  const found = await transactionRows(db).where('row.id', '=', id).executeTakeFirst();
  const row = await requireVisible(db, actor, found);
  const deposit = await db
    .selectFrom('deposits')
    .selectAll()
    .where('id', '=', row.refId)
    .executeTakeFirst();
  return {
    ...showTransaction(row, actor),
    reference: referenceOf(row.refId),
    deposit: deposit ?? null,
  };
}
