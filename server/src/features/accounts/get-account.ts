import type { Account } from '@family/core';
import type { Actor, Services } from '../../services';
import { requireAccess } from '../membership/access';

export async function getAccount(
  { db }: Services,
  actor: Actor,
  { id }: { id: string },
): Promise<Account> {
  await requireAccess(db, actor, id, 'view');
  const account = await db
    .selectFrom('accounts')
    .selectAll()
    .where('id', '=', id)
    .executeTakeFirstOrThrow();
  return { ...account, createdAt: account.createdAt.toISOString() };
}
