import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useCompany } from '@/hooks/useCompany';
import { useDatabase } from '@/hooks/useDatabase';
import { useDateFormat } from '@/hooks/useDateFormat';
import { useExport } from '@/hooks/useExport';
import { useToday } from '@/hooks/useNow';
import { createCsvFormat } from '@/lib/exports/csv';
import { buildFileName } from '@/lib/exports/fileName';
import { buildSaleColumns } from '@/lib/exports/saleColumns';
import { readSalePages } from '@/services/exports';
import type { SaleFilters } from '@/services/sales';

import { IconButton } from './ui';

interface SalesExportButtonProps {
  filters: SaleFilters;
  isDisabled?: boolean;
}

/** Renders nothing for a role that may not see fees. */
export function SalesExportButton({ filters, isDisabled }: SalesExportButtonProps): ReactElement | null {
  const { t } = useTranslation();
  const { formatRange } = useDateFormat();
  const today = useToday();
  const database = useDatabase();
  const { can, scope, units, devices } = useCompany();
  const { range, method, status, deviceId, searchTerms = [] } = filters;

  const { openExport, exportSheet } = useExport(() => ({
    kind: 'sales',
    title: t('exports.sales.title'),
    filterLabels: [
      range ? formatRange(range) : t('common.periods.all'),
      method && t(`common.methods.${method}`),
      status && t(`sales.statuses.${status}`),
      devices.find((device) => device.id === deviceId)?.label,
      searchTerms.length > 0 && t('exports.sales.searchResults'),
    ],
    options: [
      {
        label: t('exports.csv'),
        description: t('exports.sales.description'),
        icon: 'grid-outline',
        fileName: buildFileName(t('exports.sales.fileName'), range ?? { from: today, to: today }),
        format: createCsvFormat(buildSaleColumns({ t, units, devices }, () => new Date())),
        readPages: () => readSalePages(database, scope, filters),
      },
    ],
  }));

  if (!can('viewFinances')) return null;
  return (
    <>
      <IconButton
        icon="download-outline"
        label={t('exports.sales.title')}
        isDisabled={isDisabled}
        onPress={openExport}
      />
      {exportSheet}
    </>
  );
}
