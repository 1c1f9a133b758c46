import type { Posting } from '../../ledger/post';
import type { Tx } from '../../platform/database';
import { countedCentsOf } from './postings';
import { transferById } from './transfer-rows';

/**
 * Records a credit from support on a transfer, and returns the change to the member's monthly
 * spending. The account must be locked.
 */
export async function creditTransfer(tx: Tx, id: string, cents: number): Promise<Posting['spend']> {
  const transfer = await transferById(tx, id).executeTakeFirst();
  if (!transfer) return undefined;
  const creditedCents = transfer.creditedCents + cents;
  await tx.updateTable('transfers').set({ creditedCents }).where('id', '=', id).execute();
  const { membershipId, month } = transfer;
  return {
    membershipId,
    month,
    spentCents: countedCentsOf(transfer, creditedCents) - countedCentsOf(transfer),
  };
}
