import { FIREBASE_REGION } from '@vintem/domain';
import { initializeApp, type FirebaseOptions } from 'firebase/app';
import {
  getReactNativePersistence,
  initializeAuth,
  inMemoryPersistence,
  type Auth,
  type Persistence,
} from 'firebase/auth';
import { initializeFirestore, memoryEagerGarbageCollector, memoryLocalCache, type Firestore } from 'firebase/firestore';
import { getFunctions, type Functions } from 'firebase/functions';

import type { SecureStorage } from '@/platform/types';

export interface Backend {
  /** Holds code-verified sessions only, so a persisted user is always a verified one. */
  auth: Auth;
  firestore: Firestore;
  functions: Functions;
  /** Every password is checked here. This instance lives in memory and has no Firestore. */
  passwordAuth: Auth;
  /** Calls with the token of `passwordAuth`. */
  passwordFunctions: Functions;
}

export function createSecurePersistence(secureStorage: SecureStorage): Persistence {
  return getReactNativePersistence(secureStorage);
}

export function createBackend(options: FirebaseOptions, persistence: Persistence): Backend {
  const sessionApp = initializeApp(options);
  const passwordApp = initializeApp(options, 'password');

  return {
    auth: initializeAuth(sessionApp, { persistence }),
    // The default collector runs every few minutes, so an export would keep all its rows: 3.5 MB for each 1,000.
    firestore: initializeFirestore(sessionApp, {
      localCache: memoryLocalCache({ garbageCollector: memoryEagerGarbageCollector() }),
    }),
    functions: getFunctions(sessionApp, FIREBASE_REGION),
    passwordAuth: initializeAuth(passwordApp, { persistence: inMemoryPersistence }),
    passwordFunctions: getFunctions(passwordApp, FIREBASE_REGION),
  };
}
