import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon, Text } from '@/components/ui';
import { FrameGuide } from './FrameGuide';

const TIPS = [
  { key: 'sleeve', icon: 'id-card-outline' },
  { key: 'light', icon: 'sunny-outline' },
  { key: 'file', icon: 'document-attach-outline' },
] as const;

export function DocumentTips(): ReactElement {
  const { t } = useTranslation();

  return (
    <>
      <View className="items-center rounded-summary bg-primary-soft py-5">
        <FrameGuide className="w-[192px]">
          <View className="flex-1 flex-row items-center gap-3 rounded-input bg-surface px-3.5">
            <View className="h-14 w-11 items-center justify-center rounded-[8px] bg-primary-soft">
              <Icon name="person" size={28} tone="primary" />
            </View>
            <View className="flex-1 gap-2">
              <View className="h-2 rounded-full bg-chart" />
              <View className="h-2 w-4/5 rounded-full bg-border" />
              <View className="h-2 w-3/5 rounded-full bg-border" />
            </View>
          </View>
        </FrameGuide>
      </View>
      <View className="gap-2.5">
        {TIPS.map(({ key, icon }) => (
          <View key={key} className="flex-row gap-3">
            <Icon name={icon} tone="primary" />
            <Text className="flex-1">{t(`onboarding.document.tips.${key}`)}</Text>
          </View>
        ))}
      </View>
    </>
  );
}
