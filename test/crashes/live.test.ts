import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { startApi } from '../support/api-test';
import { listenAs, patiently } from '../support/live-socket';

const { world, url, person } = await startApi();
const { db } = world.services;

const cutThoseWaiting = sql`
  select pg_terminate_backend(pid) from pg_stat_activity
  where datname = current_database() and wait_event_type = 'Lock'`;

test('a socket is told to catch up when a change could not be forwarded to it', async () => {
  const maria = await person();
  const socket = await listenAs(url, maria);
  socket.heard.length = 0;

  await db.transaction().execute(async (tx) => {
    // Holds up the query that finds who may hear of the deposit.
    await sql`lock sessions`.execute(tx);
    await maria.receive({ rail: 'ach', amountMinor: 10_00 });
    await expect
      .poll(() => cutThoseWaiting.execute(db).then(() => world.errors.join()), patiently)
      .toContain('A live update failed');
  });

  await socket.hears({ about: 'ready' });
  world.errors.length = 0;
});
