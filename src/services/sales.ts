import type { DateRange, PaymentMethod, Receivable, Sale, SaleFee, SaleStatus } from '@vintem/domain';

import { buildDayFilters } from './dayFilters';
import { buildDocument, buildUnitQuery, type DocumentSource, type QuerySource, type UnitScope } from './live/sources';

export interface SaleFilters {
  range?: DateRange | null;
  method?: PaymentMethod | null;
  status?: SaleStatus | null;
  deviceId?: string | null;
  /** From `parseSaleSearch`. A sale matches if it has any of them. */
  searchTerms?: string[];
}

/** Newest first. */
export function getSalesQuery(scope: UnitScope, filters: SaleFilters, limit?: number): QuerySource<Sale> {
  const { range = null, method = null, status = null, deviceId = null, searchTerms = [] } = filters;
  return buildUnitQuery(scope, 'sales', {
    where: [
      method !== null && ['method', '==', method],
      status !== null && ['status', '==', status],
      deviceId !== null && ['deviceId', '==', deviceId],
      searchTerms.length > 0 && ['searchTerms', 'array-contains-any', searchTerms],
      ...buildDayFilters('occurredAt', range),
    ],
    orderBy: [['occurredAt', 'desc']],
    limit,
  });
}

export function getSaleDocument(companyId: string, saleId: string): DocumentSource<Sale> {
  return buildDocument(companyId, 'sales', saleId);
}

export function getSaleFeeDocument(sale: Sale): DocumentSource<SaleFee> {
  return buildDocument(sale.companyId, 'saleFees', sale.id);
}

function getSaleScope({ companyId, unitId }: Sale): UnitScope {
  return { companyId, unitIds: [unitId] };
}

/** In no particular order. */
export function getSaleReceivablesQuery(sale: Sale): QuerySource<Receivable> {
  return buildUnitQuery(getSaleScope(sale), 'receivables', { where: [['saleId', '==', sale.id]] });
}
