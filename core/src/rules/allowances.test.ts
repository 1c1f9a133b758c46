import { expect, test } from 'vitest';
import { sourceCentsFor } from '../money/arithmetic';
import {
  limitCentsFor,
  localAllowanceOf,
  localMinorOf,
  remainingLimitCents,
  remainingLimitMinor,
  roundingMicrosOf,
} from './allowances';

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

const afterSpending = (spentCents, spentRoundingMicros) => {
  const month = {
    monthlyLimit: { minor: 96_173_93, currency: 'PHP' },
    monthlyLimitCents: 1_705_21,
    extraCents: 0,
    extraRoundingMicros: 0,
    spentCents,
    spentRoundingMicros,
  };
  const local = localAllowanceOf(month, { currency: 'PHP', rate: '55.950000' });
  return { ...month, limitCents: 1_705_21, local };
};

test('the pesos that she was shown all fit, though her spending lies at half a centavo', () => {
  // $1,119.50 is ₱62,636.025, which leaves her four purchases of ₱8,192.62.
  expect(afterSpending(1_119_50, 0).local).toMatchObject({
    limitMinor: 95_406_50,
    spentMinor: 62_636_02,
  });

  const afterThree = afterSpending(1_558_79, 7_425);
  expect(limitCentsFor({ cents: 146_43, minor: 8_192_62, currency: 'PHP' }, afterThree)).toBe(
    1_705_22,
  );
  expect(limitCentsFor({ cents: 146_43, minor: 8_192_63, currency: 'PHP' }, afterThree)).toBe(
    1_705_21,
  );
});

test.each([
  ['COP', '4100.000000', 15_000_00],
  ['COP', '4100.000000', 7_300_00],
  ['VND', '25400.000000', 33_000],
  ['INR', '83.500000', 333_00],
  ['PHP', '56.400000', 500_00],
  ['MXN', '17.250000', 125_00],
  ['GTQ', '7.750000', 35_00],
  ['EUR', '0.925926', 12_50],
  ['GBP', '0.790000', 9_99],
])('forty equal purchases in %s at %s of %i fill a limit exactly', (currency, rate, minor) => {
  const local = { currency, rate };
  const price = { cents: sourceCentsFor(minor, local), minor, currency };
  const limitCents = sourceCentsFor(40 * minor, local);
  const after = (purchases) => {
    const month = {
      monthlyLimit: { minor: 40 * minor, currency },
      monthlyLimitCents: limitCents,
      extraCents: 0,
      extraRoundingMicros: 0,
      spentCents: purchases * price.cents,
      spentRoundingMicros: purchases * roundingMicrosOf(price, local),
    };
    return { ...month, limitCents, local: localAllowanceOf(month, local) };
  };
  const fitsAfter = (purchases) =>
    limitCentsFor(price, after(purchases)) >= (purchases + 1) * price.cents;

  expect([remainingLimitMinor(after(39).local), fitsAfter(39), fitsAfter(40)]).toEqual([
    minor,
    true,
    false,
  ]);
});
