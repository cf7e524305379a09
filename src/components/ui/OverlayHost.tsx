import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { createContext, use, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

/** An element that replaces everything on screen, such as the session lock. */
export const OverlayContext = createContext<ReactElement | null>(null);

export function useHasOverlay(): boolean {
  return use(OverlayContext) !== null;
}

/**
 * Shows the overlay over `children`, which stay mounted but cannot be seen, touched or read by a screen reader.
 * Each Sheet has its own host, because a modal is a window above the rest of the app.
 */
export function OverlayHost({ children }: { children: ReactNode }): ReactElement {
  const overlay = use(OverlayContext);
  const isHidden = overlay !== null;

  return (
    <View className="flex-1">
      <View
        aria-hidden={isHidden}
        collapsable={false}
        style={{ flex: 1, opacity: isHidden ? 0 : 1, pointerEvents: isHidden ? 'none' : 'auto' }}
      >
        {children}
      </View>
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
