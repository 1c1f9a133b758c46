import { expect, test } from 'vitest';
import { localMinorOf, remainingLimitCents } from './allowances';

test.each([
  [200_00, 150_00, 50_00],
  [100_00, 150_00, -50_00],
  [0, 0, 0],
  [null, 150_00, Infinity],
])('a limit of %s with %i spent leaves %d', (limitCents, spentCents, room) => {
  expect(remainingLimitCents({ limitCents, spentCents })).toBe(room);
});

test('a price at our rate reads as it was stated, and any other is converted', () => {
  const pesos = { currency: 'PHP', rate: '56.400000' };
  expect(localMinorOf({ cents: 177_30, minor: 10_000_00, currency: 'PHP' }, pesos)).toBe(10_000_00);
  expect(localMinorOf({ cents: 50_00, minor: 10_000_00, currency: 'PHP' }, pesos)).toBe(2_820_00);
  expect(localMinorOf({ cents: 177_30, minor: 177_30, currency: 'USD' }, pesos)).toBe(9_999_72);
});
