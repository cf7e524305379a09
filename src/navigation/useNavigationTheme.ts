import { DarkTheme, DefaultTheme, type Theme } from '@react-navigation/native';
import { use, useMemo } from 'react';

import { ColorSchemeContext, useThemeColors } from '@/hooks/useThemeColors';

export function useNavigationTheme(): Theme {
  const colors = useThemeColors();
  const baseTheme = use(ColorSchemeContext) === 'dark' ? DarkTheme : DefaultTheme;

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
