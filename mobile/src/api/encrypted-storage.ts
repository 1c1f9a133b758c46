import { xchacha20poly1305 } from '@noble/ciphers/chacha.js';
import { managedNonce } from '@noble/ciphers/utils.js';
import { base64, utf8 } from '@scure/base';
import { getRandomBytes } from 'expo-crypto';
import type { Device, Storage } from '../device/device';

const KEY_NAME = 'cache-key';

/** The device's storage, encrypted with a key from its keystore. Removing a value also removes the key. */
export function encryptedStorage({ storage, secrets }: Device): Storage {
  async function openCipher() {
    const saved = await secrets.getItem(KEY_NAME);
    const key = saved ? base64.decode(saved) : getRandomBytes(32);
    if (!saved) await secrets.setItem(KEY_NAME, base64.encode(key));
    return managedNonce(xchacha20poly1305, (length = 0) => getRandomBytes(length))(key);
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
    async removeItem(name) {
      await opening;
      await Promise.all([storage.removeItem(name), secrets.removeItem(KEY_NAME)]);
    },
  };
}
