import { createHash } from 'node:crypto';

// No 0, 1, I, L or O, which are misread over the phone, and no vowels to spell a word with.
const ALPHABET = '23456789BCDFGHJKMNPQRSTVWXZ';

/** The short reference, such as `K7QM-42XD`, that people give support to identify a payment. */
export function referenceOf(id: string): string {
  const bytes = createHash('sha256').update(id).digest().subarray(0, 8);
  const letters = Array.from(bytes, (byte) => ALPHABET.charAt(byte % ALPHABET.length)).join('');
  return `${letters.slice(0, 4)}-${letters.slice(4)}`;
}

const typedReference = new RegExp(`\\b([${ALPHABET}]{4})[ \\p{Pd}]?([${ALPHABET}]{4})\\b`, 'u');

/** Finds a reference in typed text, in upper or lower case and with or without its hyphen. */
export const findReference = (text: string) =>
  typedReference.exec(text.toUpperCase())?.slice(1).join('-');
