import { expect, test } from 'vitest';
import { plusDays } from './days';
import { nextDueDay, shortfallOf } from './plan';

test.each([
  ['weekly', '2027-12-22', ['2027-12-22', '2027-12-29', '2028-01-05']],
  ['every_two_weeks', '2028-02-18', ['2028-02-18', '2028-03-03', '2028-03-17']],
  ['twice_monthly', '2028-02-01', ['2028-02-15', '2028-02-29', '2028-03-15', '2028-03-31']],
  ['monthly', '2027-01-31', ['2027-01-31', '2027-02-28', '2027-03-31', '2027-04-30']],
  ['monthly', '2028-01-30', ['2028-01-30', '2028-02-29', '2028-03-30', '2028-04-30']],
  ['monthly', '2027-02-28', ['2027-02-28', '2027-03-28', '2027-04-28']],
] as const)('%s from %s falls on %j', (repeat, startsOn, days) => {
  const froms = ['2020-01-01', ...days.slice(0, -1).map((day) => plusDays(day, 1))];
  expect(froms.map((from) => nextDueDay({ repeat, startsOn }, from))).toEqual(days);
});

test('a plan that waits for pay has no day', () => {
  expect(nextDueDay({ repeat: 'payday', startsOn: '2027-01-31' }, '2027-02-01')).toBeNull();
});

test('a shortfall adds up the plans of the next three days, and names the first day that is not covered', () => {
  const plans = [
    { dueOn: '2027-03-14', costCents: 900_00 },
    { dueOn: '2027-03-13', costCents: 30_00 },
    { dueOn: '2027-03-12', costCents: 50_00 },
    { dueOn: '2027-03-11', costCents: 60_00 },
    { dueOn: null, costCents: 70_00 },
    { dueOn: '2027-03-01', costCents: 800_00, state: 'due' },
  ].map((plan) => ({ state: 'waiting', nextRunOn: null, ...plan }));
  const today = '2027-03-10';
  expect(shortfallOf(plans, { balanceCents: 100_00, today })).toEqual({
    cents: 40_00,
    day: '2027-03-12',
  });
  expect(shortfallOf(plans, { balanceCents: 140_00, today })).toBeNull();
});
