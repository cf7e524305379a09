import { sumBy, type StatementEntry } from '@vintem/domain';
import { useTranslation } from 'react-i18next';

import type { ExportOption } from '@/components/ExportSheet';
import { useCompany } from '@/hooks/useCompany';
import { useDatabase } from '@/hooks/useDatabase';
import { useDateFormat } from '@/hooks/useDateFormat';
import { useExport } from '@/hooks/useExport';
import { useToday } from '@/hooks/useNow';
import { createCsvFormat } from '@/lib/exports/csv';
import { buildFileName } from '@/lib/exports/fileName';
import { EXPORT_PAGE_SIZE } from '@/services/exports';
import { getEntriesQuery } from '@/services/statement';

import { buildEntryColumns } from '../entryColumns';
import { createEntryText } from '../entryText';
import { filterCells } from '../entryTotals';
import { createOfxFormat } from '../ofx';
import type { Statement } from './useStatement';

export function useStatementExport({ filters, cellsQuery, balanceQuery }: Statement): ReturnType<typeof useExport> {
  const { t } = useTranslation();
  const { formatRange } = useDateFormat();
  const today = useToday();
  const database = useDatabase();
  const { scope, units, devices } = useCompany();
  const { range, type, method, deviceId, reconciled } = filters;

  const fileName = buildFileName(t('exports.statement.fileName'), range);
  const readPages = (): AsyncGenerator<StatementEntry[]> =>
    database.readPages(getEntriesQuery(scope, filters), EXPORT_PAGE_SIZE);
  const cells = filterCells(cellsQuery.data ?? [], filters);

  function buildCsvOption(): ExportOption<StatementEntry> {
    return {
      label: t('exports.csv'),
      description: t('exports.statement.csvDescription'),
      icon: 'grid-outline',
      fileName,
      format: createCsvFormat(buildEntryColumns({ t, units, devices }, type)),
      estimatedRowCount: sumBy(cells, (cell) => cell.count),
      readPages,
    };
  }

  function buildOfxOption(closingBalanceCents: number): ExportOption<StatementEntry> {
    const getMemo = createEntryText(t).getDescription;
    return {
      label: t('exports.ofx'),
      description: t('exports.statement.ofxDescription'),
      icon: 'calculator-outline',
      fileName,
      format: createOfxFormat({ companyId: scope.companyId, range, closingBalanceCents, today, getMemo }),
      estimatedRowCount: sumBy(cells, (cell) => (cell.availableDeltaCents === 0 ? 0 : cell.count)),
      async *readPages() {
        for await (const page of readPages()) yield page.filter((entry) => entry.availableDeltaCents !== 0);
      },
    };
  }

  return useExport(() => ({
    kind: 'statement',
    title: t('exports.statement.title'),
    filterLabels: [
      formatRange(range),
      type && t(`statement.types.${type}`),
      method && t(`common.methods.${method}`),
      devices.find((device) => device.id === deviceId)?.label,
      reconciled !== null && t(`statement.filters.${reconciled ? 'reconciled' : 'unreconciled'}`),
    ],
    options: [buildCsvOption(), ...(balanceQuery.data ? [buildOfxOption(balanceQuery.data.availableCents)] : [])],
  }));
}
