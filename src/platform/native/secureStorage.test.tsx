import * as SecureStore from 'expo-secure-store';

import { createSecureStorage } from './secureStorage';

const mockValues = new Map<string, string>();

jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'this-device-only',
  getItemAsync: jest.fn(async (key: string) => mockValues.get(key) ?? null),
  deleteItemAsync: jest.fn(async (key: string) => void mockValues.delete(key)),
  setItemAsync: jest.fn(async (key: string, value: string) => {
    if (!/^[\w.-]+$/.test(key) || Buffer.byteLength(value) > 2048) {
      throw new Error(`SecureStore refuses key ${key} or its value`);
    }
    // The native side stores UTF-8, which replaces half a surrogate pair.
    mockValues.set(key, Buffer.from(value).toString());
  }),
}));

beforeEach(() => mockValues.clear());

test('returns null for an unknown key', async () => {
  expect(await createSecureStorage().getItem('unknown')).toBeNull();
});

test.each([
  ['an empty value', ''],
  ['a value with line breaks', 'a\nb\r\n'],
  ['a value over 2 kB', 'token'.repeat(2000)],
  ['a long value of surrogate pairs', `a${'😀'.repeat(1500)}`],
])('stores %s under a Firebase key', async (_, value) => {
  await createSecureStorage().setItem('firebase:authUser:key:[DEFAULT]', value);

  expect(await createSecureStorage().getItem('firebase:authUser:key:[DEFAULT]')).toBe(value);
});

test('separates keys that differ only in encoded characters', async () => {
  const storage = createSecureStorage();
  const keys = ['a', 'a:b', 'a_b', 'a_3a_b', 'a.0.0'];

  await Promise.all(keys.map((key) => storage.setItem(key, key)));

  expect(await Promise.all(keys.map(storage.getItem))).toEqual(['a', 'a:b', 'a_b', 'a_3a_b', 'a.0.0']);
});

test('leaves no chunk after an overwrite and a removal', async () => {
  const storage = createSecureStorage();
  await storage.setItem('key', 'a'.repeat(3000));
  await storage.setItem('key', 'b');

  await storage.removeItem('key');

  expect([...mockValues.keys()]).toEqual([]);
});

test('keeps the previous value when a write fails after its first chunk', async () => {
  const storage = createSecureStorage();
  await storage.setItem('key', 'previous');
  jest
    .mocked(SecureStore.setItemAsync)
    .mockImplementationOnce(async (key, value) => void mockValues.set(key, value))
    .mockRejectedValueOnce(new Error('Keychain failure'));

  await expect(storage.setItem('key', 'a'.repeat(3000))).rejects.toThrow('Keychain failure');

  expect(await storage.getItem('key')).toBe('previous');
});

test('applies concurrent writes in order', async () => {
  const storage = createSecureStorage();

  await Promise.all([storage.setItem('key', 'a'.repeat(3000)), storage.setItem('key', 'last')]);

  expect(await storage.getItem('key')).toBe('last');
});

test('excludes values from a transfer to another phone', async () => {
  await createSecureStorage().setItem('key', 'value');

  expect(SecureStore.setItemAsync).toHaveBeenCalledWith('key.0.0', 'value', { keychainAccessible: 'this-device-only' });
});
