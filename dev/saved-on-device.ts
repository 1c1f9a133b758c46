import { xchacha20poly1305 } from '@noble/ciphers/chacha.js';
import { managedNonce } from '@noble/ciphers/utils.js';

/** All that the web app has saved in a browser page, as text, with its cache decrypted. */
export async function savedOnDevice(page: {
  evaluate(script: string): Promise<string>;
}): Promise<string> {
  const { cache, ...items }: Partial<Record<string, string>> = JSON.parse(
    await page.evaluate('JSON.stringify(localStorage)'),
  );
  const key = items['cache-key'];
  const plain =
    cache && key
      ? managedNonce(xchacha20poly1305)(Buffer.from(key, 'base64')).decrypt(
          Buffer.from(cache, 'base64'),
        )
      : (cache ?? '');
  return JSON.stringify(items) + Buffer.from(plain).toString();
}
