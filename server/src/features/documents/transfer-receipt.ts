import {
  formatDestinationNumber,
  formatRate,
  institutionOf,
  isReversed,
  totalCentsOf,
  type Transfer,
} from '@family/core';
import type { Words } from '../../platform/words';
import type { Services } from '../../services';
import { transmitterSection, type Receipt } from './receipt-layout';

interface Facts {
  transfer: Transfer;
  partnerTransactionId: string | null;
  legalName: string | null;
  timeZone: string;
}

export function transferReceipt(
  { settings, payments }: Services,
  { transfer, partnerTransactionId, legalName, timeZone }: Facts,
  words: Words,
): Receipt {
  const { t, money, day, moment, locale } = words;
  const { state, delayed, recipient, reference, targetCurrency: currency } = transfer;
  const cameBack = isReversed(state);
  const delivered = transfer.timeline.find((step) => step.state === 'completed');
  return {
    issuer: settings.providerName,
    title: t('receipt.title'),
    reference,
    dated: new Date(transfer.createdAt),
    headlines: [
      t(`receipt.states.${transfer.deliveredAfterRefund ? 'completed' : state}`),
      ...(cameBack ? [t('transfer.refunded', { cents: totalCentsOf(transfer) })] : []),
      ...(delayed ? [t('transfer.delayed')] : []),
    ],
    facts: [
      [
        [t('send.figures.amount'), money(transfer.sourceCents)],
        [t('send.figures.fees'), money(transfer.feeCents)],
        [t('send.figures.total'), money(totalCentsOf(transfer)), 'strong'],
        [
          t('send.figures.rate'),
          t('send.figures.rateValue', { rate: formatRate(transfer.rate, locale), currency }),
        ],
        [t('send.figures.toRecipient'), money(transfer.targetMinor, currency), 'heading'],
      ],
      [
        [t('transfer.recipient'), `${recipient.name}, ${t(`countries.${recipient.country}`)}`],
        [
          institutionOf(recipient) ?? t('recipients.accountNumber'),
          formatDestinationNumber(recipient) || '••••',
        ],
        [t('transfer.dateAvailable'), cameBack || delayed ? null : day(transfer.dateAvailable)],
        [t('receipt.sender'), legalName ?? t('activity.formerMember')],
        [t('receipt.sentAt'), moment(transfer.createdAt, timeZone)],
        [t('transfer.states.completed'), delivered && moment(delivered.at, timeZone)],
        [t('receipt.type'), t('receipt.types.send')],
        [t('activity.reference'), reference],
        [t('receipt.transactionId'), partnerTransactionId],
      ],
    ],
    sections: [
      {
        heading: t('receipt.rights'),
        paragraphs: [
          t('receipt.errors', settings),
          `${t('receipt.cancelling')} ${t('send.mayGetLess')}`,
          t('receipt.complaints', settings),
        ],
      },
      transmitterSection(payments.disclosures, words),
    ],
  };
}
