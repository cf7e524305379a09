import type { Device } from '@vintem/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ReadOnlyGuard } from '@/components/ReadOnlyGuard';
import { SubmitButton } from '@/components/SubmitButton';
import { useOperation } from '@/hooks/useOperation';
import { showToast } from '@/store/toast';

export function UnblockDeviceButton({ device }: { device: Device }): ReactElement {
  const { t } = useTranslation();
  const unblockDevice = useOperation('setDeviceBlocked', { onSuccess: () => showToast(t('devices.unblock.done')) });

  return (
    <ReadOnlyGuard>
      <SubmitButton
        label={t('devices.unblock.action')}
        isLoading={unblockDevice.isPending}
        error={unblockDevice.error}
        onPress={() => unblockDevice.mutate({ deviceId: device.id, isBlocked: false })}
      />
    </ReadOnlyGuard>
  );
}
