import { disputedKinds, plusBusinessDays, plusDays, type DisputeState } from '@family/core';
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

/** U.S. rules give a person this much notice before a provisional credit is taken back. */
const NOTICE_BUSINESS_DAYS = 5;

/** Files disputes with the card issuer, asks about the open ones each day, and credits or takes back what is due. */
export const advanceDueDisputes = (services: Services, now: Date) =>
  forEachDue(services, { table: 'disputes', now }, async (id) => {
    const { db, clock, log } = services;
    const seen = await disputeById(db, id);
    const state = await askIssuer(services, seen).catch((error: unknown) =>
      isRefusedForGood(error) && seen.state === 'waiting'
        ? 'lost'
        : warnOf(log, 'No answer about a dispute', { id })(error),
    );

    await db.transaction().execute(async (tx) => {
      const before = await lockDispute(tx, seen);
      const at = clock.now();
      if (state && state !== before.state && isOpen(before))
        await moveDispute(tx, services, before, state);
      const dispute = await lockDispute(tx, seen);
      await updateDisputeCredit(tx, dispute, at);

      const poll = isOpen(dispute) ? addHours(at, state ? 24 : 1) : null;
      const steps = [poll, isOpen(dispute) ? dispute.creditAt : null, dispute.takeBackAt].flatMap(
        (step) => (step && step > at ? step : []),
      );
      await updateDispute(tx, id, { dueAt: steps.length > 0 ? min(steps) : null });
    });
  });

const isOpen = ({ state }: DisputeRow) => state === 'waiting' || state === 'filed';

async function askIssuer(
  { db, payments, timeLimit }: Services,
  dispute: DisputeRow,
): Promise<DisputeState> {
  const { id, partnerPurchaseId: purchaseId, openedAt } = dispute;
  if (!isOpen(dispute)) return dispute.state;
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

async function moveDispute(
  tx: Tx,
  { clock, settings }: Services,
  dispute: DisputeRow,
  state: DisputeState,
): Promise<void> {
  const { id, userId, accountId, creditedCents } = dispute;
  const at = clock.now();
  const cents = unreturnedCentsOf(dispute);
  await updateDispute(tx, id, { state });
  await notify(tx, { about: 'case', id, userId });

  if (state === 'filed') {
    const others = await disputeRows(tx)
      .where('cases.accountId', '=', accountId)
      .where('disputes.dueAt', 'is not', null)
      .execute();
    if (
      others.reduce((total, other) => total + other.creditedCents, cents) <=
      settings.earlyDisputeCreditCents
    )
      await updateDispute(tx, id, { creditAt: at });
  }
  if (state === 'won') await tellOfDispute(tx, dispute, { kind: 'dispute_won', cents, at });
  if (state !== 'lost') return;

  // The issuer's loss does not settle what we owe the person, so support looks at the case again.
  const day = plusBusinessDays(dayOf(at, 'UTC'), NOTICE_BUSINESS_DAYS, bankHolidaysOf('US'));
  await tx
    .updateTable('cases')
    .set({ answeredAt: null, dueOn: day })
    .where('id', '=', id)
    .execute();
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
