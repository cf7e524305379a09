import { useEffect, useId, type ReactElement } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { hideToast, registerToastHost, useToastStore } from '@/store/toast';

import { Icon } from './Icon';
import { useHasOverlay } from './OverlayHost';
import { SlideIn } from './SlideIn';
import { Text } from './Text';

const DURATIONS_MS = { success: 3000, error: 6000 };
/** Leaves the screen's title and back button visible. */
const HEADER_CLEARANCE = 58;

/** Mount it once, after the navigator. Each Sheet has its own, because a modal covers the rest of the app. */
export function ToastHost(): ReactElement | null {
  const hostId = useId();
  const insets = useSafeAreaInsets();
  const toast = useToastStore((state) => (state.hostIds.at(-1) === hostId ? state.toast : null));
  const hasOverlay = useHasOverlay();

  useEffect(() => registerToastHost(hostId), [hostId]);

  useEffect(() => {
    if (!toast || hasOverlay) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(hideToast, DURATIONS_MS[toast.tone]);
    return () => clearTimeout(timer);
  }, [hasOverlay, toast]);

  if (!toast || hasOverlay) return null;
  return (
    <View className="pointer-events-none absolute left-5 right-5" style={{ top: insets.top + HEADER_CLEARANCE }}>
      <SlideIn key={toast.message} offsetY={-16}>
        <View
          accessible
          role="status"
          className="min-h-12 flex-row items-center gap-2.5 rounded-button bg-foreground px-4 py-3"
        >
          <Icon name={toast.tone === 'success' ? 'checkmark-circle' : 'alert-circle'} tone="inverse" />
          <Text variant="label" tone="inverse" className="flex-1">
            {toast.message}
          </Text>
        </View>
      </SlideIn>
    </View>
  );
}
