import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { cleanText } from './text';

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
