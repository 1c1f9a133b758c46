import { RUN_RETRY_HOURS, type Plan } from '@family/core';
import { addHours } from 'date-fns';
import type { Actor, Services, Settings } from '../../services';
import { requireAccess } from '../membership/access';
import { authorizationOf, nextRunDay, nextRunOf, runsByItself } from './authorization';
import { openOccurrence, undoableSkip, type PlanRecord } from './occurrences';
import { estimateOf, linesOf, needsEditing } from './plan-lines';
import { readPlans, versionOfPlan } from './plan-rows';

export function showPlan(plan: PlanRecord, settings: Settings, now: Date): Plan {
  const open = openOccurrence(plan, now);
  const state = open.isDue ? 'due' : 'waiting';
  const undoable = undoableSkip(plan, now);
  const { waiting } = nextRunOf(plan, open);
  return {
    ...plan,
    ...linesOf(plan),
    lostRecipient: needsEditing(plan),
    automatic: authorizationOf(plan),
    runsByItself: runsByItself(plan, open),
    nextRunOn: nextRunDay(plan, now),
    waiting: waiting
      ? { ...waiting, until: addHours(waiting.since, RUN_RETRY_HOURS).toISOString() }
      : null,
    costCents: estimateOf(plan, settings).costCents,
    state: plan.pausedAt ? 'paused' : state,
    occurrenceId: open.id,
    dueOn: plan.pausedAt ? null : open.dueOn,
    undelivered: open.onlyTo ?? [],
    history: plan.history.toReversed().map((past) => ({
      ...past,
      outcome: past.undelivered.length > 0 ? 'undelivered' : past.outcome,
      canUndo: past === undoable,
    })),
    version: versionOfPlan(plan),
  };
}

export async function listPlans(
  { db, clock, settings }: Services,
  actor: Actor,
  { accountId }: { accountId: string },
) {
  await requireAccess(db, actor, accountId, 'send');
  const now = clock.now();
  const plans = await readPlans(db, { userId: actor.userId, accountId }, now);
  return { items: plans.map((plan) => showPlan(plan, settings, now)) };
}
