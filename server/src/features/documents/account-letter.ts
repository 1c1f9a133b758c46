import { detailLines, refuse, type ReceivingRail } from '@family/core';
import type { Selectable } from 'kysely';
import { dayOf } from '../../platform/days';
import { fileReply } from '../../platform/file-reply';
import type { ReceivingDetails } from '../../platform/tables';
import { wordsFor, wordsForDevice, type Words } from '../../platform/words';
import type { Actor, Services, Settings } from '../../services';
import { requireAccess } from '../membership/access';
import { limitRate } from '../sign-in/limit-rate';
import { createPdfWriter, type PdfWriter } from './pdf-writer';

/** A letter that confirms an account's receiving details. For U.S. details, it ends with a direct deposit form. */
export async function getAccountLetter(
  services: Services,
  actor: Actor,
  { accountId, rail }: { accountId: string; rail: ReceivingRail },
) {
  const { db, clock, settings } = services;
  await requireAccess(db, actor, accountId, 'view_all');
  const detail =
    (await db
      .selectFrom('receivingDetails')
      .innerJoin('accounts', 'accounts.id', 'accountId')
      .selectAll('receivingDetails')
      .select('timeZone')
      .where((eb) => eb.and({ accountId, rail, state: 'active' }))
      .executeTakeFirst()) ?? refuse('not_in_that_state');
  await limitRate(services, 'documentsPerUser', actor.userId);

  // The letter is for the payer. A U.S. payroll office reads English, and a Mexican client reads Spanish.
  const reader = await wordsForDevice(db, actor);
  const second = (
    { ach_wire: 'en', spei: 'es', sepa: reader.language, usdc: reader.language } as const
  )[rail];
  const dated = clock.now();

  async function* content() {
    const pdf = createPdfWriter({ title: reader.t('letter.title'), language: 'en', dated });
    for (const language of new Set(['en', second] as const)) {
      if (language !== 'en') pdf.newPage();
      writeLetter(
        pdf,
        { detail, settings, today: dayOf(dated, detail.timeZone) },
        wordsFor({ language, locale: 'en-US' }),
      );
    }
    yield* pdf.finish();
  }
  return fileReply(actor, {
    name: 'account-details.pdf',
    type: 'application/pdf',
    content: content(),
  });
}

interface Letter {
  detail: Selectable<ReceivingDetails>;
  settings: Settings;
  today: string;
}

function writeLetter(pdf: PdfWriter, { detail, settings, today }: Letter, words: Words) {
  const { rail, network, reference } = detail;
  pdf.write('strong', settings.providerName);
  pdf.write('title', words.t('letter.title'));
  pdf.write('small', words.t('statement.issuedOn', { day: words.day(today) }));
  pdf.skip();
  pdf.write(
    'body',
    words.t('letter.confirms', { name: detail.holderName ?? '', provider: settings.providerName }),
  );
  pdf.write('body', words.t(`letter.payBy.${rail}`));
  pdf.skip();
  for (const { label, value, shown } of detailLines(words.t, detail))
    pdf.fact(label, rail === 'sepa' ? shown : value, 'strong');
  if (network) pdf.write('strong', words.t('receive.onlyThisNetwork', { network }));
  if (reference) pdf.write('strong', words.t('receive.needsReference'));

  if (rail === 'ach_wire') {
    pdf.skip();
    pdf.write('heading', words.t('letter.form.title'));
    pdf.write('body', words.t('letter.form.authorize'));
    for (const blank of ['employer', 'amount', 'signature', 'date'] as const) {
      pdf.skip();
      pdf.fact(words.t(`letter.form.${blank}`), '');
    }
  }
  pdf.skip();
  pdf.write('small', words.t('letter.verify', settings));
}
