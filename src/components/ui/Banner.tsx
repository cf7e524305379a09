import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { STATUS_TONES, type StatusTone } from './tones';
import { useAnnouncement } from './useAnnouncement';

const DEFAULT_ICONS: Record<StatusTone, IconName> = {
  primary: 'information-circle-outline',
  info: 'information-circle-outline',
  neutral: 'information-circle-outline',
  positive: 'checkmark-circle-outline',
  warning: 'alert-circle-outline',
  negative: 'alert-circle-outline',
};

interface BannerProps {
  message: string;
  title?: string;
  /** A `negative` banner has the alert role, and is announced. */
  tone?: StatusTone;
  icon?: IconName;
  /** Makes the banner a button with a chevron. */
  onPress?: () => void;
}

export function Banner({ message, title, tone = 'neutral', icon, onPress }: BannerProps): ReactElement {
  const { className: toneClassName, textTone } = STATUS_TONES[tone];
  const className = clsx('min-h-11 flex-row items-center gap-2.5 rounded-input px-3.5 py-3', toneClassName);
  const label = title ? `${title}, ${message}` : message;
  const isAlert = tone === 'negative' && !onPress;
  useAnnouncement(isAlert ? label : null);

  const content = (
    <>
      <Icon name={icon ?? DEFAULT_ICONS[tone]} tone={textTone} />
      <View className="flex-1">
        {title ? (
          <Text variant="label" weight="bold" tone={textTone}>
            {title}
          </Text>
        ) : null}
        <Text variant="label" tone={textTone}>
          {message}
        </Text>
      </View>
    </>
  );

  if (onPress) {
    return (
      <Pressable
        role="button"
        aria-label={label}
        onPress={() => onPress()}
        className={clsx(className, 'active:opacity-70')}
      >
        {content}
        <Icon name="chevron-forward" size={16} tone={textTone} />
      </Pressable>
    );
  }
  return (
    <View
      accessible
      role={isAlert ? 'alert' : undefined}
      aria-live={isAlert ? undefined : 'polite'}
      className={className}
    >
      {content}
    </View>
  );
}
