import { isVerified, may, type Member } from '@family/core';
import type { Database } from '../../platform/database';
import type { Actor, Services, Settings } from '../../services';
import { requireAccess } from '../membership/access';
import { memberName, memberRows, spendingOf, type MemberRow } from '../membership/members';

export async function listMembers(
  { db, clock, settings }: Services,
  actor: Actor,
  { accountId }: { accountId: string },
) {
  const viewer = await requireAccess(db, actor, accountId, 'view_own');
  const isOwner = may(viewer, 'manage');
  const now = clock.now();
  const rows = await memberRows(db, now)
    .where('accountId', '=', accountId)
    .where('state', 'in', isOwner ? ['active', 'invited'] : ['active'])
    .orderBy('role')
    .orderBy('memberships.createdAt')
    .orderBy('memberships.id')
    .execute();
  const items = rows.map((row) => {
    const member = {
      ...showMember({ settings }, row, now),
      ...(!isOwner && { kycState: null, linkedRecipientId: null }),
      // A session that has never given the PIN may not see its own person's number.
      ...(row.userId === actor.userId && { phone: null }),
    };
    return row.userId === actor.userId || may(viewer, 'view_all')
      ? member
      : { ...member, spending: null };
  });
  const removed = may(viewer, 'view_all') ? await removedMembers(db, accountId) : [];
  return {
    items,
    former: removed.filter(({ userId }) => !rows.some((row) => row.userId === userId)),
  };
}

const removedMembers = (db: Database, accountId: string) =>
  db
    .selectFrom('memberships')
    .innerJoin('users', 'users.id', 'userId')
    .distinctOn('users.id')
    .select(['users.id as userId', memberName.as('name')])
    .where((eb) => eb.and({ accountId, state: 'removed' }))
    .orderBy('users.id')
    .orderBy('memberships.createdAt', 'desc')
    .execute();

export const hasExpired = (row: Pick<MemberRow, 'state' | 'invitationExpiresAt'>, now: Date) =>
  row.state === 'invited' && row.invitationExpiresAt !== null && row.invitationExpiresAt <= now;

export const invitationUrlOf = ({ appUrl }: Settings, id: string) => `${appUrl}/invitations/${id}`;

export const showMember = (
  { settings }: Pick<Services, 'settings'>,
  row: MemberRow,
  now: Date,
): Member => ({
  ...row,
  linkedRecipientId: row.currentRecipientId,
  phone: row.role === 'owner' || row.isDeputy ? row.phone : null,
  invitationUrl: row.state === 'invited' ? invitationUrlOf(settings, row.id) : null,
  verified: isVerified(row.kycState),
  invitedEmail: row.state === 'invited' ? row.invitedEmail : null,
  invitationExpired: hasExpired(row, now),
  spending: spendingOf(row, now),
});
