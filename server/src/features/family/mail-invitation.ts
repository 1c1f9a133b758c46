import { wordsForDevice } from '../../platform/words';
import type { Services } from '../../services';
import { ownerOf } from '../membership/members';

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
    text: t('mail.invitation.text', { name, link: `${settings.appUrl}/invitations/${id}` }),
  });
}
