import { createHmac, randomBytes, randomInt, timingSafeEqual } from 'node:crypto';

export type KeyedHash = (purpose: string, ...parts: string[]) => Buffer;

/**
 * Hashes secrets with a key that the database never sees. A slow hash would not help: six digits
 * can be brute-forced under any hash.
 */
export const keyedHash =
  (key: string): KeyedHash =>
  (...parts) =>
    createHmac('sha256', key).update(JSON.stringify(parts)).digest();

export const sameHash = (given: Buffer, stored: Buffer | null) =>
  stored !== null && timingSafeEqual(given, stored);

export const randomToken = () => randomBytes(32).toString('base64url');

export const randomText = (alphabet: string, length: number) =>
  Array.from({ length }, () => alphabet.charAt(randomInt(alphabet.length))).join('');

/** What is stored to find earlier sends to the same account. */
export const hashDestinationKey = (hash: KeyedHash, key: string) =>
  hash('destination', key).toString('base64url');
