import { onAuthStateChanged, signInWithCustomToken, signOut } from 'firebase/auth';
import { createStore, type StoreApi } from 'zustand';

import type { LiveStore } from '@/services/live/liveStore';
import type { StoredCopies } from '@/services/live/storedCopies';

import type { Backend } from './backend';
import type { Connection } from './connection';

export type SessionState =
  | { status: 'starting' }
  | { status: 'signedOut' }
  /** `isRestored`: this phone already showed the session before the current launch. */
  | { status: 'signedIn'; userId: string; isRestored: boolean };

export interface SessionManager {
  store: StoreApi<SessionState>;
  /** Call after the stored copies have loaded. Returns the stop function. */
  start(): () => void;
  signIn(customToken: string): Promise<void>;
  /** Runs an operation that revokes the current token and returns its replacement, without signing out in between. */
  renew(requestSession: () => Promise<{ customToken: string }>): Promise<void>;
  /** Runs an operation that revokes the current token, and then signs out. */
  end(revokeSession: () => Promise<unknown>): Promise<void>;
  signOut(): Promise<void>;
}

interface SessionDependencies {
  backend: Backend;
  connection: Connection;
  liveStore: LiveStore;
  storedCopies: StoredCopies;
  onSessionEnd(userId: string): void;
}

export function createSessionManager(dependencies: SessionDependencies): SessionManager {
  const { backend, connection, liveStore, storedCopies, onSessionEnd } = dependencies;
  const store = createStore<SessionState>(() => ({ status: 'starting' }));

  function handleUserChange(userId: string | null): void {
    const state = store.getState();
    if (state.status === 'signedIn') {
      if (state.userId === userId) return;
      liveStore.closeAll();
      storedCopies.erase();
      connection.reportSyncStatus('idle', null);
      onSessionEnd(state.userId);
    }
    if (userId !== null) storedCopies.setUserId(userId);
    store.setState(userId === null ? { status: 'signedOut' } : { status: 'signedIn', userId, isRestored: false }, true);
  }

  async function signIn(customToken: string): Promise<void> {
    await connection.sendRequest(() => signInWithCustomToken(backend.auth, customToken));
    await signOut(backend.passwordAuth);
  }

  /** The rules deny an open listener as soon as its token is revoked, which would read as an ended session. */
  async function runWithoutListeners(task: () => Promise<void>): Promise<void> {
    liveStore.pause();
    try {
      await task();
    } finally {
      liveStore.resume();
    }
  }

  return {
    store,
    start() {
      // Auth reports its persisted user only after a network request, which can take a minute to fail.
      const userId = storedCopies.getUserId();
      if (userId !== null) store.setState({ status: 'signedIn', userId, isRestored: true }, true);
      return onAuthStateChanged(backend.auth, (user) => handleUserChange(user?.uid ?? null));
    },
    signIn,
    renew: (requestSession) => runWithoutListeners(async () => signIn((await requestSession()).customToken)),
    end: (revokeSession) => runWithoutListeners(() => revokeSession().then(() => signOut(backend.auth))),
    signOut: () => signOut(backend.auth),
  };
}
