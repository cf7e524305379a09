import { sumBy, type EntryKind, type LedgerCell } from '@vintem/domain';

const LINE_TYPES = ['settlement', 'refund', 'withdrawal', 'bill'] as const;
type LineType = (typeof LINE_TYPES)[number];

/** A sale and its fee move only the receivable balance. The refund line is net of the fee returned with it. */
const LINE_TYPE_BY_KIND: Record<EntryKind, LineType | null> = {
  sale: null,
  fee: null,
  settlement: 'settlement',
  refund: 'refund',
  refundFee: 'refund',
  reinstatement: 'refund',
  reinstatementFee: 'refund',
  withdrawal: 'withdrawal',
  withdrawalReturn: 'withdrawal',
  bill: 'bill',
  billReturn: 'bill',
};

export interface BalanceLine {
  type: LineType;
  deltaCents: number;
  /** Can be true with a zero delta, as for a withdrawal and its return. */
  hasEntries: boolean;
}

export interface BalanceExplanation {
  openingCents: number;
  lines: BalanceLine[];
  closingCents: number;
}

export function buildBalanceExplanation(openingCents: number, cells: LedgerCell[]): BalanceExplanation {
  const lines = LINE_TYPES.map((type) => {
    const lineCells = cells.filter((cell) => LINE_TYPE_BY_KIND[cell.kind] === type && cell.availableDeltaCents !== 0);
    return { type, deltaCents: sumBy(lineCells, (cell) => cell.availableDeltaCents), hasEntries: lineCells.length > 0 };
  });
  return { openingCents, lines, closingCents: openingCents + sumBy(lines, (line) => line.deltaCents) };
}
