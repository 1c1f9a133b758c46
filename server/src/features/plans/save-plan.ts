import {
  convert,
  displayName,
  fixedRateOf,
  isSamePeriod,
  may,
  planRefusal,
  refuse,
  type MemberAccess,
  type Plan,
  type PlanFields,
  type PlannedSaving,
  type PlannedSend,
} from '@family/core';
import type { Insertable } from 'kysely';
import { lockAccount, lockUser } from '../../ledger/locks';
import type { Tx } from '../../platform/database';
import { dayOf } from '../../platform/days';
import type { Plans } from '../../platform/tables';
import { refuseIfStale } from '../../platform/version';
import type { Actor, Services } from '../../services';
import { jarRows } from '../jars/jar-rows';
import { requireAccess } from '../membership/access';
import { refuseIfDeletionRequested } from '../membership/deletion-requests';
import { recentRates } from '../rates/recent-rates';
import { checkedMessage } from '../recipients/save-recipient';
import { recipientsOf } from '../recipients/saved-recipients';
import { typedAmount } from '../transfers/prices';
import { authorizationOf, authorizePlan } from './authorization';
import { openDayInPeriodOf, openOccurrence, scheduledDay, type PlanRecord } from './occurrences';
import { findPlan, plansOf, readPlans, recordMissed, updatePlan, versionOfPlan } from './plan-rows';
import { isDueToRun } from './run-plan';
import { showPlan } from './show-plan';

const MAX_PLANS = 20;

export function savePlan(services: Services, actor: Actor, fields: PlanFields): Promise<Plan> {
  const { db, clock, settings } = services;
  const {
    id,
    accountId,
    repeat,
    timeZone,
    aboveCents = null,
    savings = [],
    automatic = null,
    version,
  } = fields;
  const { userId } = actor;
  if (fields.sends.length + savings.length === 0)
    refuse({ code: 'invalid_input', fields: { sends: 'required' } });

  return db.transaction().execute(async (tx) => {
    await lockUser(tx, userId);
    await lockAccount(tx, accountId);
    const member = await requireAccess(tx, actor, accountId, 'send');
    await refuseIfDeletionRequested(tx, userId);
    // A payday plan would reveal deposits that this member may not see.
    if (repeat === 'payday' && !may(member, 'view_all')) refuse('not_allowed');

    if (savings.length > 0) await checkSavings(tx, member, savings);

    const now = clock.now();
    const startsOn = fields.startsOn ?? dayOf(now, timeZone);
    const chosen = {
      sends: await checkedSends(tx, actor, fields),
      savings,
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
    const [stored, wanted] = [versionOfPlan(plan), versionOfPlan({ ...chosen, automatic })];
    refuseIfStale({ seen: version, stored, wanted });

    // A repeated request keeps the authorization that it gave.
    const kept = stored === wanted ? authorizationOf(plan) : null;
    const isOnSameDays =
      known?.repeat === repeat && known.startsOn === startsOn && known.timeZone === timeZone;
    const timing = isOnSameDays
      ? { dueAt: plan.dueAt }
      : { dueOn: await reschedule(tx, plan, { ...plan, ...chosen }, now) };
    await updatePlan(tx, plan, { ...chosen, ...timing, automatic: kept }, now);
    // A run that is being retried carries on, under the new terms.
    const since =
      isOnSameDays && isDueToRun(plan, openOccurrence(plan, now))
        ? plan.automatic?.since
        : undefined;
    if (automatic && !kept)
      await authorizePlan(tx, services, await findPlan(tx, plan, now), {
        actor,
        ...automatic,
        since,
        now,
      });
    return showPlan(await findPlan(tx, plan, now), settings, now);
  });
}

/** Returns the new schedule's first day. It is in the current period, or in an earlier one that is overdue. */
async function reschedule(tx: Tx, plan: PlanRecord, changed: PlanRecord, now: Date) {
  const today = dayOf(now, changed.timeZone);
  const { dueOn, missed } = scheduledDay(plan, now);
  const from = dueOn && dueOn < today ? dueOn : today;
  const movedTo = openDayInPeriodOf(changed, from, now);
  const isLeftBehind = from < today && !(movedTo && isSamePeriod(changed.repeat, from, movedTo));
  await recordMissed(tx, plan, isLeftBehind ? [...missed, from] : missed);
  return movedTo;
}

async function checkSavings(
  tx: Tx,
  member: MemberAccess & { accountId: string },
  savings: PlannedSaving[],
) {
  if (!may(member, 'manage')) refuse('not_allowed');
  const jars = await jarRows(tx).where('accountId', '=', member.accountId).execute();
  if (!savings.every(({ jarId }) => jars.some(({ id }) => id === jarId))) refuse('not_found');
  if (new Set(savings.map(({ jarId }) => jarId)).size < savings.length)
    refuse({ code: 'invalid_input', fields: { savings: 'invalid' } });
}

async function insertPlan(
  tx: Tx,
  plan: Omit<Insertable<Plans>, 'sends' | 'savings'> & Pick<PlanRecord, 'sends' | 'savings'>,
): Promise<PlanRecord> {
  if ((await plansOf(tx, plan).execute()).length >= MAX_PLANS)
    refuse({ code: 'too_many_plans', most: MAX_PLANS });
  const inserted = await tx
    .insertInto('plans')
    .values({ ...plan, sends: JSON.stringify(plan.sends), savings: JSON.stringify(plan.savings) })
    .onConflict((conflict) => conflict.doNothing())
    .returningAll()
    .executeTakeFirst();
  if (!inserted) refuse({ code: 'invalid_input', fields: { id: 'id_taken' } });
  return { ...inserted, history: [], paidAt: null, recipients: [], jars: [], rates: {} };
}

async function checkedSends(tx: Tx, actor: Actor, { sends }: PlanFields): Promise<PlannedSend[]> {
  const saved = await recipientsOf(tx, actor);
  if (new Set(sends.map(({ recipientId }) => recipientId)).size < sends.length)
    refuse({ code: 'invalid_input', fields: { sends: 'recipient_twice' } });

  const lines = sends.map(({ recipientId, targetCurrency, message, ...amount }) => {
    const recipient = saved.find(({ id }) => id === recipientId) ?? refuse('not_found');
    const recipientName = displayName(recipient);
    if (targetCurrency && targetCurrency !== recipient.currency)
      refuse({ code: 'currency_changed', recipientName });
    const ownMessage = message !== undefined && {
      message: checkedMessage(message, recipient.currency),
    };
    return {
      recipientName,
      send: { recipientId, currency: recipient.currency, ...typedAmount(amount), ...ownMessage },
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
