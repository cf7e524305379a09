import {
  buildFeeQuote,
  getFeeRuleAt,
  getSaoPauloDate,
  type Company,
  type FeeRule,
  type Receivable,
  type Sale,
  type SaleFee,
} from '@vintem/domain';
import type { DocumentSnapshot } from 'firebase-admin/firestore';
import type { AtomicWrite } from '../core/atomicWrite';
import type { ServerContext } from '../core/context';
import { getCollection } from '../core/references';
import { enqueueWebhookEvent } from '../integrations/enqueueWebhookEvent';
import { postReceivableEntries } from '../ledger/postEntries';
import { getReceivableReference } from '../ledger/receivables';
import { buildSaleEntries } from '../ledger/saleEntries';
import { incrementReceivableSummary, incrementSalesSummary } from '../ledger/summaries';

interface Approval {
  saleSnapshot: DocumentSnapshot<Sale>;
  /** Already in the `approved` status. */
  sale: Sale;
  feeRule: FeeRule;
  approvedAt: Date;
}

/** Writes a newly approved sale with its fee, receivables, entries, summaries and webhooks. It reads nothing. */
export function bookSale(write: AtomicWrite, context: ServerContext, company: Company, approval: Approval): void {
  const { saleSnapshot, approvedAt } = approval;
  const feeRule = getFeeRuleAt(approval.feeRule, approvedAt);
  const { id, companyId, unitId, deviceId, method, installments, grossCents } = approval.sale;
  const { settlementPlan } = company;
  const approvalDate = getSaoPauloDate(approvedAt);
  const { receivables, ...feeAmounts } = buildFeeQuote({ grossCents, feeRule, settlementPlan, approvalDate });

  const sale: Sale = {
    ...approval.sale,
    approvedAt: approvedAt.toISOString(),
    occurredAt: approvedAt.toISOString(),
    saoPauloDate: approvalDate,
    settleDate: receivables[0]?.dueDate ?? null,
  };
  const fee: SaleFee = { id, unitId, ...feeAmounts };
  write.save(saleSnapshot, sale);
  write.create(getCollection(context, companyId, 'saleFees').doc(id), fee);

  const saleFields = { companyId, saleId: id, unitId, deviceId, method, installments, settlementPlan };
  for (const installment of receivables) {
    const reference = getReceivableReference(context, sale, installment.installmentNo);
    const receivable: Receivable = {
      id: reference.id,
      ...saleFields,
      ...installment,
      status: 'scheduled',
      settledAt: null,
    };
    write.create(reference, receivable);
    incrementReceivableSummary(write, context, receivable, 1);
  }

  const drafts = buildSaleEntries({ kind: 'sale', sale, fee, settled: { grossCents: 0, feeCents: 0 }, details: {} });
  postReceivableEntries(write, context, drafts, approvedAt);
  incrementSalesSummary(write, context, sale, {
    instant: approvedAt,
    totals: { approvedCount: 1, approvedCents: grossCents },
  });
  enqueueWebhookEvent(write, context, company, { kind: 'sale', sale, fee });
}
