import { receivableStatuses, type ReceivableStatus } from '@vintem/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useCompany } from '@/hooks/useCompany';
import { useDatabase } from '@/hooks/useDatabase';
import { useExport } from '@/hooks/useExport';
import { useToday } from '@/hooks/useNow';
import { createCsvFormat } from '@/lib/exports/csv';
import { buildReceivableColumns } from '@/lib/exports/receivableColumns';
import { EXPORT_PAGE_SIZE } from '@/services/exports';
import { getReceivablesByStatusQuery } from '@/services/receivables';

import { IconButton, type IconName } from './ui';

const STATUS_ICONS: Record<ReceivableStatus, IconName> = {
  scheduled: 'calendar-outline',
  settled: 'wallet-outline',
  withheld: 'lock-closed-outline',
};

/** Offers one file for each status, as the list does, so that a column never sums paid and unpaid amounts. */
export function ReceivablesExportButton(): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const database = useDatabase();
  const { scope, units, devices } = useCompany();

  const { openExport, exportSheet } = useExport(() => ({
    kind: 'receivables',
    title: t('exports.receivables.title'),
    filterLabels: [t('exports.csv')],
    options: receivableStatuses.map((status) => ({
      label: t(`receivables.filters.${status}`),
      description: t(`exports.receivables.descriptions.${status}`),
      icon: STATUS_ICONS[status],
      fileName: `${t(`exports.receivables.fileNames.${status}`)}-${today}`,
      format: createCsvFormat(buildReceivableColumns({ t, units, devices })),
      readPages: () => database.readPages(getReceivablesByStatusQuery(scope, status), EXPORT_PAGE_SIZE),
    })),
  }));

  return (
    <>
      <IconButton icon="download-outline" label={t('exports.receivables.title')} onPress={openExport} />
      {exportSheet}
    </>
  );
}
