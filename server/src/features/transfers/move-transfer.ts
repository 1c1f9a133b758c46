import {
  isOpen,
  isReversed,
  type FailureReason,
  type NoticeKind,
  type TransferState,
} from '@family/core';
import { post } from '../../ledger/post';
import type { Tx } from '../../platform/database';
import { timelineWith } from '../../platform/timeline';
import { closeChallenge } from '../challenges/open-challenges';
import { withdrawDeletionRequest } from '../membership/deletion-requests';
import { announceTransfer } from './announce-transfer';
import { delivery, reversal } from './postings';
import type { TransferRow } from './transfer-rows';

const noticeKinds: Partial<Record<TransferState, NoticeKind>> = {
  completed: 'transfer_completed',
  failed: 'transfer_undelivered',
  returned: 'transfer_undelivered',
};

/**
 * Moves a locked transfer to a new state, with the posting and the notifications for that state.
 */
export async function moveTransfer(
  tx: Tx,
  transfer: TransferRow,
  { state, now, reason = 'other' }: { state: TransferState; now: Date; reason?: FailureReason },
): Promise<void> {
  const { id } = transfer;
  if (state === 'completed') await post(tx, now, [delivery(transfer)]);
  if (isReversed(state)) await post(tx, now, [reversal(transfer)]);
  if (transfer.state === 'pending') await closeChallenge(tx, id);

  await tx
    .updateTable('transfers')
    .set({
      state,
      failureReason: state === 'failed' || state === 'returned' ? reason : null,
      timeline: timelineWith(transfer.timeline, state, now),
      updatedAt: now,
      ...(!isOpen(state) && { dueAt: null, delayed: false }),
    })
    .where('id', '=', id)
    .execute();

  await announceTransfer(tx, transfer, {
    at: now,
    toSender: noticeKinds[state],
    toOwner: isReversed(state) ? 'member_send_undone' : undefined,
  });
  if (transfer.closing && isReversed(state))
    await withdrawDeletionRequest(tx, transfer.userId, now);
}
