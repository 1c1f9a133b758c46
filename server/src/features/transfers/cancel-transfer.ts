import { refuse } from '@family/core';
import type { Locked, LockedAccount } from '../../ledger/locks';
import type { Tx } from '../../platform/database';
import type { Actor, Services } from '../../services';
import { requireAccess } from '../membership/access';
import { notify } from '../notifications/notify';
import { getTransfer } from './get-transfer';
import { moveTransfer } from './move-transfer';
import { lockTransfer, transferRows, type TransferRow } from './transfer-rows';

export async function cancelTransfer(services: Services, actor: Actor, { id }: { id: string }) {
  const { accountId, userId } = await getTransfer(services, actor, { id });
  if (userId !== actor.userId) await requireAccess(services.db, actor, accountId, 'manage');

  await services.db.transaction().execute(async (tx) => {
    const transfer = await lockTransfer(tx, { id, accountId });
    if (transfer.state === 'cancelled') return;
    if (transfer.state !== 'pending') refuse('not_cancellable');
    await stop(tx, transfer, services.clock.now());
  });
  return getTransfer(services, actor, { id });
}

/** Cancels a member's pending transfers when their membership ends. */
export async function cancelPendingSends(
  tx: Tx,
  account: LockedAccount,
  membershipId: string,
  now: Date,
): Promise<void> {
  const pending = await transferRows(tx)
    .where('transfers.accountId', '=', account.id)
    .where('dueAt', 'is not', null)
    .where('membershipId', '=', membershipId)
    .where('state', '=', 'pending')
    .execute();
  for (const transfer of pending) await stop(tx, { ...transfer, account }, now);
}

/** Cancels a transfer if it is pending. Returns true only if it was refunded immediately. */
export async function stopIfPending(
  tx: Tx,
  which: Pick<TransferRow, 'id' | 'accountId'>,
  now: Date,
): Promise<boolean> {
  const transfer = await lockTransfer(tx, which);
  if (transfer.state !== 'pending') return false;
  await stop(tx, transfer, now);
  return transfer.dispatchedAt === null;
}

async function stop(tx: Tx, transfer: Locked<TransferRow>, now: Date): Promise<void> {
  if (!transfer.dispatchedAt) return moveTransfer(tx, transfer, { state: 'cancelled', now });
  // The partner may already be paying it. Stop retrying, and wait for the partner's report.
  const { id, accountId, userId } = transfer;
  await tx.updateTable('transfers').set({ cancelRequested: true }).where('id', '=', id).execute();
  await notify(tx, { about: 'transfer', id, accountId, userId });
}

/** After a restore, refunds the transfers that the partner never began. Their senders may have cancelled them. */
export async function refundUnsentTransfers({
  db,
  clock,
  payments,
  timeLimit,
}: Services): Promise<number> {
  const undispatched = await transferRows(db)
    .where('dueAt', 'is not', null)
    .where('state', '=', 'pending')
    .where('dispatchedAt', 'is', null)
    .execute();
  const unsent = [];
  for (const transfer of undispatched)
    if ((await payments.getPayout(transfer.id, timeLimit())).state === 'unstarted')
      unsent.push(transfer);
  for (const transfer of unsent)
    await db.transaction().execute(async (tx) => {
      const locked = await lockTransfer(tx, transfer);
      if (locked.state === 'pending' && !locked.dispatchedAt)
        await moveTransfer(tx, locked, { state: 'failed', reason: 'our_fault', now: clock.now() });
    });
  return unsent.length;
}
