import type { Sale, SaleFee } from '@vintem/domain';

import type { SaleWithFee } from '@/lib/exports/saleColumns';
import { splitIntoChunks } from '@/lib/splitIntoChunks';

import type { Database } from './live/database';
import { buildUnitQuery, type UnitScope } from './live/sources';
import { getSalesQuery, type SaleFilters } from './sales';

/** Divides the 50,000 rows of a file, and is about 1 MB of documents. */
export const EXPORT_PAGE_SIZE = 1000;
/** Firestore's limit on the disjunctions of one query. */
const MAX_IDS_PER_QUERY = 30;

/** Reads one fee document for each approved sale. Each query names one unit, as the rules require of a manager. */
async function readFees(database: Database, companyId: string, sales: Sale[]): Promise<SaleFee[]> {
  const approvedSales = sales.filter((sale) => sale.approvedAt !== null);
  const sources = [...new Set(approvedSales.map((sale) => sale.unitId))].flatMap((unitId) => {
    const saleIds = approvedSales.filter((sale) => sale.unitId === unitId).map((sale) => sale.id);
    return splitIntoChunks(saleIds, MAX_IDS_PER_QUERY).map((ids) =>
      buildUnitQuery({ companyId, unitIds: [unitId] }, 'saleFees', { where: [['id', 'in', ids]] }),
    );
  });
  return (await Promise.all(sources.map((source) => database.readQuery(source)))).flat();
}

/** Each search term has its own query, because 30 units times two terms would exceed the limit on disjunctions. */
export async function* readSalePages(
  database: Database,
  scope: UnitScope,
  filters: SaleFilters,
): AsyncGenerator<SaleWithFee[]> {
  const { searchTerms = [] } = filters;

  for (let index = 0; index < Math.max(searchTerms.length, 1); index++) {
    const source = getSalesQuery(scope, { ...filters, searchTerms: searchTerms.slice(index, index + 1) });
    const previousTerms = searchTerms.slice(0, index);

    for await (const page of database.readPages(source, EXPORT_PAGE_SIZE)) {
      const sales = page.filter((sale) => !previousTerms.some((term) => sale.searchTerms.includes(term)));
      const feeById = new Map((await readFees(database, scope.companyId, sales)).map((fee) => [fee.id, fee]));
      yield sales.map((sale) => ({ ...sale, fee: feeById.get(sale.id) }));
    }
  }
}
