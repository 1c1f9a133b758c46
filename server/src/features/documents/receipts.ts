import { displayName, totalCentsOf, type Transfer } from '@family/core';
import { fileReply } from '../../platform/file-reply';
import { wordsForDevice, type Words } from '../../platform/words';
import type { Actor, Services } from '../../services';
import { ownerOf } from '../membership/members';
import { limitRate } from '../sign-in/limit-rate';
import { asSeenBy, getTransfer } from '../transfers/get-transfer';
import { sendersNotice } from '../transfers/senders-notice';
import { showTransfer, transferById } from '../transfers/transfer-rows';
import { deliverReceipt } from './deliveries';
import { inBothLanguages, receiptFile } from './receipt-layout';
import { transferReceipt } from './transfer-receipt';
async function receiptsOf(services: Services, transfer: Transfer, reader: Words) {
  const facts = await services.db
    .selectFrom('transfers')
    .innerJoin('memberships', 'memberships.id', 'membershipId')
    .innerJoin('users', 'users.id', 'transfers.userId')
    .select(['legalName', 'timeZone', 'partnerTransactionId'])
    .where('transfers.id', '=', transfer.id)
    .executeTakeFirstOrThrow();
  return inBothLanguages(reader, (words) =>
    transferReceipt(services, { ...facts, transfer }, words),
  );
}

const receiptOf = async (services: Services, transfer: Transfer, words: Words) =>
  receiptFile(await receiptsOf(services, transfer, words), words.language);

export async function getReceipt(services: Services, actor: Actor, { id }: { id: string }) {
  const transfer = await getTransfer(services, actor, { id });
  await limitRate(services, 'documentsPerUser', actor.userId);
  return fileReply(
    actor,
    await receiptOf(services, transfer, await wordsForDevice(services.db, actor)),
  );
}

/** Mails the receipt that U.S. remittance rules require when the sender pays. */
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

/** Mails the receipt that the transmitter requires on delivery. A member's also goes to the owner, who is its customer. */
export async function mailFinalReceipt(
  services: Services,
  { id }: GraphileWorker.Tasks['mailFinalReceipt'],
): Promise<void> {
  const { db } = services;
  const row = await transferById(db, id).executeTakeFirstOrThrow();

  const owner = await ownerOf(db, row.accountId);
  for (const userId of new Set([row.userId, owner.id])) {
    const transfer = asSeenBy(userId, showTransfer(row));
    const { kind, ...values } =
      userId === row.userId
        ? sendersNotice(row, 'transfer_completed')
        : {
            kind: 'member_send_completed' as const,
            name: displayName(transfer.recipient),
            cents: totalCentsOf(transfer),
          };
    await deliverReceipt(services, {
      key: `transfer:${id}:${userId}`,
      userId,
      notice: { kind, values, aboutId: id, accountId: row.accountId },
      receiptsIn: (words) => receiptsOf(services, transfer, words),
      partnerTransactionIds: userId === owner.id ? [row.partnerTransactionId] : [],
    });
  }
}
