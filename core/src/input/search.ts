import { payoutCurrencies } from '../corridors/corridors';
import { decimalsOf } from '../money/currency';
import { parseAmount } from './amount';
import { cleanNumber, withLatinDigits, withPlainLetters } from './text';

/** Splits a search into words, each normalised by `normalizeForSearch`. */
export const searchWords = (query: string) =>
  query
    // "Nanay's card" should find Nanay.
    .replace(/['’]s\b/giu, '')
    .split(/[\s\p{Pd}]+/u)
    .map(normalizeForSearch)
    .filter(Boolean);

export function matchesSearch(text: string, query: string): boolean {
  const haystack = normalizeForSearch(text);
  return searchWords(query).every((word) => haystack.includes(word));
}

/** Normalises text for searching, by removing case, accents, spaces and punctuation. */
export function normalizeForSearch(text: string): string {
  return withPlainLetters(withLatinDigits(text))
    .replace(/[^\p{L}\p{N}]|ʼ/gu, '')
    .toLowerCase();
}

/** Splits a search into an amount and words: "nanay 1,000 pesos" is ₱1,000 and "nanay". */
export function amountSearches(
  search: string,
  decimals = 2,
): { amounts: number[]; words: string[] }[] {
  const parts = cleanNumber(search).split(' ');
  const splits = parts.flatMap((_, index) => {
    const [head, tail] = [parts.slice(0, index).join(' '), parts.slice(index).join(' ')];
    return [
      { amounts: amountsMeantBy(tail, decimals), words: searchWords(head) },
      { amounts: amountsMeantBy(head, decimals), words: searchWords(tail) },
    ];
  });
  return splits.filter(({ amounts }) => amounts.length > 0);
}

/** Every amount that a search could mean in a currency with this many decimals. `177` also finds 177.30. */
export function amountsMeantBy(search: string, decimals = 2): number[] {
  // An amount copied from Activity comes with its plus or minus sign.
  const unsigned = search.replace(/^[+\p{Pd}−]/u, '');
  const readings = payoutCurrencies
    .filter((currency) => decimalsOf(currency) === decimals)
    .flatMap((currency) =>
      ['en', 'de'].map((locale) => parseAmount(unsigned, { locale, currency })),
    );
  const meant = new Set(readings.flatMap((reading) => (reading.ok ? reading.minor : [])));
  const typedDecimals = /[.,](\d\d?)\D*$/.exec(search)?.[1]?.length ?? 0;
  return [...meant].flatMap((minor) =>
    Array.from(
      { length: decimals === 2 ? 10 ** (2 - typedDecimals) : 1 },
      (_, more) => minor + more,
    ),
  );
}
