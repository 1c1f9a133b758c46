import { refuse } from '@family/core';
import { addMinutes } from 'date-fns';
import { randomText, sameHash } from '../../platform/secrets';
import type { CodePurpose } from '../../platform/tables';
import type { Words } from '../../platform/words';
import type { Caller, Services } from '../../services';
import { limitRate, refundRateLimit } from './limit-rate';

const LIFE_MINUTES = 10;
const ATTEMPTS = 5;
const perAddress = ['codesPerAddress', 'codesPerAddressDaily'] as const;

interface Addressed {
  email: string;
  purpose: Exclude<CodePurpose, 'long_sign_in'>;
}

/** Emails a code to any address, so that the reply cannot reveal who has an account. */
export async function sendCode(
  services: Services,
  caller: Caller,
  { email, purpose }: Addressed,
  { t }: Words,
) {
  const { db, clock, hash, mail } = services;
  await limitRate(services, 'codesPerCaller', caller);
  // Anyone can ask for a sign-in code, so those must not use up the codes for a PIN reset.
  const counted = purpose === 'pin_reset' ? `${purpose} ${email}` : email;
  for (const limit of perAddress) await limitRate(services, limit, counted);

  const code = randomText('0123456789', 6);
  const subject = t(`mail.code.${purpose}`, { code });
  // Sent during the request, because a job would have to store the code.
  await mail
    .send({
      to: email,
      subject,
      text: t('mail.code.text', { subject, minutes: LIFE_MINUTES }),
    })
    .catch(async (cause: unknown) => {
      for (const limit of perAddress) await refundRateLimit(services, limit, counted);
      refuse('mail_unavailable', { cause });
    });

  // The new code replaces the previous one only after it has been sent.
  const fresh = {
    codeHash: hash('code', email, code),
    attempts: 0,
    expiresAt: addMinutes(clock.now(), LIFE_MINUTES),
  };
  await db
    .insertInto('signInCodes')
    .values({ email, purpose, ...fresh })
    .onConflict((conflict) => conflict.columns(['email', 'purpose']).doUpdateSet(fresh))
    .execute();
}

/** Uses up a code, or refuses. It runs outside a transaction, so a wrong attempt still counts. */
export async function redeemCode(
  services: Services,
  caller: Caller,
  { email, purpose, code }: Addressed & { code: string },
) {
  const { db, clock, hash } = services;
  await limitRate(services, 'guessesPerCaller', caller);

  const given = hash('code', email, code);
  const live = await db
    .updateTable('signInCodes')
    .set((eb) => ({ attempts: eb('attempts', '+', 1) }))
    .where((eb) => eb.and({ email, purpose }))

    .where('expiresAt', '>', clock.now())
    .returning(['codeHash', 'attempts'])
    .executeTakeFirst();
  if (!live) refuse('code_wrong');
  if (live.attempts > ATTEMPTS || !sameHash(given, live.codeHash))
    refuse(live.attempts < ATTEMPTS ? 'code_wrong' : { code: 'code_wrong', usedUp: true });

  const { numDeletedRows } = await db
    .deleteFrom('signInCodes')
    .where((eb) => eb.and({ email, purpose }))
    .where('codeHash', '=', given)
    .executeTakeFirst();
  // If two requests race with the right code, only the one that deletes it succeeds.
  if (numDeletedRows === 0n) refuse('code_wrong');
}
