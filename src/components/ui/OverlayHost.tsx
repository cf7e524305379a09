import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { createContext, use, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { Concealable } from './Concealable';

/** An element that replaces everything on screen, such as the session lock. */
export const OverlayContext = createContext<ReactElement | null>(null);

export function useHasOverlay(): boolean {
  return use(OverlayContext) !== null;
}

/** Shows the overlay in place of `children`. A Sheet has its own host, because a modal is a window above the app. */
export function OverlayHost({ children }: { children: ReactNode }): ReactElement {
  const overlay = use(OverlayContext);
  const isHidden = overlay !== null;

  return (
    <View className="flex-1">
      <Concealable isHidden={isHidden}>{children}</Concealable>
      {isHidden && (
        <View className="absolute inset-0">
          <OverlayContext value={null}>
            <BottomTabBarHeightContext value={undefined}>{overlay}</BottomTabBarHeightContext>
          </OverlayContext>
        </View>
      )}
    </View>
  );
}
