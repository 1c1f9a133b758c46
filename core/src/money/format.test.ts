import { expect, test } from 'vitest';
import { formatFigure, formatMoney, formatRate, formatWholeMoney } from './format';

test.each([
  [0, 'USD', 'en-US', '$0.00'],
  [7, 'USD', 'en-US', '$0.07'],
  [999_999_999_99, 'USD', 'en-US', '$999,999,999.99'],
  [-3_410_50, 'PHP', 'fil-PH', '−₱3,410.50'],
  [3_410_50, 'MXN', 'es-MX', 'MX$3,410.50'],
  [3_410_50, 'EUR', 'de-DE', '€3.410,50'],
  [3_410_50, 'USD', 'ar-EG', '$3,410.50'],
  [7_654_321, 'USDC', 'en-US', '7.654321 USDC'],
  [7_125_000, 'USDC', 'en-US', '7.125 USDC'],
  [1_000_000_000, 'USDC', 'en-US', '1,000.00 USDC'],
  [1_500, 'JPY', 'en-US', '1,500 JPY'],
  [0, 'JPY', 'en-US', '0 JPY'],
  [1_234_500, 'KWD', 'de-DE', '1.234,500 KWD'],
  [5, 'KWD', 'en-US', '0.005 KWD'],
  [-12_50, 'CHF', 'en-GB', '−12.50 CHF'],
])('%i of %s in %s reads %s', (minor, currency, locale, shown) => {
  expect(formatMoney(minor, { currency, locale })).toBe(shown);
});

test('a signed amount has a plus only when money comes in', () => {
  const format = { currency: 'USD', locale: 'en-US', signed: true };
  const shown = [5_00, 0, -5_00].map((cents) => formatMoney(cents, format));
  expect(shown).toEqual(['+$5.00', '$0.00', '−$5.00']);
});

test('a figure in a field has no currency sign and no group marks', () => {
  expect(formatFigure(12_345_06, { currency: 'EUR', locale: 'es-ES' })).toBe('12345,06');
});

test('a rate shows four places, rounded half-even', () => {
  const rates = ['56.400000', '0.925926', '1.000050', '1.000150'];
  const shown = rates.map((rate) => formatRate(rate, 'en-US'));
  expect(shown).toEqual(['56.4000', '0.9259', '1.0000', '1.0002']);
});

test.each([
  [2_820_99, 'PHP', 'en-US', '₱2,820'],
  [1_046_30, 'EUR', 'de-DE', '€1.046'],
  [99, 'MXN', 'es-MX', 'MX$0'],
])('%i of %s in %s is about %s', (minor, currency, locale, shown) => {
  expect(formatWholeMoney(minor, { currency, locale })).toBe(shown);
});
