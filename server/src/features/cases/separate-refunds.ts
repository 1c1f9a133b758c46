import { sql } from 'kysely';
import type { Locked } from '../../ledger/locks';
import type { Tx } from '../../platform/database';
import { unreturnedCentsOf, updateDispute, type DisputeRow } from './dispute-rows';

/**
 * A refund often names no purchase. One from the same merchant, to the same card, since the purchase, ends
 * its dispute if it is for the disputed amount, in dollars or in the merchant's currency.
 */
export async function withSeparateRefund(
  tx: Tx,
  dispute: Locked<DisputeRow>,
): Promise<Locked<DisputeRow>> {
  const cents = unreturnedCentsOf(dispute);
  if (cents === 0) return dispute;
  const found = await tx
    .selectFrom('transactions as charge')
    .innerJoin('transactions as refund', 'refund.accountId', 'charge.accountId')
    .innerJoin('purchases', 'purchases.id', 'refund.refId')
    .select('partnerPurchaseId as refundId')
    .where('charge.id', '=', dispute.purchaseId)
    .where('cardId', '=', dispute.cardId)
    .where(
      sql<boolean>`refund.type = 'reversal' and refund.occurred_at >= charge.occurred_at
        and refund.counterparty = charge.counterparty and held_cents + cleared_cents = 0 and refunded_cents > 0
        and (refund.amount_cents = ${cents} or refund.original_minor = charge.original_minor)
        and not exists (select from disputes where refund_id = partner_purchase_id)`,
    )
    .limit(1)
    .executeTakeFirst();
  if (found) await updateDispute(tx, dispute.id, found);
  return { ...dispute, ...found };
}
