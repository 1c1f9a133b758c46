import { refuse } from '@family/core';
import { lockAccount, lockUser } from '../../ledger/locks';
import type { Tx } from '../../platform/database';
import type { Actor, Services } from '../../services';
import { nextConversion } from '../allowances/monthly-limit';
import { activeMembers } from '../membership/access';
import { refuseIfDeletionRequested } from '../membership/deletion-requests';
import { invitationsTo } from '../membership/invitations';
import { memberById, ownerOf } from '../membership/members';
import { openAccountIfAlone } from '../membership/open-account';
import { notify } from '../notifications/notify';
import { hasExpired } from './list-members';

interface Answer {
  id: string;
  timeZone: string;
}

export function acceptInvitation(
  { db, clock }: Services,
  { userId }: Actor,
  { id, timeZone }: Answer,
) {
  return db.transaction().execute(async (tx) => {
    await lockUser(tx, userId);
    const joined = await activeMembers(tx).where('userId', '=', userId).execute();
    if (joined.some(({ membershipId }) => membershipId === id)) return;

    await refuseIfDeletionRequested(tx, userId);
    const invitation = await lockInvitation(tx, userId, id);
    const { accountId, monthlyLimit } = invitation;
    const now = clock.now();
    // A member may have changed their email to the invited address, and must not join twice.
    if (hasExpired(invitation, now) || joined.some((member) => member.accountId === accountId))
      refuse('invitation_expired');

    await tx
      .updateTable('memberships')
      .set({
        state: 'active',
        userId,
        timeZone,
        // The limit is converted again at once if a new month began since the invitation.
        dueAt: nextConversion({ monthlyLimit, timeZone }, invitation.createdAt),
      })
      .where('id', '=', id)
      .execute();
    const [{ name }, owner] = [await memberById(tx, id, now), await ownerOf(tx, accountId)];
    await notify(
      tx,
      { about: 'family', id, userId },
      {
        about: 'family',
        id,
        userId: owner.id,
        accountId,
        notices: [{ kind: 'invitation_accepted', name, names: userId, at: now }],
      },
    );
  });
}

export function declineInvitation(
  { db, clock }: Services,
  { userId }: Actor,
  { id, timeZone }: Answer,
) {
  return db.transaction().execute(async (tx) => {
    await lockUser(tx, userId);
    const { accountId } = await lockInvitation(tx, userId, id);
    const now = clock.now();
    const [{ name }, owner] = [await memberById(tx, id, now), await ownerOf(tx, accountId)];

    await tx.deleteFrom('memberships').where('id', '=', id).execute();
    await openAccountIfAlone(tx, { ownerId: userId, timeZone, createdAt: now });
    await notify(
      tx,
      { about: 'family', id, userId },
      {
        about: 'family',
        id,
        userId: owner.id,
        notices: [{ kind: 'invitation_declined', name, names: userId, at: now }],
      },
    );
  });
}

/** Locks and returns an invitation to this user's email address. Any other is `not_found`. */
async function lockInvitation(tx: Tx, userId: string, id: string) {
  const read = async () =>
    (await invitationsTo(tx, userId).selectAll().where('id', '=', id).executeTakeFirst()) ??
    refuse('not_found');
  await lockAccount(tx, (await read()).accountId);
  return read();
}
