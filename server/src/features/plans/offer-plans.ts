import { everydayName, may } from '@family/core';
import { lockAccount } from '../../ledger/locks';
import type { Tx } from '../../platform/database';
import { dayOf } from '../../platform/days';
import { forEachDue } from '../../platform/due-work';
import type { Services } from '../../services';
import { requireMembership } from '../membership/access';
import { notify } from '../notifications/notify';
import { updatePlan, type PlanRow } from './plan-rows';
import { due } from './timing';

// A plan that falls due is only ever offered. No money moves until the person confirms.

export function offerDuePlans(services: Services, now: Date): Promise<void> {
  const { db, clock } = services;
  return forEachDue(services, { table: 'plans', now }, (id) =>
    db.transaction().execute(async (tx) => {
      const read = () => tx.selectFrom('plans').selectAll().where('id', '=', id).executeTakeFirst();
      const claimed = await read();
      if (claimed) await lockAccount(tx, claimed.accountId);
      const plan = await read();
      // It may have been sent, skipped or paused since it was claimed.
      if (plan?.dueOn && plan.dueOn <= dayOf(now, plan.timeZone))
        await offer(tx, plan, clock.now());
    }),
  );
}

/** For a deposit that has just been credited. Its account is locked. */
export async function offerPaydayPlans(
  tx: Tx,
  { accountId, cents, now }: { accountId: string; cents: number; now: Date },
): Promise<void> {
  const plans = await tx
    .selectFrom('plans')
    .selectAll()
    .where('accountId', '=', accountId)
    .where('aboveCents', '<', cents)
    .where('state', '<>', 'paused')
    .execute();
  for (const plan of plans) await offer(tx, plan, now);
}

async function offer(tx: Tx, plan: PlanRow, now: Date) {
  const { id, userId, accountId } = plan;
  const { sends } = await updatePlan(tx, plan, {
    ...due(plan, now),
    dueOn: dayOf(now, plan.timeZone),
  });
  const member = await requireMembership(tx, plan, accountId);
  if (!may(member, 'send')) return;

  const name = sends.map(({ recipient }) => everydayName(recipient)).join(', ');
  const kind = sends.length < plan.sends.length ? 'plan_needs_mending' : 'plan_due';
  await notify(tx, {
    about: 'plan',
    id,
    userId,
    notices: [{ kind, name, opens: accountId, at: now }],
  });
}
