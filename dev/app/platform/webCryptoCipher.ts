import type { Cipher, SecureStorage } from '@/platform/types';

import { decodeBase64, encodeBase64 } from './base64';

const STORAGE_KEY = 'cipherKey';
const KEY_BYTE_COUNT = 32;
const IV_BYTE_COUNT = 12;

/** Real AES-GCM, so that stored data is unreadable and a corrupt value fails as it does on a phone. */
export function createWebCryptoCipher(secureStorage: SecureStorage): Cipher {
  let keyPromise: Promise<CryptoKey> | null = null;

  async function loadOrCreateKey(): Promise<CryptoKey> {
    const encodedKey =
      (await secureStorage.getItem(STORAGE_KEY)) ??
      encodeBase64(crypto.getRandomValues(new Uint8Array(KEY_BYTE_COUNT)));
    await secureStorage.setItem(STORAGE_KEY, encodedKey);
    return crypto.subtle.importKey('raw', decodeBase64(encodedKey), 'AES-GCM', false, ['encrypt', 'decrypt']);
  }

  function getKey(): Promise<CryptoKey> {
    keyPromise ??= loadOrCreateKey();
    return keyPromise;
  }

  return {
    async encrypt(plaintext) {
      const iv = crypto.getRandomValues(new Uint8Array(IV_BYTE_COUNT));
      const plaintextBytes = new TextEncoder().encode(plaintext);
      const encrypted = await crypto.subtle.encrypt({ name: 'AES-GCM', iv }, await getKey(), plaintextBytes);
      return encodeBase64(new Uint8Array([...iv, ...new Uint8Array(encrypted)]));
    },
    async decrypt(ciphertext) {
      const bytes = decodeBase64(ciphertext);
      const iv = bytes.slice(0, IV_BYTE_COUNT);
      const decrypted = await crypto.subtle.decrypt(
        { name: 'AES-GCM', iv },
        await getKey(),
        bytes.slice(IV_BYTE_COUNT),
      );
      return new TextDecoder().decode(new Uint8Array(decrypted));
    },
    async deleteKey() {
      keyPromise = null;
      await secureStorage.removeItem(STORAGE_KEY);
    },
  };
}
