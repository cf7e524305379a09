import type { Sale } from '@vintem/domain';

interface SalesPage<Row> {
  /** Newest first. */
  sales: Row[];
  hasMore: boolean;
}

/** Merges lists that page independently. It stops where a list has unread rows, so that no sale is skipped. */
export function mergeSalesPages<Row extends Pick<Sale, 'id' | 'occurredAt'>>(pages: SalesPage<Row>[]): Row[] {
  const loadedUntil = pages.flatMap(({ sales, hasMore }) => (hasMore && sales.at(-1)?.occurredAt) || []);
  const saleById = new Map(pages.flatMap((page) => page.sales).map((sale) => [sale.id, sale]));
  return [...saleById.values()]
    .filter((sale) => loadedUntil.every((instant) => sale.occurredAt >= instant))
    .sort((first, second) => Date.parse(second.occurredAt) - Date.parse(first.occurredAt));
}
