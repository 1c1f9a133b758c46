import { decimalsOf, fixedRateOf, formatExactRate, rateBetween } from '@family/core';
import { sql, type InferResult } from 'kysely';
import type { Database } from '../../platform/database';
import { fileReply } from '../../platform/file-reply';
import { wordsForDevice, type Words } from '../../platform/words';
import type { Actor, Services } from '../../services';
import { requireVisible } from '../membership/access';
import { limitRate } from '../sign-in/limit-rate';
import { deliverReceipt } from './deliveries';
import { inBothLanguages, receiptFile, transmitterSection, type Receipt } from './receipt-layout';

declare global {
  namespace GraphileWorker {
    interface Tasks {
      /** A deposit that is reversed and then restored is credited twice, at two revisions. */
      mailDepositReceipt: { id: string; revision: number; cents: number };
    }
  }
}

/** A deposit, if it has ever been credited. Its first Activity row never changes after that. */
const creditedDeposit = (db: Database, id: string) =>
  db
    .selectFrom('deposits')
    .innerJoin('transactions', 'transactions.id', 'deposits.id')
    .innerJoin('accounts', 'accounts.id', 'deposits.accountId')
    .innerJoin('users', 'users.id', 'ownerId')
    .selectAll('deposits')
    .select(['userId', 'counterparty', 'amountCents', 'occurredAt', 'timeZone', 'legalName'])
    .select(
      sql<
        string | null
      >`(select wallet_address from receiving_details where account_id = accounts.id and rail = 'usdc')`.as(
        'walletAddress',
      ),
    )
    .where('deposits.id', '=', id)
    .where('creditedCents', 'is not', null);

function depositReceipt(
  { settings, payments }: Services,
  deposit: InferResult<ReturnType<typeof creditedDeposit>>[number],
  words: Words,
): Receipt {
  const { t, money, moment, locale } = words;
  const { rail, minor, currency, amountCents, reference, occurredAt } = deposit;
  const rate = fixedRateOf(currency) ?? rateBetween(amountCents || 1, minor, decimalsOf(currency));
  return {
    issuer: settings.providerName,
    title: t('receipt.title'),
    reference,
    dated: occurredAt,
    headlines: [t(`activity.depositStates.${deposit.state}`)],
    facts: [
      [
        [t('send.figures.amount'), money(minor, currency)],
        [t('send.figures.fees'), money(0, currency)],
        [t('send.figures.total'), money(minor, currency), 'strong'],
        [
          t('send.figures.rate'),
          currency === 'USD'
            ? null
            : t('send.figures.rateValue', { rate: formatExactRate(rate, locale), currency }),
        ],
        [t('send.figures.toRecipient'), money(amountCents), 'heading'],
      ],
      [
        [t('receipt.sender'), deposit.counterparty || t('activity.unknownSender')],
        [t('transfer.recipient'), deposit.legalName],
        [t('activity.memo'), deposit.memo],
        [t('activity.date'), moment(occurredAt.toISOString(), deposit.timeZone)],
        [t('receipt.type'), t('receipt.types.receive', { rail: t(`rails.${rail}`) })],
        [t('receive.fields.network'), deposit.network],
        [t('receive.fields.walletAddress'), rail === 'usdc' ? deposit.walletAddress : null],
        [t('receipt.transactionHash'), deposit.transactionHash],
        [t('activity.reference'), reference],
        [t('receipt.transactionId'), deposit.partnerTransactionId ?? deposit.partnerDepositId],
        [t('receipt.conversionId'), deposit.partnerConversionId],
      ],
    ],
    sections: [
      {
        heading: t('receipt.rights'),
        paragraphs: [t('statement.whereToAsk', settings), t('receipt.complaints', settings)],
      },
      transmitterSection(payments.disclosures, words),
    ],
  };
}

export async function getDepositReceipt(services: Services, actor: Actor, { id }: { id: string }) {
  const { db } = services;
  const deposit = await requireVisible(db, actor, await creditedDeposit(db, id).executeTakeFirst());
  await limitRate(services, 'documentsPerUser', actor.userId);
  const reader = await wordsForDevice(db, actor);
  return fileReply(
    actor,
    receiptFile(
      inBothLanguages(reader, (words) => depositReceipt(services, deposit, words)),
      reader.language,
    ),
  );
}

export async function mailDepositReceipt(
  services: Services,
  { id, revision, cents }: GraphileWorker.Tasks['mailDepositReceipt'],
): Promise<void> {
  const deposit = await creditedDeposit(services.db, id).executeTakeFirstOrThrow();
  const { userId, accountId, counterparty: name } = deposit;
  await deliverReceipt(services, {
    key: `deposit:${id}:${revision}`,
    userId,
    notice: { kind: 'money_arrived', values: { cents, name }, aboutId: id, accountId },
    receiptsIn: (reader) =>
      inBothLanguages(reader, (words) =>
        depositReceipt(services, { ...deposit, state: 'completed' }, words),
      ),
    partnerTransactionIds: [
      deposit.partnerTransactionId ?? deposit.partnerDepositId,
      deposit.partnerConversionId,
    ],
  });
}
