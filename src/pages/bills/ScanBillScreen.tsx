import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Banner, Button, EmptyState, IconButton, Screen } from '@/components/ui';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { usePlatform } from '@/platform/PlatformContext';

import { SlipViewfinder } from './components/SlipViewfinder';
import { useCameraPermission } from './hooks/useCameraPermission';
import { useSlipScan } from './hooks/useSlipScan';

export function ScanBillScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { camera } = usePlatform();
  const permission = useCameraPermission();
  const scan = useSlipScan();
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [hasCameraFailed, setHasCameraFailed] = useState(false);
  const hasCamera = permission === 'granted' && !hasCameraFailed;

  return (
    <Screen
      title={t('bills.scan.title')}
      headerActions={
        hasCamera && (
          <IconButton
            icon={isTorchOn ? 'flashlight' : 'flashlight-outline'}
            tone={isTorchOn ? 'warning' : 'default'}
            label={t(isTorchOn ? 'bills.scan.torchOff' : 'bills.scan.torchOn')}
            onPress={() => setIsTorchOn(!isTorchOn)}
          />
        )
      }
      footer={
        <>
          {scan.hasImageFailed && <Banner tone="negative" message={t('bills.scan.imageFailed')} />}
          <Button icon="keypad-outline" label={t('bills.scan.type')} onPress={() => navigation.popTo('PayBill')} />
          <Button
            variant="secondary"
            icon="image-outline"
            label={t('bills.scan.pickImage')}
            isLoading={scan.isReadingImage}
            onPress={scan.pickImage}
          />
        </>
      }
    >
      {permission === null && <View className="grow rounded-summary bg-muted" />}
      {hasCamera && (
        <SlipViewfinder
          isPaused={scan.isReadingImage}
          isTorchOn={isTorchOn}
          onScan={scan.submitText}
          onError={() => setHasCameraFailed(true)}
        />
      )}
      {permission !== null && permission !== 'granted' && (
        <EmptyState
          icon="camera-outline"
          tone="neutral"
          title={t('bills.scan.deniedTitle')}
          message={t('bills.scan.deniedMessage')}
          action={{ label: t('bills.scan.openSettings'), onPress: () => void camera.openSettings() }}
        />
      )}
      {permission === 'granted' && hasCameraFailed && (
        <EmptyState
          icon="camera-outline"
          tone="warning"
          title={t('bills.scan.failedTitle')}
          message={t('bills.scan.failedMessage')}
          action={{ label: t('common.actions.retry'), onPress: () => setHasCameraFailed(false) }}
        />
      )}
    </Screen>
  );
}
