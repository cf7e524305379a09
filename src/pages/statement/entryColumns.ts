import type { StatementEntry } from '@vintem/domain';

import { buildInstantColumns, buildOriginColumns, type ColumnContext } from '@/lib/exports/commonColumns';
import type { CsvColumn } from '@/lib/exports/csv';
import type { EntryFilters } from '@/services/statement';

import { createEntryText } from './entryText';

/**
 * Every amount column can be summed. Gross, fee and net are on a sale's row only, since its fee and settlement rows
 * move the same money; a file of fees alone has each fee on its own row. The other two columns are the two balances.
 */
export function buildEntryColumns(context: ColumnContext, type: EntryFilters['type']): CsvColumn<StatementEntry>[] {
  const { t } = context;
  const headers = t('exports.columns', { returnObjects: true });
  const { getKindName, getDescription } = createEntryText(t);
  const [yes, no] = [t('exports.yes'), t('exports.no')];
  const getSaleDetails = (entry: StatementEntry): StatementEntry['details'] =>
    entry.kind === 'sale' ? entry.details : {};

  return [
    ...buildInstantColumns(t),
    { header: headers.type, getText: getKindName },
    { header: headers.description, getText: getDescription },
    ...buildOriginColumns(context),
    { header: t('common.gross'), getCents: (entry) => getSaleDetails(entry).grossCents },
    {
      header: t('common.fee'),
      getCents: (entry) => (type === 'fee' ? -entry.amountCents : getSaleDetails(entry).feeCents),
    },
    { header: t('common.net'), getCents: (entry) => getSaleDetails(entry).netCents },
    { header: headers.receivable, getCents: (entry) => entry.receivableDeltaCents },
    { header: headers.available, getCents: (entry) => entry.availableDeltaCents },
    { header: headers.reconciled, getText: (entry) => (entry.reconciled ? yes : no) },
    { header: headers.reconciledBy, getText: (entry) => entry.reconciledBy?.name },
    { header: headers.sourceId, getText: (entry) => entry.refId },
    { header: headers.entryId, getText: (entry) => entry.id },
  ];
}
