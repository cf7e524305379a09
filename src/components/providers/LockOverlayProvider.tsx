import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { LockScreen } from '@/components/sessionLock/LockScreen';
import { useLockStatus } from '@/components/sessionLock/useLockStatus';
import { Logo, OverlayContext } from '@/components/ui';
import type { LockStatus } from '@/services/core/sessionLock';

const OVERLAY_BY_STATUS: Record<LockStatus, ReactElement | null> = {
  unlocked: null,
  inactive: <InactiveScreen />,
  locked: <LockScreen />,
};

export function LockOverlayProvider({ children }: { children: ReactNode }): ReactElement {
  return <OverlayContext value={OVERLAY_BY_STATUS[useLockStatus()]}>{children}</OverlayContext>;
}

/** What the app switcher shows. */
function InactiveScreen(): ReactElement {
  return (
    <View className="flex-1 items-center justify-center bg-surface">
      <Logo size={72} />
    </View>
  );
}
