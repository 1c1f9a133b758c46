// Controls, direction marks, zero-width characters, lone surrogates and variation selectors:
// contact cards and chat apps add them to whatever is copied, and PostgreSQL refuses some.
const invisible = /[\p{Cc}\p{Cf}\p{Cs}]|[\uFE00-\uFE0F]/gu;
const fullWidth = /[\uFF01-\uFF5E]/g;

/** One line of visible text, composed, with single spaces. */
export function cleanText(text: string): string {
  return text
    .replace(/[\t-\r\u0085]/g, ' ')
    .replace(invisible, '')
    .replace(fullWidth, (character) => character.normalize('NFKC'))
    .normalize('NFC')
    .replace(/\s+/g, ' ')
    .trim();
}

/** A number or code without the spaces, dots and dashes that people group it with. */
export function compact(text: string): string {
  return cleanText(text)
    .replace(/[ .\p{Pd}−]/gu, '')
    .toUpperCase();
}

/** The words of a search, each to be looked for in folded text. */
export const searchWords = (query: string) =>
  query
    .split(/[\s\p{Pd}]+/u)
    .map(fold)
    .filter(Boolean);

export function matchesSearch(text: string, query: string): boolean {
  const haystack = fold(text);
  return searchWords(query).every((word) => haystack.includes(word));
}

// Letters whose mark is part of them, so that decomposing leaves it on.
// prettier-ignore
const plainLetters: Record<string, string> = {
  ß: 'ss', æ: 'ae', œ: 'oe', þ: 'th', ø: 'o', ł: 'l', đ: 'd', ð: 'd', ħ: 'h', ı: 'i',
};

/** Text without its case, accents, spaces and punctuation. */
export function fold(text: string): string {
  return text
    .normalize('NFKD')
    .replace(/[^\p{L}\p{N}]|ʼ/gu, '')
    .toLowerCase()
    .replace(/[^a-z]/g, (letter) => plainLetters[letter] ?? letter);
}
