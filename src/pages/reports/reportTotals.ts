import { sumBy, sumRevenue, type DateRange, type EntryKind, type LedgerCell, type Revenue } from '@vintem/domain';

export type Grouping = 'unitId' | 'deviceId';
export type Dimension = Grouping | 'method';

/** Refunds and chargebacks less reinstatements, so each value is negative in a period with only reinstatements. */
export interface Reversals {
  count: number;
  grossCents: number;
  returnedFeeCents: number;
}

export interface TrendPoint extends Revenue {
  range: DateRange;
}

export interface Share<Key> extends Revenue {
  key: Key;
  /** The fraction of the total gross, from 0 to 1. */
  ratio: number;
}

export function sumReversals(cells: LedgerCell[]): Reversals {
  const sumKind = (kind: EntryKind, field: 'count' | 'amountCents'): number =>
    sumBy(cells, (cell) => (cell.kind === kind ? cell[field] : 0));
  return {
    count: sumKind('refund', 'count') - sumKind('reinstatement', 'count'),
    grossCents: 0 - sumKind('refund', 'amountCents') - sumKind('reinstatement', 'amountCents'),
    returnedFeeCents: sumKind('refundFee', 'amountCents') + sumKind('reinstatementFee', 'amountCents'),
  };
}

export function hasReversals({ count, grossCents }: Pick<Reversals, 'count' | 'grossCents'>): boolean {
  return count !== 0 || grossCents !== 0;
}

/** A monthly cell belongs to the bucket that holds the first day of its month. */
export function filterCellsByRange(cells: LedgerCell[], { from, to }: DateRange): LedgerCell[] {
  return cells.filter(({ period }) => period >= from.slice(0, period.length) && period <= to.slice(0, period.length));
}

export function groupCells<Field extends Dimension>(
  cells: LedgerCell[],
  field: Field,
): [key: LedgerCell[Field], cells: LedgerCell[]][] {
  const keys = [...new Set(cells.map((cell) => cell[field]))];
  return keys.map((key) => [key, cells.filter((cell) => cell[field] === key)]);
}

export function listTrendPoints(cells: LedgerCell[], buckets: DateRange[]): TrendPoint[] {
  return buckets.map((range) => ({ range, ...sumRevenue(filterCellsByRange(cells, range)) }));
}

/** One share for each value of `field` that has sales, largest first. */
export function listShares<Field extends Dimension>(cells: LedgerCell[], field: Field): Share<LedgerCell[Field]>[] {
  const totalCents = sumRevenue(cells).grossCents;
  return groupCells(cells, field)
    .map(([key, groupedCells]) => ({ key, ...sumRevenue(groupedCells) }))
    .filter((share) => share.saleCount > 0)
    .map((share) => ({ ...share, ratio: share.grossCents / totalCents }))
    .sort((first, second) => second.grossCents - first.grossCents);
}

/** Rounded half up; 0 with no sales. */
export function computeEffectiveRateBp({ grossCents, feeCents }: Pick<Revenue, 'grossCents' | 'feeCents'>): number {
  return grossCents === 0 ? 0 : Math.round((feeCents * 10_000) / grossCents);
}

/** In whole percent; null when `previous` is zero. */
export function computeChangePercent(current: number, previous: number): number | null {
  return previous === 0 ? null : Math.round(((current - previous) * 100) / previous);
}
