import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from './Button';
import type { IconName } from './Icon';
import { IconCircle } from './IconCircle';
import { Text } from './Text';
import type { StatusTone } from './tones';

interface EmptyStateProps {
  icon: IconName;
  tone?: StatusTone;
  title: string;
  message?: string;
  action?: { label: string; onPress: () => void; isDisabled?: boolean };
}

export function EmptyState({ icon, tone, title, message, action }: EmptyStateProps): ReactElement {
  return (
    <View className="grow items-center justify-center gap-4 px-4 pb-16 pt-10">
      <IconCircle icon={icon} tone={tone} size="hero" />
      <View className="max-w-full gap-1.5">
        <Text variant="heading" className="text-center">
          {title}
        </Text>
        {message ? (
          <Text tone="secondary" className="text-center">
            {message}
          </Text>
        ) : null}
      </View>
      {action && <Button {...action} variant="secondary" className="mt-1 min-w-[200px] max-w-full" />}
    </View>
  );
}
