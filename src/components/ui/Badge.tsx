import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { STATUS_TONES, type StatusTone } from './tones';

interface BadgeProps {
  label: string;
  tone?: StatusTone;
  icon?: IconName;
  /** Layout only, such as `self-center`. */
  className?: string;
}

export function Badge({ label, tone = 'neutral', icon, className }: BadgeProps): ReactElement {
  const { className: toneClassName, textTone } = STATUS_TONES[tone];
  return (
    <View
      className={clsx('max-w-full flex-row items-center gap-1 rounded-full px-2.5 py-[3px]', toneClassName, className)}
    >
      {icon && <Icon name={icon} size={14} tone={textTone} />}
      <Text
        variant="small"
        weight="semibold"
        tone={textTone}
        className="shrink"
        style={{ fontVariant: ['tabular-nums'] }}
      >
        {label}
      </Text>
    </View>
  );
}
