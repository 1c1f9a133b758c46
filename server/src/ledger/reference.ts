import { randomText } from '../platform/secrets';

// No 0, 1, I, L or O, which are misread over the phone, and no vowels to spell a word with.
const ALPHABET = '23456789BCDFGHJKMNPQRSTVWXZ';

/** What people quote to support about a transfer or a deposit: `K7QM-42XD`. */
export const newReference = () => `${randomText(ALPHABET, 4)}-${randomText(ALPHABET, 4)}`;
