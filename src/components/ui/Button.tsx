import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { ActivityIndicator, Pressable } from 'react-native';

import { useThemeColors } from '@/hooks/useThemeColors';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { TEXT_TONES } from './tones';

const VARIANTS = {
  primary: { className: 'bg-primary', tone: 'onPrimary' },
  secondary: { className: 'bg-primary-soft', tone: 'primary' },
  ghost: { className: 'bg-transparent', tone: 'primary' },
  destructive: { className: 'bg-negative-soft', tone: 'negative' },
  pill: { className: 'border border-border bg-surface', tone: 'primary' },
} as const;

interface ButtonProps {
  label: string;
  onPress: () => void;
  /** `pill` is the compact form for a header or a card. */
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  /** Shows a spinner and ignores presses. */
  isLoading?: boolean;
  isDisabled?: boolean;
  /** Layout only, such as `flex-1` or `self-center`. */
  className?: string;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isLoading = false,
  isDisabled = false,
  className,
}: ButtonProps): ReactElement {
  const colors = useThemeColors();
  const tone = isDisabled ? 'secondary' : VARIANTS[variant].tone;
  const isCompact = variant === 'pill' || variant === 'ghost';

  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      className={clsx(
        'flex-row items-center justify-center gap-2 py-2 active:opacity-70',
        variant === 'pill' ? 'rounded-full px-3.5' : 'rounded-button px-3',
        isCompact ? 'min-h-11' : 'min-h-[54px]',
        isDisabled && !isCompact ? 'bg-border' : VARIANTS[variant].className,
        className,
      )}
    >
      {isLoading && <ActivityIndicator aria-hidden color={colors[TEXT_TONES[tone].color]} />}
      {!isLoading && icon && <Icon name={icon} size={isCompact ? 18 : 20} tone={tone} />}
      <Text variant={isCompact ? 'label' : 'button'} weight="semibold" tone={tone} className="shrink text-center">
        {label}
      </Text>
    </Pressable>
  );
}
