import type { FastifyBaseLogger } from 'fastify';
import {
  Logger,
  run,
  type Job,
  type Runner,
  type TaskList,
  type WorkerEvents,
} from 'graphile-worker';
import { sql } from 'kysely';
import { EventEmitter } from 'node:events';
import type { Pool } from 'pg';
import { openPool, statementsLimitedTo, type Database, type Tx } from './database';
import { createScheduler, TICK_MS } from './scheduler';

// The job queue is for background work such as email. It uses the database's clock, and a job can run
// twice if its server dies, so money movements never depend on it.

export async function enqueue<Task extends keyof GraphileWorker.Tasks>(
  tx: Tx,
  task: Task,
  payload: GraphileWorker.Tasks[Task],
  afterMinutes = 0,
): Promise<void> {
  await sql`select graphile_worker.add_job(
    ${task}, ${JSON.stringify(payload)}, run_at => now() + make_interval(mins => ${afterMinutes})
  )`.execute(tx);
}

const JOBS_AT_ONCE = 4;

interface JobOptions {
  log: FastifyBaseLogger;
  databaseTimeLimitMs: number;
  jobLeaseMs: number;
  jobTimeLimitMs: number;
}

/** Runs queued jobs until stopped. It survives lost connections, and frees dead servers' jobs. */
export async function startJobs(url: string, tasks: TaskList, options: JobOptions) {
  const { log, jobLeaseMs: leaseMs, jobTimeLimitMs: timeLimitMs } = options;
  const pool = openPool(url, log, JOBS_AT_ONCE, statementsLimitedTo(options.databaseTimeLimitMs));
  let runner: Runner | undefined;
  let retired: Promise<unknown> = Promise.resolve();
  let failedAt = performance.now();
  const startedAt = new Map<Job, number>();
  const report = (error: unknown) => log.warn({ err: error }, 'The job queue failed');

  /**
   * The library can only free all of a runner's jobs together. So a runner that may have lost track of one
   * takes no more. It finishes the rest, and its lease then runs out.
   */
  function retire(old = runner) {
    if (old !== runner) return;
    retired = Promise.all([retired, runner?.stop().catch(report)]);
    runner = undefined;
  }

  async function keepRunning() {
    if (runner) return;
    const events: WorkerEvents = new EventEmitter();
    events.on('job:start', ({ job }) => startedAt.set(job, performance.now()));
    events.on('job:complete', ({ job }) => startedAt.delete(job));
    const started = await startRunner(pool, tasks, { log, events });
    runner = started;
    // Not at once, since the library prints a trace for each worker that is stopped in the middle of a failure.
    events.on('worker:getJob:error', () => setTimeout(retire, TICK_MS, started).unref());
    // A runner shuts itself down if it cannot record a job's outcome.
    void started.promise.catch(report).finally(() => retire(started));
  }

  async function tendLeases() {
    for (const [job, at] of startedAt) {
      if (performance.now() - at < timeLimitMs) continue;
      startedAt.delete(job);
      retire();
    }
    const busy = new Set(Array.from(startedAt.keys(), (job) => job.locked_by));
    try {
      await renewLeases(pool, [...busy], leaseMs);
      // After an outage every lease has run out, so the other servers get time to renew theirs.
      if (performance.now() - failedAt > leaseMs / 2) await freeAbandonedJobs(pool, leaseMs);
    } catch (error) {
      failedAt = performance.now();
      report(error);
    }
  }

  await keepRunning();
  const upkeep = createScheduler(
    [{ run: keepRunning }, { run: tendLeases, everyMs: leaseMs / 5 }],
    log,
  );
  upkeep.start();

  return {
    async stop() {
      await upkeep.stop();
      retire();
      await retired;
      if (!pool.ending) await pool.end();
    },
  };
}

const renewLeases = (pool: Pool, runnerIds: (string | null)[], leaseMs: number) =>
  pool.query(
    `with lapsed as (
       delete from job_leases where ctid in (select ctid from job_leases where ends_at < now() for update skip locked)
     )
     insert into job_leases select unnest($1::text[]), now() + $2::interval`,
    [runnerIds, `${leaseMs} ms`],
  );

/** Unlocks the jobs of any runner without a lease. The library would wait four hours. */
const freeAbandonedJobs = (pool: Pool, leaseMs: number) =>
  pool.query(
    `select graphile_worker.force_unlock_workers(array_agg(distinct locked_by))
     from graphile_worker.jobs
     where locked_at < now() - $1::interval
       and not exists (select from job_leases where runner_id = locked_by and ends_at >= now())
     having count(*) > 0`,
    [`${leaseMs} ms`],
  );

/**
 * If graphile-worker 0.17 stops while its LISTEN is failing, it releases that connection twice, and
 * the pool's error would crash the process. So it gets a `connect` that ignores the second release.
 */
function toleratingDoubleRelease(pool: Pool): Pool {
  function connect(use?: Parameters<Pool['connect']>[0]) {
    if (!use) return pool.connect();
    let releases = 0;
    return pool.connect((error, client, done) => use(error, client, () => releases++ || done()));
  }
  return new Proxy(pool, {
    get: (_, key) => (key === 'connect' ? connect : Reflect.get(pool, key)),
  });
}

function startRunner(
  pool: Pool,
  tasks: TaskList,
  { log, events }: { log: FastifyBaseLogger; events: WorkerEvents },
) {
  const logger = new Logger(() => (level: string, message: string) => {
    if (level === 'error' || level === 'warning') log.warn(message.split('\n')[0]);
  });
  // The queue stores a job's error, which may quote an email address, so throw a generic one.
  function rethrowWithoutDetails(error: unknown): never {
    log.warn({ err: error }, 'A job failed');
    throw new Error('See the log');
  }
  const taskList: TaskList = {};
  for (const [name, task] of Object.entries(tasks))
    taskList[name] = async (...job) => Promise.resolve(task?.(...job)).catch(rethrowWithoutDetails);

  return run({
    pgPool: toleratingDoubleRelease(pool),
    taskList,
    logger,
    events,
    concurrency: JOBS_AT_ONCE,
    noHandleSignals: true,
    parsedCronItems: [],
    // Without batching, the library does not await the write of a job's outcome, and a failure
    // would crash the process.
    preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
  });
}

/** Deletes the queued jobs of some tasks, and returns how many. No server may be running. */
export async function dropJobs(db: Database, tasks: string[]): Promise<number> {
  await sql`select graphile_worker.force_unlock_workers(array(select locked_by from graphile_worker.jobs))`.execute(
    db,
  );
  const { rows } = await sql`
    select from graphile_worker.complete_jobs(array(select id from graphile_worker.jobs where task_identifier = any(${tasks})))`.execute(
    db,
  );
  return rows.length;
}
