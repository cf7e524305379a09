import { isCompanyReadOnly, type Device } from '@vintem/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MenuRow } from '@/components/MenuRow';
import { RowGroup } from '@/components/ui';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useCompany } from '@/hooks/useCompany';

import { useRevealUnit } from '../hooks/useRevealUnit';

export function DeviceMenu({ device }: { device: Device }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const revealUnit = useRevealUnit();
  const { company, activeUnits } = useCompany();
  const canMove = activeUnits.some((unit) => unit.id !== device.unitId);

  function openSales(): void {
    revealUnit(device.unitId);
    navigation.popTo('Tabs', { screen: 'Sales', params: { deviceId: device.id } });
  }

  return (
    <RowGroup>
      <MenuRow icon="receipt-outline" title={t('devices.detail.seeSales')} onPress={openSales} />
      {!isCompanyReadOnly(company) && (
        <MenuRow
          icon="create-outline"
          title={t(canMove ? 'devices.detail.edit' : 'devices.detail.rename')}
          onPress={() => navigation.navigate('EditDevice', { deviceId: device.id })}
        />
      )}
    </RowGroup>
  );
}
