import {
  paymentMethods,
  sumBy,
  sumRevenue,
  type LedgerCell,
  type PaymentMethod,
  type Revenue,
  type SalesCell,
} from '@vintem/domain';

export interface CountedAmount {
  count: number;
  grossCents: number;
}

interface ClosingTotals {
  approved: CountedAmount;
  refused: CountedAmount;
  /** Refunds and chargebacks made that day, less that day's reinstatements. */
  refunded: CountedAmount;
  /** Null for a role that may not see fees. */
  revenue: Revenue | null;
}

export interface DailyClosing extends ClosingTotals {
  /** The methods with any sale, refusal or refund. */
  methods: (ClosingTotals & { method: PaymentMethod })[];
}

interface ClosingCells {
  salesCells: SalesCell[];
  /** Null for a role that may not see fees. */
  ledgerCells: LedgerCell[] | null;
}

type CellKey = Pick<LedgerCell, 'deviceId' | 'method'>;

export function buildDailyClosing(dayCells: ClosingCells, deviceId: string | null): DailyClosing {
  const cells = filterCells(dayCells, (cell) => deviceId === null || cell.deviceId === deviceId);
  const methods = paymentMethods
    .map((method) => ({ method, ...sumTotals(filterCells(cells, (cell) => cell.method === method)) }))
    .filter(({ approved, refused, refunded }) => approved.count + refused.count > 0 || refunded.grossCents !== 0);
  return { ...sumTotals(cells), methods };
}

function filterCells({ salesCells, ledgerCells }: ClosingCells, isIncluded: (cell: CellKey) => boolean): ClosingCells {
  return { salesCells: salesCells.filter(isIncluded), ledgerCells: ledgerCells && ledgerCells.filter(isIncluded) };
}

function sumTotals({ salesCells, ledgerCells }: ClosingCells): ClosingTotals {
  const sumOutcome = (outcome: 'approved' | 'refused' | 'refunded'): CountedAmount => ({
    count: sumBy(salesCells, (cell) => cell[`${outcome}Count`]),
    grossCents: sumBy(salesCells, (cell) => cell[`${outcome}Cents`]),
  });
  return {
    approved: sumOutcome('approved'),
    refused: sumOutcome('refused'),
    refunded: sumOutcome('refunded'),
    revenue: ledgerCells && sumRevenue(ledgerCells),
  };
}
