import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

/** Fills its parent. While hidden, `children` stay mounted but cannot be seen, touched or read by a screen reader. */
export function Concealable({ isHidden, children }: { isHidden: boolean; children: ReactNode }): ReactElement {
  return (
    <View
      aria-hidden={isHidden}
      collapsable={false}
      style={{ flex: 1, opacity: isHidden ? 0 : 1, pointerEvents: isHidden ? 'none' : 'auto' }}
    >
      {children}
    </View>
  );
}
