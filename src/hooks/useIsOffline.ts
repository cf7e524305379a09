import { useStore } from 'zustand';

import { selectIsOffline } from '@/services/core/connection';

import { useAppServices } from './useAppServices';

/** True without a network, and also when the network is up but the server is unreachable. */
export function useIsOffline(): boolean {
  return useStore(useAppServices().connection.store, selectIsOffline);
}
