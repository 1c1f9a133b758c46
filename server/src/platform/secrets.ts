import { createHmac, randomBytes, randomInt, timingSafeEqual } from 'node:crypto';

export type KeyedHash = (purpose: string, ...parts: string[]) => Buffer;

/**
 * Six digits fall to a search under any hash, however slow. What protects them is the key, which
 * the database never sees.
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
