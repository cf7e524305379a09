import { createTestPlatform } from '../../../test/app/testPlatform';
import { createCipher } from './cipher';

interface MockKey {
  bytes: Buffer<ArrayBuffer>;
}

// Follows the library's contract (the combined form is IV, ciphertext, tag) on top of Node's AES-GCM.
jest.mock('expo-crypto', () => {
  const buildKey = (bytes: Buffer<ArrayBuffer>) => ({
    bytes,
    encoded: async (encoding: 'hex') => bytes.toString(encoding),
  });
  const importKey = (key: MockKey) =>
    crypto.subtle.importKey('raw', key.bytes, 'AES-GCM', false, ['encrypt', 'decrypt']);
  const createRandomBytes = (byteCount: number) => crypto.getRandomValues(Buffer.alloc(byteCount));

  return {
    AESKeySize: { AES256: 256 },
    AESEncryptionKey: {
      generate: async (bitCount: number) => buildKey(createRandomBytes(bitCount / 8)),
      import: async (encodedKey: string, encoding: 'hex') => buildKey(Buffer.from(encodedKey, encoding)),
    },
    AESSealedData: { fromCombined: (base64: string) => Buffer.from(base64, 'base64') },
    async aesEncryptAsync(plaintext: Uint8Array<ArrayBuffer>, key: MockKey) {
      const iv = createRandomBytes(12);
      const encrypted = await crypto.subtle.encrypt({ name: 'AES-GCM', iv }, await importKey(key), plaintext);
      return { combined: async (encoding: 'base64') => Buffer.concat([iv, Buffer.from(encrypted)]).toString(encoding) };
    },
    async aesDecryptAsync(combined: Buffer<ArrayBuffer>, key: MockKey) {
      const algorithm = { name: 'AES-GCM', iv: combined.subarray(0, 12) };
      return new Uint8Array(await crypto.subtle.decrypt(algorithm, await importKey(key), combined.subarray(12)));
    },
  };
});

test('decrypts with the stored key after a restart', async () => {
  const { secureStorage } = createTestPlatform();
  const ciphertext = await createCipher(secureStorage).encrypt('Açaí: R$ 12,50 😀');

  expect(await createCipher(secureStorage).decrypt(ciphertext)).toBe('Açaí: R$ 12,50 😀');
});

test('encrypts the same plaintext differently each time', async () => {
  const cipher = createCipher(createTestPlatform().secureStorage);

  expect(await cipher.encrypt('text')).not.toBe(await cipher.encrypt('text'));
});

test('creates one key for concurrent first calls', async () => {
  const { secureStorage } = createTestPlatform();
  const ciphertexts = await Promise.all(['first', 'second'].map(createCipher(secureStorage).encrypt));

  expect(await Promise.all(ciphertexts.map(createCipher(secureStorage).decrypt))).toEqual(['first', 'second']);
});

test('rejects a modified ciphertext', async () => {
  const cipher = createCipher(createTestPlatform().secureStorage);
  const reversedBytes = Buffer.from(await cipher.encrypt('text'), 'base64').reverse();

  await expect(cipher.decrypt(reversedBytes.toString('base64'))).rejects.toMatchObject({ name: 'OperationError' });
});

test('rejects a ciphertext after its key is deleted', async () => {
  const cipher = createCipher(createTestPlatform().secureStorage);
  const ciphertext = await cipher.encrypt('text');

  await cipher.deleteKey();

  await expect(cipher.decrypt(ciphertext)).rejects.toMatchObject({ name: 'OperationError' });
});

test('loads the key again after secure storage fails', async () => {
  const { secureStorage } = createTestPlatform();
  jest.spyOn(secureStorage, 'getItem').mockRejectedValueOnce(new Error('Keychain failure'));
  const cipher = createCipher(secureStorage);
  await expect(cipher.encrypt('text')).rejects.toThrow('Keychain failure');

  expect(await cipher.decrypt(await cipher.encrypt('text'))).toBe('text');
});
