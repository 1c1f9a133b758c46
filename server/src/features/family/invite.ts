import { MAX_MEMBERS, refuse, type Invitation } from '@family/core';
import { addHours, subDays, subMinutes } from 'date-fns';
import { sql } from 'kysely';
import { lockAccount } from '../../ledger/locks';
import type { Tx } from '../../platform/database';
import { enqueue } from '../../platform/jobs';
import { wordsForDevice } from '../../platform/words';
import type { Actor, Services } from '../../services';
import { centsOf, nextConversion } from '../allowances/monthly-limit';
import { requireAccess } from '../membership/access';
import { refuseIfDeletionRequested } from '../membership/deletion-requests';
import {
  memberById,
  memberRows,
  ownerOf,
  versionOfTerms,
  withManagedMember,
  type MemberRow,
} from '../membership/members';
import { notify, type Notice } from '../notifications/notify';
import { limitRate } from '../sign-in/limit-rate';
import { hasExpired, invitationUrlOf, showMember } from './list-members';

const RETRY_MINUTES = 10;

const expiryFrom = (now: Date) => addHours(now, 7 * 24);

export async function inviteMember(services: Services, actor: Actor, invitation: Invitation) {
  const { db, clock } = services;
  const { accountId, email, country, nickname, monthlyLimit, canSend, visibility, simpleView } =
    invitation;
  await requireAccess(db, actor, accountId, 'manage');
  await limitRate(services, 'invitationsPerUser', actor.userId);
  const monthlyLimitCents = monthlyLimit && (await centsOf(services, monthlyLimit, country));

  return db.transaction().execute(async (tx) => {
    await lockAccount(tx, accountId);
    await refuseIfDeletionRequested(tx, actor.userId);
    const now = clock.now();
    // An identical recent invitation means that this is a retry, so return it.
    const duplicate = await memberRows(tx, now)
      .where((eb) => eb.and({ accountId, invitedEmail: email, state: 'invited' }))
      .where('memberships.createdAt', '>', subMinutes(now, RETRY_MINUTES))
      .executeTakeFirst();
    if (duplicate && versionOfTerms(duplicate) === versionOfTerms(invitation))
      return showMember(services, duplicate, now);
    await requireRoomForMember(tx, { accountId, invitedEmail: email }, now);

    const { timeZone } = await tx
      .selectFrom('accounts')
      .select('timeZone')
      .where('id', '=', accountId)
      .executeTakeFirstOrThrow();
    const terms = {
      nickname,
      monthlyLimit,
      monthlyLimitCents,
      canSend,
      visibility,
      simpleView,
      blockedCategories: invitation.blockedCategories,
    };
    const { id } = await tx
      .insertInto('memberships')
      .values({
        ...terms,
        accountId,
        role: 'member',
        state: 'invited',
        invitedEmail: email,
        invitationExpiresAt: expiryFrom(now),
        dueAt: nextConversion({ monthlyLimit, timeZone }, now),
        country,
        timeZone,
        createdAt: now,
      })
      .returning('id')
      .executeTakeFirstOrThrow();

    const member = await memberById(tx, id, now);
    await send(tx, member, now);
    return showMember(services, member, now);
  });
}

export async function resendInvitation(services: Services, actor: Actor, { id }: { id: string }) {
  await limitRate(services, 'invitationsPerUser', actor.userId);
  await withManagedMember(services, actor, id, async (tx, member, now) => {
    if (member.state !== 'invited') refuse('not_found');
    // An expired invitation gave up its place, so check the member limit again.
    await requireRoomForMember(tx, member, now);
    await tx
      .updateTable('memberships')
      .set({ invitationExpiresAt: expiryFrom(now) })
      .where('id', '=', id)
      .execute();
    await send(tx, member, now);
  });
}

export const revokeInvitation = (services: Services, actor: Actor, { id }: { id: string }) =>
  withManagedMember(services, actor, id, async (tx, member) => {
    if (member.state !== 'invited') refuse('not_found');
    await tx.deleteFrom('memberships').where('id', '=', id).execute();
    await notifyOwnerAndInvitee(tx, actor.userId, member);
  });

async function requireRoomForMember(
  tx: Tx,
  wanted: { id?: string; accountId: string; invitedEmail: string | null },
  now: Date,
) {
  const everyone = await memberRows(tx, now)
    .select('users.email')
    .where('accountId', '=', wanted.accountId)
    .where('state', '<>', 'removed')
    .execute();
  const others = everyone.filter(({ id }) => id !== wanted.id);
  if (others.some(({ email, invitedEmail }) => (email ?? invitedEmail) === wanted.invitedEmail)) {
    refuse({ code: 'invalid_input', fields: { email: 'already_member' } });
  }
  if (others.filter((other) => !hasExpired(other, now)).length >= MAX_MEMBERS)
    refuse('family_full');
}

async function send(tx: Tx, invitation: MemberRow, at: Date) {
  const owner = await ownerOf(tx, invitation.accountId);
  await enqueue(tx, 'mailInvitation', { id: invitation.id });
  await notifyOwnerAndInvitee(tx, owner.id, invitation, [
    { kind: 'invited', name: owner.name, names: owner.id, at },
  ]);
}

async function notifyOwnerAndInvitee(
  tx: Tx,
  ownerId: string,
  { id, invitedEmail }: MemberRow,
  notices?: Notice[],
) {
  const invitees = await tx
    .selectFrom('users')
    .select('id as userId')
    .where('email', '=', invitedEmail)
    .execute();
  await notify(
    tx,
    { about: 'family', id, userId: ownerId },
    ...invitees.map(({ userId }) => ({ about: 'family', id, userId, notices }) as const),
  );
}

/** Deletes long-expired invitations, so we do not keep addresses of people who never joined. */
export async function deleteOldInvitations({ db }: Services, now: Date): Promise<void> {
  await db
    .deleteFrom('memberships')
    .where('state', '=', sql.lit('invited'))
    .where('invitationExpiresAt', '<', subDays(now, 30))
    .execute();
}

export const deleteInvitationsOf = (tx: Tx, accountId: string) =>
  tx
    .deleteFrom('memberships')
    .where((eb) => eb.and({ accountId, state: 'invited' }))
    .execute();

declare global {
  namespace GraphileWorker {
    interface Tasks {
      mailInvitation: { id: string };
    }
  }
}

export async function mailInvitation(
  { db, mail, settings }: Services,
  { id }: { id: string },
): Promise<void> {
  const invitation = await db
    .selectFrom('memberships')
    .select(['invitedEmail', 'accountId'])
    .where('id', '=', id)
    .where('state', '=', 'invited')
    .executeTakeFirst();
  if (!invitation?.invitedEmail) return;

  const { id: ownerId, name } = await ownerOf(db, invitation.accountId);
  const invitee = await db
    .selectFrom('users')
    .select('id')
    .where('email', '=', invitation.invitedEmail)
    .executeTakeFirst();
  // Write in the invitee's language if we know it, and otherwise in the owner's.
  const { t } = await wordsForDevice(db, { userId: invitee?.id ?? ownerId });
  await mail.send({
    to: invitation.invitedEmail,
    subject: t('mail.invitation.subject', { name }),
    text: t('mail.invitation.text', { name, link: invitationUrlOf(settings, id) }),
  });
}
