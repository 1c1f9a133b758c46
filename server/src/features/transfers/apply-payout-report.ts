import { field, stateAfterReport, type PayoutState } from '@family/core';
import type { Locked } from '../../ledger/locks';
import { post } from '../../ledger/post';
import type { Tx } from '../../platform/database';
import { cleanPartnerText } from '../../platform/partner-text';
import { timelineWith } from '../../platform/timeline';
import type { Clock } from '../../ports/clock';
import type { PayoutStatus } from '../../ports/payments';
import { announceTransfer, moveTransfer } from './move-transfer';
import { latePayout } from './postings';
import { lockTransfer, transferById, type TransferRow } from './transfer-rows';

interface PayoutReport extends Pick<
  PayoutStatus,
  'reason' | 'costCents' | 'partnerTransactionId' | 'bankReference'
> {
  transferId: string;
  state: PayoutState;
  isRefunded?: boolean;
}

/**
 * Applies the partner's report on a payout, from a webhook or a poll. Returns false if it matches
 * no transfer or contradicts the recorded outcome, which an operator must then check.
 */
export async function applyPayoutReport(
  tx: Tx,
  clock: Clock,
  report: PayoutReport,
): Promise<boolean> {
  const found =
    field.id().isValidSync(report.transferId) &&
    (await transferById(tx, report.transferId).executeTakeFirst());
  if (!found) return false;

  const transfer = await lockTransfer(tx, found);
  const now = clock.now();
  const cameBack = transfer.state === 'completed' && report.isRefunded;
  const state = stateAfterReport(transfer, cameBack ? 'returned' : report.state);
  if (state === 'conflict') return false;
  // The bank's reference can come with any report, even one that changes nothing else.
  if (report.bankReference && !transfer.bankReference)
    await tx
      .updateTable('transfers')
      .set({ bankReference: cleanPartnerText(report.bankReference) })
      .where('id', '=', transfer.id)
      .execute();
  if (state === 'paid_late') {
    if (transfer.latePayoutCents !== null) return true;
    await bookLatePayout(
      tx,
      transfer,
      report.costCents ?? transfer.costCents ?? transfer.sourceCents,
      now,
    );
  } else if (state !== 'stale') {
    await moveTransfer(tx, transfer, { ...report, state, now });
  } else if (report.state === 'returned' && transfer.latePayoutCents) {
    await bookLatePayout(tx, transfer, 0, now);
  }
  return true;
}

/**
 * Records that the partner has taken `cents` for a refunded transfer, or with 0, that it gave them
 * back. The loss is ours, unless an operator decides to charge the sender.
 */
async function bookLatePayout(
  tx: Tx,
  transfer: Locked<TransferRow>,
  cents: number,
  now: Date,
): Promise<void> {
  await post(tx, now, [latePayout(transfer, cents - (transfer.latePayoutCents ?? 0))]);
  await tx
    .updateTable('transfers')
    .set({
      latePayoutCents: cents,
      needsReview: true,
      timeline: timelineWith(transfer.timeline, cents > 0 ? 'completed' : 'returned', now),
      updatedAt: now,
    })
    .where('id', '=', transfer.id)
    .execute();
  await announceTransfer(tx, transfer, {
    at: now,
    toSender: cents > 0 ? 'transfer_delivered_late' : undefined,
  });
}
