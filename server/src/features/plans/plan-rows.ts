import { randomUUID } from 'node:crypto';
import { plusDays, refuse, reversedTransferStates } from '@family/core';
import { sql, type Selectable } from 'kysely';
import { lockAccount, lockUser, type Locked } from '../../ledger/locks';
import type { Database, Tx } from '../../platform/database';
import { dayOf } from '../../platform/days';
import type { Plans } from '../../platform/tables';
import { versionOf } from '../../platform/version';
import type { Actor, Services } from '../../services';
import { notify, type Notice } from '../notifications/notify';
import { recentRates } from '../rates/recent-rates';
import { recipientsWithIds } from '../recipients/saved-recipients';
import {
  checkAfter,
  nextCheckAt,
  nextUnsentDayAfter,
  openOccurrence,
  owedSends,
  scheduledDay,
  type PastOccurrence,
  type PlanRecord,
} from './occurrences';
import { namesIn } from './plan-lines';

/** How many days of history are read. Older occurrences cannot affect the current one. */
const HISTORY_DAYS = 100;

/** A plan is private to the person who made it, as their recipients are. */
export const plansOf = (db: Database, { userId }: { userId: string }) =>
  db.selectFrom('plans').selectAll().where('userId', '=', userId);

const paidAt = sql<Date | null>`(
  select max(occurred_at) from deposits join transactions using (id)
  where id = any(plans.deposit_ids) and credited_cents > plans.above_cents
)`.as('paidAt');

const undelivered = sql<PastOccurrence['undelivered']>`(
  select coalesce(json_agg(json_build_object('id', id, 'recipientId', recipient_id) order by updated_at, id), '[]')
  from transfers where occurrence_id = plan_occurrences.id and state = any(${reversedTransferStates})
)`.as('undelivered');

const jars = sql<PlanRecord['jars']>`(
  select coalesce(json_agg(json_build_object('id', id, 'name', name)), '[]') from jars
  where account_id = plans.account_id and plans.savings @> jsonb_build_array(jsonb_build_object('jarId', id))
)`.as('jars');

export async function readPlans(
  db: Database,
  which: { id?: string; userId?: string; accountId?: string },
  now: Date,
): Promise<PlanRecord[]> {
  const plans = await db
    .selectFrom('plans')
    .selectAll()
    .select([paidAt, jars, recentRates])
    .where((eb) => eb.and(which))
    .orderBy('createdAt')
    .orderBy('id')
    .execute();
  if (plans.length === 0) return [];
  const history = await db
    .selectFrom('planOccurrences')
    .selectAll()
    .select(undelivered)
    .where(
      'planId',
      'in',
      plans.map(({ id }) => id),
    )
    .where('dueOn', '>', plusDays(dayOf(now, 'UTC'), -HISTORY_DAYS))
    .orderBy('seq')
    .execute();
  const recipients = await recipientsWithIds(
    db,
    plans.flatMap(({ sends }) => sends.map(({ recipientId }) => recipientId)),
  );
  return plans.map((plan) => ({
    ...plan,
    history: history.filter(({ planId }) => planId === plan.id),
    recipients: recipients.filter(({ id }) =>
      plan.sends.some(({ recipientId }) => recipientId === id),
    ),
  }));
}

export async function findPlan(
  db: Database,
  which: { id: string; userId: string },
  now: Date,
): Promise<PlanRecord> {
  const [plan] = await readPlans(db, { id: which.id, userId: which.userId }, now);
  return plan ?? refuse('not_found');
}

type PlanAct<Result> = (tx: Tx, plan: Locked<PlanRecord>, now: Date) => Promise<Result>;

/** Runs `act` on a plan, unless it has been deleted. It locks the user and then the account, as a send does. */
export function withPlanIfKept<Result>(
  { db, clock }: Services,
  { id, userId, accountId }: Pick<PlanRecord, 'id' | 'userId' | 'accountId'>,
  act: PlanAct<Result>,
): Promise<Result | null> {
  return db.transaction().execute(async (tx) => {
    await lockUser(tx, userId);
    const account = await lockAccount(tx, accountId);
    const now = clock.now();
    const [plan] = await readPlans(tx, { id, userId, accountId }, now);
    return plan ? act(tx, { ...plan, account }, now) : null;
  });
}

