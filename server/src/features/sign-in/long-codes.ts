import { LONG_CODE_DIGITS, refuse } from '@family/core';
import { addMinutes } from 'date-fns';
import { randomText } from '../../platform/secrets';
import type { Words } from '../../platform/words';
import type { Caller, Services } from '../../services';
import { limitRate } from './limit-rate';

// A stranger can use up an address's six-digit codes and their attempts. A long code cannot be guessed,
// so it needs neither limit, and nothing that a stranger does replaces it.

const LIFE_MINUTES = 20;
const purpose = 'long_sign_in';

/** Emails a long code, unless the address already has one that works. */
export async function sendLongCode(
  services: Services,
  caller: Caller,
  email: string,
  { t }: Words,
): Promise<void> {
  const { db, clock, hash, mail } = services;
  await limitRate(services, 'codesPerCaller', caller);
  const code = randomText('0123456789', LONG_CODE_DIGITS);
  const fresh = {
    codeHash: hash('code', email, code),
    attempts: 0,
    expiresAt: addMinutes(clock.now(), LIFE_MINUTES),
  };
  const isNew = await db
    .insertInto('signInCodes')
    .values({ email, purpose, ...fresh })
    .onConflict((conflict) =>
      conflict
        .columns(['email', 'purpose'])
        .doUpdateSet(fresh)
        .where('signInCodes.expiresAt', '<=', clock.now()),
    )
    .returning('email')
    .executeTakeFirst();
  if (!isNew) return;

  const subject = t('mail.code.sign_in', { code: code.replace(/\d{4}\B/g, '$& ') });
  await mail
    .send({ to: email, subject, text: t('mail.code.text', { subject, minutes: LIFE_MINUTES }) })
    .catch(async (cause: unknown) => {
      await takeLongCode(services, email, code);
      refuse('mail_unavailable', { cause });
    });
}

const takeLongCode = ({ db, clock, hash }: Services, email: string, code: string) =>
  db
    .deleteFrom('signInCodes')
    .where((eb) => eb.and({ email, purpose, codeHash: hash('code', email, code) }))
    .where('expiresAt', '>', clock.now())
    .returning('email')
    .executeTakeFirst();

export async function redeemLongCode(
  services: Services,
  caller: Caller,
  { email, code }: { email: string; code: string },
): Promise<void> {
  await limitRate(services, 'guessesPerCaller', caller);
  if (!(await takeLongCode(services, email, code))) refuse('code_wrong');
}
