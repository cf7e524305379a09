import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui';
import { usePlatform } from '@/platform/PlatformContext';
import type { SlipScannerProps } from '@/platform/types';

interface SlipViewfinderProps extends Pick<SlipScannerProps, 'isTorchOn' | 'onScan' | 'onError'> {
  isPaused: boolean;
}

export function SlipViewfinder({ isPaused, ...scannerProps }: SlipViewfinderProps): ReactElement {
  const { t } = useTranslation();
  const { SlipScanner } = usePlatform().camera;
  const isFocused = useIsFocused();

  return (
    <View className="grow overflow-hidden rounded-summary bg-black">
      <SlipScanner {...scannerProps} isActive={isFocused && !isPaused} style={StyleSheet.absoluteFill} />
      <View className="pointer-events-none grow">
        <View className="grow basis-0 bg-black/60" />
        <View className="h-44 justify-center border-y-2 border-accent px-5">
          <View className="h-0.5 rounded-full bg-accent/70" />
        </View>
        <View className="grow basis-0 bg-black/60">
          <Text tone="onSummary" weight="medium" maxFontSizeMultiplier={1.3} className="px-6 py-4 text-center">
            {t('bills.scan.hint')}
          </Text>
        </View>
      </View>
    </View>
  );
}
