import { refuse } from '@family/core';
import type { Database, Tx } from '../../platform/database';
import { notify } from '../notifications/notify';
import { setAccountClosed } from './account-status';

export const deletionRequestOf = (db: Database, userId: string) =>
  db
    .selectFrom('deletionRequests')
    .select(['id', 'state'])
    .where('userId', '=', userId)
    .executeTakeFirst();

/**
 * Stops someone who has requested deletion from starting anything new. The user or their account
 * must be locked.
 */
export async function refuseIfDeletionRequested(tx: Tx, userId: string): Promise<void> {
  if (await deletionRequestOf(tx, userId)) refuse('leaving');
}

/**
 * Withdraws a deletion request and reopens the account, unless the person is already erased. The
 * account must be locked.
 */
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
