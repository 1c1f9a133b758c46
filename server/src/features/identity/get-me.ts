import { isInUs, refuse, type Me } from '@family/core';
import { sql } from 'kysely';
import { savedCents } from '../../ledger/saved';
import type { Database } from '../../platform/database';
import type { Actor, Services } from '../../services';
import { agreementsOf } from '../customers/agreements';
import { activeMembers } from '../membership/access';
import { openInvitationsTo } from '../membership/invitations';
import { openChallengesOf } from '../partner-codes/open-challenges';
import { signOutKeyOf } from '../sign-in/sessions';

const ownerName = sql<string>`(
  select legal_name from accounts join users as owner on owner.id = owner_id
  where accounts.id = memberships.account_id
)`.as('ownerName');

/** The cardholder agreement applies only to someone who has had a card. */
const hasNewAgreements = (db: Database, userId: string) => sql<boolean>`exists (
  select from ${agreementsOf(db, userId)} as current
  where accepted_at is null and (kind <> 'card' or exists (
    select from memberships join cards on membership_id = memberships.id where memberships.user_id = ${userId}
  ))
)`;

export async function getMe(services: Services, actor: Actor): Promise<Me> {
  const { db, clock } = services;
  const [user, accounts, invitations] = await Promise.all([
    db
      .selectFrom('sessions')
      .innerJoin('users', 'users.id', 'sessions.userId')
      .selectAll('users')
      .select(['deviceSecretHash', 'knowsPin', 'knewOldPin'])
      .select(
        sql<number | null>`(
          select nullif(balance_cents + ${savedCents}, 0) from accounts where owner_id = users.id and kyc_state <> 'approved'
        )`.as('frozenCents'),
      )
      .select(
        sql<boolean>`exists (select from notifications where user_id = users.id and id > inbox_read_through and not muted)`.as(
          'hasUnread',
        ),
      )
      .select(
        sql<boolean>`exists (select from deletion_requests where user_id = users.id)`.as(
          'isLeaving',
        ),
      )
      .select(
        sql<boolean>`exists (select from passkeys where user_id = users.id)`.as('hasPasskeys'),
      )
      .select(hasNewAgreements(db, actor.userId).as('hasNewAgreements'))
      .select(
        sql<boolean>`exists (select from partner_logins where id = users.id and needed)`.as(
          'needsPartnerLogin',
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
  const {
    pinHash,
    deviceSecretHash,
    previousPinHash,
    resetHoldUntil,
    knowsPin,
    knewOldPin,
    ...shown
  } = user ?? refuse('session_expired');
  // The date of birth helps to reset the PIN, so return it only when it may need correcting.
  const mayCorrect = knowsPin && shown.kycState === 'rejected';
  return {
    ...shown,
    address: knowsPin ? shown.address : null,
    phone: knowsPin ? shown.phone : null,
    kycComment: mayCorrect ? shown.kycComment : null,
    cardNeedsTaxId: shown.cardHolderId === null && isInUs(shown.country ?? ''),
    dob: mayCorrect ? shown.dob : null,
    application: mayCorrect ? shown.application : null,
    signOutKey: signOutKeyOf(services, actor.sessionId),
    pinReset:
      resetHoldUntil && resetHoldUntil > clock.now()
        ? {
            until: resetHoldUntil.toISOString(),
            canUndo: previousPinHash !== null && (knewOldPin || !knowsPin),
          }
        : null,
    hasPin: pinHash !== null,
    hasBiometrics: deviceSecretHash !== null,
    accounts,
    invitations,
    challenges: await openChallengesOf(db, actor.userId),
  };
}
