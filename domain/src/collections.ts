import type { Alert, AuditEvent, Device, Invitation, Member, Unit } from './companies';
import type { ApiKey, WebhookDelivery, WebhookEndpoint } from './integrations';
import type {
  Balance,
  ClosingBalance,
  LedgerSummary,
  Receivable,
  ReceivableSummary,
  SalesSummary,
  StatementEntry,
} from './ledger';
import type { BillPayment, SaleRefund, SavedBill, Withdrawal } from './payouts';
import type { FeeRule, Sale, SaleFee } from './sales';

export const FIREBASE_REGION = 'southamerica-east1';

/** The subcollections of `companies/{companyId}` that clients read, with their document types. */
export interface CompanyCollections {
  members: Member;
  invitations: Invitation;
  units: Unit;
  devices: Device;
  alerts: Alert;
  auditEvents: AuditEvent;
  feeRules: FeeRule;
  sales: Sale;
  saleFees: SaleFee;
  salesSummaries: SalesSummary;
  receivables: Receivable;
  receivableSummaries: ReceivableSummary;
  statementEntries: StatementEntry;
  ledgerSummaries: LedgerSummary;
  balances: Balance;
  closingBalances: ClosingBalance;
  withdrawals: Withdrawal;
  billPayments: BillPayment;
  saleRefunds: SaleRefund;
  savedBills: SavedBill;
  apiKeys: ApiKey;
  webhookEndpoints: WebhookEndpoint;
  webhookDeliveries: WebhookDelivery;
}

export type CompanyCollectionName = keyof CompanyCollections;
