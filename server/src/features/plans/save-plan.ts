import {
  convert,
  displayName,
  fixedRateOf,
  isSamePeriod,
  may,
  planRefusal,
  refuse,
  type Plan,
  type PlanFields,
  type PlannedSend,
} from '@family/core';
import type { Insertable } from 'kysely';
import { lockAccount, lockUser } from '../../ledger/locks';
import type { Tx } from '../../platform/database';
import { dayOf } from '../../platform/days';
import type { Plans } from '../../platform/tables';
import { refuseIfStale } from '../../platform/version';
import type { Actor, Services } from '../../services';
import { requireAccess } from '../membership/access';
import { refuseIfDeletionRequested } from '../membership/deletion-requests';
import { recentRates } from '../membership/recent-rates';
import { recipientsOf } from '../recipients/saved-recipients';
import { typedAmount } from '../transfers/prices';
import { openDayInPeriodOf, scheduledDay, type PlanRecord } from './occurrences';
import { plansOf, readPlans, recordMissed, updatePlan, versionOfPlan } from './plan-rows';

const MAX_PLANS = 20;

export function savePlan({ db, clock }: Services, actor: Actor, fields: PlanFields): Promise<Plan> {
  const { id, accountId, repeat, timeZone, aboveCents = null, version } = fields;
  const { userId } = actor;
  return db.transaction().execute(async (tx) => {
    await lockUser(tx, userId);
    await lockAccount(tx, accountId);
    const member = await requireAccess(tx, actor, accountId, 'send');
    await refuseIfDeletionRequested(tx, userId);
    // A payday plan would reveal deposits that this member may not see.
    if (repeat === 'payday' && !may(member, 'view_all')) refuse('not_allowed');

    const now = clock.now();
    const today = dayOf(now, timeZone);
    const startsOn = fields.startsOn ?? today;
    const chosen = {
      sends: await checkedSends(tx, actor, fields),
      repeat,
      startsOn,
      aboveCents,
      timeZone,
    };

    const [known] = await readPlans(tx, { id, userId, accountId }, now);
    // An edit must not bring back a plan that another device has deleted.
    if (!known && version) refuse('not_found');
    const plan =
      known ?? (await insertPlan(tx, { ...chosen, id, userId, accountId, createdAt: now }));
    refuseIfStale({ seen: version, stored: versionOfPlan(plan), wanted: versionOfPlan(chosen) });
    if (known?.repeat === repeat && known.startsOn === startsOn && known.timeZone === timeZone)
      return updatePlan(tx, plan, { ...chosen, dueAt: plan.dueAt }, now);

    // The new schedule starts from the current period, or from an earlier one that is overdue.
    const { dueOn, missed } = scheduledDay(plan, now);
    const from = dueOn && dueOn < today ? dueOn : today;
    const movedTo = openDayInPeriodOf({ ...plan, ...chosen }, from, now);
    const isLeftBehind = from < today && !(movedTo && isSamePeriod(repeat, from, movedTo));
    await recordMissed(tx, plan, isLeftBehind ? [...missed, from] : missed);
    return updatePlan(tx, plan, { ...chosen, dueOn: movedTo }, now);
  });
}

async function insertPlan(
  tx: Tx,
  plan: Omit<Insertable<Plans>, 'sends'> & Pick<PlanRecord, 'sends'>,
): Promise<PlanRecord> {
  if ((await plansOf(tx, plan).execute()).length >= MAX_PLANS)
    refuse({ code: 'too_many_plans', most: MAX_PLANS });
  const inserted = await tx
    .insertInto('plans')
    .values({ ...plan, sends: JSON.stringify(plan.sends) })
    .onConflict((conflict) => conflict.doNothing())
    .returningAll()
    .executeTakeFirst();
  if (!inserted) refuse({ code: 'invalid_input', fields: { id: 'id_taken' } });
  return { ...inserted, history: [], paidAt: null };
}

async function checkedSends(tx: Tx, actor: Actor, { sends }: PlanFields): Promise<PlannedSend[]> {
  const saved = await recipientsOf(tx, actor);
  if (new Set(sends.map(({ recipientId }) => recipientId)).size < sends.length)
    refuse({ code: 'invalid_input', fields: { sends: 'recipient_twice' } });

  const lines = sends.map(({ recipientId, targetCurrency, ...amount }) => {
    const recipient = saved.find(({ id }) => id === recipientId) ?? refuse('not_found');
    const recipientName = displayName(recipient);
    if (targetCurrency && targetCurrency !== recipient.currency)
      refuse({ code: 'currency_changed', recipientName });
    return {
      recipientName,
      send: { recipientId, currency: recipient.currency, ...typedAmount(amount) },
    };
  });

  const { rates } = await tx.selectNoFrom(recentRates).executeTakeFirstOrThrow();
  const priced = lines.flatMap(({ recipientName, send }) => {
    const rate = fixedRateOf(send.currency) ?? rates[send.currency];
    if ('sourceCents' in send) return { recipientName, ...send };
    return rate ? { recipientName, ...convert(send, { ...send, rate }) } : [];
  });
  const refusal = planRefusal(priced);
  return refusal ? refuse(refusal) : lines.map(({ send }) => send);
}
