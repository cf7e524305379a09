import { useNavigation } from '@react-navigation/native';

import type { AppNavigation } from '@/navigation/types';

/** Typed for every stack route. Open a tab with `navigation.popTo('Tabs', { screen: 'Home' })`. */
export function useAppNavigation(): AppNavigation {
  return useNavigation<AppNavigation>();
}
