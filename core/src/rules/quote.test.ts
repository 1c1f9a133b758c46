import { expect, test } from 'vitest';
import { payoutRailFor } from '../corridors/destination';
import { arrivalBy } from '../corridors/rails';
import { convert, sameFigures, warningsFor, minimumMinorFor } from './quote';

const wallet = {
  currency: 'PHP',
  payoutType: 'wallet',
  walletProvider: 'gcash',
  mobile: '+639175550142',
};
const pesos = { currency: 'PHP', rate: '56.400000' };
const bank = {
  currency: 'PHP',
  payoutType: 'bank',
  bankCode: 'BNORPHMMXXX',
  accountNumber: '0000552086',
};
const ruralBank = { ...bank, bankCode: 'AGBUPHM1XXX' };

test('the typed side stays exact', () => {
  expect(convert({ targetMinor: 10_000_00 }, pesos)).toEqual({
    sourceCents: 177_30,
    targetMinor: 10_000_00,
  });
  expect(convert({ sourceCents: 177_30 }, pesos)).toEqual({
    sourceCents: 177_30,
    targetMinor: 9_999_72,
  });
});

test.each([{ sourceCents: 1_01 }, { targetMinor: 56_41 }, { rate: '56.400001' }, { feeCents: 0 }])(
  'a new quote with %j has changed',
  (change) => {
    const figures = { sourceCents: 1_00, targetMinor: 56_40, rate: '56.400000', feeCents: 1_99 };
    expect(sameFigures(figures, { ...figures, id: 'another' })).toBe(true);
    expect(sameFigures(figures, { ...figures, ...change })).toBe(false);
  },
);

test.each([
  [50_000_00, wallet, 'instapay', 'instant'],
  [50_000_00, bank, 'instapay', 'instant'],
  [50_000_01, bank, 'pesonet', 'business_day'],
  [100_00, ruralBank, 'pesonet', 'business_day'],
  [
    80_000_00,
    { currency: 'MXN', payoutType: 'bank', clabe: '012180000000048213' },
    'spei',
    'instant',
  ],
  [
    100_00,
    { currency: 'EUR', payoutType: 'bank', iban: 'ES8999990001410000007310' },
    'sepa',
    'instant',
  ],
])('%i to %j goes by %s', (minor, to, rail, arrival) => {
  expect(payoutRailFor(to, minor)).toBe(rail);
  expect(arrivalBy(rail)).toBe(arrival);
});

test('only a wallet is warned of passing ₱100,000 in a month', () => {
  const history = { everSent: true, sameAmountWithinADay: false, thisMonthMinor: 90_000_00 };
  expect(warningsFor(wallet, 10_000_00, history)).toEqual([]);
  expect(warningsFor(wallet, 10_000_01, history)).toEqual(['wallet_ceiling']);
  expect(warningsFor(bank, 10_000_01, history)).toEqual([]);
});

test.each([
  ['PHP', '56.400000', 56_40],
  ['GBP', '0.790000', 79],
  // £0.78 would cost 99 cents.
  ['GBP', '0.784500', 79],
] as const)(
  'the least to deliver in %s at %s for a one-dollar minimum is %i',
  (currency, rate, minor) => {
    expect(minimumMinorFor(1_00, { currency, rate })).toBe(minor);
  },
);
