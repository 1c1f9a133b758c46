import { string } from 'yup';
import { accept, reject, type Parsed } from './parsed';
import { cleanText, compact } from './text';

const address = string()
  .required()
  .max(254)
  .email()
  .matches(/\.[a-z][a-z\d-]+$/);

export function parseEmail(text: string): Parsed<'email_invalid'> {
  const typed = cleanText(text).toLowerCase();
  // Mail apps copy an address as a link, or as `Lola <lola@example.com>`.
  const email = /<([^<>]+)>$/.exec(typed)?.[1] ?? typed.replace(/^mailto:/, '');
  return address.isValidSync(email) ? accept(email) : reject('email_invalid');
}

/** A sign-in code or a PIN. */
export function parseSixDigits(text: string): Parsed<'six_digits'> {
  const digits = compact(text);
  return /^\d{6}$/.test(digits) ? accept(digits) : reject('six_digits');
}

export const LONG_CODE_DIGITS = 16;

export function parseSignInCode(text: string): Parsed<'six_digits'> {
  const digits = compact(text);
  return digits.length === LONG_CODE_DIGITS && /^\d+$/.test(digits)
    ? accept(digits)
    : parseSixDigits(text);
}

/** Five guesses are allowed before a lock, so the PINs that a thief would try first are refused. */
export function parseNewPin(text: string): Parsed<'six_digits' | 'pin_guessable'> {
  const pin = parseSixDigits(text);
  if (!pin.ok) return pin;
  const guessable = /^(\d)\1+$/.test(pin.value) || '0123456789 9876543210'.includes(pin.value);
  return guessable ? reject('pin_guessable') : pin;
}

export function parseFourDigits(text: string): Parsed<'four_digits'> {
  const digits = compact(text);
  return /^\d{4}$/.test(digits) ? accept(digits) : reject('four_digits');
}
