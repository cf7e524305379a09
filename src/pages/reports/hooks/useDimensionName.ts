import { paymentMethods } from '@vintem/domain';
import { useTranslation } from 'react-i18next';

import { useCompany } from '@/hooks/useCompany';

import type { Dimension } from '../reportTotals';

/** Returns a function that names a method, a unit or a device. */
export function useDimensionName(): (dimension: Dimension, key: string | null) => string {
  const { t } = useTranslation();
  const { units, devices, selectedUnit } = useCompany();
  const getUnitName = (unitId: string | null): string => units.find((unit) => unit.id === unitId)?.name ?? '';

  function getDeviceName(deviceId: string | null): string {
    if (deviceId === null) return t('reports.noDevice');
    const device = devices.find(({ id }) => id === deviceId);
    // A manager cannot read a device that has moved to another unit.
    if (!device) return t('reports.movedDevice');
    return selectedUnit === null ? `${device.label} · ${getUnitName(device.unitId)}` : device.label;
  }

  return (dimension, key) => {
    if (dimension === 'unitId') return getUnitName(key);
    if (dimension === 'deviceId') return getDeviceName(key);
    const method = paymentMethods.find((paymentMethod) => paymentMethod === key);
    return method ? t(`common.methods.${method}`) : '';
  };
}
