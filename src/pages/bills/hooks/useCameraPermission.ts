import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { usePlatform } from '@/platform/PlatformContext';
import type { CameraPermission } from '@/platform/types';

/** Asks on mount, and checks again on return from the phone's settings. Null until the user has answered. */
export function useCameraPermission(): CameraPermission | null {
  const { camera } = usePlatform();
  const [permission, setPermission] = useState<CameraPermission | null>(null);

  useEffect(() => {
    void camera.requestPermission().then(setPermission);
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') void camera.getPermission().then(setPermission);
    });
    return () => subscription.remove();
  }, [camera]);

  return permission;
}
