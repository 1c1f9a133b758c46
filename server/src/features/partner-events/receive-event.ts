import { cleanText, refuse } from '@family/core';
import { sql } from 'kysely';
import type { Tx } from '../../platform/database';
import { backOff, forEachDue } from '../../platform/due-work';
import { cleanPartnerText } from '../../platform/partner-text';
import type { Clock } from '../../ports/clock';
import type { PartnerEvent } from '../../ports/partner-events';
import type { Services } from '../../services';
import { applyPurchaseEvent } from '../cards/apply-purchase-event';
import { applyIdentityEvent } from '../identity/apply-identity-event';
import { applyDepositEvent } from '../receiving/apply-deposit-event';
import { applyPayoutReport } from '../transfers/move-transfer';

/** With backoff, this many attempts take about a day. */
const MAX_ATTEMPTS = 32;

/** Stores a partner's event and applies it, in one transaction. A duplicate event is ignored. */
export function receiveEvent(services: Services, id: string, event: PartnerEvent): Promise<void> {
  // Clean an event's text instead of rejecting it, as the money moved whatever the payer typed.
  const cleaned = JSON.stringify(event, (_key, value: unknown) =>
    typeof value === 'string' ? cleanPartnerText(value) : value,
  );
  const { db, clock } = services;
  return db.transaction().execute(async (tx) => {
    const stored = await tx
      .insertInto('partnerEvents')
      .values({ id: cleanText(id), event: sql`${cleaned}`, receivedAt: clock.now() })
      .onConflict((conflict) => conflict.doNothing())
      .returningAll()
      .executeTakeFirst();
    if (stored) await attempt(services, tx, stored);
  });
}

/** Retries events that matched no record, since an event can arrive before our own commit. */
export function retryDueEvents(services: Services, now: Date): Promise<void> {
  return forEachDue(services, { table: 'partnerEvents', now }, (id) =>
    services.db.transaction().execute(async (tx) => {
      const stored = await tx
        .selectFrom('partnerEvents')
        .selectAll()
        .where('id', '=', id)
        .forNoKeyUpdate()
        .executeTakeFirstOrThrow();
      await attempt(services, tx, stored);
    }),
  );
}

async function attempt(
  { clock, log }: Services,
  tx: Tx,
  stored: { id: string; event: PartnerEvent | null; attempts: number },
) {
  if (!stored.event) return;
  const matched = await apply(tx, clock, stored.event);
  const now = clock.now();
  const attempts = stored.attempts + 1;
  const givenUp = !matched && attempts >= MAX_ATTEMPTS;
  if (givenUp) log.error({ eventId: stored.id }, 'An event matches nothing, and needs an operator');
  await tx
    .updateTable('partnerEvents')
    .set({
      attempts,
      ...(matched && { appliedAt: now, event: null }),
      dueAt: matched || givenUp ? null : backOff(now, attempts),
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
  if (event.type === 'identity.decided') return applyIdentityEvent(tx, clock, event);

  if (event.type === 'deposit.landed') return applyDepositEvent(tx, clock, event);
  if (event.type === 'anomaly') return Promise.resolve(false);
  if (event.type === 'purchase.updated') return applyPurchaseEvent(tx, clock, event);
  return applyPayoutReport(tx, clock, { ...event, state: payoutStates[event.type] });
}

/** For an operator: makes an unmatched event due for a retry, or dismisses it. */
export async function decideEvent(tx: Tx, clock: Clock, id: string, choice: 'retry' | 'dismiss') {
  const { numUpdatedRows } = await tx
    .updateTable('partnerEvents')
    .set(choice === 'retry' ? { dueAt: clock.now() } : { dueAt: null, event: null })
    .where('id', '=', id)
    .where('event', 'is not', null)
    .executeTakeFirst();
  if (numUpdatedRows === 0n) refuse('not_in_that_state');
}
