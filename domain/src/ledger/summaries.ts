// Summaries are built by increments, so a total that was never incremented is absent and counts as zero.
import type { PaymentMethod } from '../sales/documents';
import type { EntryKind, ReceivableStatus } from './documents';

/** Map key for money with no device or no payment method. */
export const NONE_KEY = 'none';

export type PeriodType = 'day' | 'month';

/** `period` is `YYYY-MM-DD` or `YYYY-MM`. */
export function getSummaryId(unitId: string, period: string): string {
  return `${period}_${unitId}`;
}

export interface SalesTotals {
  approvedCount?: number;
  approvedCents?: number;
  refusedCount?: number;
  refusedCents?: number;
  /** Refunds and chargebacks made that day, less that day's reinstatements. */
  refundedCount?: number;
  refundedCents?: number;
}

/** One unit's day, in gross amounts and counts only, because operators read it. */
export interface SalesSummary {
  id: string;
  unitId: string;
  period: string;
  /** Device ID, then method. */
  totals: Record<string, Partial<Record<PaymentMethod, SalesTotals>>>;
  /** Device ID, then the São Paulo hour (`0` to `23`), to approved gross cents. */
  hourlyCents?: Record<string, Record<string, number>>;
}

export interface EntryTotals {
  count?: number;
  amountCents?: number;
  availableDeltaCents?: number;
  reconciledCount?: number;
  reconciledAmountCents?: number;
}

/** The sums of one unit's statement entries over a day or a month. */
export interface LedgerSummary {
  id: string;
  unitId: string;
  periodType: PeriodType;
  period: string;
  /** Device ID, then method, then entry kind. */
  totals: Record<string, Partial<Record<PaymentMethod | typeof NONE_KEY, Partial<Record<EntryKind, EntryTotals>>>>>;
}

export interface ReceivableTotals {
  count?: number;
  grossCents?: number;
  feeCents?: number;
  netCents?: number;
}

/** One unit's receivables due in a month. */
export interface ReceivableSummary {
  id: string;
  unitId: string;
  period: string;
  /** Due date, then status. */
  totals: Record<string, Partial<Record<ReceivableStatus, ReceivableTotals>>>;
}
