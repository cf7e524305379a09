import { addDays, getDate } from './calendar';
import {
  getAvailableCents,
  getSettledCents,
  isReversed,
  sumCents,
  type ModelPayout,
  type ModelState,
  type PayoutStatus,
} from './state';

const STATUS_ORDER: PayoutStatus[] = ['requested', 'processing', 'paid', 'failed'];

export type PayoutRequest =
  | { kind: 'withdrawal'; unitId: string | null; amountCents: number }
  | { kind: 'bill'; unitId: string | null; amountCents: number; barcode: string }
  | { kind: 'refund'; saleKey: string };

export function getSpendableCents(state: ModelState, unitId: string | null): number {
  const totalCents = sumCents(state.unitIds.map((id) => getAvailableCents(state, id)));
  return Math.max(0, Math.min(totalCents, unitId === null ? totalCents : getAvailableCents(state, unitId)));
}

export function reservePayout(state: ModelState, id: string, request: PayoutRequest, nowMs: number): string[] {
  if (state.payouts[id]) return ['succeeded'];
  if (request.kind === 'refund') return reserveRefund(state, id, request.saleKey, getDate(nowMs));

  const { kind, unitId, amountCents } = request;
  const subject = kind === 'bill' ? request.barcode : getDate(nowMs);
  const { length: earlierCount } = Object.values(state.payouts).filter(
    (payout) => payout.subject === subject && payout.status !== 'failed',
  );
  const refusals = [];
  if (kind === 'bill' && earlierCount >= 1) refusals.push('billAlreadyPaid');
  if (kind === 'withdrawal' && earlierCount >= 5) refusals.push('dailyWithdrawalLimit');
  if (amountCents > getSpendableCents(state, unitId)) refusals.push('insufficientBalance');
  if (refusals.length > 0) return refusals;

  const centsByUnit = unitId === null ? drawOnAllUnits(state, amountCents) : { [unitId]: amountCents };
  state.payouts[id] = { kind, amountCents, subject, status: 'requested', centsByUnit };
  return ['succeeded'];
}

export function advancePayout(state: ModelState, id: string, status: PayoutStatus): string[] {
  const payout = state.payouts[id];
  if (!payout) return ['retry'];
  if (STATUS_ORDER.indexOf(status) > STATUS_ORDER.indexOf(payout.status)) payout.status = status;
  const refundedSale = payout.kind === 'refund' ? state.sales[payout.subject] : undefined;
  if (refundedSale) refundedSale.reversals[id] = payout.status !== 'failed';
  return ['accepted'];
}

function reserveRefund(state: ModelState, id: string, saleKey: string, today: string): string[] {
  const sale = state.sales[saleKey];
  if (!sale?.approvalDate || sale.method === 'slip' || sale.method === 'transfer') return ['saleNotRefundable'];
  const refusals = [];
  if (isReversed(sale)) refusals.push('saleNotRefundable');
  if (today > addDays(sale.approvalDate, 90)) refusals.push('refundWindowClosed');
  if (getSettledCents(sale) > getSpendableCents(state, sale.unitId)) refusals.push('insufficientBalance');
  if (refusals.length > 0) return refusals;

  sale.reversals[id] = true;
  const { grossCents: amountCents } = sale;
  state.payouts[id] = { kind: 'refund', amountCents, subject: saleKey, status: 'requested', centsByUnit: {} };
  return ['succeeded'];
}

/** Largest balance first, and the lower unit ID among equal ones. */
function drawOnAllUnits(state: ModelState, amountCents: number): ModelPayout['centsByUnit'] {
  const centsByUnit: ModelPayout['centsByUnit'] = {};
  const balances = [...state.unitIds].sort().map((unitId) => ({ unitId, cents: getAvailableCents(state, unitId) }));
  for (const { unitId, cents } of balances.sort((left, right) => right.cents - left.cents)) {
    centsByUnit[unitId] = Math.max(0, Math.min(cents, amountCents - sumCents(Object.values(centsByUnit))));
  }
  return centsByUnit;
}
