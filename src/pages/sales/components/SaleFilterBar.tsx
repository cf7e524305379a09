import { saleStatuses } from '@vintem/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DeviceFilterChip } from '@/components/DeviceFilterChip';
import { MethodFilterChip } from '@/components/MethodFilterChip';
import { ChipBar, FilterChip, PeriodChip, SearchField } from '@/components/ui';
import { UnitFilterChip } from '@/components/UnitFilterChip';

import type { SaleFiltersState } from '../hooks/useSaleFilters';

export function SaleFilterBar({ filtersState }: { filtersState: SaleFiltersState }): ReactElement {
  const { t } = useTranslation();
  const { selection, filters, hasPresetDevice, updateSelection } = filtersState;
  const deviceChip = (
    <DeviceFilterChip value={filters.deviceId} onChange={(deviceId) => updateSelection({ deviceId })} />
  );

  return (
    <>
      {selection.searchText !== null && (
        <SearchField
          autoFocus
          inputMode="decimal"
          label={t('sales.search.label')}
          value={selection.searchText}
          onChangeText={(searchText) => updateSelection({ searchText })}
        />
      )}
      <ChipBar>
        {/* At the end of the bar, a preset filter would be off screen. */}
        {hasPresetDevice && deviceChip}
        <PeriodChip
          value={selection.period}
          onChange={(period) => updateSelection({ period })}
          onClear={() => updateSelection({ period: null })}
        />
        <MethodFilterChip value={filters.method} onChange={(method) => updateSelection({ method })} />
        <FilterChip
          label={t('common.status')}
          allLabel={t('sales.list.allStatuses')}
          options={saleStatuses.map((status) => ({ value: status, label: t(`sales.statuses.${status}`) }))}
          value={filters.status}
          onChange={(status) => updateSelection({ status })}
        />
        <UnitFilterChip />
        {!hasPresetDevice && deviceChip}
      </ChipBar>
    </>
  );
}
