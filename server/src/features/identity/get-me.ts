import { refuse, type Me } from '@family/core';
import { sql } from 'kysely';
import type { Actor, Services } from '../../services';
import { openChallengesOf } from '../challenges/open-challenges';
import { activeMembers } from '../membership/access';
import { openInvitationsTo } from '../membership/invitations';

const ownerName = sql<string>`(
  select legal_name from accounts join users as owner on owner.id = owner_id
  where accounts.id = memberships.account_id
)`.as('ownerName');

export async function getMe({ db, clock }: Services, actor: Actor): Promise<Me> {
  const [user, accounts, invitations] = await Promise.all([
    db
      .selectFrom('sessions')
      .innerJoin('users', 'users.id', 'sessions.userId')
      .selectAll('users')
      .select(['deviceSecretHash', 'knewOldPin'])
      .select(
        sql<boolean>`exists (select from notifications where user_id = users.id and id > inbox_read_through)`.as(
          'hasUnread',
        ),
      )
      .select(
        sql<boolean>`exists (select from deletion_requests where user_id = users.id)`.as(
          'isLeaving',
        ),
      )
      .where('sessions.id', '=', actor.sessionId)
      .executeTakeFirst(),
    activeMembers(db)
      .select(['accountId as id', 'simpleView', ownerName])
      .where('userId', '=', actor.userId)
      .orderBy('memberships.createdAt')
      .execute(),
    openInvitationsTo(db, actor.userId, clock.now())
      .selectAll()
      .select(ownerName)
      .orderBy('createdAt')
      .execute(),
  ]);
  const { pinHash, deviceSecretHash, resetHoldUntil, knewOldPin, ...shown } =
    user ?? refuse('session_expired');
  return {
    ...shown,
    // It helps to reset the PIN, so it is given back only to someone who has to correct it.
    dob: shown.kycState === 'rejected' ? shown.dob : null,
    pinReset:
      resetHoldUntil && resetHoldUntil > clock.now()
        ? { until: resetHoldUntil.toISOString(), canUndo: knewOldPin }
        : null,
    hasPin: pinHash !== null,
    hasBiometrics: deviceSecretHash !== null,
    accounts,
    invitations,
    challenges: await openChallengesOf(db, actor.userId).execute(),
  };
}
