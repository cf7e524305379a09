import { createContext, use, useCallback, useMemo, useSyncExternalStore } from 'react';

import type { LiveResult } from '@/lib/queryResult';
import type { Listener } from '@/services/live/listeners';
import type { LiveTarget } from '@/services/live/liveStore';

import { useAccess } from './useAccess';
import { useAppServices } from './useAppServices';
import { useStableValue } from './useStableValue';

/** False in a tab that is mounted but not selected. Its reads show their stored copies and hold no listener. */
export const IsListeningContext = createContext(true);

interface LiveTargetResult<Data> extends LiveResult<Data> {
  loadMore(): void;
}

/** The base of `useLiveQuery` and `useLiveList`. `description` is plain data; `createListener` must be stable. */
export function useLiveTarget<Description, Data>(
  description: Description | null,
  createListener: (description: Description) => Listener<Data>,
): LiveTargetResult<Data> {
  const { liveStore, connection } = useAppServices();
  const { accessKey } = useAccess();
  const isListening = use(IsListeningContext);
  const stableDescription = useStableValue(description);

  const target = useMemo((): LiveTarget<Data> | null => {
    if (stableDescription === null) return null;
    const key = JSON.stringify([accessKey, stableDescription]);
    return { key, accessKey, listener: createListener(stableDescription) };
  }, [accessKey, createListener, stableDescription]);

  const subscribe = useCallback(
    (onChange: () => void) => (target !== null && isListening ? liveStore.subscribe(target, onChange) : () => {}),
    [isListening, liveStore, target],
  );
  const state = useSyncExternalStore(subscribe, () => liveStore.getState(target));

  const actions = useMemo(
    () => ({
      refetch() {
        connection.reconnect();
        if (target !== null) liveStore.retry(target.key);
      },
      loadMore() {
        if (target !== null) liveStore.loadMore(target.key);
      },
    }),
    [connection, liveStore, target],
  );

  return useMemo(
    () => ({
      data: state.data,
      error: state.error ?? null,
      isLive: state.syncStatus === 'live',
      isOutOfSync: state.syncStatus === 'outOfSync',
      updatedAt: state.updatedAt,
      ...actions,
    }),
    [actions, state],
  );
}
