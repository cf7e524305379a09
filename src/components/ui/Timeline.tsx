import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { IconCircle } from './IconCircle';
import { Text } from './Text';

const MARKERS = {
  done: { icon: 'checkmark', tone: 'positive' },
  current: { icon: 'time-outline', tone: 'warning' },
  upcoming: { icon: 'ellipse-outline', tone: 'neutral' },
  failed: { icon: 'close', tone: 'negative' },
} as const;

export interface TimelineStep {
  title: string;
  /** States the step's outcome or time in words; screen readers skip the marker. */
  subtitle?: string;
  status: keyof typeof MARKERS;
}

export function Timeline({ steps }: { steps: TimelineStep[] }): ReactElement {
  return (
    <View>
      {steps.map(({ title, subtitle, status }, index) => {
        const isLast = index === steps.length - 1;
        return (
          <View key={index} accessible className="flex-row gap-3">
            <View className="items-center">
              <IconCircle {...MARKERS[status]} size="small" />
              {!isLast && <View className="my-1 w-0.5 grow rounded-full bg-border" />}
            </View>
            <View className={clsx('flex-1 gap-0.5 pt-1', !isLast && 'pb-5')}>
              <Text weight="medium" tone={status === 'upcoming' ? 'secondary' : 'default'}>
                {title}
              </Text>
              {subtitle ? (
                <Text variant="caption" tone="secondary">
                  {subtitle}
                </Text>
              ) : null}
            </View>
          </View>
        );
      })}
    </View>
  );
}
