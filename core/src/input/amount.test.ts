import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { MAX_MINOR } from '../money/currency';
import { formatMoney } from '../money/format';
import { parseAmount, parseRate } from './amount';

const seeded = { seed: 20_270_311, numRuns: 2_000 };
const amounts = fc.integer({ min: 0, max: MAX_MINOR });
const fields = fc.record({
  locale: fc.constantFrom('en-US', 'es-MX', 'es-ES', 'fil-PH', 'de-DE', 'de-CH', 'fr-FR', 'en-IN'),
  currency: fc.constantFrom('USD', 'PHP', 'MXN', 'EUR'),
});

test.each([
  ['37,25', 'USD', 'en-US', 37_25],
  ['8,5', 'USD', 'en-US', 8_50],
  ['8.5', 'EUR', 'de-DE', 8_50],
  ['0.29', 'USD', 'en-US', 29],
  ['8.20', 'USD', 'en-US', 8_20],
  ['.5', 'USD', 'en-US', 50],
  ['20.', 'USD', 'en-US', 20_00],
  ['$3,410.05', 'USD', 'de-DE', 3_410_05],
  ['US$ 40', 'USD', 'en-US', 40_00],
  ['3.410,05\u00A0€', 'EUR', 'en-US', 3_410_05],
  ['₱3\u202F410.05', 'PHP', 'en-US', 3_410_05],
  ['p750', 'PHP', 'fil-PH', 750_00],
  ['750 pesos', 'PHP', 'fil-PH', 750_00],
  ['$750 MXN', 'MXN', 'es-MX', 750_00],
  ['3,400', 'USD', 'en-US', 3_400_00],
  ['3.400', 'EUR', 'es-ES', 3_400_00],
  ['3.400.000', 'PHP', 'en-US', 3_400_000_00],
  ['\u200E４２\n', 'USD', 'en-US', 42_00],
])('%j in a %s field in %s is %i', (text, currency, locale, minor) => {
  expect(parseAmount(text, { currency, locale })).toEqual({ ok: true, minor });
});

test.each([
  [' ', 'USD', 'en-US', 'empty'],
  ['$', 'USD', 'en-US', 'empty'],
  ['3.400', 'USD', 'en-US', 'ambiguous_separator'],
  ['3,400', 'EUR', 'de-DE', 'ambiguous_separator'],
  ['3,400', 'EUR', 'fr-FR', 'ambiguous_separator'],
  ['€40', 'USD', 'en-US', 'other_currency'],
  ['$40', 'PHP', 'en-US', 'other_currency'],
  ['P40', 'USD', 'en-US', 'other_currency'],
  ['MX$40', 'USD', 'en-US', 'other_currency'],
  ['40 MX$', 'USD', 'en-US', 'other_currency'],
  ['40 US$', 'MXN', 'es-MX', 'other_currency'],
  ['40 GBP', 'PHP', 'en-US', 'other_currency'],
  ['-40', 'USD', 'en-US', 'negative'],
  ['−$40', 'USD', 'en-US', 'negative'],
  ['$-40', 'USD', 'en-US', 'negative'],
  ['(40.00)', 'USD', 'en-US', 'negative'],
  ['4e2', 'USD', 'en-US', 'exponent'],
  ['4.1E-2', 'EUR', 'en-US', 'exponent'],
  ['0.125', 'USD', 'en-US', 'too_many_decimals'],
  ['3,410.055', 'USD', 'en-US', 'too_many_decimals'],
  ['1000000000', 'USD', 'en-US', 'too_large'],
  ['3,41,0', 'USD', 'en-US', 'not_a_number'],
  ['3,410,05', 'USD', 'en-US', 'not_a_number'],
  ['4 0', 'USD', 'en-US', 'not_a_number'],
  ['0x40', 'USD', 'en-US', 'not_a_number'],
  ['Infinity', 'USD', 'en-US', 'not_a_number'],
])('%j in a %s field in %s is refused as %s', (text, currency, locale, reason) => {
  expect(parseAmount(text, { currency, locale })).toEqual({ ok: false, reason });
});

test('an amount shown in any locale reads back the same in any other', () => {
  fc.assert(
    fc.property(amounts, fields, fields, (minor, shown, { locale }) => {
      const read = parseAmount(formatMoney(minor, shown), { ...shown, locale });
      expect(read).toEqual({ ok: true, minor });
    }),
    seeded,
  );
});

test('cents typed after a point or a comma are exact in every locale', () => {
  fc.assert(
    fc.property(amounts, fc.constantFrom('.', ','), fields, (minor, mark, field) => {
      const typed = String(minor).padStart(3, '0').replace(/\d\d$/, `${mark}$&`);
      expect(parseAmount(typed, field)).toEqual({ ok: true, minor });
    }),
    seeded,
  );
});

test('whatever is accepted keeps every digit that was typed, in order', () => {
  const keys = fc.string({ unit: fc.constantFrom(...'0112579., $-e'.split('')), maxLength: 8 });
  fc.assert(
    fc.property(keys, fields, (typed, field) => {
      const read = parseAmount(typed, field);
      fc.pre(read.ok);
      const digits = Number(typed.replace(/\D/g, ''));
      expect([digits, digits * 10, digits * 100]).toContain(read.minor);
      expect(typed).not.toMatch(/[-e]/);
    }),
    seeded,
  );
});

test.each([
  ['INR', 'en-US', '1,00,000', 100_000_00],
  ['INR', 'es-ES', 'Rs. 12,34,567.50/-', 1_234_567_50],
  ['INR', 'es-ES', '₹5,000', 5_000_00],
  ['USD', 'en-US', '1,00,000', 'not_a_number'],
  ['COP', 'en-US', '$ 2.500.000', 2_500_000_00],
  ['COP', 'en-US', "2'500.000,50", 2_500_000_50],
  ['COP', 'en-US', "2'500", 'ambiguous_separator'],
  ['COP', 'en-US', '50.000', 50_000_00],
  ['GTQ', 'es-GT', 'Q.1,250.75', 1_250_75],
  ['GBP', 'en-GB', '£80', 80_00],
  ['VND', 'en-US', '2.500.000 đ', 2_500_000],
  ['VND', 'en-US', '250.000', 250_000],
  ['VND', 'es-ES', '₫250,000', 250_000],
  ['VND', 'en-US', '2,500,000.00 VND', 2_500_000],
  ['VND', 'en-US', '250.00', 'no_decimals'],
  ['USD', 'en-US', 'Q500', 'other_currency'],
  ['USD', 'en-US', '5 USDC', 'other_currency'],
  ['USDC', 'en-US', '12.345678 USDC', 12_345_678],
  ['USDC', 'en-US', '1.250', 1_250_000],
  ['USDC', 'en-US', '1,250', 1_250_000_000],
  ['USDC', 'en-US', '1.2345678', 'six_decimals'],
])('in %s and %s, %j gives %s', (currency, locale, typed, result) => {
  const { minor, reason } = parseAmount(typed, { locale, currency });
  expect(minor ?? reason).toBe(result);
});

test.each([
  ['₱58', 'PHP', 'en-US', '58.000000'],
  ['0,9259', 'EUR', 'es-ES', '0.925900'],
  ['25,400', 'VND', 'es-ES', '25400.000000'],
  ['4.100,50', 'COP', 'es-CO', '4100.500000'],
])('the rate %s in %s, typed in %s, is %s', (text, currency, locale, value) => {
  expect(parseRate(text, { currency, locale })).toEqual({ ok: true, value });
});
