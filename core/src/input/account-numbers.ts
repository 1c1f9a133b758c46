import { accept, reject, type Parsed } from './parsed';
import { digitGroupsIn, parsePasted } from './pasted';
import { parsePhone } from './phone';
import { cleanText, compact } from './text';

/** A parser for a number that may be pasted among words, and is valid if it matches `pattern`. */
export const numberMatching =
  <const Problem extends string>(pattern: RegExp, problem: Problem) =>
  (text: string) =>
    parsePasted(text, {
      parse: (alone): Parsed<Problem> =>
        pattern.test(compact(alone)) ? accept(compact(alone)) : reject(problem),
      candidatesIn: digitGroupsIn,
    });

/** A parser for a mobile number in one country, whose numbers start with `prefix`. */
export const mobileIn =
  <const Problem extends string>(country: string, prefix: string, problem: Problem) =>
  (text: string) =>
    parsePasted(text, {
      parse(alone): Parsed<Problem> {
        const mobile = parsePhone(alone, country);
        return mobile.ok && mobile.value.startsWith(prefix) ? mobile : reject(problem);
      },
      candidatesIn: digitGroupsIn,
    });

/** A U.S. routing number has nine digits, whose 3-7-1 weighted sum is a multiple of ten. */
export const parseRoutingNumber = (text: string) =>
  parsePasted(text, {
    parse(alone): Parsed<'routing_length' | 'routing_invalid'> {
      const digits = compact(alone);
      if (!/^\d{9}$/.test(digits)) return reject('routing_length');
      return Number(digits) > 0 && withCheckDigit(digits.slice(0, 8)) === digits
        ? accept(digits)
        : reject('routing_invalid');
    },
    candidatesIn: digitGroupsIn,
  });

/** Appends the check digit that CLABEs and U.S. routing numbers both use. */
export function withCheckDigit(digits: string): string {
  const sum = digits
    .split('')
    .reduce((total, digit, index) => total + Number(digit) * Number('371'[index % 3]), 0);
  return `${digits}${(10 - (sum % 10)) % 10}`;
}

/** An Indian branch code. Its fifth character is always a zero, which people often type as a letter. */
export const parseIfsc = (text: string) =>
  parsePasted(text, {
    parse(alone): Parsed<'ifsc_invalid'> {
      const code = compact(alone).replace(/^(.{4})O(?=.*\d)/, '$10');
      return /^[A-Z]{4}0[A-Z\d]{6}$/.test(code) ? accept(code) : reject('ifsc_invalid');
    },
    candidatesIn: (line) => line.match(/\b[A-Z]{4}[0O][A-Z\d]{6}\b/g) ?? [],
  });

/** A UPI ID looks like an email address without a dot after the @. */
export const parseUpiId = (text: string) =>
  parsePasted(text, {
    parse(alone): Parsed<'upi_invalid'> {
      // `parsePasted` turns underscores into stars, because chat apps use them for italics.
      const id = cleanText(alone).replaceAll('*', '_').replace(/ ?@ ?/, '@').toLowerCase();
      return /^[a-z\d][\w.-]{0,99}@[a-z\d]{2,64}$/.test(id) ? accept(id) : reject('upi_invalid');
    },
    candidatesIn: (line) => line.match(/[A-Z\d][A-Z\d.*-]*@[A-Z\d]+(\.[A-Z]+)?/g) ?? [],
  });
