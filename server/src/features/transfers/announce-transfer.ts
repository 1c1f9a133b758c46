import { everydayName, totalCentsOf, type NoticeKind } from '@family/core';
import type { Tx } from '../../platform/database';
import { memberById } from '../membership/members';
import { notify, type Notice } from '../notifications/notify';
import type { TransferRow } from './transfer-rows';

interface Announcement {
  at: Date;
  toSender?: NoticeKind;
  /**
   * The notification for the account's owner. It is sent only if someone else made the transfer.
   */
  toOwner?: NoticeKind;
}

/** Publishes a transfer's change to open apps, with any notifications for it. */
export async function announceTransfer(
  tx: Tx,
  transfer: TransferRow,
  { at, toSender, toOwner }: Announcement,
): Promise<void> {
  const { id, accountId, userId, membershipId, recipient } = transfer;
  const cents = totalCentsOf(transfer);
  const notices: Notice[] = toSender
    ? [{ kind: toSender, name: everydayName(recipient), cents, at }]
    : [];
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
