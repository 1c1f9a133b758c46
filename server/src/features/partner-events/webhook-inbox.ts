import { cleanText, refuse } from '@family/core';
import { subHours } from 'date-fns';
import { sql, type Selectable } from 'kysely';
import { createHash } from 'node:crypto';
import { runDaily } from '../../platform/daily-tasks';
import type { Database, Tx } from '../../platform/database';
import { deleteInBatches } from '../../platform/delete-in-batches';
import { backOff, forEachDue } from '../../platform/due-work';
import { warnOf } from '../../platform/log';
import { cleanPartnerEvent } from '../../platform/partner-text';
import type { PartnerEvents } from '../../platform/tables';
import type { Clock } from '../../ports/clock';
import type { PartnerEvent } from '../../ports/partner-events';
import type { Services } from '../../services';
import { applyEvent } from './apply-event';

// A webhook is committed before it is read, so no bug or crash can lose it. It then waits here until
// it is applied, or an operator dismisses it. Either drops its content, which includes names.

export const webhookSources = ['payments', 'verification'] as const;

type StoredEvent = Selectable<PartnerEvents>;
type Outcome = 'applied' | 'unmatched' | 'failed';

/** With backoff, this many attempts take about a day. */
const MAX_ATTEMPTS = 32;

/** An event that reconciliation found, or that an older server stored, has `event` but no `body`. */
const isWaiting = sql<boolean>`(body is not null or event is not null)`;
const finished = { body: null, event: null, dueAt: null };

export const waitingEvents = (db: Database) => db.selectFrom('partnerEvents').where(isWaiting);

/** Stores a verified webhook, and makes the first attempt to apply it. A duplicate is ignored. */
export async function receiveWebhook(
  services: Services,
  source: (typeof webhookSources)[number],
  webhook: { id: string; body: Buffer },
): Promise<void> {
  const id = `${source}:${cleanText(webhook.id)}`;
  const now = services.clock.now();
  await services.db
    .insertInto('partnerEvents')
    .values({ id, body: webhook.body, receivedAt: now, dueAt: backOff(now, 1) })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  await attempt(services, id, { onlyIfUntried: true });
}

/** Applies an event that reconciliation found. If that fails, it waits here as a webhook would. */
export async function applyFoundEvent(
  { db, clock, log }: Services,
  found: PartnerEvent,
): Promise<void> {
  const event = cleanPartnerEvent(found);
  const applied = await db
    .transaction()
    .execute((tx) => applyEvent(tx, clock, event))
    .catch(warnOf(log, 'A missed event could not be applied'));
  if (applied) return;

  const id = `reconciliation:${createHash('sha256').update(JSON.stringify(event)).digest('hex').slice(0, 32)}`;
  const now = clock.now();
  await db
    .insertInto('partnerEvents')
    .values({ id, event, receivedAt: now, dueAt: backOff(now, 1) })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

/** Retries waiting events. One can fail at first just because it arrived before our own commit. */
export const retryDueEvents = (services: Services) =>
  forEachDue(services, 'partnerEvents', (id) => attempt(services, id));

async function attempt(services: Services, id: string, { onlyIfUntried = false } = {}) {
  const whileLocked = (work: (tx: Tx, stored: StoredEvent) => Promise<Outcome> | Outcome) =>
    services.db.transaction().execute(async (tx) => {
      const stored = await waitingEvents(tx)
        .selectAll()
        .where('id', '=', id)
        .forNoKeyUpdate()
        .executeTakeFirst();
      if (!stored || (onlyIfUntried && stored.attempts > 0)) return;
      await recordOutcome(services, tx, stored, await work(tx, stored));
    });

  try {
    await whileLocked(async (tx, stored) => {
      const event = await translate(services, tx, stored);
      return !event || (await applyEvent(tx, services.clock, event)) ? 'applied' : 'unmatched';
    });
  } catch (error) {
    services.log.error({ err: error, eventId: id }, 'An event could not be applied');
    await whileLocked(() => 'failed');
  }
}

/** Reads the body again at each attempt, in case an adapter was fixed, and saves it for operators. */
async function translate(services: Services, tx: Tx, { id, body, event }: StoredEvent) {
  const source = webhookSources.find((name) => id.startsWith(`${name}:`));
  if (!body || !source) return event;
  const read = services[source].readEvent(body);
  if (!read) return null;

  const cleaned = cleanPartnerEvent(read);
  await tx.updateTable('partnerEvents').set({ event: cleaned }).where('id', '=', id).execute();
  return cleaned;
}

async function recordOutcome(
  { clock, log }: Services,
  tx: Tx,
  stored: StoredEvent,
  outcome: Outcome,
) {
  const now = clock.now();
  const attempts = stored.attempts + 1;
  const givenUp = outcome !== 'applied' && attempts >= MAX_ATTEMPTS;
  if (givenUp && outcome === 'unmatched')
    log.error({ eventId: stored.id }, 'An event matches nothing, and needs an operator');

  await tx
    .updateTable('partnerEvents')
    .set({
      attempts,
      failed: outcome === 'failed',
      dueAt: givenUp ? null : backOff(now, attempts),
      ...(outcome === 'applied' && { ...finished, appliedAt: now }),
    })
    .where('id', '=', stored.id)
    .execute();
}

/** For an operator: a waiting event's body, as text. */
export async function readEventBody(tx: Tx, id: string): Promise<string> {
  const { body, event } =
    (await waitingEvents(tx).select(['body', 'event']).where('id', '=', id).executeTakeFirst()) ??
    refuse('not_found');
  return body?.toString() ?? JSON.stringify(event);
}

/** For an operator: makes a waiting event due for a retry, or dismisses it. */
export async function decideEvent(tx: Tx, clock: Clock, id: string, choice: 'retry' | 'dismiss') {
  const { numUpdatedRows } = await tx
    .updateTable('partnerEvents')
    .set(choice === 'retry' ? { dueAt: clock.now() } : finished)
    .where('id', '=', id)
    .where(isWaiting)
    .executeTakeFirst();
  if (numUpdatedRows === 0n) refuse('not_in_that_state');
}

/** Partners stop repeating a webhook within days. One that came later still would be applied, and change nothing. */
const KEPT_DAYS = 90;

export const deleteOldEvents = (services: Services, now: Date) =>
  runDaily(services, { task: 'old_partner_events', now }, () =>
    deleteInBatches(
      services,
      'partnerEvents',
      sql`received_at < ${subHours(now, 24 * KEPT_DAYS)} and not ${isWaiting}`,
    ),
  );
