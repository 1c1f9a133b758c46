import type { FastifyBaseLogger } from 'fastify';
import { Logger, run, type Runner, type TaskList } from 'graphile-worker';
import { sql } from 'kysely';
import type { Pool } from 'pg';
import type { Tx } from './database';
import { createScheduler } from './due-work';

// The job queue is for background work such as email. It uses the database's clock, and a killed
// worker keeps its job for minutes, so money movements never depend on it.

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

/** Runs queued jobs until stopped. It survives lost connections, and frees dead servers' jobs. */
export async function startJobs(
  pool: Pool,
  tasks: TaskList,
  { log, timeLimitMs }: { log: FastifyBaseLogger; timeLimitMs: number },
) {
  let runner: Runner | undefined;
  const report = (error: unknown) => log.warn({ err: error }, 'The job queue failed');

  /** Restarts the runner, which shuts itself down if it cannot record a job's outcome. */
  async function keepRunning() {
    if (runner) return;
    runner = await startRunner(pool, tasks, log);
    void runner.promise.catch(report).finally(() => (runner = undefined));
  }

  await keepRunning();
  const restarting = createScheduler([keepRunning], log);
  restarting.start();
  const freeing = setInterval(
    () => void freeAbandonedJobs(pool, timeLimitMs).catch(report),
    timeLimitMs / 5,
  );

  return {
    async stop() {
      clearInterval(freeing);
      await restarting.stop();
      await runner?.stop().catch(report);
    },
  };
}

/** Unlocks jobs past the time limit, whose worker has died. The library would wait four hours. */
const freeAbandonedJobs = (pool: Pool, timeLimitMs: number) =>
  pool.query(
    `select graphile_worker.force_unlock_workers(array_agg(distinct locked_by))
    from graphile_worker.jobs where locked_at < now() - $1 * interval '1 millisecond'
    having count(*) > 0`,
    [timeLimitMs],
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

function startRunner(pool: Pool, tasks: TaskList, log: FastifyBaseLogger) {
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
    concurrency: 4,
    noHandleSignals: true,
    parsedCronItems: [],
    // Without batching, the library does not await the write of a job's outcome, and a failure
    // would crash the process.
    preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
  });
}
