import { addDays, getBankingDayOnOrAfter, getDate } from './calendar';
import { isReversed, type Fee, type ModelSale, type ModelState } from './state';

type SaleTerms = Pick<ModelSale, 'unitId' | 'method' | 'grossCents'>;

export interface Payment extends SaleTerms {
  installments: number;
  occurredAtMs: number;
  status: 'approved' | 'refused' | 'voided';
}

export function changeFees(state: ModelState, fees: Fee[], changedAtMs: number): string[] {
  for (const fee of fees) {
    const key = `${fee.method} ${fee.installments}`;
    const history = state.fees[key] ?? [];
    if (changedAtMs > (history.at(-1)?.changedAtMs ?? -1)) state.fees[key] = [...history, { ...fee, changedAtMs }];
  }
  return ['accepted'];
}

export function recordSale(state: ModelState, key: string, payment: Payment): string[] {
  if (!state.sales[key]) {
    const sale = addSale(state, key, payment, payment.status);
    if (payment.status === 'approved') approveSale(state, sale, payment.installments, payment.occurredAtMs);
  }
  return [payment.status === 'voided' ? 'void' : 'accepted'];
}

export function createCharge(state: ModelState, key: string, terms: SaleTerms, expiresAtMs: number): string[] {
  if (state.sales[key]) return ['succeeded'];
  if (getFeeCents(state, terms, 1) === terms.grossCents) return ['amountBelowFee'];
  addSale(state, key, terms, 'pending').expiresAtMs = expiresAtMs;
  return ['succeeded'];
}

export function cancelCharge(state: ModelState, key: string, nowMs: number): string[] {
  const sale = state.sales[key];
  if (sale?.status === 'pending' && !isOverdue(sale, nowMs)) sale.status = 'canceled';
  return [sale?.status === 'canceled' ? 'succeeded' : 'chargeNotPending'];
}

export function isOverdue(sale: ModelSale, nowMs: number): boolean {
  return sale.status === 'pending' && sale.expiresAtMs !== null && sale.expiresAtMs <= nowMs;
}

export function expireCharge(state: ModelState, key: string, nowMs: number): string[] {
  const sale = state.sales[key];
  if (sale && isOverdue(sale, nowMs)) sale.status = 'expired';
  return [];
}

export function payCharge(state: ModelState, key: string, paidCents: number, occurredAtMs: number): string[] {
  const sale = state.sales[key];
  if (!sale) return ['retry'];
  if (sale.status !== 'approved') {
    sale.grossCents = paidCents;
    approveSale(state, sale, 1, occurredAtMs);
  }
  return ['accepted'];
}

export function openReversal(state: ModelState, key: string, reversalId: string): string[] {
  const sale = state.sales[key];
  if (sale?.status === 'refused' || sale?.status === 'voided') return ['accepted'];
  if (sale?.status !== 'approved') return ['retry'];
  sale.reversals[reversalId] ??= true;
  return ['accepted'];
}

export function winDispute(state: ModelState, key: string, disputeId: string): string[] {
  const sale = state.sales[key];
  if (sale?.status === 'refused' || sale?.status === 'voided') return ['accepted'];
  if (sale?.reversals[disputeId] === undefined) return ['retry'];
  sale.reversals[disputeId] = false;
  return ['accepted'];
}

/** A settlement pays only what was due when it looked, so looking and paying are separate transitions. */
export function startSettlement(state: ModelState, pageId: string, nowMs: number): string[] {
  const today = getDate(nowMs);
  state.settlementPages[pageId] = Object.entries(state.sales)
    .filter(([, sale]) => !isReversed(sale))
    .flatMap(([key, sale]) =>
      sale.installments.flatMap(({ dueDate, isSettled }, index) =>
        dueDate <= today && !isSettled ? [`${key} ${index}`] : [],
      ),
    )
    .sort();
  return [];
}

export function settleUnit(state: ModelState, pageId: string, unitId: string): string[] {
  if (!state.settlementPages[pageId]) return ['notStarted'];
  const page = new Set(state.settlementPages[pageId]);
  for (const [key, sale] of Object.entries(state.sales)) {
    for (const [index, installment] of sale.installments.entries()) {
      if (sale.unitId === unitId && page.has(`${key} ${index}`) && !isReversed(sale)) installment.isSettled = true;
    }
  }
  return ['settled'];
}

function addSale(state: ModelState, key: string, terms: SaleTerms, status: ModelSale['status']): ModelSale {
  const { unitId, method, grossCents } = terms;
  const sale = { unitId, method, grossCents, status, expiresAtMs: null, approvalDate: null };
  return (state.sales[key] = { ...sale, installments: [], reversals: {} });
}

function approveSale(state: ModelState, sale: ModelSale, installmentCount: number, approvedAtMs: number): void {
  const approvalDate = getDate(approvedAtMs);
  const feeCents = getFeeCents(state, sale, installmentCount, approvedAtMs);
  const getShareCents = (totalCents: number, index: number): number =>
    Math.floor(totalCents / installmentCount) + (index === 0 ? totalCents % installmentCount : 0);

  sale.status = 'approved';
  sale.approvalDate = approvalDate;
  sale.installments = Array.from({ length: installmentCount }, (_, index) => ({
    dueDate: getBankingDayOnOrAfter(addDays(approvalDate, state.firstDueDays + 30 * index)),
    feeCents: getShareCents(feeCents, index),
    netCents: getShareCents(sale.grossCents - feeCents, index),
    isSettled: false,
  }));
}

function getFeeCents(
  state: ModelState,
  { method, grossCents }: SaleTerms,
  installmentCount: number,
  atMs = Infinity,
): number {
  const history = state.fees[`${method} ${installmentCount}`] ?? [];
  const fee = history.findLast(({ changedAtMs }) => changedAtMs <= atMs) ?? history[0];
  if (!fee) throw new RangeError(`state.fees has no rule for ${method} in ${installmentCount} installments`);
  const rateCents = Number((BigInt(grossCents) * BigInt(fee.rateBp) + 5_000n) / 10_000n);
  return Math.min(grossCents, rateCents + fee.fixedCents);
}
