import { tz } from '@date-fns/tz';
import type { DestinationHistory } from '@family/core';
import { min, startOfMonth, subHours } from 'date-fns';
import { sql, type Selectable } from 'kysely';
import type { Database } from '../../platform/database';
import type { Quotes } from '../../platform/tables';
import { resetHoldOf } from '../sign-in/pin';
import { standingSends } from './transfer-rows';

export async function readDestinationHistory(
  db: Database,
  quote: Selectable<Quotes>,
  now: Date,
): Promise<DestinationHistory> {
  const sends = standingSends(db, quote.userId).where(
    'transfers.destinationKey',
    '=',
    quote.destinationKey,
  );
  const dayAgo = subHours(now, 24);
  // The month matters only to Philippine wallets, which count it in their own time.
  const monthStart = new Date(startOfMonth(now, { in: tz('Asia/Manila') }));

  const [latest, recent] = await Promise.all([
    sends.select('createdAt').orderBy('createdAt', 'desc').limit(1).executeTakeFirst(),
    sends
      .select([
        sql<boolean>`count(*) filter (
          where created_at > ${dayAgo}
          and (source_cents = ${quote.sourceCents} or target_minor = ${quote.targetMinor})
        ) > 0`.as('sameAmountWithinADay'),
        sql<number>`coalesce(sum(target_minor) filter (where created_at >= ${monthStart}), 0)::bigint`.as(
          'thisMonthMinor',
        ),
      ])
      .where('createdAt', '>=', min([dayAgo, monthStart]))
      .executeTakeFirstOrThrow(),
  ]);
  return { everSent: latest !== undefined, ...recent };
}

/** In the day after a PIN reset, money goes only where this person's money has arrived before. */
export async function resetHoldFor(
  db: Database,
  { userId, destinationKey }: Selectable<Quotes>,
  now: Date,
) {
  const hold = await resetHoldOf(db, userId, now);
  const paidBefore = standingSends(db, userId)
    .select('state')
    .where('transfers.destinationKey', '=', destinationKey)
    .where('state', '=', 'completed')
    .limit(1);
  return hold && !(await paidBefore.executeTakeFirst()) ? hold : null;
}
