import { useRoute } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { OfflineBanner } from '@/components/OfflineBanner';
import { QueryBoundary } from '@/components/QueryBoundary';
import { EmptyState, ListSkeleton, Screen } from '@/components/ui';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useCompany } from '@/hooks/useCompany';
import { useLiveQuery } from '@/hooks/useLiveQuery';
import type { AppRoute } from '@/navigation/types';
import { getDevicesQuery } from '@/services/membership';

import { BlockDeviceButton } from './components/BlockDeviceButton';
import { DeviceMenu } from './components/DeviceMenu';
import { DeviceSummary } from './components/DeviceSummary';
import { UnblockDeviceButton } from './components/UnblockDeviceButton';

export function DeviceDetailScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { deviceId } = useRoute<AppRoute<'DeviceDetail'>>().params;
  const devicesQuery = useLiveQuery(getDevicesQuery(useCompany().memberScope));
  const device = devicesQuery.data?.find(({ id }) => id === deviceId);

  return (
    <Screen
      title={t('devices.detail.title')}
      footer={
        device &&
        (device.status === 'blocked' ? <UnblockDeviceButton device={device} /> : <BlockDeviceButton device={device} />)
      }
    >
      <OfflineBanner updatedAt={devicesQuery.updatedAt} />
      <QueryBoundary query={devicesQuery} skeleton={<ListSkeleton rowCount={3} />}>
        {() =>
          device ? (
            <>
              <DeviceSummary device={device} />
              <DeviceMenu device={device} />
            </>
          ) : (
            <EmptyState
              icon="phone-portrait-outline"
              tone="neutral"
              title={t('devices.detail.notFoundTitle')}
              message={t('devices.detail.notFoundMessage')}
              action={{ label: t('devices.detail.seeDevices'), onPress: () => navigation.popTo('Devices') }}
            />
          )
        }
      </QueryBoundary>
    </Screen>
  );
}
