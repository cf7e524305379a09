import { hide, preventAutoHideAsync } from 'expo-splash-screen';

import type { SplashScreen } from '@/platform/types';

export function createSplashScreen(): SplashScreen {
  void preventAutoHideAsync();
  return { hide };
}
