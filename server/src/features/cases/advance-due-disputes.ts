import {
  disputedKinds,
  isUndecided,
  plusBusinessDays,
  plusDays,
  refuse,
  type DisputeState,
} from '@family/core';
import { addHours, min } from 'date-fns';
import { bankHolidaysOf } from '../../platform/bank-holidays';
import type { Tx } from '../../platform/database';
import { dayOf, startOf } from '../../platform/days';
import { forEachDue } from '../../platform/due-work';
import { warnOf } from '../../platform/log';
import type { Clock } from '../../ports/clock';
import { isRefusedForGood } from '../../ports/partner-error';
import type { DisputeEvent } from '../../ports/partner-events';
import type { Services } from '../../services';
import { ownerOf } from '../membership/members';
import { notify } from '../notifications/notify';
import { tellOfDispute, updateDisputeCredit } from './dispute-credits';
import {
  disputeById,
  disputeRows,
  lockDispute,
  unreturnedCentsOf,
  updateDispute,
  type DisputeRow,
} from './dispute-rows';
import { messagesOf } from './own-cases';
import { withSeparateRefund } from './separate-refunds';

/** U.S. rules give a person this much notice before a provisional credit is taken back. */
const NOTICE_BUSINESS_DAYS = 5;

/** Files disputes with the card issuer, asks about the open ones each day, and credits or takes back what is due. */
export const advanceDueDisputes = (services: Services) =>
  forEachDue(services, 'disputes', async (id) => {
    const { db, clock, log } = services;
    const seen = await db
      .transaction()
      .execute(async (tx) =>
        withSeparateRefund(tx, await lockDispute(tx, await disputeById(tx, id))),
      );
    const state = await askIssuer(services, seen).catch((error: unknown) => {
      warnOf(log, 'Could not file or read a dispute', { id })(error);
      return isRefusedForGood(error) ? ('stalled' as const) : undefined;
    });

    await db.transaction().execute(async (tx) => {
      const before = await lockDispute(tx, seen);
      const at = clock.now();
      if (state && state !== before.state && isUndecided(before)) {
        await moveDispute(tx, before, state, at);
        if (state === 'filed' && (await mayCreditEarly(tx, services, before)))
          await updateDispute(tx, id, { creditAt: at });
      }
      const dispute = await lockDispute(tx, seen);
      await updateDisputeCredit(tx, dispute, at);

      const poll = isUndecided(dispute) ? addHours(at, state ? 24 : 1) : null;
      const steps = [
        poll,
        isUndecided(dispute) ? dispute.creditAt : null,
        dispute.takeBackAt,
      ].flatMap((step) => (step && step > at ? step : []));
      await updateDispute(tx, id, { dueAt: steps.length > 0 ? min(steps) : null });
    });
  });

async function askIssuer(
  { db, payments, timeLimit }: Services,
  dispute: DisputeRow,
): Promise<DisputeState> {
  const { id, partnerPurchaseId: purchaseId, openedAt } = dispute;
  if (!isUndecided(dispute)) return dispute.state;
  const cents = unreturnedCentsOf(dispute);
  if (cents === 0) {
    await payments.withdrawDispute(purchaseId, timeLimit());
    return 'refunded';
  }
  // Only a purchase that has cleared can be disputed.
  if (dispute.clearedCents === 0) return 'waiting';

  const kind = disputedKinds.find((each) => each === dispute.kind) ?? 'not_mine';
  const [first] = await messagesOf(db, [id]).execute();
  const note = first && !first.fromSupport ? first.text : null;
  return payments.fileDispute(
    { purchaseId, cents, kind, isCash: dispute.cashCents > 0, note, openedAt },
    timeLimit(),
  );
}

/** Only the owner's claim is credited early. Otherwise a member could spend her limit again and again. */
async function mayCreditEarly(
  tx: Tx,
  { settings }: Services,
  dispute: DisputeRow,
): Promise<boolean> {
  const { accountId, userId } = dispute;
  const open = await disputeRows(tx)
    .where('cases.accountId', '=', accountId)
    .where('disputes.dueAt', 'is not', null)
    .execute();
  const cents = open.reduce(
    (total, other) => total + other.creditedCents,
    unreturnedCentsOf(dispute),
  );
  return userId === (await ownerOf(tx, accountId)).id && cents <= settings.earlyDisputeCreditCents;
}

async function moveDispute(
  tx: Tx,
  dispute: DisputeRow,
  state: DisputeState,
  at: Date,
): Promise<void> {
  const { id, userId, creditedCents } = dispute;
  await updateDispute(tx, id, { state, wasFiled: dispute.wasFiled || state !== 'refunded' });
  await notify(tx, { about: 'case', id, userId });
  if (state === 'won')
    await tellOfDispute(tx, dispute, {
      kind: 'dispute_won',
      cents: unreturnedCentsOf(dispute),
      at,
    });
  const theCase = tx.updateTable('cases').where('id', '=', id);
  if (state === 'won' || state === 'refunded') await theCase.set({ answeredAt: at }).execute();
  if (state !== 'lost' && state !== 'stalled') return;

  // The issuer's word does not settle what we owe the person, so support looks at the case again.
  const day = plusBusinessDays(dayOf(at, 'UTC'), NOTICE_BUSINESS_DAYS, bankHolidaysOf('US'));
  await theCase.set({ answeredAt: null, dueOn: day }).execute();
  if (state === 'stalled') return;
  if (creditedCents > 0)
    await updateDispute(tx, id, { takeBackAt: startOf(plusDays(day, 1), 'UTC', 12) });
  await tellOfDispute(
    tx,
    dispute,
    creditedCents > 0
      ? { kind: 'dispute_credit_ends', cents: creditedCents, day: plusDays(day, 1), at }
      : { kind: 'dispute_lost', at },
  );
}

/** For an operator: decides against the person in a dispute that the issuer cannot take further. */
export async function denyDispute(tx: Tx, clock: Clock, id: string): Promise<void> {
  const seen =
    (await disputeRows(tx).where('disputes.id', '=', id).executeTakeFirst()) ?? refuse('not_found');
  const dispute = await lockDispute(tx, seen);
  if (dispute.state !== 'stalled') refuse('not_in_that_state');
  await moveDispute(tx, dispute, 'lost', clock.now());
  await updateDispute(tx, id, { dueAt: clock.now() });
}

/** Returns false if the purchase has no dispute of ours. */
export async function applyDisputeEvent(
  tx: Tx,
  clock: Clock,
  { purchaseId }: DisputeEvent,
): Promise<boolean> {
  const found = await disputeRows(tx)
    .where('partnerPurchaseId', '=', purchaseId)
    .executeTakeFirst();
  if (found) await updateDispute(tx, found.id, { dueAt: clock.now() });
  return found !== undefined;
}
