import { describe, expect, test } from 'vitest';
import { personalDetails, withTerritoryAsState } from '../contract/identity-submission';
import { check } from '../contract/schema';
import { corridors } from '../corridors/corridors';
import { formatMoney } from '../money/format';
import { eligibilityProblems } from '../rules/eligibility';
import { parseAmount } from './amount';
import { bankOfClabe, parseClabe } from './clabe';
import { parseFourDigits, parseSixDigits } from './credentials';
import { parseIban } from './iban';
import { parseDay } from './identity';
import type { Parsed } from './parsed';
import { parsePhone } from './phone';

const { wallet, bank } = corridors.PHP.methods;

const resultOf = (parsed: Parsed<string>) => (parsed.ok ? parsed.value : parsed.reason);

describe('digits from another script', () => {
  test.each([
    ['١٢٫٥٠', 'ar-AE', { ok: true, minor: 12_50 }],
    ['١٬٢٠٠٫٧٥', 'ar-SA', { ok: true, minor: 1_200_75 }],
    ['١٬٢٠٠', 'de-DE', { ok: true, minor: 1_200_00 }],
    ['۱۲،۵', 'en-US', { ok: true, minor: 12_50 }],
    ['५००', 'hi-IN', { ok: true, minor: 500_00 }],
    ['١٫٢٠٠', 'de-DE', { ok: false, reason: 'too_many_decimals' }],
  ])('the amount %s, in %s', (text, locale, result) => {
    expect(parseAmount(text, { locale, currency: 'USD' })).toEqual(result);
  });

  test.each([
    [parseSixDigits, '٤٨٢٩١٥', '482915'],
    [parseFourDigits, '০৯১২', '0912'],
    [parseDay, '١٩٩٠-03-١', '1990-03-01'],
    [wallet.fields.mobile.parse, '٠٩١٧ ٥٥٥ ٤٥٦٧', '+639175554567'],
    [bank.fields.accountNumber.parse, '𝟎𝟎𝟏𝟐𝟯𝟰𝟵', '0012349'],
  ])('%o reads %s', (parse, text, value) => {
    expect(resultOf(parse(text))).toBe(value);
  });
});

test.each(['+52 1 55 1234 5678', '+5215512345678', '0052 1 (55) 1234-5678', '+52 55 1234 5678'])(
  'the Mexican mobile number %s',
  (text) => expect(resultOf(parsePhone(text, 'US'))).toBe('+525512345678'),
);

describe('a number pasted from a chat', () => {
  test.each([
    ['*012180000000048213*', '012180000000048213'],
    ['Mi CLABE es _012 180 00000004821 3_, mándame 500 porfa', '012180000000048213'],
    ['Cel 55 1234 5678\n012180000000048213\n500', '012180000000048213'],
    ['Mi CLABE es 012180000000048214, gracias', 'clabe_invalid'],
    ['Es 0121800000000482130', 'clabe_length'],
    ['012180000000048213 o 646180000000000012', 'several_numbers'],
  ])('CLABE: %j', (text, result) => expect(resultOf(parseClabe(text))).toBe(result));

  test.each([
    ['*ES89 9999 0001 4100 0000 7310*', 'ES8999990001410000007310'],
    ['IBAN es89 9999 0001 4100 0000 7310 BIC CAIXESBB', 'ES8999990001410000007310'],
    ['Son de 20 euros a `ES8999990001410000007310`.', 'ES8999990001410000007310'],
    ['Mine is ES89999900014100000073101', 'iban_invalid'],
    ['Use AE07 0331 2345 6789 0123 456 please', 'iban_outside_sepa'],
  ])('IBAN: %j', (text, result) => expect(resultOf(parseIban(text))).toBe(result));

  test.each([
    ['BDO 0012 3456 7890 Maria Cruz', '001234567890'],
    ['Acct. no.: ~0012-3456-7890~ salamat, 5000 lang', '001234567890'],
    ['0012 3456 789O', 'account_number_invalid'],
    ['O012 3456 7890', 'account_number_invalid'],
    ['BDO 0012 3456 7890, GCash 0917 555 4567', 'several_numbers'],
  ])('account number: %j', (text, result) => {
    expect(resultOf(bank.fields.accountNumber.parse(text))).toBe(result);
  });

  test('a wallet, and the bank of a CLABE, are found among words too', () => {
    expect(resultOf(wallet.fields.mobile.parse('GCash ko: *0917 555 4567* (Luz), 2k lang'))).toBe(
      '+639175554567',
    );
    expect(bankOfClabe('Mi CLABE es 012180000000048213')).toBe(bankOfClabe('012'));
  });
});

describe('an address in the U.S.', () => {
  const address = { line1: '1 Calle Sol', city: 'San Juan', postalCode: '00901' };
  const person = { givenName: 'Ana', dob: '1990-03-01', nationality: 'US', phone: '+17872345678' };
  const inState = (region: string) =>
    check(personalDetails, {
      ...person,
      country: 'US',
      taxId: '123456789',
      address: { ...address, region },
    });

  test('needs a state that exists, by its name or its code', () => {
    expect(inState('ZZ')).toEqual({ problems: { 'address.region': 'state_invalid' } });
    for (const region of ['new york', 'N.Y.', 'Nueva York'])
      expect(inState(region)).toMatchObject({ value: { address: { region: 'NY' } } });
  });

  test('includes Puerto Rico, which needs an SSN and reaches partners as a state', () => {
    const details = { ...person, nationality: 'US', country: 'PR', address } as const;
    expect(check(personalDetails, details)).toEqual({ problems: { taxId: 'required' } });
    expect(withTerritoryAsState(details)).toMatchObject({
      country: 'US',
      address: { region: 'PR' },
    });
  });
});

test('a birth date in the future is not blamed on age', () => {
  const terms = { today: '2027-01-08', unsupportedCountries: [] };
  expect(resultOf(parseDay('2190-03-01'))).toBe('2190-03-01');
  expect(eligibilityProblems({ dob: '2190-03-01', country: 'US' }, terms)).toEqual({
    dob: 'date_in_future',
  });
});

test.each([
  ['es-MX', 'US$1,222.06'],
  ['en-MX', 'US$1,222.06'],
  ['en-CA', 'US$1,222.06'],
  ['es-US', '$1,222.06'],
  ['fil-PH', '$1,222.06'],
])('in %s a dollar balance reads %s', (locale, text) => {
  expect(formatMoney(1_222_06, { currency: 'USD', locale })).toBe(text);
});
