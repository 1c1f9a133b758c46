import type { TransactionDetail } from '@family/core';
import type { Actor, Services } from '../../services';
import { requireVisible } from '../membership/access';
import { showTransaction, transactionRows } from './transaction-rows';

export async function getTransaction(
  { db }: Services,
  actor: Actor,
  { id }: { id: string },
): Promise<TransactionDetail> {
  const found = await transactionRows(db)
    .select('transfers.reference')
    .where('row.id', '=', id)
    .executeTakeFirst();
  const row = await requireVisible(db, actor, found);
  const deposit = await db
    .selectFrom('deposits')
    .selectAll()
    .where('id', '=', row.refId)
    .executeTakeFirst();
  return {
    ...showTransaction(row),
    reference: deposit?.reference ?? row.reference,
    deposit: deposit ?? null,
  };
}
