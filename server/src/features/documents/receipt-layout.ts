import { setImmediate as nextTurn } from 'node:timers/promises';
import { wordsFor, type Words } from '../../platform/words';
import type { Disclosures } from '../../ports/records';
import { createPdfWriter, type PdfWriter } from './pdf-writer';

type Fact = [label: string, value: string | null | undefined, emphasis?: 'strong' | 'heading'];

/** What a receipt says, in one language. It is laid out as a PDF or as an email's text. */
export interface Receipt {
  issuer: string;
  title: string;
  reference: string;
  dated: Date;
  /** The first is the state. */
  headlines: string[];
  /** Groups of facts. A fact without a value is left out. */
  facts: Fact[][];
  sections: { heading: string; paragraphs: string[] }[];
}

/** The transmitter prescribes the fraud notice in English, so other languages get it twice. */
export function transmitterSection(
  disclosures: Disclosures,
  { t, language }: Words,
): Receipt['sections'][number] {
  const { name, licence, address, website, phone, fraudNotice } = disclosures;
  return {
    heading: t('receipt.transmitter'),
    paragraphs: [
      [`${name}, ${licence}`, address, `${website}, ${phone}`].join('\n'),
      language === 'en' ? fraudNotice : `${t('receipt.fraud', { phone })}\n${fraudNotice}`,
      t('receipt.refundPolicy', { url: disclosures.refundPolicyUrl }),
    ],
  };
}

/** A receipt in the reader's language, and again in English if that differs. */
export const inBothLanguages = (
  words: Words,
  receiptIn: (words: Words) => Receipt,
): [Receipt, ...Receipt[]] =>
  words.language === 'en'
    ? [receiptIn(words)]
    : [receiptIn(words), receiptIn(wordsFor({ language: 'en', locale: 'en-US' }))];

export const receiptText = (receipts: Receipt[]) =>
  receipts
    .flatMap(({ issuer, title, headlines, facts, sections }) => [
      [`${title} · ${issuer}`, ...headlines].join('\n'),
      ...facts.map((group) =>
        group.flatMap(([label, value]) => (value ? `${label}: ${value}` : [])).join('\n'),
      ),
      ...sections.map(({ heading, paragraphs }) => [heading, ...paragraphs].join('\n')),
    ])
    .join('\n\n');

export function receiptFile(receipts: [Receipt, ...Receipt[]], language: string) {
  const [{ title, reference, dated }] = receipts;

  async function* content() {
    const pdf = createPdfWriter({ title: `${title} ${reference}`, language, dated });
    for (const [index, receipt] of receipts.entries()) {
      if (index > 0) pdf.newPage();
      await writePage(pdf, receipt);
    }
    await nextTurn();
    yield* pdf.finish();
  }
  return { name: `receipt-${reference}.pdf`, type: 'application/pdf', content: content() };
}

async function writePage(pdf: PdfWriter, { issuer, title, headlines, facts, sections }: Receipt) {
  pdf.write('strong', issuer);
  pdf.write('title', title);
  for (const [index, headline] of headlines.entries())
    pdf.write(index === 0 ? 'heading' : 'strong', headline);
  for (const [label, value, emphasis] of facts.flat()) if (value) pdf.fact(label, value, emphasis);
  for (const { heading, paragraphs } of sections) {
    // A card decision may be waiting.
    await nextTurn();
    pdf.write('heading', heading);
    for (const paragraph of paragraphs) pdf.write('small', paragraph);
  }
}
