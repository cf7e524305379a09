import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useCompany } from '@/hooks/useCompany';

import { FilterChip } from './ui';

interface DeviceFilterChipProps {
  value: string | null;
  onChange: (deviceId: string | null) => void;
}

/** Offers the devices of the selected unit. Renders nothing when there is none to offer. */
export function DeviceFilterChip({ value, onChange }: DeviceFilterChipProps): ReactElement | null {
  const { t } = useTranslation();
  const { devices, units, selectedUnit } = useCompany();
  const options = devices
    .filter((device) => selectedUnit === null || device.unitId === selectedUnit.id || device.id === value)
    .map((device) => ({
      value: device.id,
      label: device.label,
      description: units.length > 1 ? units.find((unit) => unit.id === device.unitId)?.name : device.serial,
    }));

  if (options.length === 0 && value === null) return null;
  return (
    <FilterChip
      label={t('common.device')}
      allLabel={t('shell.filters.allDevices')}
      options={options}
      value={value}
      onChange={onChange}
    />
  );
}
