import { lockAccount, lockUser } from '../../ledger/locks';
import type { Tx } from '../../platform/database';
import { cancelCardOf } from '../cards/order-card';
import { endMembership } from '../family/end-membership';
import { activeMembers } from '../membership/access';
import { memberById, memberRows } from '../membership/members';
import { accountsOf } from './erase';

const membershipsOf = (tx: Tx, userId: string) =>
  activeMembers(tx).where('userId', '=', userId).orderBy('accountId').execute();

export async function lockEverythingOf(tx: Tx, userId: string): Promise<void> {
  await lockUser(tx, userId);
  const accounts = await accountsOf(tx, userId).distinct().orderBy('accountId').execute();
  for (const { accountId } of accounts) await lockAccount(tx, accountId);
}

/**
 * Removes a person from other people's accounts, and ends the members, invitations and cards of
 * their own.
 */
export async function withdrawFromEverything(tx: Tx, userId: string, now: Date): Promise<void> {
  await tx.deleteFrom('plans').where('userId', '=', userId).execute();
  for (const { membershipId, accountId, role } of await membershipsOf(tx, userId)) {
    if (role === 'member') {
      await endMembership(tx, await memberById(tx, membershipId, now), { why: 'member_left', now });
      continue;
    }
    const members = await memberRows(tx, now)
      .where('accountId', '=', accountId)
      .where('role', '=', 'member')
      .where('state', '=', 'active')
      .execute();
    for (const member of members) await endMembership(tx, member, { why: 'account_closing', now });
    await tx
      .deleteFrom('memberships')
      .where('accountId', '=', accountId)
      .where('state', '=', 'invited')
      .execute();
    await cancelCardOf(tx, membershipId, now);
  }
}
