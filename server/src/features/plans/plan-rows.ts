import { randomUUID } from 'node:crypto';
import { plusDays, refuse, reversedTransferStates, type Plan } from '@family/core';
import { sql, type Selectable } from 'kysely';
import { lockAccount, lockUser } from '../../ledger/locks';
import type { Database, Tx } from '../../platform/database';
import { dayOf } from '../../platform/days';
import type { Plans } from '../../platform/tables';
import { versionOf } from '../../platform/version';
import type { Actor, Services } from '../../services';
import { requireAccess } from '../membership/access';
import { notify } from '../notifications/notify';
import { recipientsOf, type SavedRecipient } from '../recipients/saved-recipients';
import {
  nextCheckAt,
  nextUnsentDayAfter,
  openOccurrence,
  owedSends,
  scheduledDay,
  undoableSkip,
  type PastOccurrence,
  type PlanRecord,
} from './occurrences';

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

export async function readPlans(
  db: Database,
  which: { id?: string; userId?: string; accountId?: string },
  now: Date,
): Promise<PlanRecord[]> {
  const plans = await db
    .selectFrom('plans')
    .selectAll()
    .select(paidAt)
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
  return plans.map((plan) => ({
    ...plan,
    history: history.filter(({ planId }) => planId === plan.id),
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

/** Runs `act` on a plan with its user and then its account locked, the same order as for a send. */
export function withLockedPlan<Result>(
  { db, clock }: Services,
  { userId }: Actor,
  id: string,
  act: (tx: Tx, plan: PlanRecord, now: Date) => Promise<Result>,
): Promise<Result> {
  return db.transaction().execute(async (tx) => {
    await lockUser(tx, userId);
    const { accountId } =
      (await plansOf(tx, { userId }).where('id', '=', id).executeTakeFirst()) ??
      refuse('not_found');
    await lockAccount(tx, accountId);
    const now = clock.now();
    return act(tx, await findPlan(tx, { id, userId }, now), now);
  });
}

/** Saves changes to a locked plan. Unless they set `dueAt`, it is next due on its schedule. */
export async function updatePlan(
  tx: Tx,
  plan: PlanRecord,
  { sends = plan.sends, ...changes }: Partial<Selectable<Plans>>,
  now: Date,
): Promise<Plan> {
  const { id, userId } = plan;
  const changed = { ...plan, ...changes };
  await tx
    .updateTable('plans')
    .set({
      dueAt: nextCheckAt(changed, dayOf(now, changed.timeZone)),
      ...changes,
      sends: JSON.stringify(sends),
    })
    .where('id', '=', id)
    .execute();
  await notify(tx, { about: 'plan', id, userId });
  return showPlan(await findPlan(tx, plan, now), await recipientsOf(tx, plan), now);
}

export async function recordMissed(tx: Tx, plan: PlanRecord, days: string[]): Promise<void> {
  const rows = days.map((dueOn) => ({ planId: plan.id, dueOn, outcome: 'missed' as const }));
  if (rows.length > 0) await tx.insertInto('planOccurrences').values(rows).execute();
}

/** Records the open occurrence as sent or skipped, and moves the plan on to the next. */
export async function settleOccurrence(
  tx: Tx,
  plan: PlanRecord,
  outcome: 'sent' | 'skipped',
  now: Date,
): Promise<Plan> {
  const open = openOccurrence(plan, now);
  const dueOn = open.dueOn ?? dayOf(now, plan.timeZone);
  const isRegular = open.id === plan.occurrenceId;
  if (isRegular) await recordMissed(tx, plan, scheduledDay(plan, now).missed);
  await tx
    .insertInto('planOccurrences')
    .values({
      id: open.id,
      planId: plan.id,
      dueOn,
      outcome,
      replaces: owedSends(plan).flatMap((send) => (send.dueOn <= dueOn ? send.id : [])),
      depositIds: isRegular ? plan.depositIds : [],
    })
    .execute();
  const settled = await findPlan(tx, plan, now);
  const next = {
    occurrenceId: randomUUID(),
    dueOn: nextUnsentDayAfter(settled, dueOn, now),
    depositIds: [],
  };
  return updatePlan(tx, settled, isRegular ? next : {}, now);
}

export const versionOfPlan = (
  plan: Pick<PlanRecord, 'sends' | 'repeat' | 'startsOn' | 'aboveCents'>,
) =>
  versionOf([
    plan.repeat,
    plan.startsOn,
    plan.aboveCents,
    plan.sends.map((send) =>
      Object.entries(send).toSorted(([one], [other]) => one.localeCompare(other)),
    ),
  ]);

export function showPlan(plan: PlanRecord, saved: SavedRecipient[], now: Date): Plan {
  // Omit a send whose recipient changed currency, so that pesos never become as many euros.
  const sends = plan.sends.flatMap((send) => {
    const recipient = saved.find(
      ({ id, currency }) => id === send.recipientId && currency === send.currency,
    );
    return recipient ? [{ ...send, recipient }] : [];
  });
  const open = openOccurrence(plan, now);
  const state = open.isDue ? 'due' : 'waiting';
  const undoable = undoableSkip(plan, now);
  return {
    ...plan,
    sends,
    lostRecipient: sends.length < plan.sends.length,
    state: plan.pausedAt ? 'paused' : state,
    occurrenceId: open.id,
    dueOn: plan.pausedAt ? null : open.dueOn,
    undelivered: open.onlyTo ?? [],
    history: plan.history.toReversed().map((past) => ({
      ...past,
      outcome: past.undelivered.length > 0 ? 'undelivered' : past.outcome,
      canUndo: past === undoable,
    })),
    version: versionOfPlan(plan),
  };
}

export async function listPlans(
  { db, clock }: Services,
  actor: Actor,
  { accountId }: { accountId: string },
) {
  await requireAccess(db, actor, accountId, 'send');
  const now = clock.now();
  const plans = await readPlans(db, { userId: actor.userId, accountId }, now);
  const saved = plans.length > 0 ? await recipientsOf(db, actor) : [];
  return { items: plans.map((plan) => showPlan(plan, saved, now)) };
}
