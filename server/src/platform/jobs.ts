import type { FastifyBaseLogger } from 'fastify';
import { Logger, run, type TaskList } from 'graphile-worker';
import { sql } from 'kysely';
import type { Pool } from 'pg';
import type { Tx } from './database';

// The queue carries what has no business time, such as mail. It runs on the database's clock, and
// a killed worker keeps its job for hours, so no money may wait on it.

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

export function startJobs(pgPool: Pool, tasks: TaskList, log: FastifyBaseLogger) {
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
  });
}
