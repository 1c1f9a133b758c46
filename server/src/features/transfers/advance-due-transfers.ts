import { isOpen, openTransferStates, payoutStates, refuse } from '@family/core';
import type { NotNull } from 'kysely';
import type { Database, Tx } from '../../platform/database';
import { backOff, forEachDue, retryNow } from '../../platform/due-work';
import { warnOf } from '../../platform/log';
import type { Clock } from '../../ports/clock';
import type { Services } from '../../services';
import { askToLogIn } from '../customers/partner-logins';
import { openChallenge } from '../partner-codes/open-challenges';
import { applyPayoutReport } from './apply-payout-report';
import { isOverdue } from './arrival';
import { dispatchOrPoll } from './dispatch-payout';
import { announceTransfer } from './move-transfer';
import { holdIfSuspicious } from './review-transfers';
import { lockTransfer, transferById } from './transfer-rows';

/** Dispatches transfers whose wait is over, and polls the partner about open ones. */
export const advanceDueTransfers = (services: Services) =>
  forEachDue(services, 'transfers', (id) => advance(services, id));

async function advance(services: Services, id: string): Promise<void> {
  const { db, clock, log } = services;
  const transfer = await transferById(db, id)
    .innerJoin('accounts', 'accounts.id', 'transfers.accountId')
    .innerJoin('users', 'users.id', 'ownerId')
    .select(['ownerId', 'customerId'])
    .$narrowType<{ customerId: NotNull }>()
    .executeTakeFirstOrThrow();
  if (!isOpen(transfer.state) || (await holdIfSuspicious(services, transfer))) return;

  // A timeout is an unknown outcome, not a failure, so the transfer keeps its state.
  const status = await dispatchOrPoll(services, transfer).catch(
    warnOf(log, 'No answer about a payout', { transferId: id }),
  );

  await db.transaction().execute(async (tx) => {
    const { state: stateNow, delayed: wasDelayed } = await lockTransfer(tx, transfer);
    if (status?.state === 'challenged' && stateNow === 'pending') {
      // The partner texts the owner, whose cash it is, even about a member's send.
      await openChallenge(tx, clock, {
        id,
        about: 'transfer',
        userId: transfer.ownerId,
        movementId: id,
      });
      await announceTransfer(tx, transfer, { at: clock.now() });
    }
    if (status?.reason === 'not_authorized' && !transfer.dispatchedAt)
      await askToLogIn(tx, transfer.ownerId, clock.now());
    const state = payoutStates.find((each) => each === status?.state);
    if (state) await applyPayoutReport(tx, clock, { ...status, transferId: id, state });

    const attempts = transfer.attempts + 1;
    const now = clock.now();
    const unfunded = status ? status.state === 'unfunded' : transfer.unfunded;
    const delayed = wasDelayed || unfunded || isOverdue(transfer, now);
    const stillOpen = await tx
      .updateTable('transfers')
      .set({
        attempts,
        delayed,
        unfunded,
        refusedFor: status?.state === 'unstarted' ? status.reason : undefined,
        dueAt: backOff(now, attempts),
      })
      .where('id', '=', id)
      .where('state', 'in', openTransferStates)
      .returning('id')
      .executeTakeFirst();
    if (stillOpen && delayed && !wasDelayed)
      await announceTransfer(tx, transfer, { at: now, toSender: 'transfer_delayed' });
  });
}

/** Makes the transfers that lacked cash due at once, for when more has come. */
export const retryUnfundedTransfers = (db: Database, now: Date) =>
  db
    .updateTable('transfers')
    .set({ dueAt: now })
    .where('dueAt', 'is not', null)
    .where('unfunded', '=', true)
    .execute();

/** For an operator: has a running server ask the partner about an open transfer now. */
export async function retryTransfer(tx: Tx, clock: Clock, id: string): Promise<void> {
  const { numUpdatedRows } = await retryNow(tx, 'transfers', id, clock.now())
    .where('dueAt', 'is not', null)
    // A transfer with no attempts is still in the wait during which its sender can cancel.
    .where('attempts', '>', 0)
    .where('inReview', '=', false)
    .executeTakeFirst();
  if (numUpdatedRows === 0n) refuse('not_in_that_state');
}
