import AsyncStorage from '@react-native-async-storage/async-storage';
import { millisecondsInDay } from 'date-fns/constants';
import { z } from 'zod';

import type { Cipher } from '@/platform/types';

export const STORED_COPIES_KEY = 'storedCopies';
/** Increment when a document type changes incompatibly. */
const FORMAT_VERSION = 1;
const MAX_AGE_MS = 30 * millisecondsInDay;
/** After encryption and Base64 this stays under Android's limit of 2 MB for one AsyncStorage value. */
const MAX_TOTAL_LENGTH = 600_000;
const FLUSH_DELAY_MS = 2_000;

const copySchema = z.object({
  key: z.string(),
  /** The company, role and units under which it was read; null for the documents that make up the session. */
  accessKey: z.string().nullable(),
  data: z.unknown(),
  updatedAt: z.iso.datetime(),
});
const archiveSchema = z.object({ version: z.literal(FORMAT_VERSION), userId: z.string(), copies: z.array(copySchema) });

export type StoredCopy = z.output<typeof copySchema>;

/** One user's last server data, held in memory and written to AsyncStorage as one encrypted value. */
export interface StoredCopies {
  load(): Promise<void>;
  getUserId(): string | null;
  setUserId(userId: string): void;
  /** Erases the copies of every other company, role or set of units, and refuses to store more of them. */
  setAccessKey(accessKey: string | null): void;
  read(key: string): StoredCopy | undefined;
  write(copy: StoredCopy): void;
  /** Erases the copy with this key, and all company data. */
  eraseAfterDenial(key: string): void;
  /** Erases every copy, and keeps storing new ones. */
  discardAll(): void;
  /** Erases everything, including the encryption key. */
  erase(): void;
  flush(): Promise<void>;
}

/** Keeps the session's documents, then the newest copies that fit. */
function selectCopiesToKeep(copies: StoredCopy[]): StoredCopy[] {
  const byPriority = copies.sort(
    (first, second) =>
      Number(second.accessKey === null) - Number(first.accessKey === null) ||
      Date.parse(second.updatedAt) - Date.parse(first.updatedAt),
  );
  let totalLength = 0;
  return byPriority.filter((copy) => {
    const length = JSON.stringify(copy).length;
    if (totalLength + length > MAX_TOTAL_LENGTH) return false;
    totalLength += length;
    return true;
  });
}

export function createStoredCopies(cipher: Cipher): StoredCopies {
  let copyByKey = new Map<string, StoredCopy>();
  let userId: string | null = null;
  let currentAccessKey: string | null = null;
  let flushTimer: ReturnType<typeof setTimeout> | undefined;
  let storageQueue = Promise.resolve();

  function setCopies(copies: StoredCopy[]): void {
    copyByKey = new Map(copies.map((copy) => [copy.key, copy]));
  }

  /** Keeps an earlier write from landing after an erasure. A failure, such as a full disk, leaves live data working. */
  function enqueueStorageTask(task: () => Promise<void>): Promise<void> {
    storageQueue = storageQueue.then(task).catch((error) => console.warn('Could not update the stored copies', error));
    return storageQueue;
  }

  function flush(): Promise<void> {
    clearTimeout(flushTimer);
    flushTimer = undefined;
    if (userId === null) return storageQueue;

    const copies = selectCopiesToKeep([...copyByKey.values()]);
    setCopies(copies);
    const plaintext = JSON.stringify({ version: FORMAT_VERSION, userId, copies });
    return enqueueStorageTask(async () => AsyncStorage.setItem(STORED_COPIES_KEY, await cipher.encrypt(plaintext)));
  }

  function eraseCopies(shouldErase: (copy: StoredCopy) => boolean): void {
    const remainingCopies = [...copyByKey.values()].filter((copy) => !shouldErase(copy));
    if (remainingCopies.length === copyByKey.size) return;
    setCopies(remainingCopies);
    void flush();
  }

  function isAllowed({ accessKey }: StoredCopy): boolean {
    return accessKey === null || accessKey === currentAccessKey;
  }

  return {
    async load() {
      try {
        const ciphertext = await AsyncStorage.getItem(STORED_COPIES_KEY);
        if (ciphertext === null) return;
        const archive = archiveSchema.parse(JSON.parse(await cipher.decrypt(ciphertext)));
        userId = archive.userId;
        setCopies(archive.copies);
        eraseCopies((copy) => Date.now() - Date.parse(copy.updatedAt) > MAX_AGE_MS);
      } catch {
        // The value is corrupt, has another format version, or was encrypted with a deleted key.
        await enqueueStorageTask(() => AsyncStorage.removeItem(STORED_COPIES_KEY));
      }
    },
    getUserId: () => userId,
    setUserId(nextUserId) {
      userId = nextUserId;
      void flush();
    },
    setAccessKey(accessKey) {
      currentAccessKey = accessKey;
      eraseCopies((copy) => !isAllowed(copy));
    },
    read: (key) => copyByKey.get(key),
    write(copy) {
      if (userId === null || !isAllowed(copy)) return;
      copyByKey.set(copy.key, copy);
      flushTimer ??= setTimeout(flush, FLUSH_DELAY_MS);
    },
    eraseAfterDenial: (key) => eraseCopies((copy) => copy.key === key || copy.accessKey !== null),
    discardAll: () => eraseCopies(() => true),
    erase() {
      userId = null;
      currentAccessKey = null;
      setCopies([]);
      void enqueueStorageTask(async () => {
        await AsyncStorage.removeItem(STORED_COPIES_KEY);
        await cipher.deleteKey();
      });
    },
    flush,
  };
}
