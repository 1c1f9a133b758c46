import type { Services } from '../../services';
import { checkPlan } from './advance-due-plans';
import { openOccurrence } from './occurrences';
import { readPlans, tellAbout, updatePlan, withPlanIfKept } from './plan-rows';

/** Gives the announcements and reminders that are due, and runs no plan. */
export async function checkDuePlans(services: Services): Promise<void> {
  const { db, clock } = services;
  for (const { id } of await db
    .selectFrom('plans')
    .select('id')
    .where('dueAt', '<=', clock.now())
    .execute())
    for (const plan of await readPlans(db, { id }, clock.now())) await checkPlan(services, plan);
}

/** Pauses the plans that are automatic or due, on accounts whose payouts a backup lacks. Returns how many. */
export async function pausePlansInDoubt(
  services: Services,
  accountIds: Set<string>,
): Promise<number> {
  const paused = new Set<string>();
  for (const accountId of accountIds)
    for (const seen of await readPlans(services.db, { accountId }, services.clock.now()))
      await withPlanIfKept(services, seen, async (tx, plan, now) => {
        if (
          plan.pausedAt ||
          plan.sends.length === 0 ||
          !(plan.automatic || openOccurrence(plan, now).isDue)
        )
          return;
        await updatePlan(tx, plan, { pausedAt: now }, now);
        await tellAbout(tx, plan, { kind: 'plan_may_have_gone', at: now });
        paused.add(plan.id);
      });
  return paused.size;
}
