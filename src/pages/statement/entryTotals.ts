import {
  ENTRY_TYPE_BY_KIND,
  sumBy,
  type EntryKind,
  type EntryType,
  type LedgerCell,
  type StatementEntry,
} from '@vintem/domain';

import type { EntryFilters } from '@/services/statement';

type Criteria = Omit<EntryFilters, 'range'>;

const ENTRY_GROUPS = ['sales', 'settlements', 'payouts'] as const;
type EntryGroup = (typeof ENTRY_GROUPS)[number];

/** An entry, or a summary's cell. */
type Movement = Pick<StatementEntry, 'kind' | 'amountCents' | 'availableDeltaCents'>;

interface Subtotal {
  group: EntryGroup;
  cents: number;
}

const GROUP_BY_TYPE: Record<EntryType, EntryGroup> = {
  sale: 'sales',
  fee: 'sales',
  refund: 'sales',
  settlement: 'settlements',
  withdrawal: 'payouts',
  bill: 'payouts',
};

export const REVERSAL_KINDS: readonly EntryKind[] = ['refund', 'refundFee', 'reinstatement', 'reinstatementFee'];

/** True if the list leaves out some of its period's entries, so that a running balance would not add up. */
export function isFiltered({ type, method, deviceId, reconciled }: Criteria): boolean {
  return [type, method, deviceId, reconciled].some((value) => value !== null);
}

/** The amount that an entry's row shows. The rows of a list add up to its subtotals. */
export function getListedCents(entry: Movement, type: Criteria['type']): number {
  return type === 'settledReversal' ? entry.availableDeltaCents : entry.amountCents;
}

function hasType(kind: EntryKind, type: Criteria['type']): boolean {
  if (type === 'settledReversal') return REVERSAL_KINDS.includes(kind);
  return type === null || ENTRY_TYPE_BY_KIND[kind] === type;
}

function selectReconciledPart(cell: LedgerCell, reconciled: boolean): LedgerCell {
  const { count, amountCents, reconciledCount, reconciledAmountCents } = cell;
  return reconciled
    ? { ...cell, count: reconciledCount, amountCents: reconciledAmountCents }
    : { ...cell, count: count - reconciledCount, amountCents: amountCents - reconciledAmountCents };
}

/** Returns the cells whose `count` and `amountCents` cover exactly the entries that `getEntriesQuery` selects. */
export function filterCells(cells: LedgerCell[], { type, method, deviceId, reconciled }: Criteria): LedgerCell[] {
  return cells
    .filter((cell) => hasType(cell.kind, type))
    .filter((cell) => (method === null || cell.method === method) && (deviceId === null || cell.deviceId === deviceId))
    .map((cell) => (reconciled === null ? cell : selectReconciledPart(cell, reconciled)));
}

/** One subtotal for each group that has entries. Adding a sale to its settlement would count the same money twice. */
export function sumByGroup(movements: Movement[], type: Criteria['type']): Subtotal[] {
  return ENTRY_GROUPS.flatMap((group) => {
    const groupMovements = movements.filter(({ kind }) => GROUP_BY_TYPE[ENTRY_TYPE_BY_KIND[kind]] === group);
    if (groupMovements.length === 0) return [];
    return { group, cents: sumBy(groupMovements, (movement) => getListedCents(movement, type)) };
  });
}

export function computeSubtotals(cells: LedgerCell[], criteria: Criteria): Subtotal[] {
  const listedCells = filterCells(cells, criteria).filter((cell) => cell.count > 0);
  return sumByGroup(listedCells, criteria.type);
}
