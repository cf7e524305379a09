import type { DateRange, ReceivableStatus } from '@vintem/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useCompany } from '@/hooks/useCompany';
import { useDatabase } from '@/hooks/useDatabase';
import { useDateFormat } from '@/hooks/useDateFormat';
import { useExport } from '@/hooks/useExport';
import { useToday } from '@/hooks/useNow';
import { createCsvFormat } from '@/lib/exports/csv';
import { buildFileName } from '@/lib/exports/fileName';
import { buildReceivableColumns } from '@/lib/exports/receivableColumns';
import { EXPORT_PAGE_SIZE } from '@/services/exports';
import { getReceivablesByStatusQuery } from '@/services/receivables';

import { IconButton, type IconName } from './ui';

const STATUS_ICONS: Record<ReceivableStatus, IconName> = {
  scheduled: 'calendar-outline',
  settled: 'wallet-outline',
  withheld: 'lock-closed-outline',
};

interface ReceivablesExportButtonProps {
  statuses: readonly ReceivableStatus[];
  /** Null is every date. */
  dueDates: DateRange | null;
}

/** Offers one file for each status, so that a column never sums paid and unpaid amounts. */
export function ReceivablesExportButton({ statuses, dueDates }: ReceivablesExportButtonProps): ReactElement {
  const { t } = useTranslation();
  const { formatRange } = useDateFormat();
  const today = useToday();
  const database = useDatabase();
  const { scope, units, devices } = useCompany();

  const { openExport, exportSheet } = useExport(() => ({
    kind: 'receivables',
    title: t('exports.receivables.title'),
    filterLabels: [t('exports.csv'), dueDates ? formatRange(dueDates) : t('common.periods.all')],
    options: statuses.map((status) => ({
      label: t(`receivables.filters.${status}`),
      description: t(`exports.receivables.descriptions.${status}`),
      icon: STATUS_ICONS[status],
      fileName: buildFileName(t(`exports.receivables.fileNames.${status}`), dueDates ?? { from: today, to: today }),
      format: createCsvFormat(buildReceivableColumns({ t, units, devices })),
      readPages: () => database.readPages(getReceivablesByStatusQuery(scope, status, dueDates), EXPORT_PAGE_SIZE),
    })),
  }));

  return (
    <>
      <IconButton icon="download-outline" label={t('exports.receivables.title')} onPress={openExport} />
      {exportSheet}
    </>
  );
}
