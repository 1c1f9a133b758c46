import { refuse, type Occurrence } from '@family/core';
import type { Actor, Services } from '../../services';
import { notify } from '../notifications/notify';
import { updatePlan, withLockedPlan } from './plan-rows';
import { settled, waiting } from './timing';

export const pausePlan = (
  services: Services,
  actor: Actor,
  { id, on }: { id: string; on: boolean },
) =>
  withLockedPlan(services, actor, id, (tx, plan, now) => {
    if (on) return updatePlan(tx, plan, { state: 'paused', dueOn: null, dueAt: null });
    return updatePlan(
      tx,
      plan,
      plan.state === 'paused' ? waiting(plan, now) : { state: plan.state },
    );
  });

export const skipOccurrence = (
  services: Services,
  actor: Actor,
  { id, occurrenceId }: Occurrence,
) =>
  withLockedPlan(services, actor, id, (tx, plan, now) =>
    plan.occurrenceId === occurrenceId
      ? updatePlan(tx, plan, settled(plan, now))
      : refuse('occurrence_over'),
  );

export const deletePlan = (services: Services, actor: Actor, { id }: { id: string }) =>
  withLockedPlan(services, actor, id, async (tx) => {
    await tx.deleteFrom('plans').where('id', '=', id).execute();
    await notify(tx, { about: 'plan', id, userId: actor.userId });
  });
