import {
  isOpen,
  isReversed,
  totalCentsOf,
  type FailureReason,
  type NoticeKind,
  type TransferState,
} from '@family/core';
import { post } from '../../ledger/post';
import type { Tx } from '../../platform/database';
import { timelineWith } from '../../platform/timeline';
import { closeChallenge } from '../challenges/open-challenges';
import { notify } from '../notifications/notify';
import { delivery, reversal } from './postings';
import type { TransferRow } from './transfer-rows';

const noticeKinds: Partial<Record<TransferState, NoticeKind>> = {
  completed: 'transfer_completed',
  failed: 'transfer_undelivered',
  returned: 'transfer_undelivered',
};

/** Takes a locked transfer to its next state, with the money and the news that go with it. */
export async function moveTransfer(
  tx: Tx,
  transfer: TransferRow,
  { state, now, reason = 'other' }: { state: TransferState; now: Date; reason?: FailureReason },
): Promise<void> {
  const { id, accountId, userId, recipient } = transfer;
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
      ...(!isOpen(state) && { dueAt: null }),
    })
    .where('id', '=', id)
    .execute();

  const kind = noticeKinds[state];
  const name = recipient.nickname ?? recipient.name;
  const notices = kind && [{ kind, name, cents: totalCentsOf(transfer), at: now }];
  await notify(tx, { about: 'transfer', id, accountId, userId, notices });
}
