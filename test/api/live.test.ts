import { sampleIdentity } from '@family/dev';
import { sql } from 'kysely';
import { expect, onTestFinished, test } from 'vitest';
import { startApi } from '../support/api-test';
import { addMember } from '../support/database-rows';
import { listenAs, openSocket, patiently } from '../support/live-socket';
import { bbva } from '../support/recipients';
import { signIn } from '../support/signing-in';
import { testWorld } from '../support/test-world';

const { world, url, databaseUrl, person } = await startApi();

/** Makes a change and waits to hear of it, by when anything earlier would have come too. */
async function catchUp(who, socket) {
  const { id } = await who.post('/v1/recipients', bbva);
  await socket.hears({ about: 'recipient', id });
}

test('each step of a transfer is announced, by ids alone', async () => {
  const maria = await person({ balanceCents: 50_00 });
  const order = maria.order(await maria.quote({ sourceCents: 10_00 }));
  const socket = await listenAs(url, maria);
  await maria.post('/v1/transfers', order);
  await world.advance(15);

  const step = { about: 'transfer', id: order.id, accountId: maria.accountId };
  await expect.poll(() => socket.heard, patiently).toEqual([{ about: 'ready' }, step, step, step]);
});

test('the identity check and new receiving details are announced', async () => {
  const lola = await signIn(url);
  const socket = await listenAs(url, lola);
  const { accounts } = await lola.post('/v1/identity', sampleIdentity);
  await world.advance(3);
  await lola.post(`/v1/accounts/${accounts[0].id}/receiving-details`, { rail: 'sepa' });
  await world.runDue();
  await expect
    .poll(socket.subjects, patiently)
    .toEqual(['ready', 'identity', 'identity', 'receiving_detail']);
});

test("the owner's deposit reaches neither a stranger, a member nor a signed-out device", async () => {
  const [maria, member, stranger] = [await person(), await person(), await person()];
  const oldPhone = await signIn(url, maria.email);
  await addMember(world, maria, member);
  const [hers, members, strangers, signedOut] = await Promise.all(
    [maria, member, stranger, oldPhone].map((who) => listenAs(url, who)),
  );
  await oldPhone.delete('/v1/sessions/current');

  await maria.receive({ rail: 'ach', amountMinor: 5_00 });
  await hers.hears({ about: 'deposit', accountId: maria.accountId });
  await Promise.all([catchUp(member, members), catchUp(stranger, strangers)]);
  expect(members.subjects()).toEqual(['ready', 'recipient']);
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
  ['too much text', 1009, 'x'.repeat(2_000)],
])('a greeting with %s closes the socket with %i', async (_what, code, greeting) => {
  const socket = await openSocket(url, greeting);
  expect(await socket.closeCode).toBe(code);
  expect(socket.heard).toEqual([]);
});

test('after losing its LISTEN connection, the server has apps refetch, and carries on', async () => {
  const lola = await signIn(url);
  const socket = await listenAs(url, lola);
  await sql`
    select pg_terminate_backend(pid) from pg_stat_activity
    where datname = current_database() and query = 'listen changes'`.execute(world.services.db);

  await expect.poll(socket.subjects, patiently).toEqual(['ready', 'ready']);
  await catchUp(lola, socket);
  expect(socket.subjects()).toEqual(['ready', 'ready', 'recipient']);
});
