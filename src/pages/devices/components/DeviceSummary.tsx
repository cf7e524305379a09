import { getSaoPauloDate, type Device } from '@vintem/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge, Banner, DetailCard, DetailRow, IconCircle, Text } from '@/components/ui';
import { useDateFormat } from '@/hooks/useDateFormat';
import { useUnitNames } from '@/hooks/useUnitNames';

import { DEVICE_STATUS_STYLES } from '../deviceStatusStyles';

export function DeviceSummary({ device }: { device: Device }): ReactElement {
  const { t } = useTranslation();
  const { formatRelativeDateTime, formatShortDate } = useDateFormat();
  const formatUnitNames = useUnitNames();
  const { icon, tone } = DEVICE_STATUS_STYLES[device.status];

  return (
    <>
      <View className="items-center gap-2 pb-1">
        <IconCircle icon={icon} tone={tone} size="hero" />
        <Text role="heading" variant="title" numberOfLines={4} className="max-w-full text-center">
          {device.label}
        </Text>
        <Badge tone={tone} label={t(`devices.statuses.${device.status}`)} />
      </View>
      {device.status !== 'active' && <Banner tone={tone} message={t(`devices.detail.${device.status}`)} />}
      <DetailCard>
        <DetailRow label={t('devices.fields.serial')} value={device.serial} />
        <DetailRow label={t('common.unit')} value={formatUnitNames([device.unitId])} />
        <DetailRow
          label={t('devices.detail.lastSeen')}
          value={device.lastSeenAt === null ? t('devices.neverSeen') : formatRelativeDateTime(device.lastSeenAt)}
        />
        <DetailRow
          label={t('devices.detail.addedOn')}
          value={formatShortDate(getSaoPauloDate(new Date(device.createdAt)))}
        />
      </DetailCard>
    </>
  );
}
