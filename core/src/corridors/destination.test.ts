import { expect, test } from 'vitest';
import { mexicanBanks } from '../institutions/mexican-banks';
import { payoutCurrencies } from './corridors';
import {
  destinationKey,
  destinationWarning,
  formatDestinationNumber,
  institutionNames,
  institutionOf,
  institutionsOf,
  parseMessage,
} from './destination';

const wallet = {
  currency: 'PHP',
  payoutType: 'wallet',
  walletProvider: 'gcash',
  mobile: '+639175550142',
};
const bank = {
  currency: 'PHP',
  payoutType: 'bank',
  bankCode: 'BNORPHMMXXX',
  accountNumber: '0000552086',
};

test('one mobile number at two wallets is two destinations, whatever the name', () => {
  expect(destinationKey({ ...wallet, name: 'Other', iban: null })).toBe(destinationKey(wallet));
  expect(destinationKey({ ...wallet, walletProvider: 'maya' })).not.toBe(destinationKey(wallet));
});

test('a destination shows by its everyday name and number', () => {
  expect([wallet, bank].map(institutionOf)).toEqual(['GCash', 'BDO']);
  expect([wallet, bank].map(formatDestinationNumber)).toEqual(['0917 555 0142', '0000552086']);
});

test.each([
  [bank, null],
  [wallet, null],
  [{ ...bank, accountNumber: '00005520861' }, 'unusual_length'],
  [{ clabe: '999180000000000015' }, 'unlisted_bank'],
])('the doubt about %j is %s', (to, doubt) => {
  expect(destinationWarning(to)).toBe(doubt);
});

test('no two institutions share a code', () => {
  const codes = payoutCurrencies.flatMap(institutionsOf).map(({ code }) => code);
  expect(institutionNames.size).toBe(codes.length + mexicanBanks.size);
});

test.each([
  ['MXN', ' Colegiatura  de José – “año” 2 ', 'Colegiatura de Jose - "ano" 2'],
  ['PHP', 'Tuition for January', 'message_too_long'],
  ['USD', 'Rent 🏠', 'message_characters'],
  ['USDC', 'Rent', 'message_not_carried'],
  ['USDC', ' ', ''],
])('a message in %s: %j gives %j', (currency, typed, result) => {
  const { value, reason } = parseMessage(typed, currency);
  expect(value ?? reason).toBe(result);
});
