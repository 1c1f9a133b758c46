import { xchacha20poly1305 } from '@noble/ciphers/chacha.js';
import { managedNonce } from '@noble/ciphers/utils.js';
import { base64, utf8 } from '@scure/base';
import { getRandomValues } from 'expo-crypto';
import type { Device, Storage } from '../device/device';

const KEY_NAME = 'cache-key';

const randomBytes = (length = 0) => getRandomValues(new Uint8Array(length));

export const forgetStorageKey = (secrets: Storage) => secrets.removeItem(KEY_NAME);

/** The device's storage, encrypted with a key from its keystore.  */
export function encryptedStorage({ storage, secrets }: Device): Storage {
  async function openCipher() {
    const saved = await secrets.getItem(KEY_NAME);
    const key = saved ? base64.decode(saved) : randomBytes(32);
    if (!saved) await secrets.setItem(KEY_NAME, base64.encode(key));
    return managedNonce(xchacha20poly1305, randomBytes)(key);
  }
  // Without a keystore, nothing is saved.
  const opening = openCipher().catch(() => null);

  return {
    async getItem(name) {
      const [cipher, saved] = await Promise.all([opening, storage.getItem(name)]);
      // Format 1 saved plain JSON.
      if (!saved || saved.startsWith('{')) return saved;
      try {
        return cipher && utf8.encode(cipher.decrypt(base64.decode(saved)));
      } catch {
        // The key is gone, as on a new phone restored from a backup.
        return null;
      }
    },
    async setItem(name, value) {
      const cipher = await opening;
      if (cipher)
        await storage.setItem(name, base64.encode(cipher.encrypt(new TextEncoder().encode(value))));
    },
    removeItem: (name) => storage.removeItem(name),
  };
}
