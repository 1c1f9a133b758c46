import { refuse, type Plan } from '@family/core';
import type { Selectable, Updateable } from 'kysely';
import { lockAccount, lockUser } from '../../ledger/locks';
import type { Database, Tx } from '../../platform/database';
import type { Plans, Recipients } from '../../platform/tables';
import type { Actor, Services } from '../../services';
import { requireAccess } from '../membership/access';
import { notify } from '../notifications/notify';
import { savedBy } from '../recipients/saved-recipients';

export type PlanRow = Selectable<Plans>;

/** A plan is private to the person who made it, as their recipients are. */
export const plansOf = (db: Database, { userId }: { userId: string }) =>
  db.selectFrom('plans').selectAll().where('userId', '=', userId);

export async function findPlan(db: Database, actor: Actor, id: string): Promise<PlanRow> {
  return (await plansOf(db, actor).where('id', '=', id).executeTakeFirst()) ?? refuse('not_found');
}

/** Under its user's lock and then its account's, as a send takes them. */
export function withLockedPlan<Result>(
  { db, clock }: Services,
  actor: Actor,
  id: string,
  act: (tx: Tx, plan: PlanRow, now: Date) => Promise<Result>,
): Promise<Result> {
  return db.transaction().execute(async (tx) => {
    await lockUser(tx, actor.userId);
    await lockAccount(tx, (await findPlan(tx, actor, id)).accountId);
    return act(tx, await findPlan(tx, actor, id), clock.now());
  });
}

export async function updatePlan(
  tx: Tx,
  { id, userId }: PlanRow,
  changes: Updateable<Plans>,
): Promise<Plan> {
  const plan = await tx
    .updateTable('plans')
    .set(changes)
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirstOrThrow();
  await notify(tx, { about: 'plan', id, userId });
  return showPlan(plan, await savedBy(tx, plan).execute());
}

export function showPlan(plan: PlanRow, saved: Selectable<Recipients>[]): Plan {
  // An amount in pesos must never turn into as many euros.
  const sends = plan.sends.flatMap((send) => {
    const recipient = saved.find(
      ({ id, currency }) => id === send.recipientId && currency === send.currency,
    );
    return recipient ? [{ ...send, recipient }] : [];
  });
  return { ...plan, sends, lostRecipient: sends.length < plan.sends.length };
}

export async function listPlans(
  { db }: Services,
  actor: Actor,
  { accountId }: { accountId: string },
) {
  await requireAccess(db, actor, accountId, 'send');
  const plans = await plansOf(db, actor)
    .where('accountId', '=', accountId)
    .orderBy('createdAt')
    .orderBy('id')
    .execute();
  const saved = plans.length > 0 ? await savedBy(db, actor).execute() : [];
  return { items: plans.map((plan) => showPlan(plan, saved)) };
}
