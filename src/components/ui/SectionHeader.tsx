import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Text, TextSlot } from './Text';
import { TextLink } from './TextLink';

interface SectionHeaderProps {
  title: string;
  /** `small` is the gray label above a group of rows. */
  size?: 'large' | 'small';
  /** Text or an element, such as a count or a Badge. */
  trailing?: ReactNode;
  action?: { label: string; onPress: () => void };
}

/** The negative bottom margin moves the header closer to its section than the screen's gap would. */
export function SectionHeader({ title, size = 'large', trailing, action }: SectionHeaderProps): ReactElement {
  return (
    <View className="-mb-1.5 flex-row flex-wrap items-center justify-between gap-x-3 pt-0.5">
      <Text
        role="heading"
        variant={size === 'large' ? 'heading' : 'caption'}
        tone={size === 'large' ? 'default' : 'secondary'}
        weight="semibold"
        className="shrink"
      >
        {title}
      </Text>
      <TextSlot variant="caption" tone="secondary">
        {trailing}
      </TextSlot>
      {action && <TextLink {...action} className="-my-2.5" />}
    </View>
  );
}
