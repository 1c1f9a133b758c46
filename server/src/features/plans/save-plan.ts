import { convert, may, refuse, sizeRefusal, type Plan, type PlanFields } from '@family/core';
import { lockAccount, lockUser } from '../../ledger/locks';
import type { Tx } from '../../platform/database';
import { dayOf } from '../../platform/days';
import type { Actor, Services } from '../../services';
import { requireAccess, requireStaying } from '../membership/access';
import { savedBy } from '../recipients/saved-recipients';
import { typedAmount } from '../transfers/create-quote';
import { plansOf, updatePlan, type PlanRow } from './plan-rows';
import { due, waiting } from './timing';

const MOST_PLANS = 20;

export function savePlan({ db, clock }: Services, actor: Actor, fields: PlanFields): Promise<Plan> {
  const { id, accountId, repeat, timeZone, aboveCents = null } = fields;
  return db.transaction().execute(async (tx) => {
    await lockUser(tx, actor.userId);
    await lockAccount(tx, accountId);
    const member = await requireAccess(tx, actor, accountId, 'send');
    await requireStaying(tx, actor.userId);
    // It would tell them of deposits that they may not see.
    if (repeat === 'payday' && !may(member, 'view_all')) refuse('not_allowed');

    const now = clock.now();
    const today = dayOf(now, timeZone);
    const startsOn = fields.startsOn ?? today;
    const chosen = {
      sends: JSON.stringify(await checkedSends(tx, actor, fields)),
      repeat,
      startsOn,
      aboveCents,
      timeZone,
    };
    const all = await plansOf(tx, actor).execute();
    const known = all.find((plan) => plan.id === id && plan.accountId === accountId);
    if (!known && all.length >= MOST_PLANS) refuse({ code: 'too_many_plans', most: MOST_PLANS });

    const plan =
      known ??
      (await tx
        .insertInto('plans')
        .values({
          ...chosen,
          id,
          userId: actor.userId,
          accountId,
          state: 'waiting',
          createdAt: now,
        })
        .onConflict((conflict) => conflict.doNothing())
        .returningAll()
        .executeTakeFirst()) ??
      refuse({ code: 'invalid_input', fields: { id: 'id_taken' } });
    // What was skipped or sent early belongs to the old schedule.
    const isSameSchedule = plan.repeat === repeat && plan.startsOn === startsOn;
    const settledOn =
      plan.settledOn && plan.settledOn > today && !isSameSchedule ? today : plan.settledOn;
    const retimed =
      plan.state !== 'paused' &&
      { waiting, due }[plan.state]({ ...plan, ...chosen, settledOn }, now);
    return updatePlan(tx, plan, { ...chosen, settledOn, ...retimed });
  });
}

async function checkedSends(
  tx: Tx,
  actor: Actor,
  { sends }: PlanFields,
): Promise<PlanRow['sends']> {
  const saved = await savedBy(tx, actor).execute();
  if (new Set(sends.map(({ recipientId }) => recipientId)).size < sends.length)
    refuse({ code: 'invalid_input', fields: { sends: 'recipient_twice' } });
  const rates = await tx.selectFrom('recentRates').selectAll().execute();
  return sends.map(({ recipientId, ...amount }) => {
    const { currency } = saved.find(({ id }) => id === recipientId) ?? refuse('not_found');
    const typed = typedAmount(amount);
    const rate = rates.find(({ id }) => id === currency)?.rate;
    const refusal = rate && sizeRefusal(convert(typed, rate).sourceCents);
    return refusal ? refuse(refusal) : { recipientId, currency, ...typed };
  });
}
