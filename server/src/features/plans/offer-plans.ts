import { displayName, may, plusDays, type Plan } from '@family/core';
import { lockAccount, type LockedAccount } from '../../ledger/locks';
import type { Tx } from '../../platform/database';
import { dayOf } from '../../platform/days';
import { forEachDue } from '../../platform/due-work';
import type { Services } from '../../services';
import { requireMembership } from '../membership/access';
import { notify } from '../notifications/notify';
import { nextCheckAt, scheduledDay } from './occurrences';
import { readPlans, recordMissed, updatePlan } from './plan-rows';

// A plan that falls due only sends a reminder. No money moves until the person confirms.

export function offerDuePlans(services: Services, due: Date): Promise<void> {
  const { db, clock } = services;
  return forEachDue(services, { table: 'plans', now: due }, (id) =>
    db.transaction().execute(async (tx) => {
      const claimed = await tx
        .selectFrom('plans')
        .select('accountId')
        .where('id', '=', id)
        .executeTakeFirst();
      if (claimed) await lockAccount(tx, claimed.accountId);
      const now = clock.now();
      const [plan] = await readPlans(tx, { id }, now);
      // The plan may have been deleted or paused since the scheduler claimed it.
      if (!plan || plan.pausedAt) return;

      const { dueOn, missed } = scheduledDay(plan, now);
      await recordMissed(tx, plan, missed);
      const today = dayOf(now, plan.timeZone);
      const soonest = nextCheckAt(plan, today);
      const dueAt = soonest && soonest > now ? soonest : nextCheckAt(plan, plusDays(today, 1));
      await remindIfDue(tx, plan.userId, await updatePlan(tx, plan, { dueOn, dueAt }, now), now);
    }),
  );
}

/** Makes payday plans due after a deposit is first credited. */
export async function offerPaydayPlans(
  tx: Tx,
  account: LockedAccount,
  deposit: { id: string; cents: number; now: Date },
): Promise<void> {
  const { id, cents, now } = deposit;
  for (const plan of await readPlans(tx, { accountId: account.id }, now)) {
    if (plan.aboveCents === null || plan.aboveCents >= cents || plan.pausedAt) continue;
    const offered = await updatePlan(tx, plan, { depositIds: [...plan.depositIds, id] }, now);
    await remindIfDue(tx, plan.userId, offered, now);
  }
}

async function remindIfDue(tx: Tx, userId: string, plan: Plan, now: Date): Promise<void> {
  const { id, accountId, state, sends, lostRecipient } = plan;
  if (state !== 'due' || !may(await requireMembership(tx, { userId }, accountId), 'send')) return;
  const name = sends.map(({ recipient }) => displayName(recipient)).join(', ');
  const kind = lostRecipient ? 'plan_needs_mending' : 'plan_due';
  await notify(tx, {
    about: 'plan',
    id,
    userId,
    notices: [{ kind, name, opens: accountId, at: now }],
  });
}
