import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { IconCircle, Text, type IconName, type StatusTone } from './ui';

interface PageHeadingProps {
  icon: IconName;
  tone?: StatusTone;
  title: string;
  children: ReactNode;
}

export function PageHeading({ icon, tone, title, children }: PageHeadingProps): ReactElement {
  return (
    <View className="gap-3.5 pb-2.5">
      <IconCircle icon={icon} tone={tone} size="large" />
      <Text role="heading" variant="title">
        {title}
      </Text>
      {children}
    </View>
  );
}
