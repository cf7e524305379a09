import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Amount } from './Amount';
import { Icon } from './Icon';
import { SlideIn } from './SlideIn';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

const STATUSES = {
  success: { icon: 'checkmark', ringClassName: 'bg-primary-soft', circleClassName: 'bg-primary' },
  progress: { icon: 'time-outline', ringClassName: 'bg-info-soft', circleClassName: 'bg-info' },
  failure: { icon: 'close', ringClassName: 'bg-negative-soft', circleClassName: 'bg-negative' },
} as const;

interface ResultHeroProps {
  status: keyof typeof STATUSES;
  title: string;
  /** Shown even in privacy mode. */
  cents?: number;
  message?: string;
}

export function ResultHero({ status, title, cents, message }: ResultHeroProps): ReactElement {
  const { icon, ringClassName, circleClassName } = STATUSES[status];
  useAnnouncement(title);

  return (
    <View className="items-center gap-2 pb-2">
      <SlideIn key={status} offsetY={12}>
        <View className={clsx('mb-2 rounded-full p-3', ringClassName)}>
          <View className={clsx('h-[88px] w-[88px] items-center justify-center rounded-full', circleClassName)}>
            <Icon name={icon} size={48} tone="onPrimary" />
          </View>
        </View>
      </SlideIn>
      <Text role="heading" variant={cents === undefined ? 'title' : 'heading'} className="text-center">
        {title}
      </Text>
      {cents !== undefined && <Amount cents={cents} size="display" isAlwaysVisible />}
      {message ? (
        <Text tone="secondary" className="max-w-full text-center">
          {message}
        </Text>
      ) : null}
    </View>
  );
}
