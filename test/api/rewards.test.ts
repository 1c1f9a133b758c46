import { audit } from '@family/server';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { startApi } from '../support/api-test';
import { movements, outcome } from '../support/outcomes';

const { world, person, member, goTo } = await startApi();
const { db } = world.services;

// The tests share one clock, so each takes a later stretch of the year.

const rewardsOf = (who) => who.get(`/v1/accounts/${who.accountId}/rewards`);
/** A session does not last an idle month. */
const signedInAgain = ({ email }) => person({ email });
const accruals = ({ accountId }) =>
  db
    .selectFrom('rewardAccruals')
    .select(['date', 'balanceCents', 'accruedMicros'])
    .where('accountId', '=', accountId)
    .orderBy('date')
    .execute();

test('$10,000 held for a day accrues 821,917 micros, an hour after the day ends', async () => {
  await goTo('2027-03-11T00:00:00Z');
  const maria = await person({ balanceCents: 10_000_00 });
  await goTo('2027-03-12T00:59:59.999Z');
  expect(await accruals(maria)).toEqual([]);

  await goTo('2027-03-12T01:00:00Z');
  expect(await accruals(maria)).toEqual([
    { date: '2027-03-11', balanceCents: 10_000_00, accruedMicros: 821_917 },
  ]);
  expect(await maria.balance()).toBe(10_000_00);
});

test("a day's balance is the one at its last instant in UTC", async () => {
  await goTo('2027-03-14T23:59:59.999Z');
  const maria = await person({ balanceCents: 365_00 });
  await goTo('2027-03-15T00:00:00Z');
  await maria.receive({ rail: 'ach', amountMinor: 730_00 });
  await goTo('2027-03-16T01:00:00Z');
  expect(await accruals(maria)).toEqual([
    { date: '2027-03-14', balanceCents: 365_00, accruedMicros: 30_000 },
    { date: '2027-03-15', balanceCents: 1_095_00, accruedMicros: 90_000 },
  ]);
});

test('a negative balance accrues nothing, and neither does a held deposit', async () => {
  const [overdrawn, waiting] = [await person({ balanceCents: 10_00 }), await person()];
  await overdrawn.buy(500_00, { forced: true });
  await waiting.receive({ rail: 'ach', amountMinor: 500_00, state: 'held' });
  await goTo('2027-03-20T01:00:00Z');
  expect([await accruals(overdrawn), await accruals(waiting)]).toEqual([[], []]);
});

test('a month that earns less than a cent pays nothing', async () => {
  const maria = await person({ balanceCents: 1_00 });
  await goTo('2027-04-01T12:00:00Z');
  expect(await movements(maria)).toEqual([['receive', 1_00]]);
});

test('$10,000 for 31 days pays $25.47 at noon on the 1st, which then earns too', async () => {
  await goTo('2027-05-01T00:00:00Z');
  const opened = await person({ balanceCents: 10_000_00 });
  await goTo('2027-06-01T11:59:59.999Z');
  const maria = await signedInAgain(opened);
  expect(await maria.balance()).toBe(10_000_00);
  expect(await rewardsOf(maria)).toMatchObject({ totalCents: 25_47, nextPayoutOn: '2027-06-01' });

  await goTo('2027-06-01T12:00:00Z');
  expect(await movements(maria, '?type=reward')).toEqual([['reward', 25_47]]);
  expect(await maria.balance()).toBe(10_025_47);

  // Ten days of 824,011 micros.
  await goTo('2027-06-11T01:00:00Z');
  expect(await rewardsOf(maria)).toEqual({
    rate: '0.030000',
    totalCents: 33_71,
    nextPayoutOn: '2027-07-01',
    months: [
      { month: '2027-05', cents: 25_47 },
      { month: '2027-06', cents: 8_24 },
    ],
  });
});

test.each([
  ['allowance', 'not_allowed'],
  ['balance', 'not_allowed'],
  ['everything', 'ok'],
])('at the level of %s, asking for the rewards is %s', async (visibility, expected) => {
  const nanay = await member(await person(), { visibility });
  expect(outcome(await nanay.try('GET', `/v1/accounts/${nanay.accountId}/rewards`))).toBe(expected);
});

test.each([
  ['a cent too little was paid', '07', 'accrued_micros = 831917'],
  ['a cent too much was paid', '08', 'accrued_micros = 811917'],
  ['a day that was paid could be paid again', '10', 'paid = false'],
])('the audit finds it when %s', async (_fault, month, corruption) => {
  await goTo(`2027-${month}-31T12:00:00Z`);
  const { accountId } = await person({ balanceCents: 10_000_00 });
  await world.outside.clock.moveBy(24 * 60 * 60 * 1_000);
  await world.runDue();
  const set = (change) =>
    sql`update reward_accruals set ${sql.raw(change)} where account_id = ${accountId}`.execute(db);

  await set(corruption);
  const found = await audit(db);
  await set('accrued_micros = 821917, paid = true');
  expect(found).toEqual([`Rewards paid differ from those accrued: ${accountId}`]);
});

test("December's reward is announced, and is found by its name but not by its month's number", async () => {
  await goTo('2029-12-30T12:00:00Z');
  const maria = await person({ balanceCents: 3_650_00 });
  await goTo('2030-01-01T04:00:00Z');
  // It is still the evening of the 31st in Los Angeles.
  expect((await rewardsOf(maria)).months.at(-1)).toEqual({ month: '2029-12', cents: 60 });

  await goTo('2030-01-01T12:00:00Z');
  expect((await maria.noticeKinds())[0]).toBe('reward_paid');
  expect(await movements(maria, '?search=rewards')).toEqual([['reward', 60]]);
  expect(await movements(maria, '?search=12')).toEqual([]);
});
