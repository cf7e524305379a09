import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { IconCircle, Text, type IconName } from '@/components/ui';

interface AuthHeadingProps {
  icon: IconName;
  title: string;
  children: ReactNode;
}

export function AuthHeading({ icon, title, children }: AuthHeadingProps): ReactElement {
  return (
    <View className="gap-3.5 pb-2.5">
      <IconCircle icon={icon} size="large" />
      <Text role="heading" variant="title">
        {title}
      </Text>
      {children}
    </View>
  );
}
