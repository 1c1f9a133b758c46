import { refuse } from '@family/core';
import { sql } from 'kysely';
import { lockAccounts } from '../../ledger/locks';
import type { Database, Tx } from '../../platform/database';
import type { Services } from '../../services';
import { notify } from '../notifications/notify';
import { setAccountClosed } from './account-status';

export const deletionRequestOf = (db: Database, userId: string) =>
  db
    .selectFrom('deletionRequests')
    .select(['id', 'state'])
    .where('userId', '=', userId)
    .executeTakeFirst();

/** Stops someone who requested deletion from starting anything. Lock the user or account first. */
export async function refuseIfDeletionRequested(tx: Tx, userId: string): Promise<void> {
  if (await deletionRequestOf(tx, userId)) refuse('leaving');
}

/** Withdraws a deletion request and reopens the account, unless erased. Lock the account first. */
export async function withdrawDeletionRequest(tx: Tx, userId: string, now: Date): Promise<void> {
  const request = await tx
    .deleteFrom('deletionRequests')
    .where('userId', '=', userId)
    .where('state', '<>', 'done')
    .returning('id')
    .executeTakeFirst();
  if (!request) return;
  await setAccountClosed(tx, userId, false);
  await notify(tx, {
    about: 'identity',
    id: request.id,
    userId,
    notices: [{ kind: 'deletion_withdrawn', at: now }],
  });
}

/** After a restore, withdraws the open requests. Their people may have done so, and erasure cannot be undone. */
export async function withdrawOpenDeletions({ db, clock }: Services): Promise<number> {
  const open = await db
    .selectFrom('deletionRequests')
    .select('userId')
    .where('state', '<>', 'done')
    .execute();
  for (const { userId } of open)
    await db.transaction().execute(async (tx) => {
      await lockAccounts(tx, sql`owner_id = ${userId}`);
      await withdrawDeletionRequest(tx, userId, clock.now());
    });
  return open.length;
}
