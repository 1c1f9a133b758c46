import { refuse, type Occurrence, type PlanRepeat } from '@family/core';
import type { Tx } from '../../platform/database';
import type { Actor, ConfirmingActor, Services } from '../../services';
import { notify } from '../notifications/notify';
import {
  openDayInPeriodOf,
  openOccurrence,
  resumedDay,
  undoableSkip,
  type PlanRecord,
} from './occurrences';
import { findPlan, recordMissed, settleOccurrence, updatePlan, withOwnPlan } from './plan-rows';
import { showPlan } from './show-plan';

/** Changes one of the actor's plans, and returns it as it then stands. */
const changePlan = (
  services: Services,
  actor: Actor,
  id: string,
  change: (tx: Tx, plan: PlanRecord, now: Date) => Promise<void>,
) =>
  withOwnPlan(services, actor, id, async (tx, plan, now) => {
    await change(tx, plan, now);
    return showPlan(await findPlan(tx, plan, now), services.settings, now);
  });

/** Restarting an automatic plan lets money move, so it needs the PIN. What fell due meanwhile waits for a tap. */
function reauthorized({ automatic }: PlanRecord, { isConfirmed }: ConfirmingActor, now: Date) {
  if (automatic && !isConfirmed) refuse('confirmation_required');
  return automatic && { ...automatic, since: now.toISOString() };
}

export const pausePlan = (
  services: Services,
  actor: ConfirmingActor,
  { id, on }: { id: string; on: boolean },
) =>
  changePlan(services, actor, id, async (tx, plan, now) => {
    if (on) await updatePlan(tx, plan, { pausedAt: plan.pausedAt ?? now }, now);
    if (on || !plan.pausedAt) return;
    const automatic = reauthorized(plan, actor, now);
    const { dueOn, missed } = resumedDay(plan, now);
    await recordMissed(tx, plan, missed);
    await updatePlan(tx, plan, { pausedAt: null, dueOn, automatic }, now);
  });

export const skipOccurrence = (
  services: Services,
  actor: Actor,
  { id, occurrenceId }: Occurrence,
) =>
  changePlan(services, actor, id, (tx, plan, now) =>
    openOccurrence(plan, now).id === occurrenceId
      ? settleOccurrence(tx, plan, { outcome: 'skipped' }, now)
      : refuse('occurrence_over'),
  );

export const undoSkip = (
  services: Services,
  actor: ConfirmingActor,
  { id, occurrenceId }: Occurrence,
) =>
  changePlan(services, actor, id, async (tx, plan, now) => {
    if (openOccurrence(plan, now).id === occurrenceId) return;
    const skipped = undoableSkip(plan, now);
    if (skipped?.id !== occurrenceId) refuse('changed_elsewhere');
    await tx.deleteFrom('planOccurrences').where('id', '=', occurrenceId).execute();
    const restored = await findPlan(tx, plan, now);
    // If the skip was of an offer to resend failed transfers, deleting it restores that offer.
    if (skipped.replaces.includes(occurrenceId)) {
      await updatePlan(tx, restored, {}, now);
      return;
    }

    const dueOn = openDayInPeriodOf(restored, skipped.dueOn, now);
    const isEarlier = dueOn !== null && (plan.dueOn === null || dueOn < plan.dueOn);
    const automatic = reauthorized(plan, actor, now);
    await updatePlan(
      tx,
      restored,
      { occurrenceId, depositIds: skipped.depositIds, automatic, ...(isEarlier && { dueOn }) },
      now,
    );
  });

export const deletePlan = (services: Services, actor: Actor, { id }: { id: string }) =>
  withOwnPlan(services, actor, id, async (tx) => {
    await tx.deleteFrom('plans').where('id', '=', id).execute();
    await notify(tx, { about: 'plan', id, userId: actor.userId });
  });

export const deletePlansOf = (
  tx: Tx,
  which: { userId: string; accountId?: string; repeat?: PlanRepeat },
) =>
  tx
    .deleteFrom('plans')
    .where((eb) => eb.and(which))
    .execute();
