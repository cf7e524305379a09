import type { PayoutFailReason } from '../payouts/documents';
import { hasPermission, hasUnitAccess, type Permission, type Role } from '../permissions';
import type { PaymentMethod, RefusalReason } from '../sales/documents';

export interface FeeChange {
  method: PaymentMethod;
  installments: number;
  /** Null for a rule that the earlier table lacked. */
  previous: { rateBp: number; fixedCents: number } | null;
  current: { rateBp: number; fixedCents: number };
}

/** The app builds an alert's text from these values, in the reader's language. */
export type AlertContent =
  | { kind: 'saleRefused'; saleId: string; grossCents: number; reason: RefusalReason }
  | { kind: 'saleRefunded' | 'chargeback' | 'disputeWon'; saleId: string; grossCents: number }
  | { kind: 'refundFailed'; saleId: string; grossCents: number }
  | { kind: 'deviceOffline'; deviceId: string; deviceLabel: string }
  | { kind: 'feeChanged'; changes: FeeChange[] }
  | { kind: 'withdrawalFailed'; withdrawalId: string; amountCents: number; reason: PayoutFailReason }
  | { kind: 'newPixKeyUsed'; withdrawalId: string; amountCents: number; pixKeyDisplay: string }
  | { kind: 'billFailed'; billPaymentId: string; amountCents: number; payee: string; reason: PayoutFailReason }
  | { kind: 'newPayeePaid'; billPaymentId: string; amountCents: number; payee: string }
  | { kind: 'billDue'; savedBillId: string; amountCents: number | null; payee: string; dueDate: string }
  | { kind: 'pixKeyChanged'; pixKeyDisplay: string }
  | { kind: 'ownerGranted'; email: string };

export type AlertKind = AlertContent['kind'];

/** One document per recipient, so each person has their own read state. */
export interface Alert {
  id: string;
  companyId: string;
  recipientId: string;
  /** Null when the subject belongs to the whole company. */
  unitId: string | null;
  content: AlertContent;
  read: boolean;
  createdAt: string;
}

const PERMISSION_BY_ALERT_KIND: Record<AlertKind, Permission> = {
  saleRefused: 'viewSales',
  saleRefunded: 'viewFinances',
  chargeback: 'viewFinances',
  disputeWon: 'viewFinances',
  refundFailed: 'viewFinances',
  deviceOffline: 'viewSales',
  feeChanged: 'manageCompany',
  withdrawalFailed: 'viewFinances',
  newPixKeyUsed: 'manageCompany',
  billFailed: 'viewFinances',
  newPayeePaid: 'manageCompany',
  billDue: 'viewFinances',
  pixKeyChanged: 'manageCompany',
  ownerGranted: 'manageMembers',
};

export function canReceiveAlert(
  member: { role: Role; unitIds: string[] },
  alert: Pick<Alert, 'unitId' | 'content'>,
): boolean {
  return (
    hasPermission(member.role, PERMISSION_BY_ALERT_KIND[alert.content.kind]) && hasUnitAccess(member, alert.unitId)
  );
}
