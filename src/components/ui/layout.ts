import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { createContext, useContext } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

export const SCREEN_PADDING = 20;

const RAISED_TAB_CLEARANCE = 28;
const LARGE_TEXT_FONT_SCALE = 1.3;
const MIN_REGULAR_WIDTH = 360;

export type BackgroundName = 'background' | 'surface';

export const BACKGROUND_CLASS_NAMES = { background: 'bg-background', surface: 'bg-surface' };

/** The color behind the current subtree. Screen, Sheet and Card provide it. */
export const BackgroundContext = createContext<BackgroundName>('background');

/** Returns the fill that sets a card or a field apart from the color behind it. */
export function useContrastingBackground(): BackgroundName {
  return useContext(BackgroundContext) === 'background' ? 'surface' : 'background';
}

/** Returns the height that the raised tab button or, outside the tabs, the home indicator covers. */
export function useBottomInset(): number {
  const isInTabNavigator = useContext(BottomTabBarHeightContext) !== undefined;
  const insets = useSafeAreaInsets();
  return isInTabNavigator ? RAISED_TAB_CLEARANCE : insets.bottom;
}

/** True when side-by-side content should stack because of the phone's text size. */
export function useIsLargeText(): boolean {
  return useWindowDimensions().fontScale > LARGE_TEXT_FONT_SCALE;
}

/** True on the smallest phones, where a crowded row should drop its decoration. */
export function useIsCompactWidth(): boolean {
  return useWindowDimensions().width < MIN_REGULAR_WIDTH;
}
