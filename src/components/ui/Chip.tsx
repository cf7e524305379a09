import { clsx } from 'clsx';
import type { ReactElement, ReactNode } from 'react';
import { Pressable, ScrollView, View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface ChipProps {
  label: string;
  onPress: () => void;
  isSelected?: boolean;
  icon?: IconName;
  /** Marks a chip that opens a sheet. */
  hasChevron?: boolean;
  accessibilityLabel?: string;
}

export function Chip({
  label,
  onPress,
  isSelected = false,
  icon,
  hasChevron = false,
  accessibilityLabel,
}: ChipProps): ReactElement {
  const tone = isSelected ? 'onPrimary' : 'default';
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel ?? label}
      // `aria-selected` is invalid on the button role in ARIA; the native state has no such restriction.
      accessibilityState={{ selected: isSelected }}
      onPress={() => onPress()}
      className="min-h-11 justify-center active:opacity-70"
    >
      <View
        className={clsx(
          'min-h-9 max-w-64 flex-row items-center gap-1.5 rounded-full border px-3.5 py-1',
          isSelected ? 'border-primary bg-primary' : 'border-border bg-surface',
        )}
      >
        {icon && <Icon name={icon} size={16} tone={tone} />}
        <Text variant="label" tone={tone} numberOfLines={1} className="shrink">
          {label}
        </Text>
        {hasChevron && <Icon name="chevron-down" size={14} tone={tone} />}
      </View>
    </Pressable>
  );
}

/** A row of chips that scrolls to the edges of the screen. */
export function ChipBar({ children }: { children: ReactNode }): ReactElement {
  return (
    <View className="-mx-5 -my-1">
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="gap-2 px-5"
      >
        {children}
      </ScrollView>
    </View>
  );
}
