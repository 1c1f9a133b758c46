import { expect, test } from 'vitest';
import { countedCents, declineReasonFor, partialCentsFor, purchaseRows } from './purchase';

const amounts = (heldCents, clearedCents = 0, refundedCents = 0) => ({
  heldCents,
  clearedCents,
  refundedCents,
});

test.each([
  [50_00, {}, null],
  [50_01, {}, 'limit'],
  [50_01, { balanceCents: 0 }, 'limit'],
  [500_00, { limitCents: null }, null],
  [500_01, { limitCents: null }, 'balance'],
  [1, { balanceCents: -5_00 }, 'balance'],
  [900_00, { cardState: 'frozen' }, 'frozen'],
  [1, { cardState: 'ordered' }, 'not_activated'],
  [1, { cardState: 'cancelled' }, 'cancelled'],
  [900_00, { blockedCategories: ['online'] }, 'blocked'],
  [1, { blockedCategories: ['cash', 'gambling'], cashLeftCents: -5_00 }, null],
  [1, { accountStatus: 'frozen' }, 'frozen'],
])('for %i cents given %j, the reason to decline is %s', (cents, changes, reason) => {
  const context = {
    cardState: 'active',
    accountStatus: 'active',
    balanceCents: 500_00,
    limitCents: 200_00,
    spentCents: 150_00,
    blockedCategories: [],
    cashLeftCents: 0,
    ...changes,
  };
  const attempt = { amountCents: cents, cashCents: 0, category: 'shopping', isOnline: true };
  expect(declineReasonFor(attempt, context)).toBe(reason);
});

test.each([
  [{ balanceCents: 500_00, seesBalance: false }, 50_00],
  [{ balanceCents: 20_00, seesBalance: true }, 20_00],
  [{ balanceCents: 20_00, seesBalance: false }, 0],
  [{ balanceCents: 20_00, seesBalance: false, limitCents: null }, 0],
  [{ balanceCents: -5_00, seesBalance: true }, 0],
])(
  'given %j, a partial approval is for %i cents and reveals no hidden balance',
  (holder, cents) => {
    expect(partialCentsFor({ limitCents: 200_00, spentCents: 150_00, ...holder })).toBe(cents);
  },
);

test('a refund gives back no more of a limit than its purchase took', () => {
  expect(countedCents(amounts(10_00, 40_00, 15_00))).toBe(35_00);
  expect(countedCents(amounts(0, 40_00, 45_00))).toBe(0);
});

const charge = (cents) => ({ type: 'card', cents: -cents });
const back = (cents) => ({ type: 'reversal', cents });

// prettier-ignore
test.each([
  ['a hold is a pending row', null, amounts(0), amounts(40), { state: 'pending', cents: 40, was: 0 }, []],
  ['the row follows the hold', 'pending', amounts(40), amounts(25), { state: 'pending', cents: 25, was: 40 }, []],
  ['clearing posts the row', 'pending', amounts(40), amounts(0, 46), { state: 'posted', cents: 46, was: 40 }, []],
  ['a released hold posts with a reversal', 'pending', amounts(40), amounts(0), { state: 'posted', cents: 40, was: 40 }, [back(40)]],
  ['a late clearing is a new row', 'posted', amounts(0), amounts(0, 40), null, [charge(40)]],
  ['a charge and a refund are not netted', 'posted', amounts(0, 40), amounts(0, 45, 5), null, [charge(5), back(5)]],
  ['an unmatched refund stands alone', null, amounts(0), amounts(0, 0, 15), null, [back(15)]],
])('%s', (_what, firstRow, before, after, first, later) => {
  expect(purchaseRows({ ...before, firstRow }, after)).toEqual({ first, later });
});
