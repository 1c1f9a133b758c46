import { expect, test } from 'vitest';
import { corridors } from '../corridors/corridors';
import { parseIfsc, parseRoutingNumber, parseUpiId } from './account-numbers';

const parsePhilippineMobile = corridors.PHP.methods.wallet.fields.mobile.parse;
const parsePhilippineAccountNumber = corridors.PHP.methods.bank.fields.accountNumber.parse;

test.each([
  [parseRoutingNumber, '021 000 021', '021000021'],
  [parseRoutingNumber, 'Routing: 021000021, account 1234567', '021000021'],
  [parseRoutingNumber, '021000022', 'routing_invalid'],
  [parseRoutingNumber, '000000000', 'routing_invalid'],
  [parseRoutingNumber, '21000021', 'routing_length'],
  [parseIfsc, 'sbin0001234', 'SBIN0001234'],
  [parseIfsc, 'IFSC code: HDFCO000123', 'HDFC0000123'],
  [parseIfsc, 'INFORMATION', 'ifsc_invalid'],
  [parseUpiId, ' Priya_S@OkAxis ', 'priya_s@okaxis'],
  [parseUpiId, 'UPI is *98765_43210@ybl* thanks', '98765_43210@ybl'],
  [parseUpiId, 'priya@gmail.com', 'upi_invalid'],
])('account details are read as typed (%#)', (parse, typed, result) => {
  const { value, reason } = parse(typed);
  expect(value ?? reason).toBe(result);
});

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
