import { DarkTheme, DefaultTheme, type Theme } from '@react-navigation/native';
import { useMemo } from 'react';
import { useColorScheme } from 'react-native';

import { useThemeColors } from '@/hooks/useThemeColors';

export function useNavigationTheme(): Theme {
  const colors = useThemeColors();
  const baseTheme = useColorScheme() === 'dark' ? DarkTheme : DefaultTheme;

  return useMemo(
    () => ({
      ...baseTheme,
      colors: {
        primary: colors.primary,
        background: colors.background,
        card: colors.surface,
        text: colors.foreground,
        border: colors.border,
        notification: colors.negative,
      },
    }),
    [baseTheme, colors],
  );
}
