// Reads totals out of summaries. Home, the statement, reports and the closing all use these, so they agree.
import { sumBy } from '../money';
import { paymentMethods, type PaymentMethod } from '../sales/documents';
import { entryKinds, receivableStatuses, type EntryKind, type ReceivableStatus } from './documents';
import {
  NONE_KEY,
  type EntryTotals,
  type LedgerSummary,
  type ReceivableSummary,
  type ReceivableTotals,
  type SalesSummary,
  type SalesTotals,
} from './summaries';

interface CellKey {
  unitId: string;
  /** The summary's day or month. */
  period: string;
  deviceId: string | null;
}

export interface LedgerCell extends CellKey, Required<EntryTotals> {
  method: PaymentMethod | null;
  kind: EntryKind;
}

export interface SalesCell extends CellKey, Required<SalesTotals> {
  method: PaymentMethod;
}

export interface ReceivableCell extends Required<ReceivableTotals> {
  dueDate: string;
  status: ReceivableStatus;
}

export interface Revenue {
  saleCount: number;
  grossCents: number;
  feeCents: number;
  netCents: number;
}

const ZERO_ENTRY_TOTALS = {
  count: 0,
  amountCents: 0,
  availableDeltaCents: 0,
  reconciledCount: 0,
  reconciledAmountCents: 0,
};
const ZERO_SALES_TOTALS = {
  approvedCount: 0,
  approvedCents: 0,
  refusedCount: 0,
  refusedCents: 0,
  refundedCount: 0,
  refundedCents: 0,
};
const ZERO_RECEIVABLE_TOTALS = { count: 0, grossCents: 0, feeCents: 0, netCents: 0 };

function toDeviceId(deviceKey: string): string | null {
  return deviceKey === NONE_KEY ? null : deviceKey;
}

/** One row for each unit, period, device, method and entry kind, to filter and sum. */
export function listLedgerCells(summaries: LedgerSummary[]): LedgerCell[] {
  return summaries.flatMap(({ unitId, period, totals }) =>
    Object.entries(totals).flatMap(([deviceKey, totalsByMethod]) =>
      [...paymentMethods, null].flatMap((method) =>
        entryKinds.flatMap((kind) => {
          const cell = totalsByMethod[method ?? NONE_KEY]?.[kind];
          return cell
            ? { ...ZERO_ENTRY_TOTALS, ...cell, unitId, period, deviceId: toDeviceId(deviceKey), method, kind }
            : [];
        }),
      ),
    ),
  );
}

/** One row for each unit, day, device and method. */
export function listSalesCells(summaries: SalesSummary[]): SalesCell[] {
  return summaries.flatMap(({ unitId, period, totals }) =>
    Object.entries(totals).flatMap(([deviceKey, totalsByMethod]) =>
      paymentMethods.flatMap((method) => {
        const cell = totalsByMethod[method];
        return cell ? { ...ZERO_SALES_TOTALS, ...cell, unitId, period, deviceId: toDeviceId(deviceKey), method } : [];
      }),
    ),
  );
}

/** One row for each unit, due date and status that has receivables. */
export function listReceivableCells(summaries: ReceivableSummary[]): ReceivableCell[] {
  return summaries.flatMap(({ totals }) =>
    Object.entries(totals).flatMap(([dueDate, totalsByStatus]) =>
      receivableStatuses.flatMap((status) => {
        const cell = totalsByStatus[status];
        return cell?.count ? { ...ZERO_RECEIVABLE_TOTALS, ...cell, dueDate, status } : [];
      }),
    ),
  );
}

/** The sales approved in the cells' periods. A later refund counts on its own date and is not deducted here. */
export function sumRevenue(cells: LedgerCell[]): Revenue {
  const saleCells = cells.filter((cell) => cell.kind === 'sale');
  const grossCents = sumBy(saleCells, (cell) => cell.amountCents);
  const netCents =
    grossCents +
    sumBy(
      cells.filter((cell) => cell.kind === 'fee'),
      (cell) => cell.amountCents,
    );
  return { saleCount: sumBy(saleCells, (cell) => cell.count), grossCents, feeCents: grossCents - netCents, netCents };
}

/** Rounded half up; 0 with no sales. */
export function computeAverageTicketCents(grossCents: number, saleCount: number): number {
  return saleCount === 0 ? 0 : Math.round(grossCents / saleCount);
}
