import { expect, test } from 'vitest';
import { isWithinPriceTolerance } from './partner-price';

const tolerance = { priceToleranceCents: 2_00, priceToleranceBasisPoints: 100 };

test.each([
  [100_00, 90_00, true],
  [100_00, 103_00, true],
  [100_00, 103_01, false],
  [1_50, 3_51, true],
  [1_50, 3_52, false],
])('having quoted %i cents, we bear a cost of %i: %s', (expectedCents, costCents, borne) => {
  expect(isWithinPriceTolerance({ expectedCents, costCents }, tolerance)).toBe(borne);
});
