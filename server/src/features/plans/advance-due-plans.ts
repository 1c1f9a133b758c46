import {
  comingDayOf,
  costRefusal,
  daysBetween,
  may,
  PLAN_NOTICE_DAYS,
  shortfallOf,
} from '@family/core';
import type { LockedAccount } from '../../ledger/locks';
import type { Tx } from '../../platform/database';
import { dayOf } from '../../platform/days';
import { forEachDue } from '../../platform/due-work';
import type { Services } from '../../services';
import { requireMembership } from '../membership/access';
import type { Notice } from '../notifications/notify';
import { nextRunDay, nextRunOf, runsByItself } from './authorization';
import {
  checkAfter,
  openOccurrence,
  regularOccurrence,
  scheduledDay,
  type PlanRecord,
} from './occurrences';
import { needsEditing } from './plan-lines';
import { readPlans, recordMissed, tellAbout, updatePlan, withPlanIfKept } from './plan-rows';
import { isDueToRun, readBalanceFor, runPlan } from './run-plan';
import { showPlan } from './show-plan';

/** Runs the automatic plans that are due, announces those that are coming, and reminds people of the others. */
export const advanceDuePlans = (services: Services) =>
  forEachDue(services, 'plans', async (id) => {
    const now = services.clock.now();
    const [plan] = await readPlans(services.db, { id }, now);
    // The plan may have been deleted since the scheduler claimed it.
    if (!plan) return;
    const open = openOccurrence(plan, now);
    await (isDueToRun(plan, open) ? runPlan(services, plan, open) : checkPlan(services, plan));
  });

export const checkPlan = (services: Services, seen: PlanRecord) =>
  withPlanIfKept(services, seen, async (tx, plan, now) => {
    if (plan.pausedAt) return;
    const open = regularOccurrence(plan, now);
    const { dueOn, missed } = scheduledDay(plan, now);
    await recordMissed(tx, plan, missed);
    const dueAt = isDueToRun(plan, open) ? now : checkAfter(plan, now);

    const nextRun = { ...nextRunOf(plan, open) };
    // An automatic plan is checked on several days in a row, and must not repeat itself.
    const isRemindedOf =
      !plan.automatic || (open.isDue && !runsByItself(plan, open) && !nextRun.told);
    const reminder = isRemindedOf ? await reminderOf(tx, plan, now) : null;
    const announcement = await announcementOf(tx, services, plan, { ...nextRun, now });
    for (const notice of [reminder, announcement])
      if (notice) await tellAbout(tx, plan, { ...notice, at: now });
    if (reminder) nextRun.told = reminder.kind;
    if (announcement) nextRun.announced = `${announcement.kind} ${announcement.day}`;
    await updatePlan(tx, plan, { dueOn, dueAt, nextRun }, now);
  });

type Told = Omit<Notice, 'at'> | null;

async function announcementOf(
  tx: Tx,
  { settings }: Services,
  plan: PlanRecord,
  { announced, now }: { announced?: string; now: Date },
): Promise<Told> {
  const [today, day] = [dayOf(now, plan.timeZone), nextRunDay(plan, now)];
  if (
    !day ||
    day <= today ||
    daysBetween(today, day) > PLAN_NOTICE_DAYS ||
    announced === `plan_coming_short ${day}`
  )
    return null;

  const { balanceCents, isVisible } = await readBalanceFor(tx, plan);
  const { userId, accountId } = plan;
  const byThen = (await readPlans(tx, { userId, accountId }, now))
    .map((each) => showPlan(each, settings, now))
    .filter((each) => (comingDayOf(each) ?? day) <= day);
  const short = isVisible && shortfallOf(byThen, { balanceCents, today });
  if (short) return { kind: 'plan_coming_short', cents: short.cents, day };
  const { costCents } = showPlan(plan, settings, now);
  const isCostly = plan.automatic && costCents && costRefusal(costCents, plan.automatic);
  const kind = isCostly ? 'plan_coming_costly' : 'plan_coming';
  return announced === `${kind} ${day}` ? null : { kind, day };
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
