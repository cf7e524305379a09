import * as SecureStore from 'expo-secure-store';

import type { SecureStorage } from '@/platform/types';

// Some iOS releases refuse a value over 2048 bytes, and a code point takes at most 4.
const CHUNK_PATTERN = /[^]{1,500}/gu;
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

/** Stored under the item's own key. Writes alternate between two slots, so an interrupted one keeps the old value. */
interface ChunkIndex {
  slot: number;
  chunkCount: number;
}

/** SecureStore accepts only letters, digits, `.`, `-` and `_`. The dot is reserved for chunk keys. */
function encodeKey(key: string): string {
  return key.replace(/[^A-Za-z0-9-]/g, (character) => `_${character.charCodeAt(0).toString(16)}_`);
}

function getChunkKey(key: string, slot: number, chunkNumber: number): string {
  return `${encodeKey(key)}.${slot}.${chunkNumber}`;
}

function listChunkKeys(key: string, { slot, chunkCount }: ChunkIndex): string[] {
  return Array.from({ length: chunkCount }, (_, chunkNumber) => getChunkKey(key, slot, chunkNumber));
}

async function readIndex(key: string): Promise<ChunkIndex | null> {
  const json = await SecureStore.getItemAsync(encodeKey(key), OPTIONS);
  return json === null ? null : JSON.parse(json);
}

async function deleteChunks(key: string, index: ChunkIndex | null): Promise<void> {
  if (index !== null) {
    await Promise.all(listChunkKeys(key, index).map((chunkKey) => SecureStore.deleteItemAsync(chunkKey, OPTIONS)));
  }
}

async function readValue(key: string): Promise<string | null> {
  const index = await readIndex(key);
  if (index === null) {
    return null;
  }
  const chunks = await Promise.all(
    listChunkKeys(key, index).map((chunkKey) => SecureStore.getItemAsync(chunkKey, OPTIONS)),
  );
  return chunks.includes(null) ? null : chunks.join('');
}

async function writeValue(key: string, value: string): Promise<void> {
  const previousIndex = await readIndex(key);
  const chunks = value.match(CHUNK_PATTERN) ?? [];
  const index: ChunkIndex = { slot: previousIndex?.slot === 0 ? 1 : 0, chunkCount: chunks.length };

  for (const [chunkNumber, chunk] of chunks.entries()) {
    await SecureStore.setItemAsync(getChunkKey(key, index.slot, chunkNumber), chunk, OPTIONS);
  }
  await SecureStore.setItemAsync(encodeKey(key), JSON.stringify(index), OPTIONS);
  await deleteChunks(key, previousIndex);
}

async function deleteValue(key: string): Promise<void> {
  const index = await readIndex(key);
  await SecureStore.deleteItemAsync(encodeKey(key), OPTIONS);
  await deleteChunks(key, index);
}

export function createSecureStorage(): SecureStorage {
  let lastOperation: Promise<unknown> = Promise.resolve();

  // An operation spans several SecureStore calls, so two at once would mix their chunks.
  function enqueueOperation<Result>(operation: () => Promise<Result>): Promise<Result> {
    const result = lastOperation.then(operation, operation);
    lastOperation = result;
    return result;
  }

  return {
    getItem: (key) => enqueueOperation(() => readValue(key)),
    setItem: (key, value) => enqueueOperation(() => writeValue(key, value)),
    removeItem: (key) => enqueueOperation(() => deleteValue(key)),
  };
}
