import { createContext, use } from 'react';

import colors from '@/constants/colors.json';

export type ThemeColors = typeof colors.light & typeof colors.fixed;
export type ColorName = keyof ThemeColors;

const LIGHT_COLORS: ThemeColors = { ...colors.light, ...colors.fixed };
const DARK_COLORS: ThemeColors = { ...colors.dark, ...colors.fixed };

export const ColorSchemeContext = createContext<'light' | 'dark'>('light');

/** Returns token values for props that take no className: icons, SVG, gradients and the navigation theme. */
export function useThemeColors(): ThemeColors {
  return use(ColorSchemeContext) === 'dark' ? DARK_COLORS : LIGHT_COLORS;
}
