import { field, stateAfterReport, type FailureReason, type PayoutState } from '@family/core';
import type { Tx } from '../../platform/database';
import type { Clock } from '../../ports/clock';
import { moveTransfer } from './move-transfer';
import { lockTransfer, transferById } from './transfer-rows';

/**
 * Applies the partner's report on a payout, from a webhook or a poll. Returns false if it matches
 * no transfer or contradicts the recorded outcome, which an operator must then check.
 */
export async function applyPayoutReport(
  tx: Tx,
  clock: Clock,
  report: { transferId: string; state: PayoutState; reason?: FailureReason },
): Promise<boolean> {
  const found =
    field.id().isValidSync(report.transferId) &&
    (await transferById(tx, report.transferId).executeTakeFirst());
  if (!found) return false;

  const transfer = await lockTransfer(tx, found);
  const state = stateAfterReport(transfer, report.state);
  if (state === 'conflict') return false;
  if (state !== 'stale')
    await moveTransfer(tx, transfer, { state, reason: report.reason, now: clock.now() });
  return true;
}
