import { expect, test } from 'vitest';
import { readPastedDetails } from './pasted-details';

const address = '0x5aAeb6053F3E94C9b9A09f33669435E7Ef1BeAed';

/** Reads a message with the form open at `from`, and gives what was filled in as one line. */
function read(from, text) {
  const [currency, payoutType] = from.split(' ');
  const found = readPastedDetails(text, { currency, payoutType });
  return found && Object.values(found).join(' ');
}

// prettier-ignore
test.each([
  ['PHP wallet', 'BDO 0012 3456 7890 Maria Cruz', 'PHP bank BNORPHMMXXX 001234567890 Maria Cruz'],
  ['PHP wallet', 'BDO Network Bank\nAccount name: Niño dela Cruz\nAccount no. 0400-1234-5678', 'PHP bank ONNRPHM1XXX 040012345678 Niño dela Cruz'],
  ['PHP bank', 'gcash 0917 555 4567 Maya Santos', 'PHP wallet gcash +639175554567 Maya Santos'],
  ['PHP wallet', 'Maya Santos 0917 555 4567', 'PHP wallet +639175554567'],
  ['PHP wallet', 'Maya: 0917 555 4567 Salamat Po', 'PHP wallet maya +639175554567'],
  ['PHP bank', 'Eto po 0917 555 4567', 'PHP bank 09175554567'],
  ['PHP wallet', 'Mi CLABE es 012180000000048213, gracias', 'MXN bank 012180000000048213'],
  ['MXN bank', 'BBVA 012 180 00000004821 3 a nombre de José Muñoz', 'MXN bank 012180000000048213 José Muñoz'],
  ['PHP wallet', 'IBAN ES89 9999 0001 4100 0000 7310 BIC CAIXESBBXXX', 'EUR bank ES8999990001410000007310'],
  ['USD bank', 'Routing 021000021 Account 123456789 (checking)', 'USD bank 021000021 123456789 checking'],
  ['USD bank', 'acct #: 011000015, routing number: 021000021', 'USD bank 021000021 011000015'],
  ['GBP bank', 'Sort code 20-00-00, acc 55779911, IBAN GB33BUKB20201555555555', 'GBP bank 200000 55779911'],
  ['INR wallet', 'Name: Priya Sharma\nA/c 50100123456789\nIFSC HDFC0000123', 'INR bank HDFC0000123 50100123456789 Priya Sharma'],
  ['INR bank', 'Name: Priya Sharma A/c 50100123456789 IFSC HDFC0000123', 'INR bank HDFC0000123 50100123456789 Priya Sharma'],
  ['EUR bank', 'Sort code 20-00-00 account 55779911 John Smith thanks', 'GBP bank 200000 55779911'],
  ['INR bank', 'send to priya@okaxis pls', 'INR wallet priya@okaxis'],
  ['COP bank', 'Nequi 300 123 4567', 'COP wallet nequi +573001234567'],
  ['COP wallet', 'Bancolombia ahorros 912-345678-01, CC 1.020.304.050', 'COP bank 1007 91234567801 savings CC 1020304050'],
  ['GTQ bank', 'Banrural cuenta monetaria 3445012345 Ana López', 'GTQ bank BRRLGTGC 3445012345 checking Ana López'],
  ['USDC wallet', `ethereum:${address}@137`, `USDC wallet polygon ${address}`],
  ['PHP wallet', address, `USDC wallet ${address}`],
  ['PHP bank', 'BDO 0012 3456 7890 or BPI 0000552086', null],
  ['PHP bank', 'BDO 001234567890 - 5,000 pesos', 'PHP bank BNORPHMMXXX 001234567890'],
  ['VND bank', 'Vietcombank STK 0123456789 2.500.000d', 'VND bank BFTVVNVX 0123456789'],
  ['VND bank', 'Vietcombank Nguyen Van An gui 2.500.000', null],
  ['USD bank', 'Routing 021000021 Account: ****6789', null],
  ['INR bank', 'SBIN0001234 mobile 9876543210', null],
  ['COP bank', 'Bancolombia ahorros CC 1020304050', null],
  ['USDC wallet', `arb1:${address}`, null],
  ['PHP wallet', 'Thanks, see you Sunday', null],
  ['PHP wallet', `BDO 001234567890 ${'x'.repeat(1_000)}`, null],
])('from %s, a pasted message fills in only what is certain (%#)', (from, text, filled) => {
  expect(read(from, text)).toBe(filled);
});
