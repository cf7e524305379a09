import { useRoute } from '@react-navigation/native';
import { parseSaleSearch, type PaymentMethod, type SaleStatus } from '@vintem/domain';
import { useState } from 'react';

import { resolvePeriod, type Period } from '@/components/ui';
import { useCompany } from '@/hooks/useCompany';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import { useToday } from '@/hooks/useNow';
import { useOperatorDevice } from '@/hooks/useOperatorDevice';
import type { SalesTabParams } from '@/navigation/params/sales';
import type { AppRoute } from '@/navigation/types';
import type { SaleFilters } from '@/services/sales';

const SEARCH_DELAY_MS = 300;

interface Selection {
  period: Period | null;
  method: PaymentMethod | null;
  status: SaleStatus | null;
  /** Undefined follows the operator's remembered device. */
  deviceId: string | null | undefined;
  /** Null while the search field is closed. */
  searchText: string | null;
}

export interface SaleFiltersState {
  selection: Selection;
  filters: Required<SaleFilters>;
  hasFilters: boolean;
  /** The list can open with a device already selected. */
  hasPresetDevice: boolean;
  /** The search text is neither an amount nor a number. */
  isSearchInvalid: boolean;
  updateSelection(changes: Partial<Selection>): void;
  clearFilters(): void;
}

function buildSelection(params: SalesTabParams): Selection {
  return { period: params?.range ?? null, method: null, status: null, deviceId: params?.deviceId, searchText: null };
}

/** Opening the tab with params replaces the selection. */
export function useSaleFilters(): SaleFiltersState {
  const { params } = useRoute<AppRoute<'Sales'>>();
  const { member, units, selectedUnit, selectUnit } = useCompany();
  const operatorDevice = useOperatorDevice();
  const today = useToday();
  const [state, setState] = useState({ params, selection: buildSelection(params) });
  const selection = state.params === params ? state.selection : buildSelection(params);

  const debouncedText = useDebouncedValue(selection.searchText, SEARCH_DELAY_MS);
  const searchText = selection.searchText ? (debouncedText ?? '').trim() : '';
  const filters = {
    range: selection.period && resolvePeriod(selection.period, today),
    method: selection.method,
    status: selection.status,
    deviceId: selection.deviceId === undefined ? operatorDevice.deviceId : selection.deviceId,
    searchTerms: parseSaleSearch(searchText),
  };
  const hasUnitFilter = selectedUnit !== null && units.length > 1;

  function updateSelection(changes: Partial<Selection>): void {
    const isRemembered = member.role === 'operator' && changes.deviceId !== undefined;
    if (isRemembered) operatorDevice.selectDevice(changes.deviceId ?? null);
    setState({ params, selection: { ...selection, ...changes, ...(isRemembered && { deviceId: undefined }) } });
  }

  return {
    selection,
    filters,
    hasFilters: [hasUnitFilter, searchText, filters.range, filters.method, filters.status, filters.deviceId].some(
      Boolean,
    ),
    hasPresetDevice: member.role === 'operator' || Boolean(params?.deviceId),
    isSearchInvalid: searchText !== '' && filters.searchTerms.length === 0,
    updateSelection,
    clearFilters() {
      updateSelection({ ...buildSelection(undefined), deviceId: null });
      if (hasUnitFilter) selectUnit(null);
    },
  };
}
