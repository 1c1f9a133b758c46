import { fixedRateOf, goalProgressOf, refuse, type Jar } from '@family/core';
import { sql, type InferResult } from 'kysely';
import { lockAccount, type Locked } from '../../ledger/locks';
import type { Database, Tx } from '../../platform/database';
import { dayOf } from '../../platform/days';
import { versionOf } from '../../platform/version';
import type { Actor, Services } from '../../services';
import { requireAccess } from '../membership/access';
import { notify } from '../notifications/notify';
import { recentRates } from '../rates/recent-rates';

export const jarRows = (db: Database) =>
  db
    .selectFrom('jars')
    .selectAll()
    .select(recentRates)
    .select(
      sql<number>`coalesce((
        select cents from balances where account_id = jars.account_id and ledger_account = 'jar' and jar_id = jars.id
      ), 0)`.as('balanceCents'),
    )
    .orderBy('seq');

export type JarRow = InferResult<ReturnType<typeof jarRows>>[number];

export const jarById = async (db: Database, id: string) =>
  (await jarRows(db).where('id', '=', id).executeTakeFirst()) ?? refuse('not_found');

/** Runs `change` on one of the owner's jars with its account locked, and publishes the change. */
export const withOwnJar = <Result>(
  { db }: Services,
  actor: Actor,
  id: string,
  change: (tx: Tx, jar: Locked<JarRow>) => Promise<Result>,
) =>
  db.transaction().execute(async (tx) => {
    const account = await lockAccount(tx, (await jarById(tx, id)).accountId);
    await requireAccess(tx, actor, account.id, 'manage');
    const result = await change(tx, { ...(await jarById(tx, id)), account });
    await notify(tx, { about: 'jar', id, accountId: account.id, userId: actor.userId });
    return result;
  });

export const versionOfJar = ({ name, goal, goalOn }: Pick<JarRow, 'name' | 'goal' | 'goalOn'>) =>
  versionOf([name, goal?.minor, goal?.currency, goalOn]);

export function showJar(row: JarRow, now: Date): Jar {
  const { goal, rates } = row;
  const rate = goal && (fixedRateOf(goal.currency) ?? rates[goal.currency]);
  return {
    ...row,
    progress:
      goal && rate ? goalProgressOf({ ...row, goal }, { rate, today: dayOf(now, 'UTC') }) : null,
    version: versionOfJar(row),
  };
}

export async function listJars(
  { db, clock }: Services,
  actor: Actor,
  { accountId }: { accountId: string },
) {
  await requireAccess(db, actor, accountId, 'view_all');
  const rows = await jarRows(db).where('accountId', '=', accountId).execute();
  return { items: rows.map((row) => showJar(row, clock.now())) };
}
