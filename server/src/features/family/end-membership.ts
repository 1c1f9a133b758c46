import { refuse } from '@family/core';
import { lockAccount, type Locked } from '../../ledger/locks';
import type { Tx } from '../../platform/database';
import type { Actor, Services } from '../../services';
import { withdrawCovers } from '../allowances/covers';
import { deleteLimitRequestsOf } from '../allowances/limit-requests';
import { cancelCardsOf } from '../cards/order-card';
import { requireMembership } from '../membership/access';
import { memberById, ownerOf, withManagedMember, type MemberRow } from '../membership/members';
import { notify } from '../notifications/notify';
import { deletePlansOf } from '../plans/manage-plan';
import { cancelPendingSends } from '../transfers/cancel-transfer';

export const removeMember = (services: Services, actor: Actor, { id }: { id: string }) =>
  withManagedMember(services, actor, id, (tx, member, now) =>
    endMembership(tx, member, { why: 'member_removed', now }),
  );

export function leaveAccount(
  { db, clock }: Services,
  actor: Actor,
  { accountId }: { accountId: string },
) {
  return db.transaction().execute(async (tx) => {
    const account = await lockAccount(tx, accountId);
    const { membershipId } = await requireMembership(tx, actor, accountId);
    const now = clock.now();
    const member = await memberById(tx, membershipId, now);
    await endMembership(tx, { ...member, account }, { why: 'member_left', now });
  });
}

/** Ends a membership and its access. Open card holds still settle, and the history stays. */
export async function endMembership(
  tx: Tx,
  member: Locked<MemberRow>,
  { why, now }: { why: 'member_removed' | 'member_left' | 'account_closing'; now: Date },
) {
  const { id, userId, accountId, account } = member;
  if (member.role === 'owner') refuse('owner_stays');
  if (!userId) refuse('not_found');

  await tx
    .updateTable('memberships')
    .set({ state: 'removed', dueAt: null })
    .where('id', '=', id)
    .execute();
  await deleteLimitRequestsOf(tx, id);
  for (const which of [{ giverId: id }, { membershipId: id }]) await withdrawCovers(tx, which, now);
  await deletePlansOf(tx, { userId, accountId });
  await cancelCardsOf(tx, account, id, now);
  await cancelPendingSends(tx, account, id, now);

  const owner = await ownerOf(tx, accountId);
  const notice =
    why === 'member_left'
      ? { to: owner.id, name: member.name }
      : { names: owner.id, name: owner.name };
  await notify(
    tx,
    { about: 'family', id, userId, accountId },
    { about: 'family', id, userId, notices: [{ kind: why, at: now, ...notice }] },
  );
}
