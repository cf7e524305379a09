import { clsx } from 'clsx';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from './Card';
import { useIsCompactWidth, useIsLargeText } from './layout';
import { Text, TextSlot } from './Text';

const LONG_WORD = /\S{19}/;

export function DetailCard({ children }: { children: ReactNode }): ReactElement {
  return <Card className="gap-2.5">{children}</Card>;
}

interface DetailRowProps {
  label: string;
  /** Text, or an element such as an Amount or a Badge. */
  value: ReactNode;
  /** `total` emphasizes the label; `stacked` puts a long value, such as an ID, below it. */
  variant?: 'default' | 'total' | 'stacked';
}

export function DetailRow({ label, value, variant = 'default' }: DetailRowProps): ReactElement {
  const isLargeText = useIsLargeText();
  // Beside its label on the smallest phones, a PIX key or an address would break mid-word.
  const isCramped = useIsCompactWidth() && typeof value === 'string' && LONG_WORD.test(value);

  if (variant === 'stacked' || isLargeText || isCramped) {
    return (
      <View className="items-start gap-0.5">
        <Text variant="caption" tone="secondary">
          {label}
        </Text>
        <TextSlot selectable className="max-w-full">
          {value}
        </TextSlot>
      </View>
    );
  }

  const isTotal = variant === 'total';
  return (
    <View className={clsx('flex-row gap-4', typeof value === 'string' ? 'items-start' : 'items-center')}>
      <Text tone={isTotal ? 'default' : 'secondary'} weight={isTotal ? 'semibold' : 'regular'} className="max-w-[55%]">
        {label}
      </Text>
      <View className="flex-1 items-end">
        <TextSlot weight="medium" className="max-w-full text-right">
          {value}
        </TextSlot>
      </View>
    </View>
  );
}
