import { tz } from '@date-fns/tz';
import { corridors, needsCorrection, type DestinationHistory } from '@family/core';
import { min, startOfMonth, subHours } from 'date-fns';
import { sql, type Selectable } from 'kysely';
import type { Database } from '../../platform/database';
import type { Quotes } from '../../platform/tables';
import type { Actor } from '../../services';
import type { SavedRecipient } from '../recipients/saved-recipients';
import { resetHoldOf } from '../sign-in/pin';
import { unrefundedTransfersOf } from './transfer-rows';

export async function readDestinationHistory(
  db: Database,
  actor: Actor,
  quote: Selectable<Quotes> & { recipient: SavedRecipient },
  now: Date,
): Promise<DestinationHistory> {
  const sends = unrefundedTransfersOf(db, quote.userId).where(
    'transfers.destinationKey',
    '=',
    quote.destinationKey,
  );
  const dayAgo = subHours(now, 24);

  const monthStart = new Date(
    startOfMonth(now, { in: tz(corridors[quote.targetCurrency].timeZone) }),
  );

  const [lastAttempt, lastPaid, recent] = await Promise.all([
    db
      .selectFrom('transfers')
      .select(['failureReason', 'recipient', 'delayed'])
      .where((eb) => eb.and({ userId: quote.userId, destinationKey: quote.destinationKey }))
      .where('state', '<>', 'cancelled')
      .orderBy('createdAt', 'desc')
      .limit(1)
      .executeTakeFirst(),
    sends.select('transfers.recipientId').orderBy('createdAt', 'desc').limit(1).executeTakeFirst(),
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
  const { id, name, addedBySession } = quote.recipient;
  const failure = lastAttempt?.failureReason ?? null;
  const nameChanged = lastAttempt?.recipient.name !== name;
  return {
    ...recent,
    everSent: lastPaid !== undefined,
    lastSendDelayed: lastAttempt?.delayed,
    lastSendBounced: needsCorrection(failure, { nameChanged }),
    addedElsewhere:
      addedBySession !== null && addedBySession !== actor.sessionId && lastPaid?.recipientId !== id,
  };
}

/** For 24 hours after a PIN reset, refuses a send to any destination not paid before. */
export async function resetHoldForDestination(
  db: Database,
  { userId, destinationKey }: Selectable<Quotes>,
  now: Date,
) {
  const hold = await resetHoldOf(db, userId, now);
  const paidBefore = unrefundedTransfersOf(db, userId)
    .select('state')
    .where('transfers.destinationKey', '=', destinationKey)
    .where('state', '=', 'completed')
    .limit(1);
  return hold && !(await paidBefore.executeTakeFirst()) ? hold : null;
}
