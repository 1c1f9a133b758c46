import {
  formatDestinationNumber,
  formatRate,
  institutionOf,
  isReversed,
  totalCentsOf,
  type Transfer,
} from '@family/core';
import { wordsFor, type Words } from '../../platform/words';
import type { Settings } from '../../services';
import { createPdfWriter, type PdfWriter } from './pdf-writer';

interface Receipt {
  transfer: Transfer;
  sender: { legalName: string | null; timeZone: string };
  settings: Settings;
}

/** Writes a receipt: one page in the reader's language, and a second in English if that differs. */
export async function* receiptPdf(receipt: Receipt, words: Words) {
  const { reference, createdAt } = receipt.transfer;
  const pdf = createPdfWriter({
    title: `${words.t('receipt.title')} ${reference}`,
    language: words.language,
    dated: new Date(createdAt),
  });
  writePage(pdf, receipt, words);
  if (words.language !== 'en') {
    pdf.newPage();
    writePage(pdf, receipt, wordsFor({ language: 'en', locale: 'en-US' }));
  }
  yield* pdf.finish();
}

function writePage(
  pdf: PdfWriter,
  { transfer, sender, settings }: Receipt,
  { t, money, day, locale }: Words,
) {
  const { recipient, targetCurrency: currency } = transfer;
  pdf.write('strong', settings.providerName);
  pdf.write('title', t('receipt.title'));
  const cameBack = isReversed(transfer.state);
  pdf.write('heading', t(`receipt.states.${transfer.state}`));
  if (cameBack) pdf.write('strong', t('transfer.refunded', { cents: totalCentsOf(transfer) }));
  if (transfer.delayed) pdf.write('strong', t('transfer.delayed'));
  pdf.skip();

  pdf.fact(t('send.figures.amount'), money(transfer.sourceCents));
  pdf.fact(t('send.figures.fees'), money(transfer.feeCents));
  pdf.fact(t('send.figures.total'), money(totalCentsOf(transfer)), 'strong');
  pdf.fact(
    t('send.figures.rate'),
    t('send.figures.rateValue', { rate: formatRate(transfer.rate, locale), currency }),
  );
  pdf.fact(t('send.figures.toRecipient'), money(transfer.targetMinor, currency), 'heading');
  pdf.skip();

  pdf.fact(t('transfer.recipient'), `${recipient.name}, ${t(`countries.${recipient.country}`)}`);
  pdf.fact(
    institutionOf(recipient) ?? t('recipients.accountNumber'),
    formatDestinationNumber(recipient),
  );
  if (!cameBack && !transfer.delayed)
    pdf.fact(t('transfer.dateAvailable'), day(transfer.dateAvailable));
  pdf.fact(t('receipt.sender'), sender.legalName ?? t('activity.formerMember'));
  pdf.fact(
    t('receipt.sentAt'),
    day(transfer.createdAt, { dateStyle: 'long', timeStyle: 'long', timeZone: sender.timeZone }),
  );
  pdf.fact(t('activity.reference'), transfer.reference);

  pdf.skip();

  pdf.write('heading', t('receipt.rights'));
  pdf.write('body', t('receipt.errors', settings));
  pdf.write('body', t('receipt.cancelling'));
  pdf.write('body', t('receipt.complaints', settings));
}
