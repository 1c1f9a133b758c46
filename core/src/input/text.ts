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
