import { refuse, type Occurrence } from '@family/core';
import type { Tx } from '../../platform/database';
import type { PlanRepeat } from '../../platform/tables';
import type { Actor, Services } from '../../services';
import { notify } from '../notifications/notify';
import { openDayInPeriodOf, openOccurrence, resumedDay, undoableSkip } from './occurrences';
import { findPlan, recordMissed, settleOccurrence, updatePlan, withLockedPlan } from './plan-rows';

export const pausePlan = (
  services: Services,
  actor: Actor,
  { id, on }: { id: string; on: boolean },
) =>
  withLockedPlan(services, actor, id, async (tx, plan, now) => {
    if (on) return updatePlan(tx, plan, { pausedAt: plan.pausedAt ?? now }, now);
    if (!plan.pausedAt) return updatePlan(tx, plan, { dueAt: plan.dueAt }, now);
    const { dueOn, missed } = resumedDay(plan, now);
    await recordMissed(tx, plan, missed);
    return updatePlan(tx, plan, { pausedAt: null, dueOn }, now);
  });

export const skipOccurrence = (
  services: Services,
  actor: Actor,
  { id, occurrenceId }: Occurrence,
) =>
  withLockedPlan(services, actor, id, (tx, plan, now) =>
    openOccurrence(plan, now).id === occurrenceId
      ? settleOccurrence(tx, plan, 'skipped', now)
      : refuse('occurrence_over'),
  );

export const undoSkip = (services: Services, actor: Actor, { id, occurrenceId }: Occurrence) =>
  withLockedPlan(services, actor, id, async (tx, plan, now) => {
    if (openOccurrence(plan, now).id === occurrenceId)
      return updatePlan(tx, plan, { dueAt: plan.dueAt }, now);
    const skipped = undoableSkip(plan, now);
    if (skipped?.id !== occurrenceId) refuse('changed_elsewhere');

    await tx.deleteFrom('planOccurrences').where('id', '=', occurrenceId).execute();
    const restored = await findPlan(tx, plan, now);
    // If the skip was of an offer to resend failed transfers, deleting it restores that offer.
    if (skipped.replaces.includes(occurrenceId)) return updatePlan(tx, restored, {}, now);
    const dueOn = openDayInPeriodOf(restored, skipped.dueOn, now);
    const isEarlier = dueOn !== null && (plan.dueOn === null || dueOn < plan.dueOn);
    return updatePlan(
      tx,
      restored,
      { occurrenceId, depositIds: skipped.depositIds, ...(isEarlier && { dueOn }) },
      now,
    );
  });

export const deletePlan = (services: Services, actor: Actor, { id }: { id: string }) =>
  withLockedPlan(services, actor, id, async (tx) => {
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
