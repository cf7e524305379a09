import { countCalendarDays, getSaoPauloDate } from '../calendar';
import { REFUND_WINDOW_DAYS } from '../payouts/operations';
import type { PaymentMethod, Sale, SaleStatus } from './documents';

const NEXT_STATUSES: Record<SaleStatus, readonly SaleStatus[]> = {
  pending: ['approved', 'expired'],
  // A late payment approves an expired charge, because the money arrived.
  expired: ['approved'],
  approved: ['refunded', 'chargeback'],
  // When a refund and a dispute overlap and one of them ends, the other keeps the sale reversed.
  refunded: ['approved', 'chargeback'],
  chargeback: ['approved', 'refunded'],
  refused: [],
};

const REFUNDABLE_METHODS: readonly PaymentMethod[] = ['credit', 'debit', 'pix'];

export function canTransitionSale(from: SaleStatus, to: SaleStatus): boolean {
  return NEXT_STATUSES[from].includes(to);
}

export function isSaleReversed(status: SaleStatus): boolean {
  return status === 'refunded' || status === 'chargeback';
}

/** A pending charge is `expired` from its `expiresAt` on, whether or not the expiry job has stored that yet. */
export function getSaleStatusAt(sale: Pick<Sale, 'status' | 'charge'>, instant: Date): SaleStatus {
  const isOverdue = sale.charge !== null && Date.parse(sale.charge.expiresAt) <= instant.getTime();
  return sale.status === 'pending' && isOverdue ? 'expired' : sale.status;
}

/** Returns why the seller cannot refund the sale at `instant`, or null if they can. The balance is checked apart. */
export function getRefundError(
  sale: Pick<Sale, 'method' | 'status' | 'saoPauloDate'>,
  instant: Date,
): 'saleNotRefundable' | 'refundWindowClosed' | null {
  if (sale.status !== 'approved' || !REFUNDABLE_METHODS.includes(sale.method)) return 'saleNotRefundable';
  const ageDays = countCalendarDays(sale.saoPauloDate, getSaoPauloDate(instant));
  return ageDays > REFUND_WINDOW_DAYS ? 'refundWindowClosed' : null;
}
