import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { cleanText, matchesSearch } from './text';

test('text becomes one composed line, without what cannot be seen', () => {
  expect(cleanText('\uFEFF Iba\u0000n\u0303ez\r\n\te\u00A0Hijos\uD800 ')).toBe('Ibañez e Hijos');
});

test('cleaning twice is the same as cleaning once', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'binary' }), (text) => {
      expect(cleanText(cleanText(text))).toBe(cleanText(text));
    }),
    { seed: 20_270_312, numRuns: 2_000 },
  );
});

test.each([
  ['Begoña Ibáñez', 'IBANEZ'],
  ['Begona Ibanez', 'begon\u0303a'],
  ['Begoña Ibáñez', 'iba bego'],
  ["Rosa D'Angelo", 'd’angelo'],
  ['Ma. Luisa Dela Cruz', 'ma delacruz'],
  ['Anne Marie', 'anne-marie'],
  ['Łukasz Sørensen', 'lukasz sorensen'],
  ['Đorđe Weiß', 'dorde weiss'],
  ['Işık', 'ISIK'],
  ['Begoña', ''],
])('%s is found by %j', (name, query) => {
  expect(matchesSearch(name, query)).toBe(true);
});

test('every word of a search must match', () => {
  expect(matchesSearch('Begoña Ibáñez', 'begona cruz')).toBe(false);
});
