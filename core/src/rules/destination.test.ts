import { expect, test } from 'vitest';
import {
  destinationWarning,
  destinationKey,
  formatDestinationNumber,
  institutionOf,
} from './destination';

const wallet = { walletProvider: 'gcash', mobile: '+639175550142' };
const bank = { bankCode: 'BNORPHMMXXX', accountNumber: '0000552086' };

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
