import { useEffect, type ReactElement, type ReactNode } from 'react';
import type { ViewStyle } from 'react-native';
import Animated, { Easing, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

const DURATION_MS = 220;
const INITIAL_OPACITY = 0.4;

interface SlideInProps {
  /** The vertical offset at the start: positive enters from below. */
  offsetY: number;
  style?: ViewStyle;
  children: ReactNode;
}

/** Fades and slides its children in on mount. Reanimated skips the animation under reduced motion. */
export function SlideIn({ offsetY, style, children }: SlideInProps): ReactElement {
  const progress = useSharedValue(0);

  useEffect(() => {
    progress.set(withTiming(1, { duration: DURATION_MS, easing: Easing.out(Easing.cubic) }));
  }, [progress]);

  const animatedStyle = useAnimatedStyle(() => ({
    opacity: INITIAL_OPACITY + (1 - INITIAL_OPACITY) * progress.get(),
    transform: [{ translateY: (1 - progress.get()) * offsetY }],
  }));

  return <Animated.View style={[style, animatedStyle]}>{children}</Animated.View>;
}
