import { chargedCents, isUndecided } from '@family/core';
import type { Locked } from '../../ledger/locks';
import type { Tx } from '../../platform/database';
import { prepared } from '../../platform/prepared';
import type { Clock } from '../../ports/clock';
import type { PurchaseEvent } from '../../ports/partner-events';
import { ownerOf } from '../membership/members';
import { notify, type Notice } from '../notifications/notify';
import { noticesInOwnCurrency } from './credit-notices';
import { postCredit } from './credits';
import {
  disputeRows,
  lockDispute,
  unreturnedCentsOf,
  updateDispute,
  type DisputeRow,
} from './dispute-rows';
import { withSeparateRefund } from './separate-refunds';

/** Posts the difference between what a dispute should have credited by now and what it has. */
export async function updateDisputeCredit(
  tx: Tx,
  dispute: Locked<DisputeRow>,
  now: Date,
): Promise<void> {
  const { id, state, creditAt, takeBackAt, creditedCents } = dispute;
  const isOwed = state === 'won' || (isUndecided(dispute) && creditAt <= now);
  const isOver = takeBackAt !== null && takeBackAt <= now;
  const wantedCents = isOver
    ? 0
    : Math.min(unreturnedCentsOf(dispute), isOwed ? Infinity : creditedCents);
  const cents = wantedCents - creditedCents;
  if (cents === 0) return;

  await postCredit(tx, dispute, cents, now);
  await updateDispute(tx, id, { creditedCents: wantedCents });
  if (cents < 0)
    await tellOfDispute(tx, dispute, {
      kind: isOver ? 'dispute_credit_ended' : 'credit_withdrawn',
      cents: -cents,
      at: now,
    });
  else if (state !== 'won')
    await tellOfDispute(tx, dispute, { kind: 'dispute_credited', cents, at: now });
}

/** Notifies the cardholder, the account's owner and whoever opened the dispute. */
export async function tellOfDispute(tx: Tx, dispute: DisputeRow, notice: Notice): Promise<void> {
  const { id, userId, holderId, accountId, counterparty, purchaseId } = dispute;
  const people = new Set([userId, holderId, (await ownerOf(tx, accountId)).id]);
  const notices = await noticesInOwnCurrency(
    tx,
    { people, accountId, transactionId: purchaseId },
    { ...notice, merchant: counterparty ?? '' },
  );
  await notify(tx, { about: 'purchase', id: purchaseId, userId: holderId, accountId, notices });
  await notify(tx, { about: 'case', id, userId });
}

/** After a purchase has changed, has its dispute filed, or takes back any credit that a refund replaces. */
export async function followPurchase(tx: Tx, clock: Clock, event: PurchaseEvent): Promise<void> {
  const isRefundAlone = event.refundedCents > 0 && chargedCents(event) === 0;
  const affected = await disputeRows(tx)
    .where((eb) =>
      eb.and(
        isRefundAlone ? { partnerCardId: event.cardId } : { partnerPurchaseId: event.purchaseId },
      ),
    )
    .whereRef('cards.accountId', '=', 'cases.accountId')
    .orderBy('openedAt')
    .modifyEnd(prepared)
    .execute();
  for (const found of affected) {
    // A hold that was released can still be charged late.
    const state = found.state === 'refunded' && !found.wasFiled ? 'waiting' : undefined;
    await updateDispute(tx, found.id, { state, dueAt: clock.now() });
    await updateDisputeCredit(
      tx,
      await withSeparateRefund(tx, await lockDispute(tx, found)),
      clock.now(),
    );
  }
}

/** Ends a case's dispute, because support has given a final credit. Returns the provisional credit that it replaces. */
export async function settleDispute(tx: Tx, id: string): Promise<number> {
  const cents = await provisionalCentsOf(tx, id);
  await updateDispute(tx, id, {
    state: 'refunded',
    wasFiled: true,
    creditedCents: 0,
    takeBackAt: null,
    dueAt: null,
  });
  return cents;
}

export const provisionalCentsOf = async (tx: Tx, id: string) =>
  (await tx.selectFrom('disputes').select('creditedCents').where('id', '=', id).executeTakeFirst())
    ?.creditedCents ?? 0;
