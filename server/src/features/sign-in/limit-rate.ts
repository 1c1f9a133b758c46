import { PIN_TRIES, refuse } from '@family/core';
import { addMinutes } from 'date-fns';
import { sql } from 'kysely';
import { networkOf } from '../../platform/network';
import type { Caller, Services, Settings } from '../../services';

const limitsWith = ({ requestsPerMinute }: Settings) => ({
  requestsPerUser: { uses: requestsPerMinute.user, minutes: 1 },
  requestsPerCaller: { uses: requestsPerMinute.address, minutes: 1 },
  codesPerAddress: { uses: 5, minutes: 15 },
  codesPerAddressDaily: { uses: 20, minutes: 24 * 60 },
  codesPerCaller: { uses: 60, minutes: 15 },
  partnerCodesPerUser: { uses: 10, minutes: 60 },
  partnerGuessesPerUser: { uses: 30, minutes: 60 },
  identityChecksPerUser: { uses: 10, minutes: 60 },
  // A name check reveals who holds an account, so it must not serve as a directory.
  nameChecksPerUser: { uses: 250, minutes: 24 * 60 },
  paymentDetailsPerUser: { uses: 30, minutes: 60 },
  invitationsPerUser: { uses: 20, minutes: 24 * 60 },
  pinResetsPerUser: { uses: 5, minutes: 24 * 60 },
  oldPinGuesses: { uses: PIN_TRIES, minutes: 24 * 60 },
  caseMessagesPerUser: { uses: 100, minutes: 24 * 60 },
  asksPerUser: { uses: 10, minutes: 24 * 60 },
  casesPerUser: { uses: 20, minutes: 24 * 60 },
  documentsPerUser: { uses: 120, minutes: 60 },
  exportsPerUser: { uses: 20, minutes: 60 },
  cardReplacementsPerUser: { uses: 10, minutes: 24 * 60 },
  guessesPerCaller: { uses: 300, minutes: 15 },
});

type LimitName = keyof ReturnType<typeof limitsWith>;

/** Counts one use and returns how many are left, or refuses past the limit. The count is in PostgreSQL. */
export async function limitRate(
  { db, clock, hash, settings }: Services,
  name: LimitName,
  who: string | Caller,
) {
  const subject = typeof who === 'string' ? who : networkOf(who.ip);
  const limit = limitsWith(settings)[name];
  const now = clock.now();
  const lapsed = sql`rate_limits.expires_at <= ${now}`;
  const { uses, expiresAt } = await db
    .insertInto('rateLimits')
    .values({ key: hash(name, subject), uses: 1, expiresAt: addMinutes(now, limit.minutes) })
    .onConflict((conflict) =>
      conflict.column('key').doUpdateSet({
        uses: sql`case when ${lapsed} then 1 else rate_limits.uses + 1 end`,
        expiresAt: sql`case when ${lapsed} then excluded.expires_at else rate_limits.expires_at end`,
      }),
    )
    .returning(['uses', 'expiresAt'])
    .executeTakeFirstOrThrow();
  if (uses > limit.uses) refuse({ code: 'too_many_requests', until: expiresAt.toISOString() });
  return limit.uses - uses;
}

/** Gives back one use, when the attempt should not count against the person. */
export async function refundRateLimit({ db, hash }: Services, name: LimitName, subject: string) {
  await db
    .updateTable('rateLimits')
    .set({ uses: sql`uses - 1` })
    .where('key', '=', hash(name, subject))
    .execute();
}
