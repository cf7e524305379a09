import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Amount } from './Amount';
import { useIsLargeText } from './layout';
import { Text } from './Text';
import type { TextTone } from './tones';

export type Stat = { label: string; tone?: TextTone } & ({ cents: number } | { value: string });

interface StatRowProps {
  stats: Stat[];
  isOnSummary?: boolean;
}

/** Up to three figures side by side, inside a Card or a SummaryCard. */
export function StatRow({ stats, isOnSummary = false }: StatRowProps): ReactElement {
  const isLargeText = useIsLargeText();

  return (
    <View className={clsx('gap-3', !isLargeText && 'flex-row justify-between')}>
      {stats.map((stat, index) => {
        const tone = stat.tone ?? (isOnSummary ? 'onSummary' : 'default');
        const isRightAligned = !isLargeText && index > 0 && index === stats.length - 1;
        return (
          <View
            key={stat.label}
            accessible
            className={clsx('cents' in stat && 'shrink', isRightAligned ? 'items-end' : 'items-start')}
          >
            <Text variant="caption" tone={isOnSummary ? 'summaryCaption' : 'secondary'} numberOfLines={1}>
              {stat.label}
            </Text>
            {'cents' in stat ? (
              <Amount cents={stat.cents} tone={tone} />
            ) : (
              <Text weight="semibold" tone={tone}>
                {stat.value}
              </Text>
            )}
          </View>
        );
      })}
    </View>
  );
}
