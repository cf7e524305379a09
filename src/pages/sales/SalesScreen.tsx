import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { OfflineBanner } from '@/components/OfflineBanner';
import { SalesExportButton } from '@/components/SalesExportButton';
import { IconButton, Screen } from '@/components/ui';

import { SaleFilterBar } from './components/SaleFilterBar';
import { SaleList } from './components/SaleList';
import { useSaleFilters } from './hooks/useSaleFilters';
import { useSalesList } from './hooks/useSalesList';

export function SalesScreen(): ReactElement {
  const { t } = useTranslation();
  const filtersState = useSaleFilters();
  const { selection, filters, isSearchInvalid, updateSelection } = filtersState;
  const salesQuery = useSalesList(filters);
  const isSearchOpen = selection.searchText !== null;

  return (
    <Screen
      header="large"
      title={t('sales.title')}
      isScrollable={false}
      headerActions={
        <>
          <SalesExportButton filters={filters} isDisabled={isSearchInvalid || !salesQuery.data?.length} />
          <IconButton
            icon={isSearchOpen ? 'close' : 'search-outline'}
            label={t(isSearchOpen ? 'sales.search.close' : 'common.actions.search')}
            onPress={() => updateSelection({ searchText: isSearchOpen ? null : '' })}
          />
        </>
      }
      toolbar={<SaleFilterBar filtersState={filtersState} />}
    >
      <OfflineBanner updatedAt={salesQuery.updatedAt} />
      <SaleList query={salesQuery} filtersState={filtersState} />
    </Screen>
  );
}
