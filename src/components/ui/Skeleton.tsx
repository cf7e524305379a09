import { clsx } from 'clsx';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';

import { RowGroup } from './RowGroup';

const PULSE_DURATION_MS = 800;

/** One placeholder block. `className` sets its size and radius, such as `h-44 rounded-summary`. */
export function Skeleton({ className }: { className: string }): ReactElement {
  return <View className={clsx('bg-border', className)} />;
}

/** Pulses the blocks inside it and announces them as one loading indicator. It has the same gap as a Screen. */
export function SkeletonGroup({ children }: { children: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const opacity = useSharedValue(1);

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.55, { duration: PULSE_DURATION_MS }), -1, true));
  }, [opacity]);

  const animatedStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  return (
    <Animated.View style={animatedStyle}>
      <View accessible role="progressbar" aria-label={t('common.loading')} className="gap-3.5">
        {children}
      </View>
    </Animated.View>
  );
}

interface ListSkeletonProps {
  rowCount?: number;
  hasHeader?: boolean;
}

export function ListSkeleton({ rowCount = 6, hasHeader = false }: ListSkeletonProps): ReactElement {
  return (
    <SkeletonGroup>
      {hasHeader && <Skeleton className="-mb-1 mt-1 h-3.5 w-32 rounded-full" />}
      <RowGroup>
        {Array.from({ length: rowCount }, (_, index) => (
          <View key={index} className="flex-row items-center gap-3 px-4 py-[11px]">
            <Skeleton className="h-10 w-10 rounded-full" />
            <View className="flex-1 gap-2">
              <Skeleton className="h-3.5 w-1/2 rounded-full" />
              <Skeleton className="h-3 w-3/4 rounded-full" />
            </View>
            <Skeleton className="h-3.5 w-16 rounded-full" />
          </View>
        ))}
      </RowGroup>
    </SkeletonGroup>
  );
}
