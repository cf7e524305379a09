import type { SettlementPlan } from '../money';
import type { PaymentMethod } from '../sales/documents';

export const receivableStatuses = ['scheduled', 'settled', 'withheld'] as const;
export type ReceivableStatus = (typeof receivableStatuses)[number];

export interface Receivable {
  id: string;
  companyId: string;
  saleId: string;
  unitId: string;
  deviceId: string | null;
  method: PaymentMethod;
  installmentNo: number;
  installments: number;
  grossCents: number;
  feeCents: number;
  netCents: number;
  dueDate: string;
  /** The date before the move to a banking day. */
  nominalDueDate: string;
  settlementPlan: SettlementPlan;
  status: ReceivableStatus;
  /** Stays set while withheld, so that a reinstatement knows which part had been paid. */
  settledAt: string | null;
}

export const entryTypes = ['sale', 'fee', 'settlement', 'withdrawal', 'bill', 'refund'] as const;
export type EntryType = (typeof entryTypes)[number];

export const entryKinds = [
  'sale',
  'fee',
  'settlement',
  'withdrawal',
  'withdrawalReturn',
  'bill',
  'billReturn',
  'refund',
  'refundFee',
  'reinstatement',
  'reinstatementFee',
] as const;
/** Refines EntryType: a reversal has the type of the entry that it reverses. */
export type EntryKind = (typeof entryKinds)[number];

export const ENTRY_TYPE_BY_KIND: Record<EntryKind, EntryType> = {
  sale: 'sale',
  fee: 'fee',
  settlement: 'settlement',
  withdrawal: 'withdrawal',
  withdrawalReturn: 'withdrawal',
  bill: 'bill',
  billReturn: 'bill',
  refund: 'refund',
  refundFee: 'fee',
  reinstatement: 'refund',
  reinstatementFee: 'fee',
};

/** What a statement row shows without reading its source. */
export interface EntryDetails {
  installments?: number;
  installmentNo?: number;
  feeRateBp?: number;
  /** On a sale or settlement entry: the gross, fee and net of its sale or receivable. */
  grossCents?: number;
  feeCents?: number;
  netCents?: number;
  isChargeback?: boolean;
  /** The payee, or the PIX key's display form. */
  counterparty?: string;
  /** The payout drew on several units, so only owners can open it. */
  isCompanyWide?: boolean;
}

/** Append only, but for the three `reconciled` fields. */
export interface StatementEntry {
  id: string;
  companyId: string;
  unitId: string;
  deviceId: string | null;
  method: PaymentMethod | null;
  type: EntryType;
  kind: EntryKind;
  amountCents: number;
  receivableDeltaCents: number;
  availableDeltaCents: number;
  /** ID of the withdrawal or bill payment for those types, otherwise of the sale. */
  refId: string;
  details: EntryDetails;
  occurredAt: string;
  saoPauloDate: string;
  reconciled: boolean;
  reconciledBy: { id: string; name: string | null } | null;
  reconciledAt: string | null;
}

/** Has the unit's ID. Absent until the unit's available balance first moves. */
export interface Balance {
  id: string;
  unitId: string;
  availableCents: number;
  /** `occurredAt` of the latest entry that moved it. */
  movedAt: string;
}

/** A unit's available balance after the last move of a day. Days with no move have no document. */
export interface ClosingBalance {
  id: string;
  unitId: string;
  date: string;
  closingAvailableCents: number;
}
