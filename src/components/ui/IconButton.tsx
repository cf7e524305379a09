import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { Icon, type IconName } from './Icon';
import type { TextTone } from './tones';

interface IconButtonProps {
  icon: IconName;
  /** Read by screen readers. It must also state what the dot means. */
  label: string;
  onPress: () => void;
  variant?: 'round' | 'plain';
  tone?: TextTone;
  iconSize?: number;
  hasDot?: boolean;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'round',
  tone,
  iconSize = 20,
  hasDot = false,
  isDisabled = false,
}: IconButtonProps): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      className={clsx(
        'h-11 w-11 items-center justify-center rounded-full active:opacity-60',
        variant === 'round' && 'border border-border bg-surface',
        isDisabled && 'opacity-40',
      )}
    >
      <Icon name={icon} size={iconSize} tone={tone} />
      {hasDot && <View className="absolute right-2 top-2 h-3 w-3 rounded-full border-2 border-surface bg-negative" />}
    </Pressable>
  );
}
