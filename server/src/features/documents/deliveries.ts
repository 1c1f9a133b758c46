import { wordsFor, type Words } from '../../platform/words';
import type { MailMessage } from '../../ports/mail';
import type { Services } from '../../services';
import { noticeAsMail, type NoticeToMail } from '../notifications/deliver-notices';
import { receiptText, type Receipt } from './receipt-layout';

/**
 * Mails a document, unless one with this key has been mailed, and returns when it was. So a job that is
 * retried because the partner did not answer does not mail it again. Null if the person has been erased.
 */
export async function mailOnce(
  { db, clock, mail }: Services,
  { key, userId }: { key: string; userId: string },
  write: (words: Words) => Promise<Omit<MailMessage, 'to'>>,
): Promise<Date | null> {
  const user = await db
    .selectFrom('users')
    .leftJoin('deliveries', (join) => join.on('deliveries.id', '=', key))
    .select(['email', 'erased', 'language', 'locale', 'deliveredAt'])
    .where('users.id', '=', userId)
    .executeTakeFirstOrThrow();
  if (user.deliveredAt || user.erased) return user.deliveredAt;

  await mail.send({ to: user.email, ...(await write(wordsFor(user))) });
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
