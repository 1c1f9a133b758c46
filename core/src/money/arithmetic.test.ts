import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { centsForMicros, microsAbove, sourceCentsFor, targetMinorFor } from './arithmetic';
import { MAX_MINOR } from './currency';

const seeded = { seed: 20_270_310, numRuns: 2_000 };
const amounts = fc.integer({ min: 0, max: MAX_MINOR });
// Rates in quarters often give an exact half cent, which tests rounding. Other rates rarely do.
const millionths = fc.oneof(
  fc.integer({ min: 1_000, max: 999_999_999 }),
  fc.integer({ min: 1, max: 400 }).map((quarters) => quarters * 250_000),
);
const rateOf = (units) =>
  String(units)
    .padStart(7, '0')
    .replace(/\d{6}$/, '.$&');

const at = (rate, currency = 'PHP') => ({ currency, rate });

/** A slow reference for rounding half to even: the closest integer, or the even one in a tie. */
function nearest(dividend, divisor) {
  const distance = (candidate) => (BigInt(candidate) * divisor - dividend) ** 2n;
  const guess = Math.round(Number(dividend) / Number(divisor));
  const [best] = [guess - 1, guess, guess + 1].sort(
    (a, b) => Number(distance(a) - distance(b)) || (a % 2) - (b % 2),
  );
  return best;
}

test.each([
  [100_00, '56.400000', 5_640_00],
  [100_00, '0.925926', 92_59],
  [1_02, '17.250000', 17_60],
  [1_06, '17.250000', 18_28],
  [-1_06, '17.250000', -18_28],
  [0, '56.400000', 0],
])('%i cents at %s buy %i, a half going to the even side', (cents, rate, minor) => {
  expect(targetMinorFor(cents, at(rate))).toBe(minor);
});

test.each([
  [10_000_00, '56.400000', 177_30],
  [100_00, '0.925926', 108_00],
  [141, '56.400000', 2],
  [423, '56.400000', 8],
])('%i minor units at %s cost %i cents', (minor, rate, cents) => {
  expect(sourceCentsFor(minor, at(rate))).toBe(cents);
});

test.each([
  ['VND', '25400.000000', 2_540_000],
  ['COP', '4100.000000', 410_000_00],
  ['USDC', '1.000000', 100_000_000],
])('$100 in %s at %s is %i minor units, and back', (currency, rate, minor) => {
  expect(targetMinorFor(100_00, at(rate, currency))).toBe(minor);
  expect(sourceCentsFor(minor, at(rate, currency))).toBe(100_00);
  expect(microsAbove(100_01, minor, at(rate, currency))).toBe(10_000);
});

// The largest amounts keep each result within the integers that a double holds exactly.
test.each([
  ['VND', 1n, 10 ** 10],
  ['PHP', 100n, MAX_MINOR],
  ['USDC', 1_000_000n, 10 ** 8],
])(
  'in %s, either direction gives the nearest whole unit, and the even one on a tie',
  (currency, perUnit, max) => {
    fc.assert(
      fc.property(fc.integer({ min: 0, max }), millionths, (amount, units) => {
        const [exact, perDollar, rate] = [
          BigInt(amount),
          BigInt(units) * perUnit,
          at(rateOf(units), currency),
        ];
        expect(targetMinorFor(amount, rate)).toBe(nearest(exact * perDollar, 100_000_000n));
        expect(sourceCentsFor(amount, rate)).toBe(nearest(exact * 100_000_000n, perDollar));
      }),
      seeded,
    );
  },
);

test.each([
  at('56.400000'),
  at('17.250000', 'MXN'),
  at('25400.000000', 'VND'),
  at('1.000000', 'USDC'),
])('dollars turned into $currency and back are the same dollars', (rate) => {
  fc.assert(
    fc.property(amounts, (cents) => {
      expect(sourceCentsFor(targetMinorFor(cents, rate), rate)).toBe(cents);
    }),
    seeded,
  );
});

test('USDC rounds down to whole cents', () => {
  expect([9_999, 10_000, 12_349_999].map(centsForMicros)).toEqual([0, 1, 12_34]);
});

test.each(['0.000000', '56.4', '-1.000000', '1e3', ''])('"%s" is not a rate', (rate) => {
  expect(() => targetMinorFor(1_00, at(rate))).toThrow('Not a positive rate');
});

test('a fraction of a cent, or a result past the safe integers, throws', () => {
  expect(() => targetMinorFor(1.5, at('56.400000'))).toThrow(RangeError);
  expect(() => targetMinorFor(Number.MAX_SAFE_INTEGER, at('56.400000'))).toThrow('too large');
});
