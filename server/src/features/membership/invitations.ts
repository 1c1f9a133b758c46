import type { Database, Tx } from '../../platform/database';

/** The invitations to the address that this user signs in with, expired or not. */
export const invitationsTo = (db: Database, userId: string) =>
  db
    .selectFrom('memberships')
    .where('state', '=', 'invited')
    .where(
      'invitedEmail',
      '=',
      db.selectFrom('users').select('email').where('users.id', '=', userId),
    );

export const openInvitationsTo = (db: Database, userId: string, now: Date) =>
  invitationsTo(db, userId).where('invitationExpiresAt', '>', now);

/** Moves a person's invitations to their new email address. Call it before the address changes. */
export async function readdressInvitations(tx: Tx, userId: string, email: string): Promise<void> {
  await tx
    .updateTable('memberships')
    .set({ invitedEmail: email })
    .where('id', 'in', invitationsTo(tx, userId).select('id'))
    .execute();
}
