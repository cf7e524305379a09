import { useColorScheme } from 'nativewind';
import type { ReactElement, ReactNode } from 'react';

import { ColorSchemeContext } from '@/hooks/useThemeColors';

/**
 * Takes the scheme from NativeWind, so that color values and classes switch in the same render. NativeWind's hook never
 * unsubscribes, so it is called once, here.
 */
export function ThemeProvider({ children }: { children: ReactNode }): ReactElement {
  const { colorScheme = 'light' } = useColorScheme();
  return <ColorSchemeContext value={colorScheme}>{children}</ColorSchemeContext>;
}