export async function withOwnPlan<Result>(
  services: Services,
  actor: Actor,
  id: string,
  act: PlanAct<Result>,
): Promise<Result> {
  const seen =
    (await plansOf(services.db, actor).where('id', '=', id).executeTakeFirst()) ??
    refuse('not_found');
  const result = await withPlanIfKept(services, seen, act);
  return result === null ? refuse('not_found') : result;
}

/** Saves changes to a locked plan. Unless they set `dueAt`, it is next due on its schedule. */
export async function updatePlan(
  tx: Tx,
  plan: PlanRecord,
  { sends, savings, ...changes }: Partial<Selectable<Plans>>,
  now: Date,
): Promise<void> {
  const { id, userId } = plan;
  const changed = { ...plan, ...changes };
  await tx
    .updateTable('plans')
    .set({
      dueAt: nextCheckAt(changed, dayOf(now, changed.timeZone)),
      ...changes,
      sends: sends && JSON.stringify(sends),
      savings: savings && JSON.stringify(savings),
    })
    .where('id', '=', id)
    .execute();
  await notify(tx, { about: 'plan', id, userId });
}

export const tellAbout = (tx: Tx, plan: PlanRecord, notice: Notice) =>
  notify(tx, {
    about: 'plan',
    id: plan.id,
    userId: plan.userId,
    notices: [{ name: namesIn(plan), opens: plan.accountId, ...notice }],
  });

export async function recordMissed(tx: Tx, plan: PlanRecord, days: string[]): Promise<void> {
  const rows = days.map((dueOn) => ({ planId: plan.id, dueOn, outcome: 'missed' as const }));
  if (rows.length > 0) await tx.insertInto('planOccurrences').values(rows).execute();
}

/** Records the open occurrence as sent or skipped, and moves the plan on to the next. */
export async function settleOccurrence(
  tx: Tx,
  plan: PlanRecord,
  outcome: { outcome: 'sent' | 'skipped'; maxCents?: number; savedCents?: number },
  now: Date,
): Promise<void> {
  const open = openOccurrence(plan, now);
  const dueOn = open.dueOn ?? dayOf(now, plan.timeZone);
  const isRegular = open.id === plan.occurrenceId;
  if (isRegular) await recordMissed(tx, plan, scheduledDay(plan, now).missed);
  const recorded = await tx
    .insertInto('planOccurrences')
    .values({
      id: open.id,
      planId: plan.id,
      dueOn,
      ...outcome,
      replaces: owedSends(plan).flatMap((send) => (send.dueOn <= dueOn ? send.id : [])),
      depositIds: isRegular ? plan.depositIds : [],
    })
    .returningAll()
    .executeTakeFirstOrThrow();
  const settled = { ...plan, history: [...plan.history, { ...recorded, undelivered: [] }] };
  const next = {
    occurrenceId: randomUUID(),
    dueOn: nextUnsentDayAfter(settled, dueOn, now),
    depositIds: [],
    ...(plan.automatic && { dueAt: checkAfter(plan, now) }),
  };
  return updatePlan(tx, settled, isRegular ? next : {}, now);
}

export const versionOfPlan = (
  plan: Pick<PlanRecord, 'sends' | 'savings' | 'repeat' | 'startsOn' | 'aboveCents'> & {
    automatic: { maxCents: number } | null;
  },
) =>
  versionOf([
    plan.repeat,
    plan.startsOn,
    plan.aboveCents,
    plan.automatic?.maxCents,
    [...plan.sends, ...plan.savings].map((line) =>
      Object.entries(line).toSorted(([one], [other]) => one.localeCompare(other)),
    ),
  ]);
