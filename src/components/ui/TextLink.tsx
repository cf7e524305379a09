import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { Pressable } from 'react-native';

import { Text } from './Text';

interface TextLinkProps {
  label: string;
  onPress: () => void;
  tone?: 'primary' | 'negative';
  isDisabled?: boolean;
  /** Layout only, such as `self-end`. */
  className?: string;
}

export function TextLink({
  label,
  onPress,
  tone = 'primary',
  isDisabled = false,
  className,
}: TextLinkProps): ReactElement {
  return (
    <Pressable
      role="button"
      disabled={isDisabled}
      onPress={() => onPress()}
      className={clsx('min-h-11 min-w-11 items-center justify-center active:opacity-60', className)}
    >
      <Text variant="label" weight="semibold" tone={isDisabled ? 'secondary' : tone}>
        {label}
      </Text>
    </Pressable>
  );
}
