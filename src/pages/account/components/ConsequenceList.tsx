import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card, Icon, SectionHeader, Text, type IconName } from '@/components/ui';

export function ConsequenceList({ items }: { items: { icon: IconName; text: string }[] }): ReactElement {
  const { t } = useTranslation();

  return (
    <>
      <SectionHeader size="small" title={t('account.consequences')} />
      <Card className="gap-3.5">
        {items.map(({ icon, text }) => (
          <View key={text} className="flex-row gap-3">
            <Icon name={icon} tone="secondary" />
            <Text className="flex-1">{text}</Text>
          </View>
        ))}
      </Card>
    </>
  );
}
