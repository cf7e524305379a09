import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui';
import { useDateFormat } from '@/hooks/useDateFormat';
import { useExport } from '@/hooks/useExport';
import { createCsvFormat } from '@/lib/exports/csv';
import { buildFileName } from '@/lib/exports/fileName';

import { useDimensionName } from '../hooks/useDimensionName';
import type { Report, ReportFilters } from '../hooks/useReport';
import { buildReportColumns, listReportRows, type ReportRow } from '../reportCsv';
import type { Grouping } from '../reportTotals';

interface ReportExportButtonProps {
  report: Report;
  filters: ReportFilters;
  grouping: Grouping | null;
}

export function ReportExportButton({ report, filters, grouping }: ReportExportButtonProps): ReactElement {
  const { t } = useTranslation();
  const { formatRange } = useDateFormat();
  const getName = useDimensionName();
  const { range, granularity, cells, trend } = report;
  const buckets = trend.map((point) => point.range);

  const { openExport, exportSheet } = useExport<ReportRow>(() => ({
    kind: 'reports',
    title: t('reports.csv.export'),
    filterLabels: [
      formatRange(range),
      filters.method && getName('method', filters.method),
      filters.deviceId && getName('deviceId', filters.deviceId),
      grouping && t(`reports.dimensions.${grouping}`),
    ],
    options: [
      {
        label: t('exports.csv'),
        description: t('reports.csv.description', { subject: t(`reports.trend.label.${granularity}`) }),
        icon: 'grid-outline',
        fileName: buildFileName(t('reports.csv.fileName'), range),
        format: createCsvFormat(buildReportColumns(t, grouping, getName)),
        readPages: () => [listReportRows(cells, buckets, grouping)],
      },
    ],
  }));

  return (
    <>
      <IconButton icon="download-outline" label={t('reports.csv.export')} onPress={openExport} />
      {exportSheet}
    </>
  );
}
