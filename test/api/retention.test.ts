import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { startApi } from '../support/api-test';
import { operatorOf } from '../support/operator';
import { depositEvent, postEvent } from '../support/partners';

const { world, url, person, goTo } = await startApi('2027-01-01T12:00:00Z');
const { db } = world.services;
const sam = operatorOf(world);
const rowsOf = async (query) => (await query.execute(db)).rows;

const { email, accountId } = await person({ balanceCents: 10_000_00 });
const maria = () => person({ email });
const deposit = depositEvent(await maria());
await postEvent(url, deposit, 'old');
await postEvent(url, depositEvent({ userId: 'nobody' }), 'unmatched');

const kept = async () =>
  (
    await rowsOf(
      sql`select id from partner_events where id in ('payments:old', 'payments:unmatched') order by id`,
    )
  ).map(({ id }) => id);

test('a finished event is kept for 90 days, a waiting one stays, and a repeat after that changes nothing', async () => {
  await goTo('2027-04-01T11:00:00Z');
  expect(await kept()).toEqual(['payments:old', 'payments:unmatched']);
  await goTo('2027-04-02T11:00:00Z');
  expect(await kept()).toEqual(['payments:unmatched']);

  const { balance } = await maria();
  const before = await balance();
  await postEvent(url, deposit, 'old');
  expect(await balance()).toBe(before);
});

const january = () =>
  rowsOf(
    sql`select count(*), sum(accrued_micros)::bigint as micros from reward_accruals where date < '2027-02-01'`,
  );

test("three months after it was paid, a month's daily accruals become one row, and its rewards read the same", async () => {
  expect(await january()).toEqual([{ count: 31, micros: 25_734_216 }]);
  await goTo('2027-05-01T13:00:00Z');
  expect(await january()).toEqual([{ count: 1, micros: 25_734_216 }]);
  expect((await (await maria()).get(`/v1/accounts/${accountId}/rewards`)).months[0]).toEqual({
    month: '2027-01',
    cents: 25_73,
  });
});

test("the daily audit finds an idle account's damage in the total, names the account once it changes, and keeps both until a full audit is clean", async () => {
  const shift = (cents) =>
    sql`update accounts set balance_cents = balance_cents + ${cents}`.execute(db);
  await goTo('2027-05-03T02:00:00Z');
  await shift(1);
  await goTo('2027-05-04T02:00:00Z');
  expect(await sam.look('audit-faults')).toContain(
    "All families' balances together differ from the ledger: spendable",
  );
  expect(await sam.look('audit-faults')).not.toContain(accountId);

  await postEvent(url, depositEvent(await maria()));
  await goTo('2027-05-05T02:00:00Z');
  await goTo('2027-05-06T02:00:00Z');
  expect(await sam.look('audit-faults')).toContain(
    `A balance differs from its entries: ${accountId}`,
  );

  await shift(-1);
  await sql`alter table entries disable trigger user;
    update entries set balance_cents = balance_cents - 1 where ledger_account = 'spendable' and posted_at > '2027-05-03'`.execute(
    db,
  );
  expect(await sam.look('audit')).toBe('The books are clean.');
  expect(await sam.look('audit-faults')).not.toContain('together');
  expect(await sam.look('audit-faults')).not.toContain(accountId);
});

const oldest = async () =>
  (await rowsOf(sql`select min(created_at) as at from notifications`))[0].at.toISOString();

test('a notification is kept for 400 days, however many end on one day', async () => {
  await sql`insert into notifications (user_id, kind, "values", about_id, created_at)
    select user_id, kind, "values", about_id, created_at from (select * from notifications order by id limit 1) as first, generate_series(1, 12000)`.execute(
    db,
  );
  await goTo('2028-02-05T02:00:00Z');
  expect(await oldest()).toBe('2027-01-01T12:00:00.000Z');
  await goTo('2028-02-06T02:00:00Z');
  expect(await oldest()).toBe('2027-04-01T11:00:00.000Z');
});
