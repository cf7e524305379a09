import type { Receivable, Sale, SaleFee } from '@vintem/domain';

import { useCompany } from '@/hooks/useCompany';
import { useLiveQuery } from '@/hooks/useLiveQuery';
import { combineQueries, type LiveResult } from '@/lib/queryResult';
import { getSaleFeeDocument, getSaleReceivablesQuery } from '@/services/sales';

interface SaleFinances {
  /** Null, with nothing read, for a role that may not see fees and for a sale that was never approved. */
  query: LiveResult<{ fee: SaleFee | null; receivables: Receivable[] }> | null;
  /** In installment order. */
  receivables: Receivable[];
}

export function useSaleFinances(sale: Sale): SaleFinances {
  const { can } = useCompany();
  const isReadable = can('viewFinances') && sale.approvedAt !== null;
  const query = combineQueries({
    fee: useLiveQuery(isReadable ? getSaleFeeDocument(sale) : null),
    receivables: useLiveQuery(isReadable ? getSaleReceivablesQuery(sale) : null),
  });

  return {
    query: isReadable ? query : null,
    receivables: [...(query.data?.receivables ?? [])].sort(
      (first, second) => first.installmentNo - second.installmentNo,
    ),
  };
}
