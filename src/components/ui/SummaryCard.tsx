import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useThemeColors } from '@/hooks/useThemeColors';

import { Text } from './Text';

interface SummaryCardProps {
  title: string;
  /** Shown in a pill with a green dot, such as "Ao vivo". */
  liveLabel?: string;
  /** Uses the text tones `onSummary` and `summaryCaption`. */
  children: ReactNode;
  /** Shown below a divider, usually a StatRow with `isOnSummary`. */
  footer?: ReactNode;
}

export function SummaryCard({ title, liveLabel, children, footer }: SummaryCardProps): ReactElement {
  const colors = useThemeColors();
  return (
    <View className="overflow-hidden rounded-summary bg-summary-start px-5 py-[18px]">
      <LinearGradient
        colors={[colors['summary-start'], colors['summary-end']]}
        start={{ x: 0, y: 0 }}
        end={{ x: 1, y: 1 }}
        style={StyleSheet.absoluteFill}
      />
      <View className="mb-1.5 min-h-[22px] flex-row flex-wrap items-center justify-between gap-x-3">
        <Text variant="label" weight="regular" tone="summaryCaption">
          {title}
        </Text>
        {liveLabel ? (
          <View className="flex-row items-center gap-1.5 rounded-full bg-white/15 px-2.5 py-[3px]">
            <View className="h-[7px] w-[7px] rounded-full bg-live" />
            <Text variant="small" weight="semibold" tone="onSummary">
              {liveLabel}
            </Text>
          </View>
        ) : null}
      </View>
      {children}
      {footer ? <View className="mt-4 border-t border-white/15 pt-3.5">{footer}</View> : null}
    </View>
  );
}
