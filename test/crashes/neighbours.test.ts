import { LIVE_PATH } from '@family/core';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { Client } from 'pg';
import { afterAll, expect, onTestFinished, test } from 'vitest';
import { WebSocket } from 'ws';
import { person } from '../support/callers';
import { patiently } from '../support/live-socket';
import { atOnce, inTurn, tally } from '../support/outcomes';
import { bbva } from '../support/recipients';
import { testWorld, throwawayDatabase } from '../support/test-world';

const database = await throwawayDatabase();
/** The functions that end the calls about payouts to Mexico, which hang until then. */
const hanging = [];
const world = await testWorld({
  databaseUrl: database.url,
  settings: { partnerTimeLimitMs: 60_000 },
  ports: ({ payments }) => ({
    payments: {
      ...payments,
      async preparePayout(quote, ...rest) {
        if (quote.targetCurrency === 'MXN') await new Promise((end) => hanging.push(end));
        return payments.preparePayout(quote, ...rest);
      },
    },
  }),
});
const url = await world.listen();
const [noisy, quiet] = await inTurn(2, () => person(url, { balanceCents: 500_00 }));

afterAll(() => world.close().then(database.drop));

test("while more of one family's calls wait for a lock than there are connections, another family is served", async () => {
  const jar = await noisy.post(`/v1/accounts/${noisy.accountId}/jars`, { name: 'Rent' });
  const holder = new Client(database.url);
  await holder.connect();
  await holder.query(`begin; select from accounts where id = '${noisy.accountId}' for update`);
  const waiting = atOnce(12, () =>
    noisy.try('POST', `/v1/jars/${jar.id}/deposits`, { moveId: randomUUID(), amountCents: 1_00 }),
  );
  await expect
    .poll(
      async () =>
        (
          await holder.query(
            'select from pg_locks where pg_backend_pid() = any(pg_blocking_pids(pid))',
          )
        ).rowCount,
      patiently,
    )
    .toBeGreaterThan(0);

  expect(await quiet.get('/health')).toEqual({ ready: true });
  expect(await quiet.send({ sourceCents: 10_00 })).toMatchObject({ state: 'pending' });

  await holder.end();
  expect(tally(await waiting)).toEqual({ ok: 12 });
  expect(await noisy.balance()).toBe(488_00);
});

test("a send is dispatched while another family's earlier payout hangs", async () => {
  onTestFinished(() => hanging.forEach((end) => end()));
  await noisy.send({ sourceCents: 10_00 }, bbva);
  await world.outside.clock.moveBy(10_000);
  await expect.poll(() => hanging.length, patiently).toBe(1);

  const { id } = await quiet.send({ sourceCents: 20_00 });
  await world.outside.clock.moveBy(10_000);
  await expect
    .poll(async () => (await quiet.get(`/v1/transfers/${id}`)).state, patiently)
    .not.toBe('pending');
});

test('files that were abandoned do not hold up the next, and those asked for together all arrive whole', async () => {
  const path = `/v1/accounts/${noisy.accountId}/statements/2020?format=`;
  await atOnce(4, async () => {
    const leaving = new AbortController();
    await fetch(`${url}${path}pdf`, {
      headers: { authorization: `Bearer ${noisy.token}` },
      signal: leaving.signal,
    });
    leaving.abort();
  });
  const files = await atOnce(8, () => noisy.get(`${path}csv`));
  expect(files.map(({ text }) => text.includes('Closing balance'))).toEqual(Array(8).fill(true));
}, 50_000);

test('a socket that has stopped reading is cut off at shutdown', async () => {
  const other = await testWorld({ databaseUrl: database.url, stoppedAt: new Date() });
  const socket = new WebSocket((await other.listen()).replace('http', 'ws') + LIVE_PATH);
  onTestFinished(() => socket.terminate());
  await once(socket, 'open');
  socket.pause();
  // The library would wait 30 seconds for its answer, which is longer than this test is given.
  await expect(other.close()).resolves.toBeUndefined();
}, 25_000);
