import type { SettlementPlan } from '../money';

export const MAX_INSTALLMENTS = 12;

export const paymentMethods = ['credit', 'debit', 'pix', 'slip', 'transfer'] as const;
export type PaymentMethod = (typeof paymentMethods)[number];

export const saleStatuses = ['pending', 'approved', 'refused', 'refunded', 'chargeback', 'expired'] as const;
export type SaleStatus = (typeof saleStatuses)[number];

export const refusalReasons = [
  'deviceBlocked',
  'deviceUnregistered',
  'companyNotActive',
  'insufficientFunds',
  'issuerDeclined',
] as const;
export type RefusalReason = (typeof refusalReasons)[number];

export const statusReasons = [...refusalReasons, 'timedOut', 'canceled', 'disputeWon', 'refundFailed'] as const;
export type StatusReason = (typeof statusReasons)[number];

export interface StatusChange {
  status: SaleStatus;
  reason: StatusReason | null;
  at: string;
}

export interface Charge {
  /** The PIX BR Code or the 47-digit slip line; null until the provider has issued it. */
  code: string | null;
  expiresAt: string;
  /** Slips only, as are the payer's fields. */
  dueDate: string | null;
  payerName: string | null;
  payerTaxIdDisplay: string | null;
}

/** Every role reads this document, so it holds no fee and no net amount: those are in SaleFee. */
export interface Sale {
  id: string;
  companyId: string;
  unitId: string;
  deviceId: string | null;
  deviceSerial: string | null;
  method: PaymentMethod;
  installments: number;
  grossCents: number;
  status: SaleStatus;
  statusReason: StatusReason | null;
  /** The status is `refunded` at the seller's request, and the provider has not yet confirmed the refund. */
  isRefundInProgress: boolean;
  /** Oldest first; the last item is the current status. */
  history: StatusChange[];
  providerRef: string;
  createdAt: string;
  approvedAt: string | null;
  /** `approvedAt` once approved, otherwise `createdAt`. Lists sort by it, so that they agree with the day's totals. */
  occurredAt: string;
  /** São Paulo date of `occurredAt`. */
  saoPauloDate: string;
  /** Due date of the first installment. */
  settleDate: string | null;
  cardBrand: string | null;
  cardLast4: string | null;
  nsu: string | null;
  authorizationCode: string | null;
  endToEndId: string | null;
  description: string | null;
  externalReference: string | null;
  /** Present on a PIX or slip sale created in the app or through the API. */
  charge: Charge | null;
  /** Values that the search box matches, from `getSaleSearchTerms`. */
  searchTerms: string[];
}

/** Has the sale's ID, and exists from the sale's approval. */
export interface SaleFee {
  id: string;
  unitId: string;
  feeRateBp: number;
  fixedCents: number;
  feeCents: number;
  netCents: number;
  settlementPlan: SettlementPlan;
}

export interface FeeRule {
  id: string;
  method: PaymentMethod;
  installments: number;
  rateBp: number;
  fixedCents: number;
  /** What the rule was before its latest changes, oldest first. Absent until it first changes. */
  formerTerms?: { rateBp: number; fixedCents: number; endedAt: string }[];
}

/** A sale's event can arrive after a fee change that the sale preceded. */
export function getFeeRuleAt(rule: FeeRule, instant: Date): FeeRule {
  const { rateBp, fixedCents } =
    rule.formerTerms?.find((terms) => instant.getTime() < Date.parse(terms.endedAt)) ?? rule;
  return { ...rule, rateBp, fixedCents };
}

export function getFeeRuleId(rule: Pick<FeeRule, 'method' | 'installments'>): string {
  return `${rule.method}-${rule.installments}`;
}
