import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui';

import { getInitials } from '../getInitials';

export function MemberAvatar({ name, isLarge = false }: { name: string; isLarge?: boolean }): ReactElement {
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
