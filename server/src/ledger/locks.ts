import { sql, type RawBuilder } from 'kysely';
import type { Tx } from '../platform/database';
import { prepared } from '../platform/prepared';

// Every money operation locks, reads in a second statement, decides, writes and commits. A join in
// the locking statement would return data from before the wait for the lock.
// Users are locked before accounts. The lock mode is NO KEY UPDATE, because FOR UPDATE deadlocks
// with the share locks that foreign keys take.

const isLocked = Symbol('locked');

/** Proof that the current transaction holds an account's lock. Only this file can make one. */
export interface LockedAccount {
  readonly id: string;
  readonly [isLocked]: true;
}

/** A row that was read after its account was locked. */
export type Locked<Row> = Row & { account: LockedAccount };

export async function lockUser(tx: Tx, id: string): Promise<void> {
  await tx.selectFrom('users').select('id').where('id', '=', id).forNoKeyUpdate().execute();
}

/** The lock for everything about an account: its balances, members, transfers and deposits. */
export async function lockAccount(tx: Tx, id: string): Promise<LockedAccount> {
  await lockAccounts(tx, sql`id = ${id}`);
  return { id, [isLocked]: true };
}

/** Locks the accounts that match a condition, in id order. `skipBusy` omits those locked already. */
export async function lockAccounts(
  tx: Tx,
  condition: RawBuilder<unknown>,
  { skipBusy = false, limit = null }: { skipBusy?: boolean; limit?: number | null } = {},
): Promise<LockedAccount[]> {
  const { rows } = await sql<{ id: string }>`
      select id from accounts where ${condition} order by id limit ${sql.lit(limit)}
      for no key update ${sql.raw(skipBusy ? 'skip locked' : '')} ${prepared}`.execute(tx);
  return rows.map(({ id }) => ({ id, [isLocked]: true }));
}
