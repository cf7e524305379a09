import type { Role } from '../permissions';

/** Actions that happen on the phone, which the `writeAudit` callable accepts. */
export const clientAuditActions = ['receipt.shared', 'closing.shared', 'export.created'] as const;

export const auditActions = [
  'company.submitted',
  'company.approved',
  'company.rejected',
  'company.suspended',
  'company.renamed',
  'company.feesChanged',
  'company.pixKeyChanged',
  'company.closed',
  'unit.added',
  'unit.renamed',
  'unit.archived',
  'unit.restored',
  'invitation.sent',
  'invitation.resent',
  'invitation.revoked',
  'member.joined',
  'member.updated',
  'member.removed',
  'member.left',
  'device.added',
  'device.updated',
  'device.blocked',
  'device.unblocked',
  'sale.refused',
  'sale.refundRequested',
  'charge.canceled',
  'withdrawal.requested',
  'bill.paymentRequested',
  'bill.saved',
  'bill.deleted',
  'apiKey.created',
  'apiKey.revoked',
  'webhook.added',
  'webhook.removed',
  ...clientAuditActions,
] as const;
export type AuditAction = (typeof auditActions)[number];

export interface AuditEvent {
  id: string;
  companyId: string;
  /** The member's UID or the API key's ID; null for the payment provider and scheduled jobs. */
  userId: string | null;
  /** Null as `userId` is, and after the user deletes their account. */
  userName: string | null;
  action: AuditAction;
  /** ID of the document acted on; for an export, what was exported. */
  target: string;
  /** The target's name at the time: a device label, a member's name, an invited address, a payee. */
  targetLabel: string | null;
  amountCents: number | null;
  role: Role | null;
  at: string;
}
