import { wordsFor, type Words } from '../../platform/words';
import type { MailMessage } from '../../ports/mail';
import type { Services } from '../../services';
import { noticeAsMail, type NoticeToMail } from '../notifications/deliver-notices';
import { receiptText, type Receipt } from './receipt-layout';

/**
 * Mails a document, unless one with this key has been mailed, and returns when it was. So a job that is
 * retried because the partner did not answer does not mail it again. Null if the person has left, unless
 * `evenAfterLeaving` sends it to the address that is kept with their records.
 */
export async function mailOnce(
  { db, clock, mail }: Services,
  { key, userId, evenAfterLeaving }: { key: string; userId: string; evenAfterLeaving?: boolean },
  write: (words: Words, legalName: string | null) => Promise<Omit<MailMessage, 'to'>>,
): Promise<Date | null> {
  const user = await db
    .selectFrom('users')
    .leftJoin('deliveries', (join) => join.on('deliveries.id', '=', key))
    .leftJoin('deletionRequests', 'userId', 'users.id')
    .select([
      'email',
      'legalName',
      'erased',
      'language',
      'locale',
      'deliveredAt',
      'retainedIdentity',
    ])
    .where('users.id', '=', userId)
    .executeTakeFirstOrThrow();
  const reader = user.erased ? evenAfterLeaving && user.retainedIdentity : user;
  if (user.deliveredAt || !reader || !reader.email) return user.deliveredAt;

  await mail.send({
    to: reader.email,
    ...(await write(wordsFor({ ...user, ...reader }), reader.legalName)),
  });
  const deliveredAt = clock.now();
  await db
    .insertInto('deliveries')
    .values({ id: key, deliveredAt })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  return deliveredAt;
}

interface ReceiptToDeliver {
  key: string;
  userId: string;
  /** Gives the email its subject and first lines. */
  notice: NoticeToMail;
  receiptsIn: (words: Words) => Promise<Receipt[]> | Receipt[];
  partnerTransactionIds: (string | null)[];
}

/** Mails a completed payment's receipt, whatever the person's notification settings, and tells the partner. */
export async function deliverReceipt(
  services: Services,
  { notice, receiptsIn, partnerTransactionIds, ...to }: ReceiptToDeliver,
): Promise<void> {
  const { payments, settings, timeLimit } = services;
  const deliveredAt = await mailOnce(services, to, async (words) => {
    const { subject, text } = noticeAsMail(notice, words, settings.appUrl);
    return { subject, text: `${text}\n\n${receiptText(await receiptsIn(words))}` };
  });
  for (const partnerTransactionId of partnerTransactionIds)
    if (deliveredAt && partnerTransactionId)
      await payments.confirmReceipt({ partnerTransactionId, deliveredAt }, timeLimit());
}
