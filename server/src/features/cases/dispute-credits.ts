import { chargedCents, readableMerchant, refuse, targetMinorFor } from '@family/core';
import type { Locked } from '../../ledger/locks';
import type { Tx } from '../../platform/database';
import type { Clock } from '../../ports/clock';
import type { PurchaseEvent } from '../../ports/partner-events';
import { notify, type Notice } from '../notifications/notify';
import { localRateOf, recentRates } from '../rates/recent-rates';
import { credit } from './credits';
import {
  disputeRows,
  lockDispute,
  unreturnedCentsOf,
  updateDispute,
  type DisputeRow,
} from './dispute-rows';

/** Posts the difference between what a dispute should have credited by now and what it has. */
export async function updateDisputeCredit(
  tx: Tx,
  dispute: Locked<DisputeRow>,
  now: Date,
): Promise<void> {
  const { id, state, creditAt, takeBackAt, creditedCents } = dispute;
  const isOwed = state === 'won' || ((state === 'filed' || state === 'waiting') && creditAt <= now);
  const isOver = takeBackAt !== null && takeBackAt <= now;
  const wantedCents = isOver
    ? 0
    : Math.min(unreturnedCentsOf(dispute), isOwed ? Infinity : creditedCents);
  const cents = wantedCents - creditedCents;
  if (cents === 0) return;

  await credit(tx, dispute, cents, now);
  await updateDispute(tx, id, { creditedCents: wantedCents });
  if (cents < 0)
    await tellOfDispute(tx, dispute, {
      kind: isOver ? 'dispute_credit_ended' : 'credit_taken_back',
      cents: -cents,
      at: now,
    });
  else if (state !== 'won')
    await tellOfDispute(tx, dispute, { kind: 'dispute_credited', cents, at: now });
}

/** Notifies the person who opened a dispute, in their own currency. */
export async function tellOfDispute(
  tx: Tx,
  { id, userId, accountId, counterparty, purchaseId }: DisputeRow,
  notice: Notice,
): Promise<void> {
  const member = await tx
    .selectFrom('memberships')
    .select(['country', recentRates])
    .where((eb) => eb.and({ userId, accountId, role: 'member' }))
    .executeTakeFirst();
  const local = member && localRateOf(member);
  const { cents = 0 } = notice;
  const whole =
    local &&
    (await tx
      .selectFrom('transactions')
      .select('originalMinor')
      .where((eb) =>
        eb.and({ id: purchaseId, amountCents: -cents, originalCurrency: local.currency }),
      )
      .executeTakeFirst());
  const amount = local && {
    minor: whole?.originalMinor ?? targetMinorFor(cents, local),
    currency: local.currency,
  };
  await notify(tx, {
    about: 'case',
    id,
    userId,
    notices: [{ ...notice, ...amount, merchant: counterparty ?? '' }],
  });
}

/** After a purchase has changed, has its dispute filed, or takes back any credit that a refund replaces. */
export async function followPurchase(tx: Tx, clock: Clock, event: PurchaseEvent): Promise<void> {
  const isRefundAlone = event.refundedCents > 0 && chargedCents(event) === 0;
  const found = isRefundAlone
    ? await matchRefund(tx, event)
    : await disputeRows(tx).where('partnerPurchaseId', '=', event.purchaseId).executeTakeFirst();
  if (!found) return;
  await updateDisputeCredit(tx, await lockDispute(tx, found), clock.now());
  await updateDispute(tx, found.id, { dueAt: clock.now() });
}

/** A refund often names no purchase. It ends one dispute with the same card, merchant and amount. */
async function matchRefund(
  tx: Tx,
  { purchaseId: refundId, cardId, merchant, refundedCents }: PurchaseEvent,
) {
  const candidates = await disputeRows(tx)
    .innerJoin('cards', (join) =>
      join
        .onRef('cards.id', '=', 'purchases.cardId')
        .onRef('cards.accountId', '=', 'cases.accountId'),
    )
    .where('partnerCardId', '=', cardId)
    .where('counterparty', '=', readableMerchant(merchant))
    .orderBy('openedAt')
    .execute();
  if (candidates.some((dispute) => dispute.refundId === refundId)) return undefined;
  const match = candidates.find((dispute) => unreturnedCentsOf(dispute) === refundedCents);
  if (match) await updateDispute(tx, match.id, { refundId });
  return match;
}

/** For an operator: lets a person keep the credit for a dispute that the issuer lost. */
export async function keepDisputeCredit(tx: Tx, id: string): Promise<void> {
  const { numUpdatedRows } = await tx
    .updateTable('disputes')
    .set({ takeBackAt: null })
    .where('id', '=', id)
    .where('takeBackAt', 'is not', null)
    .where('creditedCents', '>', 0)
    .executeTakeFirst();
  if (numUpdatedRows === 0n) refuse('not_in_that_state');
}
