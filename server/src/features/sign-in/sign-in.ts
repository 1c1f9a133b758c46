import { LONG_CODE_DIGITS, type Language } from '@family/core';
import { sql } from 'kysely';
import { wordsFor } from '../../platform/words';
import type { Caller, Services } from '../../services';
import { redeemCode, sendCode } from './email-codes';
import { redeemLongCode, sendLongCode } from './long-codes';
import { renewableSince, startSession } from './sessions';

export function requestSignInCode(
  services: Services,
  caller: Caller,
  { email, language = 'en', long }: { email: string; language?: Language; long?: boolean },
) {
  const words = wordsFor({ language, locale: language });
  return long
    ? sendLongCode(services, caller, email, words)
    : sendCode(services, caller, { email, purpose: 'sign_in' }, words);
}

export async function signIn(
  services: Services,
  caller: Caller,
  given: { email: string; code: string; deviceName?: string },
) {
  if (given.code.length === LONG_CODE_DIGITS) await redeemLongCode(services, caller, given);
  else await redeemCode(services, caller, { ...given, purpose: 'sign_in' });
  return startSession(services, given.email, given.deviceName);
}

export async function deleteExpired({ db }: Services, now: Date): Promise<void> {
  for (const table of ['signInCodes', 'passkeyChallenges', 'rateLimits'] as const) {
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
