import { holdReasonFor, refuse } from '@family/core';
import { addSeconds, subHours } from 'date-fns';
import { sql } from 'kysely';
import type { Tx } from '../../platform/database';
import type { Clock } from '../../ports/clock';
import type { Services } from '../../services';
import { givenUpAt } from './arrival';
import { announceTransfer, moveTransfer } from './move-transfer';
import {
  lockTransfer,
  transferById,
  unrefundedTransfersOf,
  type TransferRow,
} from './transfer-rows';

/** Holds a transfer for an operator if it shows signs of a takeover. Returns whether it is waiting for one. */
export async function holdIfSuspicious(
  services: Services,
  transfer: TransferRow,
): Promise<boolean> {
  const { db, clock } = services;
  const isFirstLook = transfer.attempts === 0 && !transfer.dispatchedAt;
  const heldFor = isFirstLook ? await readHoldReason(services, transfer) : null;
  if (!heldFor) return transfer.inReview && clock.now() <= givenUpAt(transfer);

  await db.transaction().execute(async (tx) => {
    const { id, state, attempts } = await lockTransfer(tx, transfer);
    if (state !== 'pending' || attempts > 0) return;
    // The hold counts as an attempt, so it happens once. The transfer falls due again only to be refunded.
    await tx
      .updateTable('transfers')
      .set({
        heldFor,
        inReview: true,
        delayed: true,
        attempts: 1,
        dueAt: addSeconds(givenUpAt(transfer), 1),
      })
      .where('id', '=', id)
      .execute();
    await announceTransfer(tx, transfer, { at: clock.now(), toSender: 'transfer_in_review' });
  });
  return true;
}

async function readHoldReason({ db, settings }: Services, transfer: TransferRow) {
  const { id, userId, accountId, createdAt } = transfer;
  const since = subHours(createdAt, settings.holdNewHours);
  const sends = await unrefundedTransfersOf(db, userId)
    .select(['transfers.id', 'transfers.destinationKey', 'sourceCents'])
    .where('createdAt', '>', since)
    .where(
      sql<boolean>`not exists (
      select from transfers as known
      where known.user_id = transfers.user_id and known.destination_key = transfers.destination_key
        and known.state = 'completed' and (known.created_at <= ${since} or known.held_for is not null)
    )`,
    )
    .execute();
  if (!sends.some((send) => send.id === id)) return null;

  const sender = await db
    .selectFrom(['users', 'accounts'])
    .innerJoin('users as owner', 'owner.id', 'ownerId')
    .select([
      'users.newDeviceAt',
      'owner.newDeviceAt as ownersNewDeviceAt',
      'users.resetHoldUntil',
      'owner.resetHoldUntil as ownersHoldUntil',
      'balanceCents',
    ])
    .where('users.id', '=', userId)
    .where('accounts.id', '=', accountId)
    .executeTakeFirstOrThrow();
  const isRecent = (moment: Date | null) => moment !== null && moment > since;
  return holdReasonFor(
    {
      newCents: sends.reduce((cents, send) => cents + send.sourceCents, 0),
      newDestinations: new Set(sends.map(({ destinationKey }) => destinationKey)).size,
      balanceCents: sender.balanceCents,
      // Whoever has taken over the owner's sign-in could invite an accomplice to do the sending.
      isNewDevice: [sender.newDeviceAt, sender.ownersNewDeviceAt].some(isRecent),
      wasPinReset: [sender.resetHoldUntil, sender.ownersHoldUntil].some(isRecent),
    },
    settings,
  );
}

async function lockHeld(tx: Tx, id: string) {
  const transfer = await lockTransfer(
    tx,
    (await transferById(tx, id).executeTakeFirst()) ?? refuse('not_found'),
  );
  return transfer.inReview ? transfer : refuse('not_in_that_state');
}

/** For an operator: lets a held transfer go. */
export async function releaseTransfer(tx: Tx, clock: Clock, id: string): Promise<void> {
  const transfer = await lockHeld(tx, id);
  await tx
    .updateTable('transfers')
    .set({ inReview: false, dueAt: clock.now() })
    .where('id', '=', id)
    .execute();
  await announceTransfer(tx, transfer, { at: clock.now() });
}

/** For an operator: refunds a held transfer. */
export async function stopTransfer(tx: Tx, clock: Clock, id: string): Promise<void> {
  await moveTransfer(tx, await lockHeld(tx, id), {
    state: 'failed',
    reason: 'stopped',
    now: clock.now(),
  });
}
