import { expect, test } from 'vitest';
import { bankOfClabe, formatClabe, parseClabe } from './clabe';

test.each([
  '012180000000048213',
  '012 180 00000004821 3',
  '012-180-00000004821–3\n',
  'Cuenta CLABE: 0121\u00A08000\u20090000048213',
])('%j is saved as 18 digits', (typed) => {
  expect(parseClabe(typed)).toEqual({ ok: true, value: '012180000000048213' });
});

test.each([
  ['12180000000048213', 'clabe_length'],
  ['0121800000000482130', 'clabe_length'],
  ['O12180000000048213', 'clabe_length'],
  ['012180000000048214', 'clabe_invalid'],
  ['012180000000084213', 'clabe_invalid'],
])('%s is refused as %s', (typed, reason) => {
  expect(parseClabe(typed)).toEqual({ ok: false, reason });
});

test('the bank is known from the third digit on', () => {
  expect(['01', '012', '014 18'].map(bankOfClabe)).toEqual([undefined, 'BBVA Mexico', 'Santander']);
});

test('a CLABE at an unlisted bank is accepted', () => {
  expect(parseClabe('999180000000000015').ok).toBe(true);
});

test('a CLABE is printed as bank, city, account and check digit', () => {
  expect(formatClabe('012180000000048213')).toBe('012 180 00000004821 3');
});
