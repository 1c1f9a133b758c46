import { t } from '../../platform/words';
import type { Services } from '../../services';

export async function mailNotice(
  { db, mail }: Services,
  { userId, notice }: GraphileWorker.Tasks['mailNotice'],
): Promise<void> {
  const { email } = await db
    .selectFrom('users')
    .select('email')
    .where('id', '=', userId)
    .executeTakeFirstOrThrow();
  await mail.send({
    to: email,
    subject: t(`notices.${notice.kind}.subject`, { replace: notice }),
    text: t(`notices.${notice.kind}.text`, { replace: notice }),
  });
}
