import { wordsFor } from '../../platform/words';
import type { Services } from '../../services';

declare global {
  namespace GraphileWorker {
    interface Tasks {
      mailClosedAccountBalance: { requestId: string; cents: number };
    }
  }
}

/** Tells someone who has left that their closed account holds money, and how to claim it. */
export async function mailClosedAccountBalance(
  { db, mail, settings }: Services,
  { requestId, cents }: GraphileWorker.Tasks['mailClosedAccountBalance'],
): Promise<void> {
  const { retainedIdentity } = await db
    .selectFrom('deletionRequests')
    .select('retainedIdentity')
    .where('id', '=', requestId)
    .executeTakeFirstOrThrow();
  const { email, language = 'en' } = retainedIdentity ?? {};
  if (!email) return;
  const { t } = wordsFor({ language, locale: 'en-US' });
  const words = { ...settings, cents };
  await mail.send({
    to: email,
    subject: t('mail.closedAccount.subject', words),
    text: t('mail.closedAccount.text', words),
  });
}
