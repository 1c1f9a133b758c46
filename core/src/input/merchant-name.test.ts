import { expect, test } from 'vitest';
import { readableMerchant } from './merchant-name';

test.each([
  ['MERCURY DRUG #0412 LIPA', 'Mercury Drug'],
  ['SQ *CORNER CAFE', 'Corner Cafe'],
  ['PAYPAL *Etsy', 'Etsy'],
  ['AMAZON.COM*2K4LT0Y92', 'Amazon.com'],
  ['SM SUPERMARKET 00231', 'SM Supermarket'],
  ['BDO ATM LIPA', 'BDO ATM Lipa'],
  ['7-ELEVEN 2841', '7-Eleven'],
  ["TRADER JOE'S #552", "Trader Joe's"],
  ['PANADERÍA DE LA PAZ', 'Panadería de la Paz'],
  ['FOREVER 21', 'Forever 21'],
  ['Sari-Sari 168', 'Sari-Sari 168'],
  ['12345', '12345'],
])('%s reads as %s', (descriptor, name) => {
  expect(readableMerchant(descriptor)).toBe(name);
});
