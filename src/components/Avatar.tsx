import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { getInitials } from '@/lib/getInitials';

import { Text } from './ui';

export function Avatar({ name, isLarge = false }: { name: string; isLarge?: boolean }): ReactElement {
  return (
    <View
      aria-hidden
      className={clsx('items-center justify-center rounded-full bg-primary-soft', isLarge ? 'h-14 w-14' : 'h-10 w-10')}
    >
      <Text variant={isLarge ? 'heading' : 'label'} weight="semibold" tone="primary" maxFontSizeMultiplier={1}>
        {getInitials(name)}
      </Text>
    </View>
  );
}
