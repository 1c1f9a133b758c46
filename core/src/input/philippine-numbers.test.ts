import { expect, test } from 'vitest';
import { parsePhilippineAccountNumber, parsePhilippineMobile } from './philippine-numbers';

test.each([
  ['0917 555 0142', '+639175550142'],
  ['917-555-0142', '+639175550142'],
  ['639175550142', '+639175550142'],
  ['0063 917 555 0142', '+639175550142'],
  ['+63 (0) 917 555 0142', '+639175550142'],
  ['\u202A+63\u00A0917\u2011555\u20110142\u202C', '+639175550142'],
  ['0895 555 0142', '+638955550142'],
])('the mobile %j is saved as %s', (typed, value) => {
  expect(parsePhilippineMobile(typed)).toEqual({ ok: true, value });
});

test.each([
  ['a landline', '(02) 8555 0142'],
  ['a short number', '0917 555 014'],
  ['a long number', '0917 555 01420'],
  ['a foreign number', '+1 213 555 0142'],
])('%s is not a Philippine mobile', (_kind, typed) => {
  expect(parsePhilippineMobile(typed)).toEqual({ ok: false, reason: 'mobile_invalid' });
});

test('an account number keeps its leading zeros and loses its separators', () => {
  expect(parsePhilippineAccountNumber('0000-5520 86')).toEqual({ ok: true, value: '0000552086' });
});

test.each(['12345', '1'.repeat(21), '12345678A'])('%s is not an account number', (typed) => {
  expect(parsePhilippineAccountNumber(typed).reason).toBe('account_number_invalid');
});
