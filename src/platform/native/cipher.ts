import { aesDecryptAsync, aesEncryptAsync, AESEncryptionKey, AESKeySize, AESSealedData } from 'expo-crypto';

import type { Cipher, SecureStorage } from '@/platform/types';

const STORAGE_KEY = 'cipherKey';

async function loadOrCreateKey(secureStorage: SecureStorage): Promise<AESEncryptionKey> {
  const encodedKey = await secureStorage.getItem(STORAGE_KEY);
  if (encodedKey !== null) {
    return AESEncryptionKey.import(encodedKey, 'hex');
  }
  const key = await AESEncryptionKey.generate(AESKeySize.AES256);
  await secureStorage.setItem(STORAGE_KEY, await key.encoded('hex'));
  return key;
}

export function createCipher(secureStorage: SecureStorage): Cipher {
  // Concurrent first calls share one promise; otherwise each would generate its own key.
  let keyPromise: Promise<AESEncryptionKey> | null = null;

  function getKey(): Promise<AESEncryptionKey> {
    keyPromise ??= loadOrCreateKey(secureStorage).catch((error: unknown) => {
      keyPromise = null;
      throw error;
    });
    return keyPromise;
  }

  return {
    async encrypt(plaintext) {
      const sealedData = await aesEncryptAsync(new TextEncoder().encode(plaintext), await getKey());
      return sealedData.combined('base64');
    },
    async decrypt(ciphertext) {
      const plaintextBytes = await aesDecryptAsync(AESSealedData.fromCombined(ciphertext), await getKey());
      return new TextDecoder().decode(plaintextBytes);
    },
    async deleteKey() {
      // A key that is still being created would otherwise be stored after its deletion.
      await keyPromise;
      keyPromise = null;
      await secureStorage.removeItem(STORAGE_KEY);
    },
  };
}
