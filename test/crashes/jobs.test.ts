import { createLog, openPool, queryBuilder } from '@family/server';
import { sql } from 'kysely';
import { afterAll, expect, onTestFinished, test } from 'vitest';
import { person } from '../support/callers';
import { cutConnections } from '../support/cut-connections';
import { patiently } from '../support/live-socket';
import { testWorld, throwawayDatabase } from '../support/test-world';

const database = await throwawayDatabase();
const db = queryBuilder(openPool(database.url, createLog('error'), 2));
/** Each receipt waits here for the test to say how the mail server answers. */
const receipts = [];
const world = await testWorld({
  databaseUrl: database.url,
  stoppedAt: new Date('2027-03-10T12:00:00Z'),
  settings: { jobLeaseMs: 1_500, jobTimeLimitMs: 6_000 },
  ports: () => ({
    mail: {
      send: async ({ attachment }) =>
        attachment && new Promise((accept, refuse) => receipts.push({ accept, refuse })),
    },
  }),
});
const maria = await person(await world.listen(), { balanceCents: 500_00 });

// A slow machine hands a job out more often than a test expects.
const acceptTheRest = () => receipts.splice(0).map(({ accept }) => accept());

afterAll(async () => {
  const accepting = setInterval(acceptTheRest, 50);
  await Promise.all([world.close(), db.destroy()]);
  clearInterval(accepting);
  await database.drop();
});

const rowsOf = (query) => async () => (await query.execute(db)).rows;
function queuedJobs() {
  acceptTheRest();
  return rowsOf(sql`select id from graphile_worker.jobs`)();
}
const waitingOutcomes = rowsOf(sql`
  select from pg_stat_activity
  where datname = current_database() and wait_event_type = 'Lock' and query !~* 'skip locked'`);

async function nextReceipt() {
  await expect.poll(() => receipts, patiently).not.toEqual([]);
  return receipts.shift();
}

test('a job that never ends is taken over', async () => {
  await maria.send({ sourceCents: 10_00 });
  const abandoned = await nextReceipt();
  onTestFinished(() => abandoned.accept());

  (await nextReceipt()).accept();
  await expect.poll(queuedJobs, patiently).toEqual([]);
});

test.each([
  ['done', 'accept'],
  ['failed', 'refuse'],
])(
  'jobs go on after a connection is cut while one is being recorded as %s',
  async (_as, answer) => {
    await maria.send({ sourceCents: 10_00 });
    const receipt = await nextReceipt();
    await db.transaction().execute(async (tx) => {
      await sql`lock graphile_worker.jobs in share mode`.execute(tx);
      receipt[answer]();
      await expect.poll(waitingOutcomes, patiently).not.toEqual([]);
      await cutConnections(tx);
    });

    (await nextReceipt()).accept();
    await expect.poll(queuedJobs, patiently).toEqual([]);
  },
);

test('a job that a dead server had locked is run, and a slow one of a live server is left to it', async () => {
  await maria.send({ sourceCents: 10_00 });
  const slow = await nextReceipt();
  await db.transaction().execute(async (tx) => {
    const { rows } =
      await sql`select id from graphile_worker.add_job('deliverNotices', '{"notices": []}')`.execute(
        tx,
      );
    await sql`update graphile_worker._private_jobs set locked_by = 'dead', locked_at = now() where id = ${rows[0].id}`.execute(
      tx,
    );
  });

  const queued = rowsOf(sql`select task_identifier as task, attempts from graphile_worker.jobs`);
  await expect.poll(queued, patiently).toEqual([{ task: 'mailReceipt', attempts: 1 }]);
  slow.accept();
});
