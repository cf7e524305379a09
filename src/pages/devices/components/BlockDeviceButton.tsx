import type { Device } from '@vintem/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmOperationSheet } from '@/components/ConfirmOperationSheet';
import { WriteButton } from '@/components/WriteButton';

export function BlockDeviceButton({ device }: { device: Device }): ReactElement {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <>
      <WriteButton
        variant="destructive"
        icon="lock-closed-outline"
        label={t('devices.block.action')}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmOperationSheet
          operation="setDeviceBlocked"
          request={{ deviceId: device.id, isBlocked: true }}
          title={t('devices.block.title', { label: device.label })}
          message={t('devices.block.message')}
          confirmLabel={t('devices.block.confirm')}
          successMessage={t('devices.block.done')}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
