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
import { newPaper, type Paper } from './paper';

interface Receipt {
  transfer: Transfer;
  sender: { legalName: string | null; timeZone: string };
  settings: Settings;
}

/** Writes a receipt: one page in the reader's language, and a second in English if that differs. */
export async function* receiptPdf(receipt: Receipt, words: Words) {
  const { reference, createdAt } = receipt.transfer;
  const paper = newPaper({
    title: `${words.t('receipt.title')} ${reference}`,
    language: words.language,
    dated: new Date(createdAt),
  });
  writePage(paper, receipt, words);
  if (words.language !== 'en') {
    paper.newPage();
    writePage(paper, receipt, wordsFor({ language: 'en', locale: 'en-US' }));
  }
  yield* paper.finish();
}

function writePage(
  paper: Paper,
  { transfer, sender, settings }: Receipt,
  { t, money, day, locale }: Words,
) {
  const { recipient, targetCurrency: currency } = transfer;
  paper.write('strong', settings.providerName);
  paper.write('title', t('receipt.title'));
  const cameBack = isReversed(transfer.state);
  paper.write('heading', t(`receipt.states.${transfer.state}`));
  if (cameBack) paper.write('strong', t('transfer.refunded', { cents: totalCentsOf(transfer) }));
  if (transfer.delayed) paper.write('strong', t('transfer.delayed'));
  paper.skip();

  paper.fact(t('send.figures.amount'), money(transfer.sourceCents));
  paper.fact(t('send.figures.fees'), money(transfer.feeCents));
  paper.fact(t('send.figures.total'), money(totalCentsOf(transfer)), 'strong');
  paper.fact(
    t('send.figures.rate'),
    t('send.figures.rateValue', { rate: formatRate(transfer.rate, locale), currency }),
  );
  paper.fact(t('send.figures.toRecipient'), money(transfer.targetMinor, currency), 'heading');
  paper.skip();

  paper.fact(t('transfer.recipient'), `${recipient.name}, ${t(`countries.${recipient.country}`)}`);
  paper.fact(
    institutionOf(recipient) ?? t('recipients.accountNumber'),
    formatDestinationNumber(recipient),
  );
  if (!cameBack && !transfer.delayed)
    paper.fact(t('transfer.dateAvailable'), day(transfer.dateAvailable));
  paper.fact(t('receipt.sender'), sender.legalName ?? t('activity.formerMember'));
  paper.fact(
    t('receipt.sentAt'),
    day(transfer.createdAt, { dateStyle: 'long', timeStyle: 'long', timeZone: sender.timeZone }),
  );
  paper.fact(t('activity.reference'), transfer.reference);

  paper.skip();

  paper.write('heading', t('receipt.rights'));
  paper.write('body', t('receipt.errors', settings));
  paper.write('body', t('receipt.cancelling'));
  paper.write('body', t('receipt.complaints', settings));
}
