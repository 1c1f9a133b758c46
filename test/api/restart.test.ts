import { sampleIdentity } from '@family/dev';
import { audit } from '@family/server';
import { afterAll, afterEach, expect, test } from 'vitest';
import { caller, person } from '../support/callers';
import { inTurn, verdict } from '../support/outcomes';
import { partnerPayout } from '../support/partners';
import { signIn } from '../support/signing-in';
import { testWorld, throwawayDatabase } from '../support/test-world';

const database = await throwawayDatabase();
const start = () =>
  testWorld({ databaseUrl: database.url, stoppedAt: new Date('2027-03-10T12:00:00Z') });
let world = await start();
let url = await world.listen();

async function restart() {
  await world.close();
  expect(world.errors).toEqual([]);
  world = await start();
  url = await world.listen();
}
const get = ({ token }, path) => caller(url, token).get(path);

afterEach(async () => {
  await world.behave({ payouts: 'deliver', events: 'deliver' });
});
afterAll(async () => {
  await world.close();
  await database.drop();
});

test.each([
  ['before dispatch', 'deliver', 5],
  ['after a call that never arrived', 'hang_before', 10],
  ['after a call whose answer was lost', 'hang_after', 10],
  ['while the partner is paying', 'deliver', 10],
])('a transfer is paid once when the server restarts %s', async (_when, payouts, seconds) => {
  const maria = await person(url, { balanceCents: 500_00 });
  const { id } = await maria.send({ sourceCents: 100_00 });
  await world.behave({ payouts, events: 'hold' });
  await world.advance(seconds);

  await restart();
  await world.behave({ payouts: 'deliver' });
  await world.advance(40);
  expect((await get(maria, `/v1/transfers/${id}`)).state).toBe('completed');
  expect((await partnerPayout(world, id)).state).toBe('completed');
  expect((await get(maria, `/v1/accounts/${maria.accountId}`)).balanceCents).toBe(398_01);
  expect(await audit(world.services.db)).toEqual([]);
});

test('the stand-ins and the clock pick up where they were', async () => {
  const [maria, lola] = [await person(url), await signIn(url)];
  await world.advance(60);
  await world.behave({ events: 'hold' });
  await lola.post('/v1/identity', sampleIdentity);
  await maria.receive({ rail: 'ach', amountMinor: 30_00 });
  await maria.receive({ rail: 'usdc', amountMinor: 5_000_000, state: 'pending' });
  const stoppedAt = world.outside.clock.now();

  await restart();
  expect(world.outside.clock.now()).toEqual(stoppedAt);
  expect(world.outside.behaviour.events).toBe('hold');

  await world.behave({ events: 'deliver' });
  await world.advance(8);
  expect((await get(lola, '/v1/me')).kycState).toBe('approved');
  expect((await get(maria, `/v1/accounts/${maria.accountId}`)).balanceCents).toBe(35_00);
  expect(await audit(world.services.db)).toEqual([]);
});

test("a running server fails no request when a newer server's migration adds columns", async () => {
  const maria = await person(url, { balanceCents: 500_00 });
  async function useTheAccount() {
    const { purchaseId } = await maria.buy(1_00);
    await maria.send({ sourceCents: 1_00 });
    await maria.activity();
    return verdict(await maria.post('/dev/purchases/change', { purchaseId, act: 'increment' }));
  }
  await inTurn(3, useTheAccount);

  const { db } = world.services;
  for (const { schema, name, isView } of await db.introspection.getTables()) {
    if (schema === 'public' && !isView)
      await db.schema.alterTable(name).addColumn('colour', 'text').execute();
  }
  expect(await inTurn(3, useTheAccount)).toEqual(['approved', 'approved', 'approved']);
  expect(world.errors).toEqual([]);
});
