import { sampleIdentity } from '@family/dev';
import { sql } from 'kysely';
import { expect, onTestFinished, test, vi } from 'vitest';
import { startApi } from '../support/api-test';
import { catchUp, letNewsPass, listenAs, openSocket, patiently } from '../support/live-socket';
import { signIn } from '../support/signing-in';
import { testWorld } from '../support/test-world';

const { world, url, databaseUrl, person } = await startApi();

test('each step of a transfer is announced, by ids alone', async () => {
  const maria = await person({ balanceCents: 50_00 });
  const order = maria.order(await maria.quote({ sourceCents: 10_00 }));
  await letNewsPass(url, maria);
  const socket = await listenAs(url, maria);
  await maria.post('/v1/transfers', order);
  await world.advance(15);

  const step = { about: 'transfer', id: order.id, accountId: maria.accountId };
  await expect.poll(() => socket.heard, patiently).toEqual([{ about: 'ready' }, step, step, step]);
});

test('the identity check, the new account and its receiving details are announced', async () => {
  const lola = await signIn(url);
  await letNewsPass(url, lola);
  const socket = await listenAs(url, lola);
  const { accounts } = await lola.post('/v1/identity', sampleIdentity);
  await world.advance(3);
  await lola.post(`/v1/accounts/${accounts[0].id}/receiving-details`, { rail: 'sepa' });
  await world.runDue();
  // The messages of one commit come in any order.
  await expect
    .poll(() => socket.subjects().toSorted((a, b) => a.localeCompare(b)), patiently)
    .toEqual(['family', 'identity', 'identity', 'member', 'ready', 'receiving_detail']);
});

test("the owner's deposit is only a new balance to a member, and nothing to a stranger or a signed-out device", async () => {
  const [maria, stranger] = [await person(), await person()];
  const oldPhone = await signIn(url, maria.email);
  const member = await person({ memberOf: { accountId: maria.accountId } });
  await letNewsPass(url, maria);
  const [hers, members, strangers, signedOut] = await Promise.all(
    [maria, member, stranger, oldPhone].map((who) => listenAs(url, who)),
  );
  await oldPhone.delete('/v1/sessions/current');

  await maria.receive({ rail: 'ach', amountMinor: 5_00 });
  await hers.hears({ about: 'deposit', accountId: maria.accountId });
  await members.hears({ about: 'balance' });
  await Promise.all([catchUp(member, members), catchUp(stranger, strangers)]);
  expect(members.subjects()).toEqual(['ready', 'balance', 'recipient']);
  expect(strangers.subjects()).toEqual(['ready', 'recipient']);
  expect(signedOut.subjects()).toEqual(['ready']);
});

test('a sign-in is announced to the other devices', async () => {
  const maria = await person();
  const socket = await listenAs(url, maria);
  await signIn(url, maria.email);
  await expect.poll(socket.subjects, patiently).toContain('sign_in');
});

test('a change on one server reaches the right sockets on another', async () => {
  const second = await testWorld({ databaseUrl, stoppedAt: new Date('2027-03-10T12:00:00Z') });
  onTestFinished(() => second.close());
  const [maria, stranger] = [await person(), await person()];
  const secondUrl = await second.listen();
  await letNewsPass(secondUrl, stranger);
  const [hers, strangers] = [await listenAs(secondUrl, maria), await listenAs(secondUrl, stranger)];

  await maria.receive({ rail: 'ach', amountMinor: 5_00 });
  await hers.hears({ about: 'deposit' });
  await catchUp(stranger, strangers);
  expect(strangers.subjects()).toEqual(['ready', 'recipient']);
});

test.each([
  ['a made-up token', 4401, '{"token":"made-up"}'],
  ['no token', 1008, '{"constructor":1}'],
  ['no JSON', 1008, 'hello'],
  ['a made-up token in 1 KiB', 4401, '{"token":"made-up"}'.padEnd(1024)],
  ['a byte more', 1009, '{"token":"made-up"}'.padEnd(1025)],
])('a greeting with %s closes the socket with %i', async (_what, code, greeting) => {
  const socket = await openSocket(url, greeting);
  expect(await socket.closeCode).toBe(code);
  expect(socket.heard).toEqual([]);
});

test('after losing its LISTEN connection, the server has apps refetch, and carries on', async () => {
  const lola = await signIn(url);
  await letNewsPass(url, lola);
  const socket = await listenAs(url, lola);
  await sql`
    select pg_terminate_backend(pid) from pg_stat_activity
    where datname = current_database() and query = 'listen changes'`.execute(world.services.db);

  await expect.poll(socket.subjects, patiently).toEqual(['ready', 'ready']);
  await catchUp(lola, socket);
  expect(socket.subjects()).toEqual(['ready', 'ready', 'recipient']);
});

test("the next heartbeat closes a signed-out device's socket, and no other", async () => {
  const maria = await person();
  const oldPhone = await signIn(url, maria.email);
  vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval'] });
  onTestFinished(() => void vi.useRealTimers());
  const second = await testWorld({ databaseUrl, stoppedAt: new Date('2027-03-10T12:00:00Z') });
  onTestFinished(() => second.close());
  const secondUrl = await second.listen();
  const [hers, signedOut] = [await listenAs(secondUrl, maria), await listenAs(secondUrl, oldPhone)];

  await oldPhone.delete('/v1/sessions/current');
  vi.advanceTimersByTime(25_000);
  expect(await signedOut.closeCode).toBe(4401);
  await catchUp(maria, hers);
});
