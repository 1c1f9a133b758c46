import { expect, test } from 'vitest';
import { settlementCents } from './settlement';

const tolerance = { priceToleranceCents: 2_00, priceToleranceBasisPoints: 100 };

test.each([
  ['nothing moves when the cash is what we owe', 500_00, 500_00, [], 0],
  ['cleared purchases and fees go to the platform', 500_00, 420_00, [], -80_00],
  ['rewards and credits come from the platform', 500_00, 501_23, [], 1_23],
  ['an overdrawn family gives only the cash that it has', 30_00, -20_00, [], -30_00],
  ['the platform refills an account that a reversal overdrew', -60_00, -60_00, [], 60_00],
  [
    "a priced payout keeps the partner's price",
    500_00,
    398_01,
    [{ expectedCents: 100_00, costCents: 100_40 }],
    -1_59,
  ],
  [
    'an unpriced payout keeps the most that it can cost',
    100_00,
    0,
    [{ expectedCents: 100_00, costCents: null }],
    3_00,
  ],
])('%s', (_name, cashCents, owedCents, payouts, cents) => {
  expect(settlementCents({ cashCents, owedCents, payouts }, tolerance)).toBe(cents);
});
