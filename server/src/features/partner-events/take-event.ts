import { cleanText } from '@family/core';
import { sql } from 'kysely';
import type { Tx } from '../../platform/database';
import { backOff, forEachDue } from '../../platform/due-work';
import type { Clock } from '../../ports/clock';
import type { PartnerEvent } from '../../ports/partner-events';
import type { Services } from '../../services';
import { applyIdentityEvent } from '../identity/apply-identity-event';
import { applyDepositEvent } from '../receiving/apply-deposit-event';
import { applyPayoutReport } from '../transfers/apply-payout-report';

/** With back-off, about a day's worth. */
const MOST_ATTEMPTS = 32;
const LONGEST_TEXT = 200;

/** Cut between characters, since PostgreSQL refuses half of one. */
const storable = (text: string) => Array.from(cleanText(text)).slice(0, LONGEST_TEXT).join('');

/** Stores an event and applies it, in one transaction. One that we have seen changes nothing. */
export function takeEvent({ db, clock }: Services, id: string, event: PartnerEvent): Promise<void> {
  // A signed event is true whatever a payer typed into it, so its text is cleaned, never refused.
  const cleaned = JSON.stringify(event, (_key, value: unknown) =>
    typeof value === 'string' ? storable(value) : value,
  );
  return db.transaction().execute(async (tx) => {
    const stored = await tx
      .insertInto('partnerEvents')
      .values({ id: cleanText(id), event: sql`${cleaned}`, receivedAt: clock.now() })
      .onConflict((conflict) => conflict.doNothing())
      .returningAll()
      .executeTakeFirst();
    if (stored) await attempt(tx, clock, stored);
  });
}

/** An event can outrun the commit that it is about, so one that matched nothing is tried again. */
export function retryDueEvents(services: Services, now: Date): Promise<void> {
  return forEachDue(services, { table: 'partnerEvents', now }, (id) =>
    services.db.transaction().execute(async (tx) => {
      const stored = await tx
        .selectFrom('partnerEvents')
        .selectAll()
        .where('id', '=', id)
        .forNoKeyUpdate()
        .executeTakeFirstOrThrow();
      if (!stored.appliedAt) await attempt(tx, services.clock, stored);
    }),
  );
}

async function attempt(
  tx: Tx,
  clock: Clock,
  stored: { id: string; event: PartnerEvent; attempts: number },
) {
  const matched = await apply(tx, clock, stored.event);
  const now = clock.now();
  const attempts = stored.attempts + 1;
  await tx
    .updateTable('partnerEvents')
    .set({
      attempts,
      appliedAt: matched ? now : null,
      dueAt: matched || attempts >= MOST_ATTEMPTS ? null : backOff(now, attempts),
    })
    .where('id', '=', stored.id)
    .execute();
}

const payoutStates = {
  'payout.pending': 'pending',
  'payout.completed': 'completed',
  'payout.failed': 'failed',
  'payout.returned': 'returned',
} as const;

function apply(tx: Tx, clock: Clock, event: PartnerEvent): Promise<boolean> {
  if (event.type === 'identity.decided') return applyIdentityEvent(tx, event);
  if (event.type === 'deposit.updated') return applyDepositEvent(tx, clock, event);
  return applyPayoutReport(tx, clock, { ...event, state: payoutStates[event.type] });
}
