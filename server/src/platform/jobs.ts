import type { FastifyBaseLogger } from 'fastify';
import { Logger, run, type Runner, type TaskList } from 'graphile-worker';
import { sql } from 'kysely';
import type { Pool } from 'pg';
import type { Tx } from './database';
import { createScheduler } from './due-work';

// The queue carries what has no business time, such as mail. It runs on the database's clock, and
// a killed worker keeps its job for minutes, so no money may wait on it.

/** The job exists exactly if the transaction commits. */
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

/** Works through the queue until stopped, whatever becomes of connections and of other servers. */
export async function startJobs(
  pool: Pool,
  tasks: TaskList,
  { log, timeLimitMs }: { log: FastifyBaseLogger; timeLimitMs: number },
) {
  let runner: Runner | undefined;
  const report = (error: unknown) => log.warn({ err: error }, 'The job queue failed');

  /** A runner that cannot record a job's outcome shuts itself down. */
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

/** Whoever has held a job for so long is taken for dead. The queue itself would wait four hours. */
const freeAbandonedJobs = (pool: Pool, timeLimitMs: number) =>
  pool.query(
    `select graphile_worker.force_unlock_workers(array_agg(distinct locked_by))
    from graphile_worker.jobs where locked_at < now() - $1 * interval '1 millisecond'
    having count(*) > 0`,
    [timeLimitMs],
  );

function startRunner(pgPool: Pool, tasks: TaskList, log: FastifyBaseLogger) {
  const logger = new Logger(() => (level: string, message: string) => {
    if (level === 'error' || level === 'warning') log.warn(message.split('\n')[0]);
  });
  // The queue stores and logs what a job throws, and a mail server's error quotes the address.
  function discreetly(error: unknown): never {
    log.warn({ err: error }, 'A job failed');
    throw new Error('See the log');
  }
  const taskList: TaskList = {};
  for (const [name, task] of Object.entries(tasks))
    taskList[name] = async (...job) => Promise.resolve(task?.(...job)).catch(discreetly);

  return run({
    pgPool,
    taskList,
    logger,
    concurrency: 4,
    noHandleSignals: true,
    parsedCronItems: [],
    // Unbatched, nothing awaits the write of an outcome, and its failure would end the process.
    preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
  });
}
