import { useStore } from 'zustand';

import { useAppServices } from '@/hooks/useAppServices';
import type { LockStatus } from '@/services/core/sessionLock';

export function useLockStatus(): LockStatus {
  return useStore(useAppServices().sessionLock.store, (state) => state.status);
}
