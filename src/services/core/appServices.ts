import { QueryClient } from '@tanstack/react-query';
import { AppState } from 'react-native';

import type { Platform } from '@/platform/types';
import { createDatabase, type Database } from '@/services/live/database';
import { createLiveStore, type LiveStore } from '@/services/live/liveStore';
import { createStoredCopies, type StoredCopies } from '@/services/live/storedCopies';

import { deleteDrafts } from '../onboarding';
import type { Backend } from './backend';
import { createConnection, type Connection } from './connection';
import { createDeepLinks, type DeepLinks } from './deepLinks';
import { createSessionManager, type SessionManager } from './session';
import { createSessionLock, type SessionLock } from './sessionLock';

/** The state of one running app. None of it is module state. */
export interface AppServices {
  backend: Backend;
  connection: Connection;
  database: Database;
  deepLinks: DeepLinks;
  liveStore: LiveStore;
  queryClient: QueryClient;
  session: SessionManager;
  sessionLock: SessionLock;
  storedCopies: StoredCopies;
  /** Call after `storedCopies.load()` and `sessionLock.load()`. Returns the stop function. */
  start(): () => void;
}

export function createAppServices(backend: Backend, platform: Platform): AppServices {
  // `networkMode: 'always'` keeps TanStack Query from queuing a request; `gcTime: 0` drops passwords and codes.
  const requestOptions = { networkMode: 'always', retry: false, gcTime: 0 } as const;
  const queryClient = new QueryClient({
    defaultOptions: { queries: { ...requestOptions, refetchOnWindowFocus: false }, mutations: requestOptions },
  });
  const connection = createConnection(backend.firestore, platform.network);
  const database = createDatabase(backend.firestore, connection);
  const storedCopies = createStoredCopies(platform.cipher);
  // A denial usually means that the user or member document has changed. The Firestore client holds that change back
  // until the stream's next consistent snapshot, which need not follow a rejected listener.
  const liveStore = createLiveStore(backend.firestore, storedCopies, connection.resync);
  const session = createSessionManager({
    backend,
    connection,
    liveStore,
    storedCopies,
    onSessionEnd(userId) {
      queryClient.clear();
      void deleteDrafts(platform, userId);
      void platform.files.clearExportDirectory();
    },
  });
  const sessionLock = createSessionLock(platform.secureStorage, session.store);
  const deepLinks = createDeepLinks(sessionLock);

  function saveNow(): void {
    liveStore.saveAll();
    void storedCopies.flush();
  }

  function start(): () => void {
    const stopConnection = connection.start();
    const stopSessionLock = sessionLock.start();
    const stopDeepLinks = deepLinks.start();
    const stopSession = session.start();
    const appStateSubscription = AppState.addEventListener('change', (status) =>
      status === 'active' ? connection.reconnect() : saveNow(),
    );

    return () => {
      appStateSubscription.remove();
      stopSession();
      stopDeepLinks();
      stopSessionLock();
      stopConnection();
      saveNow();
      liveStore.closeAll();
      queryClient.clear();
    };
  }

  return {
    backend,
    connection,
    database,
    deepLinks,
    liveStore,
    queryClient,
    session,
    sessionLock,
    storedCopies,
    start,
  };
}
