import { getRandomBytes } from 'expo-crypto';
import { v4 as uuid } from 'uuid';

/** Not `randomUUID`, which browsers lack on a page without HTTPS. */
export const newId = () => uuid({ random: getRandomBytes(16) });
