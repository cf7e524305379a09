import type { Database } from '@/services/live/database';

import { useAppServices } from './useAppServices';

/** For exports and the few client writes. Screens show data through `useLiveQuery` and `useLiveList`. */
export function useDatabase(): Database {
  return useAppServices().database;
}
