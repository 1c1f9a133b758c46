import { expect, test } from 'vitest';
import { formatIban, parseIban } from './iban';

test.each([
  'NL17SMPL0000731042',
  'nl17 smpl 0000 7310 42',
  'IBAN: NL17-SMPL-0000-7310-42',
  'iban\u00A0NL17SMPL0000731042\n',
  '\u202ANL17SMPL0000731042\u202C',
])('%j is saved in canonical form', (typed) => {
  expect(parseIban(typed)).toEqual({ ok: true, value: 'NL17SMPL0000731042' });
});

test('any one wrong digit is caught', () => {
  const iban = 'NL17SMPL0000731042';
  const slips = [...iban.matchAll(/\d/g)].flatMap(({ 0: right, index }) =>
    '0123456789'
      .replace(right, '')
      .split('')
      .map((wrong) => iban.slice(0, index) + wrong + iban.slice(index + 1)),
  );
  expect(slips).toHaveLength(108);
  expect(slips.filter((slip) => parseIban(slip).ok)).toEqual([]);
});

test.each([
  '',
  'NL',
  'NL17SMPL00007310420',
  'NL17SMPL000073104!',
  'ZZ61SMPL0000731042',
  '-'.repeat(60),
])('%j is invalid', (typed) => {
  expect(parseIban(typed)).toEqual({ ok: false, reason: 'iban_invalid' });
});

test('a well-formed IBAN outside SEPA is refused as such', () => {
  expect(parseIban('AE259990000000000731042')).toEqual({ ok: false, reason: 'iban_outside_sepa' });
});

test('Moldova, a recent member of SEPA, can be paid', () => {
  expect(parseIban('MD39ZZ000000000000731042').ok).toBe(true);
});

test('an IBAN is printed in fours', () => {
  expect(formatIban('ES8999990001410000007310')).toBe('ES89 9999 0001 4100 0000 7310');
});
