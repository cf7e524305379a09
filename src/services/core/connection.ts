import { DomainError } from '@vintem/domain';
import { disableNetwork, enableNetwork, type Firestore } from 'firebase/firestore';
import { createStore, type StoreApi } from 'zustand';

import type { Network } from '@/platform/types';

import { convertToDomainError } from './errors';

export const REQUEST_TIMEOUT_MS = 15_000;
/** A listener is out of sync for a moment whenever its stream restarts, which is not an outage. */
const OUT_OF_SYNC_DELAY_MS = 2_000;
/** A listener reports nothing while Auth waits for an unreachable server at start. */
const CONNECTING_DELAY_MS = 10_000;
/** No event reports that Auth or Functions are reachable again, so a failed request counts for this long. */
const FAILED_REQUEST_COOLDOWN_MS = 5_000;

interface ConnectionState {
  isNetworkDown: boolean;
  isDatabaseUnreachable: boolean;
  hasRequestFailed: boolean;
  lastSyncedAt: string | null;
}

export interface Connection {
  store: StoreApi<ConnectionState>;
  /** Returns the stop function. */
  start(): () => void;
  /** Reports the state of the listener that stays open for the whole session; `idle` when there is none. */
  reportSyncStatus(status: 'idle' | 'connecting' | 'live' | 'outOfSync', lastSyncedAt: string | null): void;
  /** Makes every open listener ask the server for its current state. */
  resync(): void;
  /** Skips Firestore's reconnection backoff, which grows to a minute. */
  reconnect(): void;
  /** Sends one request with a timeout. Rejects with a DomainError, and never queues or retries. */
  sendRequest<Result>(request: () => Promise<Result>, timeoutMs?: number): Promise<Result>;
}

export function selectIsOffline(state: ConnectionState): boolean {
  return state.isNetworkDown || state.isDatabaseUnreachable || state.hasRequestFailed;
}

function applyTimeout<Result>(promise: Promise<Result>, timeoutMs: number): Promise<Result> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(new DomainError('timeout')), timeoutMs);
    void promise.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}

export function createConnection(firestore: Firestore, network: Network): Connection {
  const store = createStore<ConnectionState>(() => ({
    isNetworkDown: false,
    isDatabaseUnreachable: false,
    hasRequestFailed: false,
    lastSyncedAt: null,
  }));
  let outOfSyncTimer: ReturnType<typeof setTimeout> | undefined;
  let cooldownTimer: ReturnType<typeof setTimeout> | undefined;

  function handleNetworkChange(isOnline: boolean): void {
    if (store.getState().isNetworkDown === !isOnline) return;
    store.setState({ isNetworkDown: !isOnline, hasRequestFailed: false });
    void (isOnline ? enableNetwork(firestore) : disableNetwork(firestore));
  }

  function resync(): void {
    if (store.getState().isNetworkDown) return;
    // Firestore runs both calls in order on its own queue.
    void disableNetwork(firestore);
    void enableNetwork(firestore);
  }

  function reportFailedRequest(): void {
    store.setState({ hasRequestFailed: true });
    clearTimeout(cooldownTimer);
    cooldownTimer = setTimeout(() => store.setState({ hasRequestFailed: false }), FAILED_REQUEST_COOLDOWN_MS);
  }

  return {
    store,
    start() {
      const unsubscribe = network.subscribe(handleNetworkChange);
      return () => {
        unsubscribe();
        clearTimeout(outOfSyncTimer);
        clearTimeout(cooldownTimer);
      };
    },
    reportSyncStatus(status, lastSyncedAt) {
      clearTimeout(outOfSyncTimer);
      store.setState({ lastSyncedAt });
      if (status === 'live' || status === 'idle') {
        store.setState({ isDatabaseUnreachable: false });
        return;
      }
      const delayMs = status === 'outOfSync' ? OUT_OF_SYNC_DELAY_MS : CONNECTING_DELAY_MS;
      outOfSyncTimer = setTimeout(() => store.setState({ isDatabaseUnreachable: true }), delayMs);
    },
    resync,
    reconnect() {
      if (store.getState().isDatabaseUnreachable) resync();
    },
    async sendRequest(request, timeoutMs = REQUEST_TIMEOUT_MS) {
      if (store.getState().isNetworkDown) throw new DomainError('offline');
      try {
        return await applyTimeout(request(), timeoutMs);
      } catch (cause) {
        const error = convertToDomainError(cause);
        if (error.code === 'offline') reportFailedRequest();
        throw error;
      }
    },
  };
}
