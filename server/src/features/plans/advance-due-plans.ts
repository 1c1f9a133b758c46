import { daysBetween, may, PLAN_NOTICE_DAYS, shortfallOf } from '@family/core';
import type { LockedAccount } from '../../ledger/locks';
import type { Tx } from '../../platform/database';
import { dayOf } from '../../platform/days';
import { forEachDue } from '../../platform/due-work';
import type { Services } from '../../services';
import { requireMembership } from '../membership/access';
import type { Notice } from '../notifications/notify';
import { nextRunOf, runsByItself } from './authorization';
import {
  checkAfter,
  openOccurrence,
  regularOccurrence,
  scheduledDay,
  type PlanRecord,
} from './occurrences';
import { estimateOf, needsEditing } from './plan-lines';
import { readPlans, recordMissed, tellAbout, updatePlan, withPlanIfKept } from './plan-rows';
import { isDueToRun, readBalanceFor, runPlan } from './run-plan';

/** Runs the automatic plans that are due, announces those that are coming, and reminds people of the others. */
export const advanceDuePlans = (services: Services, due: Date) =>
  forEachDue(services, { table: 'plans', now: due }, async (id) => {
    const now = services.clock.now();
    const [plan] = await readPlans(services.db, { id }, now);
    // The plan may have been deleted since the scheduler claimed it.
    if (!plan) return;
    const open = openOccurrence(plan, now);
    await (isDueToRun(plan, open) ? runPlan(services, plan, open) : check(services, plan));
  });

const check = (services: Services, seen: PlanRecord) =>
  withPlanIfKept(services, seen, async (tx, plan, now) => {
    if (plan.pausedAt) return;
    const open = regularOccurrence(plan, now);
    const { dueOn, missed } = scheduledDay(plan, now);
    await recordMissed(tx, plan, missed);
    const dueAt = isDueToRun(plan, open) ? now : checkAfter(plan, now);

    const run = nextRunOf(plan, open);
    const notice = runsByItself(plan, open)
      ? await announcementOf(tx, services, plan, now)
      : await reminderOf(tx, plan, now);
    // An automatic plan is checked on several days in a row, and must not repeat itself.
    const isNews = notice && !(plan.automatic && (run.waiting || run.told === notice.kind));
    if (isNews) await tellAbout(tx, plan, { ...notice, at: now });
    await updatePlan(
      tx,
      plan,
      { dueOn, dueAt, nextRun: isNews ? { ...run, told: notice.kind } : run },
      now,
    );
  });

type Told = Omit<Notice, 'at'> | null;

async function announcementOf(
  tx: Tx,
  { settings }: Services,
  plan: PlanRecord,
  now: Date,
): Promise<Told> {
  const open = regularOccurrence(plan, now);
  const today = dayOf(now, plan.timeZone);
  const { dueOn: day } = open;
  if (!day || open.isDue || daysBetween(today, day) > PLAN_NOTICE_DAYS) return null;

  const { balanceCents, isVisible } = await readBalanceFor(tx, plan);
  const { userId, accountId } = plan;
  const plans = (await readPlans(tx, { userId, accountId }, now)).filter(
    ({ pausedAt }) => !pausedAt,
  );
  const byThen = plans
    .map((each) => ({ ...regularOccurrence(each, now), ...estimateOf(each, settings) }))
    .filter(({ dueOn }) => dueOn !== null && dueOn <= day);
  const short = isVisible && shortfallOf(byThen, { balanceCents, today });
  if (short) return { kind: 'plan_coming_short', cents: short.cents, day };
  return nextRunOf(plan, open).told ? null : { kind: 'plan_coming', day };
}

async function reminderOf(tx: Tx, plan: PlanRecord, now: Date): Promise<Told> {
  if (
    !openOccurrence(plan, now).isDue ||
    !may(await requireMembership(tx, plan, plan.accountId), 'send')
  )
    return null;
  return { kind: needsEditing(plan) ? 'plan_needs_mending' : 'plan_due' };
}

/** After a deposit is first credited, makes payday plans due, and retries the runs that lacked money. */
export async function wakePlansAfterDeposit(
  tx: Tx,
  account: LockedAccount,
  { id, cents, mayBePay, now }: { id: string; cents: number; mayBePay: boolean; now: Date },
): Promise<void> {
  for (const plan of await readPlans(tx, { accountId: account.id }, now)) {
    if (plan.pausedAt) continue;
    if (mayBePay && plan.aboveCents !== null && cents > plan.aboveCents) {
      const paid = { ...plan, depositIds: [...plan.depositIds, id], paidAt: now };
      const willRun = runsByItself(paid, openOccurrence(paid, now));
      await updatePlan(tx, plan, { depositIds: paid.depositIds, dueAt: willRun ? now : null }, now);
      const reminder = willRun ? null : await reminderOf(tx, paid, now);
      if (reminder) await tellAbout(tx, paid, { ...reminder, at: now });
    } else if (nextRunOf(plan, openOccurrence(plan, now)).waiting?.for === 'money') {
      await updatePlan(tx, plan, { dueAt: now }, now);
    }
  }
}
