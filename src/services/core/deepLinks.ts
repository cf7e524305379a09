import { Linking } from 'react-native';

import type { SessionLock } from './sessionLock';

/** Holds the latest link back until the session is unlocked. */
export interface DeepLinks {
  /** Returns the stop function. */
  start(): () => void;
  /** A link that arrived before the navigator mounted, or else the one that launched the app. */
  getInitialUrl(): Promise<string | null>;
  /** Returns the unsubscribe function. */
  subscribe(listener: (url: string) => void): () => void;
}

export function createDeepLinks(sessionLock: SessionLock): DeepLinks {
  const listeners = new Set<(url: string) => void>();
  let pendingUrl: string | null = null;

  function takePendingUrl(): string | null {
    const url = pendingUrl;
    pendingUrl = null;
    return url;
  }

  function deliverPendingUrl(): void {
    if (listeners.size === 0 || sessionLock.store.getState().status !== 'unlocked') return;
    const url = takePendingUrl();
    if (url !== null) listeners.forEach((listener) => listener(url));
  }

  return {
    start() {
      const unsubscribeFromLock = sessionLock.store.subscribe(deliverPendingUrl);
      const linkSubscription = Linking.addEventListener('url', ({ url }) => {
        pendingUrl = url;
        deliverPendingUrl();
      });

      return () => {
        linkSubscription.remove();
        unsubscribeFromLock();
      };
    },
    getInitialUrl: async () => takePendingUrl() ?? (await Linking.getInitialURL()) ?? null,
    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}
