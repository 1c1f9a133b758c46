import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { maxSourceCents, sendRefusal } from './send';

const freesAt = '2027-03-11T12:00:00.000Z';
const spentOf200 = (spentCents) => ({ allowance: { limitCents: 200_00, spentCents } });
const context = (changes) => ({
  status: 'active',
  allowance: { limitCents: null, spentCents: 0 },
  balanceCents: 20_000_00,
  feeCents: 1_99,
  sentCents: 0,
  freesAt: new Date(freesAt),
  ...changes,
});

test.each([
  [1_00, {}],
  [48_01, spentOf200(150_00)],
  [5_000_00, { sentCents: 5_000_00 }],
  [498_01, { balanceCents: 500_00 }],
])('%i cents may go given %j', (cents, changes) => {
  expect(sendRefusal(cents, context(changes))).toBeNull();
});

test.each([
  [99, {}, { code: 'amount_too_small', minCents: 1_00 }],
  [5_000_01, {}, { code: 'amount_too_large', maxCents: 5_000_00 }],
  [498_02, { balanceCents: 500_00 }, { code: 'insufficient_balance', feeCents: 1_99 }],
  [1_00, { balanceCents: -5_00 }, { code: 'insufficient_balance', feeCents: 1_99 }],
  [400_01, { sentCents: 9_600_00 }, { code: 'daily_cap', leftCents: 400_00, freesAt }],
  [48_02, spentOf200(150_00), { code: 'monthly_limit', leftCents: 50_00 }],
  [1_00, spentOf200(230_00), { code: 'monthly_limit', leftCents: 0 }],
  [1_00, { status: 'frozen' }, { code: 'account_frozen' }],
])('%i cents may not go given %j', (cents, changes, refusal) => {
  expect(sendRefusal(cents, context(changes))).toEqual(refusal);
});

test.each([
  [{ balanceCents: 500_00 }, 498_01],
  [{}, 5_000_00],
  [spentOf200(150_00), 48_01],
  [{ sentCents: 9_600_00 }, 400_00],
  [{ balanceCents: 2_99 }, 1_00],
  [{ balanceCents: 2_98 }, null],
  [{ status: 'frozen' }, null],
])('given %j the maximum is %s', (changes, cents) => {
  expect(maxSourceCents(context(changes))).toBe(cents);
});

test('one cent more than the maximum never goes', () => {
  const positions = fc.record({
    balanceCents: fc.integer({ min: -100_00, max: 6_000_00 }),
    sentCents: fc.integer({ min: 0, max: 10_000_00 }),
  });
  fc.assert(
    fc.property(positions.map(context), (given) => {
      expect(sendRefusal((maxSourceCents(given) ?? 99) + 1, given)).not.toBeNull();
    }),
    { seed: 20_270_313, numRuns: 1_000 },
  );
});
