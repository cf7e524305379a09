import type { DomainError } from '@vintem/domain';
import type { Firestore } from 'firebase/firestore';

import { convertToDomainError } from '@/services/core/errors';

import type { Listener, Subscription } from './listeners';
import type { StoredCopies } from './storedCopies';

export interface LiveState<Data> {
  data: Data | undefined;
  /** When `data` was last known to match the server. */
  updatedAt: string | null;
  /** Absent until the listener has reported, and on a stored copy. */
  syncStatus?: 'live' | 'outOfSync';
  error?: DomainError;
}

export interface LiveTarget<Data> {
  key: string;
  accessKey: string | null;
  listener: Listener<Data>;
}

interface Entry {
  target: LiveTarget<unknown>;
  state: LiveState<unknown>;
  subscribers: Set<() => void>;
  subscription: Subscription | null;
}

/** Keeps one Firestore listener per key for as long as the key has subscribers. */
export interface LiveStore {
  getState<Data>(target: LiveTarget<Data> | null): LiveState<Data>;
  subscribe<Data>(target: LiveTarget<Data>, onChange: () => void): () => void;
  loadMore(key: string): void;
  /** Reopens a listener that has failed. */
  retry(key: string): void;
  /** Closes every listener and keeps its data, until `resume`. */
  pause(): void;
  resume(): void;
  /** Stores the live data with the current time. */
  saveAll(): void;
  closeAll(): void;
}

const INITIAL_STATE: LiveState<never> = { data: undefined, updatedAt: null };

export function createLiveStore(firestore: Firestore, storedCopies: StoredCopies, onDenial: () => void): LiveStore {
  const entries = new Map<string, Entry>();
  let isPaused = false;

  function readState(key: string): LiveState<unknown> {
    return entries.get(key)?.state ?? storedCopies.read(key) ?? INITIAL_STATE;
  }

  function setState(entry: Entry, state: LiveState<unknown>): void {
    entry.state = state;
    entry.subscribers.forEach((onChange) => onChange());
  }

  function saveEntry({ target: { key, accessKey, listener }, state }: Entry): void {
    if (state.syncStatus !== 'live') return;
    const data = listener.getStoredData?.(state.data) ?? state.data;
    storedCopies.write({ key, accessKey, data, updatedAt: new Date().toISOString() });
  }

  function closeListener(entry: Entry): void {
    entry.subscription?.close();
    entry.subscription = null;
  }

  function handleOutOfSync(entry: Entry): void {
    const { data, updatedAt, syncStatus } = entry.state;
    saveEntry(entry);
    setState(entry, {
      data,
      updatedAt: syncStatus === 'live' ? new Date().toISOString() : updatedAt,
      syncStatus: 'outOfSync',
    });
  }

  function handleError(entry: Entry, error: DomainError): void {
    closeListener(entry);
    const isDenied = error.code === 'permissionDenied';
    if (isDenied) storedCopies.eraseAfterDenial(entry.target.key);
    const { data, updatedAt } = isDenied ? INITIAL_STATE : entry.state;
    setState(entry, { data, updatedAt, error });
    if (isDenied) onDenial();
  }

  function openListener(entry: Entry): void {
    if (isPaused || entry.subscription !== null) return;
    entry.subscription = entry.target.listener.open(firestore, {
      onData(update) {
        setState(entry, { data: update(entry.state.data), updatedAt: new Date().toISOString(), syncStatus: 'live' });
        saveEntry(entry);
      },
      onOutOfSync: () => handleOutOfSync(entry),
      onError: (error) => handleError(entry, convertToDomainError(error)),
    });
  }

  function releaseEntry(entry: Entry): void {
    if (entry.subscribers.size > 0 || entries.get(entry.target.key) !== entry) return;
    saveEntry(entry);
    closeListener(entry);
    entries.delete(entry.target.key);
  }

  return {
    getState<Data>(target: LiveTarget<Data> | null) {
      // A key is derived from its source, so all data under it has that source's type.
      return (target === null ? INITIAL_STATE : readState(target.key)) as LiveState<Data>;
    },
    subscribe(target, onChange) {
      let entry = entries.get(target.key);
      if (entry === undefined) {
        entry = { target, state: readState(target.key), subscribers: new Set(), subscription: null };
        entries.set(target.key, entry);
        openListener(entry);
      }
      entry.subscribers.add(onChange);

      return () => {
        entry.subscribers.delete(onChange);
        // React resubscribes within the same commit when one component replaces another.
        queueMicrotask(() => releaseEntry(entry));
      };
    },
    loadMore: (key) => entries.get(key)?.subscription?.loadMore?.(),
    retry(key) {
      const entry = entries.get(key);
      if (entry?.state.error === undefined) return;
      setState(entry, { data: entry.state.data, updatedAt: entry.state.updatedAt });
      openListener(entry);
    },
    pause() {
      isPaused = true;
      entries.forEach(closeListener);
    },
    resume() {
      isPaused = false;
      entries.forEach(openListener);
    },
    saveAll: () => entries.forEach(saveEntry),
    closeAll() {
      entries.forEach(closeListener);
      entries.clear();
    },
  };
}
