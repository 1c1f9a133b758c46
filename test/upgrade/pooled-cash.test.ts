import { randomUUID } from 'node:crypto';
import { audit, createLog, openPool, queryBuilder, readTrialBalance } from '@family/server';
import { sql } from 'kysely';
import { afterAll, afterEach, expect, test } from 'vitest';
import { actingAs } from '../support/callers';
import { testWorld } from '../support/test-world';
import { recordingOf, releasedDatabase } from './released-database';

// The recorded release ran on stand-ins, which never swept. In production every deposit had a sweep,
// so this test adds some, as that release wrote them, before the database is migrated.
const { stoppedAt, people } = recordingOf('format-1');
const { accountId, userId } = people.rosa;
const database = await releasedDatabase('format-1');
const released = queryBuilder(openPool(database.url, createLog('error'), 1));

const { lastPostedAt: at } = await released
  .selectFrom('accounts')
  .selectAll()
  .where('id', '=', accountId)
  .executeTakeFirst();

async function addDeposit(name, { rail, currency, minor, cents = null, pooledCents = null }) {
  const id = randomUUID();
  const isCredited = cents !== null;
  await sql`
    with posting as (
      insert into postings (key, posted_at) select ${`deposit:${id}:1`}, ${at} where ${isCredited} returning id
    ), account as (
      update accounts set balance_cents = balance_cents + ${cents}, last_posted_at = ${at}
      where id = ${accountId} and ${isCredited} returning id, balance_cents, fees_cents
    ), entry as (
      insert into entries (posting_id, book, account_id, amount_cents, balance_cents, fees_cents, transaction_id, posted_at)
      select posting.id, 'customer'::book, account.id, ${cents}::bigint, balance_cents, fees_cents, ${id}::uuid, ${at}::timestamptz from posting, account
      union all
      select id, 'bank_partner', null, -${cents}::bigint, null, null, null, ${at} from posting
    ), shown as (
      insert into transactions (id, account_id, user_id, type, amount_cents, counterparty, rail, ref_id, state, posting_id, occurred_at)
      values (${id}, ${accountId}, ${userId}, 'receive', ${cents ?? 0}, ${name}, ${rail}, ${id}, ${isCredited ? 'posted' : 'pending'}, (select id from posting), ${at})
    ), deposit as (
      insert into deposits (id, partner_deposit_id, revision, account_id, state, credited_cents, reference, timeline)
      values (${id}, ${name}, 1, ${accountId}, ${isCredited ? 'completed' : 'pending'}, ${cents}, '', '[]')
    )
    insert into sweeps (id, partner_account_id, minor, currency, rail, reported_state, reported_revision, pooled_cents, due_at)
    values (${id}, '', ${minor}, ${currency}, ${rail}, 'completed', 1, ${pooledCents}, ${pooledCents ? null : stoppedAt})`.execute(
    released,
  );
  return id;
}

const dollars = (cents) => ({ rail: 'ach', currency: 'USD', minor: cents, cents });
const swept = await addDeposit('swept', { ...dollars(70_00), pooledCents: 70_00 });
await addDeposit('not swept', dollars(40_00));
await addDeposit('usdc', { rail: 'usdc', currency: 'USDC', minor: 25_000_000, cents: 25_00 });
await addDeposit('euros', { rail: 'sepa', currency: 'EUR', minor: 100_00 });
await released.destroy();

const world = await testWorld({ databaseUrl: database.url, stoppedAt: new Date(stoppedAt) });
const { db } = world.services;
const rosa = actingAs(await world.listen(), people.rosa);
afterEach(async () => expect([...world.errors, ...(await audit(db))]).toEqual([]));
afterAll(() => world.close().then(database.drop));

const assets = async () =>
  (await readTrialBalance(db))
    .filter(({ ledgerAccount }) => ['family_cash', 'unconverted_deposits'].includes(ledgerAccount))
    .map(({ balanceCents }) => 0 - balanceCents);

test('cash that had not been swept is booked where it really is', async () => {
  expect(await assets()).toEqual([40_00, 25_00]);
  const toMatch = await db
    .selectFrom('unmatchedCash')
    .select(['reference', 'oursCents'])
    .where('cashAccount', '=', accountId)
    .orderBy('oursCents')
    .execute();
  expect(toMatch.map(Object.values)).toEqual([
    [`sweep:${swept}:0`, -70_00],
    ['not swept', 40_00],
    ['swept', 70_00],
  ]);
});

test('deposits that were waiting for their sweep are converted', async () => {
  const before = await rosa.balance();
  await world.runDue();
  expect(await rosa.balance()).toBe(before + 108_00);
  expect((await assets())[1]).toBe(0);
});
