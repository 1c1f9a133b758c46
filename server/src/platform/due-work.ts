import { addSeconds } from 'date-fns';
import type { FastifyBaseLogger } from 'fastify';
import { sql, type SelectType } from 'kysely';
import type { Clock } from '../ports/clock';
import type { Database } from './database';
import type { DB } from './tables';

// Scheduled work is recorded in the `due_at` column of the row that it concerns. Claiming a row
// only postpones that time, so work that a killed process had claimed falls due again.

const BATCH = 20;
const CLAIM_SECONDS = 60;
const TICK_MS = 500;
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

/** Runs `work` for each row that is due. `work` must set the row's next `dueAt`, or clear it. */
export async function forEachDue<Table extends DueTable>(
  { db, clock, log }: { db: Database; clock: Clock; log: FastifyBaseLogger },
  { table, now }: { table: Table; now: Date },
  work: (id: IdOf<Table>) => Promise<void>,
): Promise<void> {
  for (;;) {
    const { rows } = await sql<{ id: IdOf<Table> }>`
      with due as materialized (
        select id from ${sql.table(table)} where due_at <= ${now}
        order by due_at limit ${BATCH} for no key update skip locked
      )
      update ${sql.table(table)} claimed set due_at = ${addSeconds(clock.now(), CLAIM_SECONDS)}
      from due where claimed.id = due.id returning claimed.id`.execute(db);

    await Promise.all(
      rows.map(({ id }) =>
        work(id).catch((error: unknown) => log.error({ err: error, table, id }, 'Due work failed')),
      ),
    );
    if (rows.length < BATCH) return;
  }
}

/** The update that makes a row due at once, and restarts its backoff. */
export const retryNow = (db: Database, table: 'transfers' | 'deposits', id: string, now: Date) =>
  db.updateTable(table).set({ dueAt: now, attempts: 0 }).where('id', '=', id);

/** When to try again: 5 seconds after the first attempt, doubling up to an hour. */
export const backOff = (now: Date, attempts: number) =>
  addSeconds(now, Math.min(5 * 2 ** (attempts - 1), LONGEST_WAIT_SECONDS));

/** Runs tasks repeatedly. A task never overlaps itself, and a slow one does not delay others. */
export function createScheduler(tasks: (() => Promise<void>)[], log: FastifyBaseLogger) {
  const lanes = tasks.map((task) => ({ task, last: Promise.resolve(), waiting: 0 }));
  let timer: NodeJS.Timeout | undefined;

  function run(lane: (typeof lanes)[number]) {
    lane.waiting += 1;
    lane.last = lane.last
      .then(lane.task)
      .catch((error: unknown) => log.error({ err: error }, 'Due work failed'))
      .finally(() => (lane.waiting -= 1));
    return lane.last;
  }

  return {
    /** Runs every task once more, in order, so that the outcome is repeatable. */
    async runDue() {
      for (const lane of lanes) await run(lane);
    },
    start() {
      timer = setInterval(() => {
        for (const lane of lanes) if (lane.waiting === 0) void run(lane);
      }, TICK_MS);
    },
    async stop() {
      clearInterval(timer);
      await Promise.all(lanes.map((lane) => lane.last));
    },
  };
}
