import type { Tx } from '../platform/database';

// Every money operation locks, reads in a second statement, decides, writes and commits. A join in
// the locking statement would return data from before the wait for the lock.
// Users are locked before accounts. The lock mode is NO KEY UPDATE, because FOR UPDATE deadlocks
// with the share locks that foreign keys take.

async function lock(tx: Tx, table: 'users' | 'accounts', id: string): Promise<void> {
  await tx.selectFrom(table).select('id').where('id', '=', id).forNoKeyUpdate().execute();
}

export const lockUser = (tx: Tx, userId: string) => lock(tx, 'users', userId);

/** The lock for everything about an account: its balance, members, transfers and deposits. */
export const lockAccount = (tx: Tx, accountId: string) => lock(tx, 'accounts', accountId);
