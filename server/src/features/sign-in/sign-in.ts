import type { Language } from '@family/core';
import { sql } from 'kysely';
import { wordsFor } from '../../platform/words';
import type { Caller, Services } from '../../services';
import { redeemCode, sendCode } from './email-codes';
import { renewableSince, startSession } from './sessions';

export const requestSignInCode = (
  services: Services,
  caller: Caller,
  { email, language = 'en' }: { email: string; language?: Language },
) =>
  sendCode(
    services,
    caller,
    { email, purpose: 'sign_in' },
    wordsFor({ language, locale: language }),
  );

export async function signIn(
  services: Services,
  caller: Caller,
  given: { email: string; code: string; deviceName?: string },
) {
  await redeemCode(services, caller, { ...given, purpose: 'sign_in' });
  return startSession(services, given.email, given.deviceName);
}

export async function deleteExpired({ db }: Services, now: Date): Promise<void> {
  for (const table of ['signInCodes', 'rateLimits'] as const) {
    await db.deleteFrom(table).where('expiresAt', '<=', now).execute();
  }
  await db
    .deleteFrom('sessions')
    .where(
      sql<boolean>`expires_at < ${renewableSince(now)} or (expires_at <= ${now} and not knows_pin)`,
    )
    .execute();
  await db
    .updateTable('sessions')
    .set({ pushToken: null })
    .where('expiresAt', '<=', now)
    .where('pushToken', 'is not', null)
    .execute();
}
