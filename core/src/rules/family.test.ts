import { expect, test } from 'vitest';
import { localCurrencyOf } from '../corridors/corridors';
import { widens } from './family';

const limit = (minor, currency = 'USD') => ({ monthlyLimit: { minor, currency } });
const terms = (changes) => ({
  ...limit(200_00),
  canSend: false,
  visibility: 'balance',
  ...changes,
});

test.each([
  ['PH', 'PHP'],
  ['MX', 'MXN'],
  ['ES', 'EUR'],
  ['AD', 'EUR'],
  ['CH', null],
  ['US', null],
  [null, null],
])('in %s an allowance is also shown in %s', (country, currency) => {
  expect(localCurrencyOf(country)).toBe(currency);
});

test.each([
  limit(200_01),
  limit(199_00, 'EUR'),
  { monthlyLimit: null },
  { canSend: true },
  { visibility: 'everything' },
  { ...limit(1_00), canSend: true },
])('changing to %j gives a member more', (changes) => {
  expect(widens(terms({}), terms(changes))).toBe(true);
});

test.each([
  [{}, {}],
  [{}, limit(199_99)],
  [{}, { visibility: 'allowance' }],
  [{ canSend: true }, {}],
  [{ monthlyLimit: null }, limit(90_000_00, 'PHP')],
  [{ monthlyLimit: null }, { monthlyLimit: null }],
])('changing from %j to %j gives a member no more', (before, after) => {
  expect(widens(terms(before), terms(after))).toBe(false);
});
