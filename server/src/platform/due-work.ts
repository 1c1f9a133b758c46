import { addSeconds } from 'date-fns';
import type { FastifyBaseLogger } from 'fastify';
import { sql, type SelectType } from 'kysely';
import { setTimeout as sleep } from 'node:timers/promises';
import PQueue from 'p-queue';
import type { Clock } from '../ports/clock';
import type { Database } from './database';
import { TICK_MS } from './scheduler';
import type { DB } from './tables';

// Scheduled work is recorded in the `due_at` column of the row that it concerns. Claiming a row
// only postpones that time, so work that a killed process had claimed falls due again.

const BATCH = 20;
const CLAIM_SECONDS = 60;
/** Many, because a row spends most of its time waiting for a partner. */
const ROWS_AT_ONCE = 100;
const LONGEST_WAIT_SECONDS = 60 * 60;

type DueTable =
  | 'identityPolls'
  | 'customerUpdates'
  | 'partnerLogins'
  | 'transfers'
  | 'receivingDetails'
  | 'deposits'
  | 'linkedBanks'
  | 'bankDebits'
  | 'settlements'
  | 'partnerEvents'
  | 'cards'
  | 'purchases'
  | 'disputes'
  | 'memberships'
  | 'plans'
  | 'recentRates'
  | 'deletionRequests';
type IdOf<Table extends DueTable> = SelectType<DB[Table]['id']>;

interface Worker {
  db: Database;
  clock: Clock;
  log: FastifyBaseLogger;
  stopping: AbortSignal;
}

/**
 * Runs `work` for each row that is due. `work` must set the row's next `dueAt`, or clear it. While a row is
 * slow, the rows that fall due meanwhile are started beside it.
 */
export async function forEachDue<Table extends DueTable>(
  { db, clock, log, stopping }: Worker,
  table: Table,
  work: (id: IdOf<Table>) => Promise<void>,
): Promise<void> {
  const queue = new PQueue({ concurrency: ROWS_AT_ONCE });
  try {
    while (!stopping.aborted) {
      const now = clock.now();
      const ids = await claim(db, table, now);
      for (const id of ids)
        queue
          .add(() => work(id))
          .catch((error: unknown) => log.error({ err: error, table, id }, 'Due work failed'));
      await queue.onEmpty();
      if (ids.length === BATCH) continue;

      if (queue.pending > 0)
        await Promise.race([queue.onIdle(), sleep(TICK_MS, null, { ref: false })]);
      if (queue.pending === 0 || clock.now() <= now) break;
    }
  } finally {
    await queue.onIdle();
  }
}

async function claim<Table extends DueTable>(db: Database, table: Table, now: Date) {
  const { rows } = await sql<{ id: IdOf<Table> }>`
    with due as materialized (
      select id from ${sql.table(table)} where due_at <= ${now}
      order by due_at limit ${sql.lit(BATCH)} for no key update skip locked
    )
    update ${sql.table(table)} claimed set due_at = ${addSeconds(now, CLAIM_SECONDS)}
    from due where claimed.id = due.id returning claimed.id`.execute(db);
  return rows.map(({ id }) => id);
}

/** The update that makes a row due at once, and restarts its backoff. */
export const retryNow = (db: Database, table: 'transfers' | 'deposits', id: string, now: Date) =>
  db.updateTable(table).set({ dueAt: now, attempts: 0 }).where('id', '=', id);

/** When to try again: 5 seconds after the first attempt, doubling up to an hour. */
export const backOff = (now: Date, attempts: number) =>
  addSeconds(now, Math.min(5 * 2 ** (attempts - 1), LONGEST_WAIT_SECONDS));
