import { getRandomBytes } from 'expo-crypto';
import { v4 as uuid } from 'uuid';

/** `crypto.randomUUID` is not used, because browsers lack it on a page without HTTPS. */
export const newId = () => uuid({ random: getRandomBytes(16) });
