import {
  accountStatusFor,
  isWithinPriceTolerance,
  isOpen,
  openTransferStates,
  refuse,
} from '@family/core';
import type { NotNull } from 'kysely';
import type { Tx } from '../../platform/database';
import { backOff, forEachDue, retryNow } from '../../platform/due-work';
import { warnOf } from '../../platform/log';
import type { Clock } from '../../ports/clock';
import type { PayoutStatus } from '../../ports/payments';
import type { Services } from '../../services';
import { memberById } from '../membership/members';
import { openChallenge } from '../partner-codes/open-challenges';
import { isOverdue } from './arrival';
import { announceTransfer, applyPayoutReport } from './move-transfer';
import { lockTransfer, transferById, type TransferRow } from './transfer-rows';

/** Dispatches transfers whose wait is over, and polls the partner about open ones. */
export const advanceDueTransfers = (services: Services, now: Date) =>
  forEachDue(services, { table: 'transfers', now }, (id) => advance(services, id));

async function advance(services: Services, id: string): Promise<void> {
  const { db, clock, log } = services;
  const transfer = await transferById(db, id)
    .innerJoin('users', 'users.id', 'transfers.userId')
    .select('customerId')
    .$narrowType<{ customerId: NotNull }>()
    .executeTakeFirstOrThrow();
  if (!isOpen(transfer.state)) return;

  // A timeout is an unknown outcome, not a failure, so the transfer keeps its state.
  const status = await askPartner(services, transfer).catch(
    warnOf(log, 'No answer about a payout', { transferId: id }),
  );

  await db.transaction().execute(async (tx) => {
    if (status?.state === 'challenged') {
      await openChallenge(tx, clock, {
        id,
        about: 'transfer',
        userId: transfer.userId,
        movementId: id,
      });
    } else if (status && status.state !== 'unstarted') {
      await applyPayoutReport(tx, clock, {
        transferId: id,
        state: status.state,
        reason: status.reason,
      });
    }
    const attempts = transfer.attempts + 1;
    const now = clock.now();
    const delayed = isOverdue(transfer, now);
    const stillOpen = await tx
      .updateTable('transfers')
      .set({ attempts, delayed, dueAt: backOff(now, attempts) })
      .where('id', '=', id)
      .where('state', 'in', openTransferStates)
      .returning('id')
      .executeTakeFirst();
    if (stillOpen && delayed && !transfer.delayed)
      await announceTransfer(tx, transfer, { at: now, toSender: 'transfer_delayed' });
  });
}

async function askPartner(
  services: Services,
  transfer: TransferRow & { customerId: string },
): Promise<PayoutStatus> {
  const { payments, settings, timeLimit } = services;
  const { id, customerId, sourceCents, targetCurrency, targetMinor, rail, reference, recipient } =
    transfer;
  const quote = {
    transferId: id,
    customerId,
    sourceCents,
    targetCurrency,
    targetMinor,
    rail,
    reference,
  };

  const status = transfer.dispatchedAt
    ? await payments.getPayout(id, timeLimit())
    : await payments.preparePayout(quote, recipient, timeLimit());
  if (status.state !== 'unstarted') return status;

  const costCents = transfer.costCents ?? status.costCents ?? sourceCents;
  // If the partner's price has risen too far, fail the transfer, but only before dispatch.
  if (!transfer.dispatchedAt && !isWithinPriceTolerance({ sourceCents, costCents }, settings)) {
    return { state: 'failed', reason: 'price_moved' };
  }
  if (!(await commitToDispatch(services, transfer, costCents))) return status;
  return payments.createPayout(quote, recipient, timeLimit());
}

/** Marks a transfer as dispatched. Cancel takes the same lock, so exactly one of the two wins. */
function commitToDispatch(
  { db, clock }: Services,
  transfer: TransferRow,
  costCents: number,
): Promise<boolean> {
  return db.transaction().execute(async (tx) => {
    const { state, cancelRequested, dispatchedAt } = await lockTransfer(tx, transfer);
    const status = accountStatusFor(await memberById(tx, transfer.membershipId, clock.now()));
    // A payout that we do not start expires at the partner, whose report triggers the refund.
    if (state !== 'pending' || cancelRequested || status === 'frozen') return false;
    await tx
      .updateTable('transfers')
      .set({ dispatchedAt: dispatchedAt ?? clock.now(), costCents })
      .where('id', '=', transfer.id)
      .execute();
    return true;
  });
}

/** For an operator: has a running server ask the partner about an open transfer now. */
export async function retryTransfer(tx: Tx, clock: Clock, id: string): Promise<void> {
  const { numUpdatedRows } = await retryNow(tx, 'transfers', id, clock.now())
    .where('dueAt', 'is not', null)
    // A transfer with no attempts is still in the wait during which its sender can cancel.
    .where('attempts', '>', 0)
    .executeTakeFirst();
  if (numUpdatedRows === 0n) refuse('not_in_that_state');
}
