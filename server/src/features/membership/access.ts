import { accessRefusal, may, refuse, type MemberAccess, type Permission } from '@family/core';
import { sql } from 'kysely';
import type { Database } from '../../platform/database';
import { prepared } from '../../platform/prepared';
import type { KycState } from '../../platform/tables';
import type { Actor, Principal } from '../../services';

// Every route about an account checks access here, from the session's user and their membership.

export const activeMembers = (db: Database) =>
  db
    .selectFrom('memberships')
    .innerJoin('users', 'users.id', 'memberships.userId')
    .select(['memberships.id as membershipId', 'users.id as userId', 'accountId'])
    .select(['users.kycState', 'role', 'canSend', 'visibility', 'isDeputy'])
    .where('state', '=', 'active');

/** Returns the actor's membership, even if they are unverified. A stranger gets `not_found`. */
export async function requireMembership(
  db: Database,
  actor: Pick<Actor, 'userId'>,
  accountId: string,
) {
  const member = await activeMembers(db)
    .where('accountId', '=', accountId)
    .where('userId', '=', actor.userId)
    .modifyEnd(prepared)
    .executeTakeFirst();
  if (member) return member;
  const ended = await db
    .selectFrom('memberships')
    .select('id')
    .where((eb) => eb.and({ accountId, userId: actor.userId }))
    .executeTakeFirst();
  return refuse(ended ? 'membership_ended' : 'not_found');
}

export async function requireAccess(
  db: Database,
  actor: Principal,
  accountId: string,
  permission: Permission,
) {
  const member = await requireMembership(db, actor, accountId);
  const refusal = accessRefusal(member, permission);
  return refusal ? refuse(refusal) : member;
}

export const maySeeActivityOf = (member: MemberAccess & { userId: string }, userId: string) =>
  may(member, member.userId === userId ? 'view_own' : 'view_all');

/** Returns a transaction, transfer or card. Refuses unless it exists and the actor may see it. */
export async function requireVisible<Thing extends { accountId: string; userId: string }>(
  db: Database,
  actor: Actor,
  thing: Thing | undefined,
): Promise<Thing> {
  if (!thing) refuse('not_found');
  const member = await requireAccess(db, actor, thing.accountId, 'view_own');
  return maySeeActivityOf(member, thing.userId) ? thing : refuse('not_found');
}

/** The state of the owner's identity check, as a column for a query on `accounts`. */
export const ownerKycState =
  sql<KycState>`(select kyc_state from users as owner where owner.id = accounts.owner_id)`.as(
    'ownerKycState',
  );
