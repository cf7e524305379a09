import { AppState, type AppStateStatus } from 'react-native';
import { createStore, type StoreApi } from 'zustand';

import type { SecureStorage } from '@/platform/types';

import type { SessionState } from './session';

export const LOCK_TIMEOUT_MINUTES = 5;
const LOCK_TIMEOUT_MS = LOCK_TIMEOUT_MINUTES * 60_000;
/** Absent while the session is locked, so that neither a restart nor a clock change can unlock it. */
const LAST_ACTIVE_TIME_KEY = 'lastActiveTime';

/** `inactive` hides the content before the app leaves the screen: on return, the first frame precedes any event. */
export type LockStatus = 'unlocked' | 'inactive' | 'locked';

export interface SessionLock {
  store: StoreApi<{ status: LockStatus }>;
  load(): Promise<void>;
  /** Call after `load` and before the session starts. Returns the stop function. */
  start(): () => void;
  /** Call once the user has confirmed their identity. */
  unlock(): void;
  /** True once per lock. The system prompt changes the app state, so prompting on each activation would loop. */
  claimAutomaticPrompt(): boolean;
}

export function storeLastActiveTime(secureStorage: SecureStorage): Promise<void> {
  return secureStorage.setItem(LAST_ACTIVE_TIME_KEY, String(Date.now()));
}

/** A negative duration means that the clock was moved back. */
function isWithinTimeout(elapsedMs: number): boolean {
  return elapsedMs >= 0 && elapsedMs < LOCK_TIMEOUT_MS;
}

function reportStorageError(error: unknown): void {
  console.warn(`Could not access ${LAST_ACTIVE_TIME_KEY} in secure storage`, error);
}

export function createSessionLock(secureStorage: SecureStorage, sessionStore: StoreApi<SessionState>): SessionLock {
  const store = createStore<{ status: LockStatus }>(() => ({ status: 'locked' }));
  let isAppActive = true;
  let hasPrompted = false;
  // The wall clock can be changed, and the monotonic clock stops while an Android phone sleeps. Either one can lock.
  let lastActive = { wallTimeMs: 0, monotonicTimeMs: 0 };

  function recordActivity(): void {
    lastActive = { wallTimeMs: Date.now(), monotonicTimeMs: performance.now() };
    storeLastActiveTime(secureStorage).catch(reportStorageError);
    store.setState({ status: isAppActive ? 'unlocked' : 'inactive' });
  }

  function clearActivity(status: LockStatus): void {
    hasPrompted = false;
    secureStorage.removeItem(LAST_ACTIVE_TIME_KEY).catch(reportStorageError);
    store.setState({ status });
  }

  function hasTimedOut(): boolean {
    const elapsedTimesMs = [Date.now() - lastActive.wallTimeMs, performance.now() - lastActive.monotonicTimeMs];
    return !elapsedTimesMs.every(isWithinTimeout);
  }

  function handleAppStateChange(appState: AppStateStatus): void {
    isAppActive = appState === 'active';
    if (sessionStore.getState().status === 'signedOut') return;

    const { status } = store.getState();
    if (status === 'unlocked') recordActivity();
    else if (status === 'inactive' && hasTimedOut()) clearActivity('locked');
    else if (status === 'inactive' && isAppActive) recordActivity();
  }

  function handleSessionChange(session: SessionState, previousSession: SessionState): void {
    if (session.status === 'signedOut') clearActivity('unlocked');
    else if (previousSession.status === 'signedOut') recordActivity();
  }

  return {
    store,
    async load() {
      const storedTime = await secureStorage.getItem(LAST_ACTIVE_TIME_KEY).catch(reportStorageError);
      if (storedTime && isWithinTimeout(Date.now() - Number(storedTime))) recordActivity();
      else clearActivity('locked');
    },
    start() {
      const unsubscribeFromSession = sessionStore.subscribe(handleSessionChange);
      const appStateSubscription = AppState.addEventListener('change', handleAppStateChange);
      if (AppState.currentState === 'background') handleAppStateChange('background');

      return () => {
        appStateSubscription.remove();
        unsubscribeFromSession();
      };
    },
    unlock: recordActivity,
    claimAutomaticPrompt() {
      if (hasPrompted) return false;
      hasPrompted = true;
      return true;
    },
  };
}
