// Control characters, direction marks, zero-width characters, lone surrogates and variation
// selectors. Contact cards and chat apps add them to copied text, and PostgreSQL rejects some.
const invisible = /[\p{Cc}\p{Cf}\p{Cs}]|[\uFE00-\uFE0F]/gu;
const fullWidth = /[\uFF01-\uFF5E]/g;

/** Reduces text to one line of visible characters, in composed Unicode form, with single spaces. */
export function cleanText(text: string): string {
  return text
    .replace(/[\t-\r\u0085]/g, ' ')
    .replace(invisible, '')
    .replace(fullWidth, (character) => character.normalize('NFKC'))
    .normalize('NFC')
    .replace(/\s+/g, ' ')
    .trim();
}

/** Like `cleanText`, but it keeps line breaks, with at most one blank line in a row. */
export function cleanParagraphs(text: string): string {
  const lines = text.split(/\r\n|[\n\r\u0085\u2028\u2029]/).map(cleanText);
  return lines
    .join('\n')
    .replace(/\n{3,}/g, '\n\n')
    .trim();
}

const isDigit = (codePoint: number) => /\p{Nd}/u.test(String.fromCodePoint(codePoint));

/** Turns the digits of any script, such as those of an Arabic or a Hindi keypad, into 0 to 9. */
export function withLatinDigits(text: string): string {
  return text.replace(/(?!\d)\p{Nd}/gu, (digit) => {
    // Unicode stores each set of digits in order, from zero to nine.
    const codePoint = digit.codePointAt(0) ?? 0;
    let first = codePoint;
    while (isDigit(first - 1)) first -= 1;
    return String((codePoint - first) % 10);
  });
}

/** `cleanText` for a field that holds a number, with its digits turned into 0 to 9. */
export const cleanNumber = (text: string) => withLatinDigits(cleanText(text));

/** A number or code without the spaces, dots and dashes that people group it with. */
export function compact(text: string): string {
  return cleanNumber(text)
    .replace(/[ .\p{Pd}−]/gu, '')
    .toUpperCase();
}

// Letters such as ø, whose marks Unicode decomposition does not separate.
// prettier-ignore
const plainLetters: Record<string, string> = {
  ß: 'ss', æ: 'ae', œ: 'oe', þ: 'th', ø: 'o', ł: 'l', đ: 'd', ð: 'd', ħ: 'h', ı: 'i',
};

/** Removes accents, and spells other Latin letters with a to z. */
export const withPlainLetters = (text: string) =>
  text
    .normalize('NFKD')
    .replace(/\p{M}/gu, '')
    .replace(
      /[^ -~]/g,
      (letter) =>
        plainLetters[letter] ?? plainLetters[letter.toLowerCase()]?.toUpperCase() ?? letter,
    );
