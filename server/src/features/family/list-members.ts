import { may, type Member } from '@family/core';
import type { Actor, Services } from '../../services';
import { requireAccess } from '../membership/access';
import { memberRows, spendingOf, type MemberRow } from '../membership/members';

export async function listMembers(
  { db, clock }: Services,
  actor: Actor,
  { accountId }: { accountId: string },
) {
  const viewer = await requireAccess(db, actor, accountId, 'view_own');
  const now = clock.now();
  const rows = await memberRows(db, now)
    .where('accountId', '=', accountId)
    .where('state', 'in', may(viewer, 'manage') ? ['active', 'invited'] : ['active'])
    .orderBy('role')
    .orderBy('memberships.createdAt')
    .execute();
  const items = rows.map((row) => {
    const member = showMember(row, now);
    return row.userId === actor.userId || may(viewer, 'view_all')
      ? member
      : { ...member, spending: null };
  });
  return { items };
}

export const hasExpired = (row: Pick<MemberRow, 'state' | 'invitationExpiresAt'>, now: Date) =>
  row.state === 'invited' && row.invitationExpiresAt !== null && row.invitationExpiresAt <= now;

export const showMember = (row: MemberRow, now: Date): Member => ({
  ...row,
  verified: row.kycState === 'approved',
  invitedEmail: row.state === 'invited' ? row.invitedEmail : null,
  invitationExpired: hasExpired(row, now),
  spending: spendingOf(row, now),
});
