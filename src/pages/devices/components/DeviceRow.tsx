import type { Device } from '@vintem/domain';
import { millisecondsInMinute } from 'date-fns/constants';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge, IconCircle, ListRow } from '@/components/ui';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useDateFormat } from '@/hooks/useDateFormat';
import { useNow } from '@/hooks/useNow';
import { joinTextParts } from '@/lib/saleText';

import { DEVICE_STATUS_STYLES } from '../deviceStatusStyles';

export function DeviceRow({ device }: { device: Device }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { formatElapsed } = useDateFormat();
  const now = useNow(millisecondsInMinute);
  const { icon, tone } = DEVICE_STATUS_STYLES[device.status];

  function formatLastSeen({ lastSeenAt, status }: Device): string {
    if (lastSeenAt === null) return t('devices.neverSeen');
    const isActiveNow = status === 'active' && now.getTime() - Date.parse(lastSeenAt) < millisecondsInMinute;
    return isActiveNow ? t('devices.activeNow') : formatElapsed(lastSeenAt, now);
  }

  return (
    <ListRow
      leading={<IconCircle icon={icon} tone={tone} />}
      title={device.label}
      subtitle={joinTextParts([device.serial, formatLastSeen(device)])}
      trailing={<Badge tone={tone} label={t(`devices.statuses.${device.status}`)} />}
      onPress={() => navigation.navigate('DeviceDetail', { deviceId: device.id })}
    />
  );
}
