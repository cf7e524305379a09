import type { ReactElement } from 'react';
import { Pressable } from 'react-native';

import type { IconName } from './Icon';
import { IconCircle } from './IconCircle';
import { Text } from './Text';

interface ShortcutProps {
  icon: IconName;
  label: string;
  onPress: () => void;
}

/** Shortcuts in a `flex-row` view share its width equally. */
export function Shortcut({ icon, label, onPress }: ShortcutProps): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={() => onPress()}
      className="flex-1 items-center gap-1.5 active:opacity-60"
    >
      <IconCircle icon={icon} size="large" />
      <Text variant="caption" weight="medium" maxFontSizeMultiplier={1.2} className="text-center">
        {label}
      </Text>
    </Pressable>
  );
}
