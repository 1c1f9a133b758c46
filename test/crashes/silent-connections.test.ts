import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { Client } from 'pg';
import { afterAll, expect, test } from 'vitest';
import { startApi } from '../support/api-test';
import { caller } from '../support/callers';
import { listenAs, patiently } from '../support/live-socket';
import { atOnce } from '../support/outcomes';
import { authorizationRequest, postAuthorization } from '../support/partners';
import { testWorld } from '../support/test-world';

/** A relay to the test's database. `silence` makes its open connections drop all bytes, and tells neither end. */
async function relayTo(databaseUrl) {
  const { host, port } = new Client(databaseUrl);
  const sockets = [];
  const relay = createServer((near) => {
    const far = host.startsWith('/') ? connect(`${host}/.s.PGSQL.${port}`) : connect(port, host);
    near.pipe(far).pipe(near);
    sockets.push(...[near, far].map((socket) => socket.on('error', () => {})));
  });
  await once(relay.listen(0, '127.0.0.1'), 'listening');
  const url = new URL(databaseUrl);
  url.searchParams.set('host', '127.0.0.1');
  url.searchParams.set('port', relay.address().port);
  let silenced = [];
  return {
    url: url.href,
    silence: () => (silenced = sockets.splice(0).map((socket) => socket.unpipe().pause())),
    hangUp: () => silenced.map((socket) => socket.destroy()),
    close: () => relay.close(),
  };
}

const { world, databaseUrl, person } = await startApi();
const maria = await person({ balanceCents: 100_00 });
await world.stopJobs();
const relay = await relayTo(databaseUrl);
const mailed = [];
const cutOff = await testWorld({
  databaseUrl: relay.url,
  stoppedAt: world.outside.clock.now(),
  settings: { databaseTimeLimitMs: 3_000 },
  ports: () => ({ mail: { send: async ({ subject }) => void mailed.push(subject) } }),
});
const url = await cutOff.listen();

afterAll(async () => {
  relay.hangUp();
  await cutOff.close();
  relay.close();
});

test('requests, card decisions, live updates and mail all come back after every connection dies silently', async () => {
  const socket = await listenAs(url, maria);
  socket.heard.length = 0;
  relay.silence();

  const request = authorizationRequest(maria, 7_00);
  const health = async () => (await caller(url).try('GET', '/health')).status;
  const decision = async () => (await postAuthorization(url, request)).status;
  expect(await Promise.all([health(), decision()])).toEqual([500, 503]);

  await expect.poll(() => atOnce(5, health), patiently).toEqual([200, 200, 200, 200, 200]);
  await expect.poll(decision, patiently).toBe(200);
  await socket.hears({ about: 'ready' });
  const { id } = await maria.send({ sourceCents: 10_00 });
  await socket.hears({ about: 'transfer', id, accountId: maria.accountId });
  await expect.poll(() => mailed.join(), patiently).toContain('₱564.00');
  expect(await maria.balance()).toBe(81_01);
});
