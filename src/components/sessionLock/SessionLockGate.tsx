import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { BackHandler, Keyboard, Platform } from 'react-native';

import { OverlayHost } from '@/components/ui';

import { useLockStatus } from './useLockStatus';

/** Hides `children` while the session is locked. After a locked start, they mount at the first unlock. */
export function SessionLockGate({ children }: { children: ReactNode }): ReactElement {
  const isLocked = useLockStatus() === 'locked';
  const [hasBeenUnlocked, setHasBeenUnlocked] = useState(!isLocked);
  if (!isLocked && !hasBeenUnlocked) setHasBeenUnlocked(true);

  useEffect(() => {
    if (isLocked) Keyboard.dismiss();
  }, [isLocked]);

  useEffect(() => {
    if (!isLocked || Platform.OS !== 'android') return;
    // The back button would otherwise navigate behind the lock.
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      BackHandler.exitApp();
      return true;
    });
    return () => subscription.remove();
  }, [isLocked]);

  return <OverlayHost>{hasBeenUnlocked && children}</OverlayHost>;
}
