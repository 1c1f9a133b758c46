import { sampleEmails, seedSampleFamily } from '@family/dev';
import { audit } from '@family/server';
import { afterAll, expect, test, vi } from 'vitest';
import { person } from '../support/callers';
import { detailsInDump } from '../support/database-rows';
import { testWorld, throwawayDatabase } from '../support/test-world';

// The history ends yesterday, so what it holds depends on the date.
const today = new Date('2027-03-10T12:00:00Z');
vi.setSystemTime(today);

const database = await throwawayDatabase();
await seedSampleFamily(database.url);
const world = await testWorld({ databaseUrl: database.url, stoppedAt: today });
const maria = await person(await world.listen(), { email: sampleEmails.maria });
afterAll(async () => {
  vi.useRealTimers();
  await world.close();
  await database.drop();
});

test('the sample family has months of finished history, and clean books', async () => {
  const rows = await maria.activity('?limit=100');
  const sends = rows.filter(({ type }) => type === 'send');

  expect(new Set(rows.map(({ occurredAt }) => occurredAt.slice(0, 7))).size).toBeGreaterThanOrEqual(
    4,
  );
  expect(new Set(sends.map(({ originalCurrency }) => originalCurrency))).toEqual(
    new Set(['PHP', 'MXN', 'EUR']),
  );
  expect(new Set(sends.map(({ transfer }) => transfer.state))).toEqual(new Set(['completed']));
  expect(Date.parse(rows[0].occurredAt)).toBeLessThan(Date.now());
  expect(await audit(world.services.db)).toEqual([]);
});

test('it lives in three countries, and everyone has used their card', async () => {
  expect(
    (await maria.members())
      .map(({ country, spending }) => `${country} ${spending.card.state}`)
      .toSorted((a, b) => a.localeCompare(b)),
  ).toEqual(['ES active', 'PH active', 'US active']);
  const purchases = await maria.activity('?type=card&limit=100');
  expect(new Set(purchases.map(({ memberName }) => memberName))).toEqual(
    new Set([null, 'Nanay', 'Kuya']),
  );
  expect(purchases.filter(({ state }) => state === 'declined')).toEqual([]);
});

test('it can afford to send ₱10,000', async () => {
  expect((await maria.quote({ targetMinor: 10_000_00 })).refusal).toBeNull();
});

test('the clock is back at the present', async () => {
  const { clockOffsetMs } = await world.outside.store
    .selectFrom('outside.world')
    .selectAll()
    .executeTakeFirstOrThrow();
  expect(clockOffsetMs).toBe(0);
});

test('seeding again changes nothing', async () => {
  const before = await maria.activity('?limit=100');
  await seedSampleFamily(database.url);
  expect(await maria.activity('?limit=100')).toEqual(before);
});

test('a dump of the database shows no birth date, address or account number', async () => {
  const { items: details } = await maria.get(`/v1/accounts/${maria.accountId}/receiving-details`);
  expect(
    await detailsInDump(world, [...details, ...(await maria.get('/v1/recipients')).items]),
  ).toEqual([]);
});
