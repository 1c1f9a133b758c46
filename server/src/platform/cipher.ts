import { createCipheriv, createDecipheriv, hkdfSync, randomBytes } from 'node:crypto';
import { OperatorMistake } from './operator-mistake';

// A stored value is: MARK, the key's id, a nonce, the AES-256-GCM tag, and the ciphertext.
// The plaintext is "b" followed by bytes, or "j" followed by JSON.

const MARK = Buffer.from('\0encrypt');
const [NONCE_AT, TAG_AT, TEXT_AT] = [12, 24, 40];

/** A migration gives a value this key id, followed directly by its plaintext. */
const NOT_YET_ENCRYPTED = Buffer.alloc(4);

export type Secrets = Record<'secret' | 'encryptionKey', string>;

/** The key depends on both settings, so replacing either one replaces it. */
function keyFrom({ secret, encryptionKey }: Secrets) {
  const derive = (use: string, bytes: number) =>
    Buffer.from(hkdfSync('sha256', encryptionKey, secret, use, bytes));
  return { id: derive('key id', 4), key: derive('columns', 32) };
}

export const fallbackOf = (
  settings: Secrets & { fallbackSecret?: string; fallbackEncryptionKey?: string },
): Secrets => ({
  secret: settings.fallbackSecret ?? settings.secret,
  encryptionKey: settings.fallbackEncryptionKey ?? settings.encryptionKey,
});

export const isEncrypted = (bytes: Buffer) => bytes.subarray(0, MARK.length).equals(MARK);

export type Cipher = ReturnType<typeof createCipher>;

/** Encrypts with the current secrets, and decrypts with those or the fallback ones. */
export function createCipher(current: Secrets, fallback: Secrets) {
  const { id: keyId, key } = keyFrom(current);
  const keys = [{ id: keyId, key }, keyFrom(fallback)];

  function encrypt(value: unknown): Buffer {
    const nonce = randomBytes(TAG_AT - NONCE_AT);
    const cipher = createCipheriv('aes-256-gcm', key, nonce);
    const parts = Buffer.isBuffer(value) ? ['b', value] : ['j', JSON.stringify(value)];
    const text = [...parts.map((part) => cipher.update(part)), cipher.final()];
    return Buffer.concat([MARK, keyId, nonce, cipher.getAuthTag(), ...text]);
  }

  function plaintextOf(stored: Buffer, isMigrating: boolean): Buffer {
    const id = stored.subarray(MARK.length, NONCE_AT);
    if (isMigrating && id.equals(NOT_YET_ENCRYPTED)) return stored.subarray(NONCE_AT);

    const found = keys.find((each) => each.id.equals(id));
    if (!found)
      throw new OperatorMistake(
        'The database was encrypted with another SECRET or ENCRYPTION_KEY.',
      );
    const decipher = createDecipheriv('aes-256-gcm', found.key, stored.subarray(NONCE_AT, TAG_AT), {
      authTagLength: TEXT_AT - TAG_AT,
    });
    decipher.setAuthTag(stored.subarray(TAG_AT, TEXT_AT));
    return Buffer.concat([decipher.update(stored.subarray(TEXT_AT)), decipher.final()]);
  }

  function decrypt(stored: Buffer, { isMigrating = false } = {}): unknown {
    const plain = plaintextOf(stored, isMigrating);
    return plain.toString('utf8', 0, 1) === 'b'
      ? plain.subarray(1)
      : JSON.parse(plain.toString('utf8', 1));
  }

  return { keyId, encrypt, decrypt };
}
