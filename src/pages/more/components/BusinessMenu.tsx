import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MenuRow } from '@/components/MenuRow';
import { Badge, RowGroup, SectionHeader } from '@/components/ui';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useCompany } from '@/hooks/useCompany';
import { useUnreadAlerts } from '@/hooks/useUnreadAlerts';

export function BusinessMenu(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { devices, selectedUnit, can } = useCompany();
  const { alerts, badge } = useUnreadAlerts();
  const offlineCount = devices.filter(
    (device) => device.status === 'offline' && (selectedUnit === null || device.unitId === selectedUnit.id),
  ).length;

  return (
    <>
      <SectionHeader size="small" title={t('settings.more.business')} />
      <RowGroup>
        {can('manageDevices') && (
          <MenuRow
            icon="phone-portrait-outline"
            title={t('devices.title')}
            trailing={offlineCount > 0 && <Badge label={t('settings.more.offlineDevices', { total: offlineCount })} />}
            onPress={() => navigation.navigate('Devices')}
          />
        )}
        {can('manageMembers') && (
          <MenuRow icon="people-outline" title={t('members.title')} onPress={() => navigation.navigate('Members')} />
        )}
        <MenuRow
          icon="notifications-outline"
          title={t('alerts.title')}
          trailing={
            badge && <Badge tone="negative" label={t('settings.more.unreadAlerts', { count: alerts.length, badge })} />
          }
          onPress={() => navigation.navigate('Alerts')}
        />
        <MenuRow icon="settings-outline" title={t('settings.title')} onPress={() => navigation.navigate('Settings')} />
      </RowGroup>
    </>
  );
}
