import {
  isOpen,
  isReversed,
  may,
  totalCentsOf,
  type FailureReason,
  type NoticeKind,
  type TransferState,
} from '@family/core';
import { sql } from 'kysely';
import type { Locked } from '../../ledger/locks';
import { post } from '../../ledger/post';
import type { Tx } from '../../platform/database';
import { enqueue } from '../../platform/jobs';
import { timelineWith } from '../../platform/timeline';
import type { PayoutStatus } from '../../ports/payments';
import { postTransactions } from '../activity/post-transactions';
import { activeMembers } from '../membership/access';
import { withdrawDeletionRequest } from '../membership/deletion-requests';
import { memberById, memberChanged, ownerOf } from '../membership/members';
import { notify, type Notice } from '../notifications/notify';
import { closeChallenge } from '../partner-codes/open-challenges';
import { delivery, reversal } from './postings';
import { sendersNotice } from './senders-notice';
import type { TransferRow } from './transfer-rows';

declare global {
  namespace GraphileWorker {
    interface Tasks {
      mailFinalReceipt: { id: string };
    }
  }
}

const noticeKinds: Partial<Record<TransferState, NoticeKind>> = {
  completed: 'transfer_completed',
  failed: 'transfer_undelivered',
  returned: 'transfer_undelivered',
};

/** Moves a transfer to a new state, with that state's posting and notifications. */
export async function moveTransfer(
  tx: Tx,
  transfer: Locked<TransferRow>,
  {
    state,
    now,
    reason = 'other',
    partnerTransactionId,
  }: { state: TransferState; now: Date } & Pick<PayoutStatus, 'reason' | 'partnerTransactionId'>,
): Promise<void> {
  const { id } = transfer;
  if (state === 'completed') {
    await post(tx, now, [delivery(transfer)]);
    await enqueue(tx, 'mailFinalReceipt', { id });
    await tellLinkedMember(tx, transfer, now);
  }
  if (isReversed(state)) await postTransactions(tx, now, [reversal(transfer)]);
  if (transfer.state === 'pending') await closeChallenge(tx, id);

  await tx
    .updateTable('transfers')
    .set({
      state,
      failureReason:
        state === 'failed' || state === 'returned' ? underlying(reason, transfer) : null,
      partnerTransactionId,

      timeline: timelineWith(transfer.timeline, state, now),
      updatedAt: now,
      ...(!isOpen(state) && { dueAt: null, delayed: false, inReview: false }),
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

/** If the recipient is a member of the account, her own app tells her that the money has come. */
async function tellLinkedMember(tx: Tx, transfer: TransferRow, at: Date): Promise<void> {
  const {
    accountId,
    recipientId: linkedRecipientId,
    targetMinor: minor,
    targetCurrency: currency,
  } = transfer;
  const member = await activeMembers(tx)
    .where((eb) => eb.and({ accountId, linkedRecipientId }))
    .where(sql<boolean>`${transfer.recipient.name} = any(linked_names)`)
    .executeTakeFirst();
  if (!member || !may(member, 'view_own')) return;
  const { id: names, name } = await ownerOf(tx, accountId);
  await notify(tx, {
    ...memberChanged(member),
    notices: [{ kind: 'transfer_arrived', name, names, minor, currency, at }],
  });
}

/** The partner reports only that a quote expired unused. We may know why it was not used. */
function underlying(reason: FailureReason, { refusedFor, unfunded }: TransferRow): FailureReason {
  if (reason !== 'not_started') return reason;
  return refusedFor ?? (unfunded ? 'our_fault' : reason);
}

interface Announcement {
  at: Date;
  toSender?: NoticeKind;
  /** The notification for the account's owner, if someone else made the transfer. */
  toOwner?: NoticeKind;
}

export async function announceTransfer(
  tx: Tx,
  transfer: TransferRow,
  { at, toSender, toOwner }: Announcement,
): Promise<void> {
  const { id, accountId, userId, membershipId, recipient } = transfer;
  const cents = totalCentsOf(transfer);
  const notices: Notice[] = toSender ? [{ ...sendersNotice(transfer, toSender), at }] : [];
  const sender = toOwner && (await memberById(tx, membershipId, at));
  if (toOwner && sender?.role === 'member') {
    // The owner sees who was paid, but not the sender's nickname for them.
    notices.push({
      kind: toOwner,
      to: sender.ownerId,
      name: sender.name,
      recipient: recipient.name,
      cents,
      at,
    });
  }
  await notify(tx, { about: 'transfer', id, accountId, userId, notices });
}
