import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Card } from './Card';
import { Icon } from './Icon';
import { Text } from './Text';

interface CopyFieldProps {
  label: string;
  value: string;
  onCopy: (value: string) => void;
  /** Shows the whole value, for a slip line or an API key, instead of one truncated line. */
  isMultiline?: boolean;
}

export function CopyField({ label, value, onCopy, isMultiline = false }: CopyFieldProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Card isPadded={false}>
      <Pressable
        role="button"
        aria-label={t('common.field.copy', { label })}
        onPress={() => onCopy(value)}
        className="flex-row items-center gap-4 px-4 py-3.5 active:opacity-60"
      >
        <View className="flex-1">
          <Text variant="caption" tone="secondary">
            {label}
          </Text>
          <Text numberOfLines={isMultiline ? undefined : 1}>{value}</Text>
        </View>
        <Icon name="copy-outline" size={22} tone="primary" />
      </Pressable>
    </Card>
  );
}
