export type Method = 'credit' | 'debit' | 'pix' | 'slip' | 'transfer';
export type PayoutStatus = 'requested' | 'processing' | 'paid' | 'failed';

export interface Fee {
  method: Method;
  installments: number;
  rateBp: number;
  fixedCents: number;
}

export interface Installment {
  dueDate: string;
  feeCents: number;
  netCents: number;
  isSettled: boolean;
}

export interface ModelSale {
  unitId: string;
  method: Method;
  grossCents: number;
  status: 'pending' | 'canceled' | 'expired' | 'refused' | 'voided' | 'approved';
  expiresAtMs: number | null;
  approvalDate: string | null;
  installments: Installment[];
  /** Each refund and dispute by its ID, and whether it stands. */
  reversals: Record<string, boolean>;
}

export interface ModelPayout {
  kind: 'withdrawal' | 'bill' | 'refund';
  amountCents: number;
  /** The barcode of a bill, the sale's key of a refund, or the date of a withdrawal. */
  subject: string;
  status: PayoutStatus;
  centsByUnit: Record<string, number>;
}

/** One company. It stores no balance: `getAvailableCents` derives it. */
export interface ModelState {
  unitIds: string[];
  firstDueDays: number;
  fees: Record<string, (Fee & { changedAtMs: number })[]>;
  sales: Record<string, ModelSale>;
  payouts: Record<string, ModelPayout>;
  /** The installments that each running settlement has found due. */
  settlementPages: Record<string, string[]>;
}

/** Changes `state` in one indivisible step, and returns every outcome that the server may report for it. */
export type Transition = (state: ModelState) => string[];

/** What the model and the database must agree on. */
export interface LedgerView {
  availableCents: Record<string, number>;
  sales: Record<string, { unitId: string; grossCents: number; status: string; receivables: string[] }>;
  payouts: Record<string, { kind: string; amountCents: number; status: string }>;
}

export function sumCents(amountsCents: number[]): number {
  return amountsCents.reduce((totalCents, amountCents) => totalCents + amountCents, 0);
}

export function isReversed(sale: ModelSale): boolean {
  return Object.values(sale.reversals).includes(true);
}

export function getSettledCents(sale: ModelSale): number {
  return sumCents(sale.installments.filter(({ isSettled }) => isSettled).map(({ netCents }) => netCents));
}

export function getAvailableCents(state: ModelState, unitId: string): number {
  const sales = Object.values(state.sales).filter((sale) => sale.unitId === unitId && !isReversed(sale));
  const payouts = Object.values(state.payouts).filter(({ status }) => status !== 'failed');
  return sumCents(sales.map(getSettledCents)) - sumCents(payouts.map(({ centsByUnit }) => centsByUnit[unitId] ?? 0));
}

export function describeReceivable(receivable: Omit<Installment, 'isSettled'>, status: string): string {
  return `due ${receivable.dueDate}, net ${receivable.netCents}, fee ${receivable.feeCents}, ${status}`;
}

export function getModelView(state: ModelState): LedgerView {
  const view: LedgerView = { availableCents: {}, sales: {}, payouts: {} };
  for (const unitId of state.unitIds) view.availableCents[unitId] = getAvailableCents(state, unitId);
  for (const [id, { kind, amountCents, status }] of Object.entries(state.payouts)) {
    view.payouts[id] = { kind, amountCents, status };
  }
  for (const [key, sale] of Object.entries(state.sales)) {
    const receivables = sale.installments.map((installment) => {
      const status = installment.isSettled ? 'settled' : 'scheduled';
      return describeReceivable(installment, isReversed(sale) ? 'withheld' : status);
    });
    const status = isReversed(sale) ? 'reversed' : sale.status;
    view.sales[key] = { unitId: sale.unitId, grossCents: sale.grossCents, status, receivables };
  }
  return view;
}
