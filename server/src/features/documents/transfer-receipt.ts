import {
  bankReferenceLabel,
  describeDestination,
  formatRate,
  institutionOf,
  isDomestic,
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
  const account = describeDestination(t, recipient);
  const delivered = transfer.timeline.find((step) => step.state === 'completed');
  return {
    issuer: settings.providerName,
    title: t('receipt.title'),
    reference,
    dated: new Date(transfer.createdAt),
    headlines: [
      t(`receipt.states.${transfer.deliveredAfterRefund ? 'completed' : state}`),
      ...(cameBack
        ? [t('transfer.refunded', { amount: { minor: totalCentsOf(transfer), currency: 'USD' } })]
        : []),
      ...(delayed ? [t('transfer.delayed')] : []),
    ],
    facts: [
      [
        [t('send.figures.amount'), money(transfer.sourceCents)],
        [t('send.figures.fees'), money(transfer.feeCents)],
        [t('send.figures.total'), money(totalCentsOf(transfer)), 'strong'],
        [
          t('send.figures.rate'),
          isDomestic(currency)
            ? null
            : t('send.figures.rateValue', { rate: formatRate(transfer.rate, locale), currency }),
        ],
        [t('send.figures.toRecipient'), money(transfer.targetMinor, currency), 'heading'],
      ],
      [
        [t('transfer.recipient'), `${recipient.name}, ${t(`countries.${recipient.country}`)}`],
        ...account.map(({ label, value }): [string, string] => [label, value]),
        // Only the sender is shown the numbers.
        [
          institutionOf(recipient) ?? t('recipients.fields.accountNumber'),
          account.length === 0 ? '••••' : null,
        ],
        [t('send.message'), transfer.message],
        [t('transfer.dateAvailable'), cameBack || delayed ? null : day(transfer.dateAvailable)],
        [t('receipt.sender'), legalName ?? t('activity.formerMember')],
        [t('receipt.sentAt'), moment(transfer.createdAt, timeZone)],
        [t('transfer.states.completed'), delivered && moment(delivered.at, timeZone)],
        [
          t('receipt.type'),
          t(isDomestic(currency) ? 'receipt.types.domestic' : 'receipt.types.send'),
        ],
        [t('activity.reference'), reference],
        [bankReferenceLabel(t, transfer.rail), transfer.bankReference],
        [t('receipt.transactionId'), partnerTransactionId],
      ],
    ],
    sections: [
      {
        heading: t('receipt.rights'),
        paragraphs: isDomestic(currency)
          ? [t('statement.whereToAsk', settings), t('receipt.complaints', settings)]
          : [
              t('receipt.errors', settings),
              `${t('receipt.cancelling')} ${t('send.mayGetLess')}`,
              t('receipt.complaints', settings),
            ],
      },
      transmitterSection(payments.disclosures, words),
    ],
  };
}
