import { accountStatusFor, may, type Account } from '@family/core';
import { savedCents } from '../../ledger/saved';
import type { Actor, Services } from '../../services';
import { requireAccess } from './access';
import { memberById, spendingOf } from './members';

export async function getAccount(
  { db, clock }: Services,
  actor: Actor,
  { id }: { id: string },
): Promise<Account> {
  const access = await requireAccess(db, actor, id, 'view_own');
  const now = clock.now();
  const [account, member] = await Promise.all([
    db
      .selectFrom('accounts')
      .selectAll()
      .select(savedCents.as('savedCents'))
      .where('id', '=', id)
      .executeTakeFirstOrThrow(),
    memberById(db, access.membershipId, now),
  ]);
  return {
    ...account,
    status: accountStatusFor(member),
    balanceCents: may(access, 'view_balance') ? account.balanceCents : null,
    savedCents: may(access, 'view_all') ? account.savedCents : null,
    createdAt: account.createdAt.toISOString(),
    spending: spendingOf(member, now),
  };
}
