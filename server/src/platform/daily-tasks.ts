import { addHours, addMinutes, subHours, subMinutes } from 'date-fns';
import type { FastifyBaseLogger } from 'fastify';
import type { Database } from './database';
import { dayOf } from './days';

type DailyTask =
  | 'ledger_totals'
  | 'settlement'
  | 'bank_reconciliation'
  | 'issuer_reconciliation'
  | 'agreements'
  | 'statements'
  | 'card_renewals'
  | 'audit'
  | 'old_notifications'
  | 'old_partner_events';
type Work = (period: { since: Date; now: Date }) => Promise<unknown>;

const RUNS_AT_UTC_HOUR = 1;
/** A run that fails, or whose server is killed, is started again after this long. */
const RETRY_MINUTES = 60;
/** Each run rereads the end of the last one, for what was then uncommitted or on a faster clock. */
const OVERLAP_MINUTES = 5;

/** Runs a task on one server, if today's run is due. */
export async function runDaily(
  { db, log }: { db: Database; log: FastifyBaseLogger },
  { task, now }: { task: DailyTask; now: Date },
  work: Work,
): Promise<void> {
  const postpone = (dueAt: Date) =>
    db.updateTable('dailyTasks').set({ dueAt }).where('id', '=', task);
  const claimed = await postpone(addMinutes(now, RETRY_MINUTES))
    .where('dueAt', '<=', now)
    .executeTakeFirst();
  if (claimed.numUpdatedRows === 0n) return;

  try {
    await runSinceLast(db, { task, now }, work);
    const today = dayOf(subHours(now, RUNS_AT_UTC_HOUR), 'UTC');
    await postpone(addHours(new Date(today), 24 + RUNS_AT_UTC_HOUR)).execute();
  } catch (error) {
    log.warn({ err: error, task }, 'A daily task failed, and will be retried');
  }
}

/** Runs a task now, for the period since its last complete run. */
export async function runSinceLast(
  db: Database,
  { task, now }: { task: DailyTask; now: Date },
  work: Work,
): Promise<void> {
  const { doneThrough } = await db
    .selectFrom('dailyTasks')
    .select('doneThrough')
    .where('id', '=', task)
    .executeTakeFirstOrThrow();
  await work({ since: subMinutes(doneThrough, OVERLAP_MINUTES), now });
  await db.updateTable('dailyTasks').set({ doneThrough: now }).where('id', '=', task).execute();
}
