import { clsx } from 'clsx';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from './Icon';
import { BACKGROUND_CLASS_NAMES, useContrastingBackground } from './layout';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

interface FieldProps {
  label?: string;
  hint?: string;
  /** Translated text. It replaces the hint. */
  error?: string | null;
  children: ReactNode;
}

/** Adds a label above, and a hint or an error below, any input. */
export function Field({ label, hint, error, children }: FieldProps): ReactElement {
  useAnnouncement(error);

  return (
    <View className="gap-1.5">
      {label ? <Text variant="label">{label}</Text> : null}
      {children}
      {error ? (
        <View accessible role="alert" className="flex-row gap-1.5">
          <View className="pt-0.5">
            <Icon name="alert-circle" size={16} tone="negative" />
          </View>
          <Text variant="label" weight="regular" tone="negative" className="flex-1">
            {error}
          </Text>
        </View>
      ) : null}
      {!error && hint ? (
        <Text variant="caption" tone="secondary">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

interface FieldBoxProps {
  isFocused?: boolean;
  hasError?: boolean;
  className?: string;
  children: ReactNode;
}

/** The outline of an input. Padding makes up for the thinner border, so the content does not move on focus. */
export function FieldBox({ isFocused = false, hasError = false, className, children }: FieldBoxProps): ReactElement {
  const background = useContrastingBackground();
  const highlightClassName = hasError ? 'border-2 border-negative' : 'border-2 border-primary';
  return (
    <View
      className={clsx(
        'flex-row items-center rounded-input',
        BACKGROUND_CLASS_NAMES[background],
        isFocused || hasError ? highlightClassName : 'border border-border p-px',
        className,
      )}
    >
      {children}
    </View>
  );
}
