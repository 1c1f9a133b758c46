import { displayName, type Transfer } from '@family/core';
import { fileReply } from '../../platform/file-reply';
import { wordsForDevice, type Words } from '../../platform/words';
import type { Actor, Services } from '../../services';
import { limitRate } from '../sign-in/limit-rate';
import { getTransfer } from '../transfers/get-transfer';
import { showTransfer, transferById } from '../transfers/transfer-rows';
import { receiptPdf } from './receipt-pdf';
async function receiptOf({ db, settings }: Services, transfer: Transfer, words: Words) {
  const sender = await db
    .selectFrom('transfers')
    .innerJoin('memberships', 'memberships.id', 'membershipId')
    .innerJoin('users', 'users.id', 'transfers.userId')
    .select(['legalName', 'timeZone'])
    .where('transfers.id', '=', transfer.id)
    .executeTakeFirstOrThrow();
  return {
    name: `receipt-${transfer.reference}.pdf`,
    type: 'application/pdf',
    content: receiptPdf({ transfer, sender, settings }, words),
  };
}

export async function getReceipt(services: Services, actor: Actor, { id }: { id: string }) {
  const transfer = await getTransfer(services, actor, { id });
  await limitRate(services, 'documentsPerUser', actor.userId);
  return fileReply(await receiptOf(services, transfer, await wordsForDevice(services.db, actor)));
}

export async function mailReceipt(
  services: Services,
  { id, sessionId }: GraphileWorker.Tasks['mailReceipt'],
): Promise<void> {
  const row = await transferById(services.db, id)
    .innerJoin('users', 'users.id', 'transfers.userId')
    .select(['email', 'erased'])
    .executeTakeFirstOrThrow();
  if (row.erased) return;

  const words = await wordsForDevice(services.db, { userId: row.userId, sessionId });
  const file = await receiptOf(services, showTransfer(row), words);
  const sent = {
    amount: words.money(row.targetMinor, row.targetCurrency),
    name: displayName(row.recipient),
    reference: row.reference,
  };
  await services.mail.send({
    to: row.email,
    subject: words.t('mail.receipt.subject', sent),
    text: words.t('mail.receipt.text', sent),
    attachment: file,
  });
}
