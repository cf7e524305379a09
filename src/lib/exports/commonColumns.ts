import { formatBrazilianDate, type PaymentMethod } from '@vintem/domain';
import type { TFunction } from 'i18next';

import { formatTime } from '@/lib/dateFormat';

import type { CsvColumn } from './csv';

export interface ColumnContext {
  t: TFunction;
  units: readonly { id: string; name: string }[];
  devices: readonly { id: string; label: string }[];
}

export function buildInstantColumns(t: TFunction): CsvColumn<{ saoPauloDate: string; occurredAt: string }>[] {
  return [
    { header: t('exports.columns.date'), getText: (row) => formatBrazilianDate(row.saoPauloDate) },
    { header: t('exports.columns.time'), getText: (row) => formatTime(row.occurredAt) },
  ];
}

export function buildOriginColumns({
  t,
  units,
  devices,
}: ColumnContext): CsvColumn<{ method: PaymentMethod | null; unitId: string; deviceId: string | null }>[] {
  const methodNames = t('common.methods', { returnObjects: true });
  const unitNameById = new Map(units.map((unit) => [unit.id, unit.name]));
  const deviceLabelById = new Map(devices.map((device) => [device.id, device.label]));
  return [
    { header: t('common.method'), getText: ({ method }) => method && methodNames[method] },
    { header: t('common.unit'), getText: ({ unitId }) => unitNameById.get(unitId) },
    { header: t('common.device'), getText: ({ deviceId }) => deviceId && deviceLabelById.get(deviceId) },
  ];
}
