import { DomainError, getRefundError, type OperationRequest, type OperationResponse, type Sale } from '@vintem/domain';
import { writeAudit } from '../../audit/writeAudit';
import { assertUnitAccess } from '../../core/access';
import type { MemberContext } from '../../core/context';
import { getCollection, requireData } from '../../core/references';
import { reverseSale } from '../../sales/reverseSale';
import { readSaleLedger } from '../../sales/saleLedger';
import { requireBalances } from '../payoutBalances';
import { submitPayout, type PayoutPlan } from '../submitPayout';

export async function refundSale(
  context: MemberContext,
  { idempotencyKey, saleId }: OperationRequest<'refundSale'>,
): Promise<OperationResponse<'refundSale'>> {
  await submitPayout(context, {
    kind: 'refund',
    idempotencyKey,
    parameters: [saleId],
    preparePlan: () => prepareSaleRefund(context, saleId),
  });
  return { saleRefundId: idempotencyKey };
}

async function prepareSaleRefund(context: MemberContext, saleId: string): Promise<PayoutPlan> {
  const companyId = context.company.id;
  const sale = requireData(await getCollection(context, companyId, 'sales').doc(saleId).get());
  const { unitId, grossCents, providerRef } = sale;
  assertUnitAccess(context.actor, unitId);
  // Approval can change a pending charge's gross, so the order is built only from a sale that is already approved.
  assertRefundable(context, sale);

  return {
    unitId,
    order: { kind: 'refund', amountCents: grossCents, saleProviderRef: providerRef },
    async reserve(write, payout) {
      const saleLedger = await readSaleLedger(context, companyId, saleId);
      assertRefundable(context, saleLedger.sale);
      // Read after saleLedger: the write then conflicts unless the unit's balance is the one checked here.
      await requireBalances(context, { companyId, unitId, amountCents: saleLedger.settledNetCents });

      reverseSale(write, context, context.company, saleLedger, { status: 'refunded', isRefundInProgress: true });
      writeAudit(write, context, { action: 'sale.refundRequested', target: saleId, amountCents: grossCents });
      return { ...payout, unitId, saleId };
    },
  };
}

function assertRefundable(context: MemberContext, sale: Sale): void {
  const errorCode = getRefundError(sale, context.getNow());
  if (errorCode === null) return;
  throw new DomainError(errorCode, {
    message: `saleId names a ${sale.method} sale of ${sale.saoPauloDate} whose status is ${sale.status}`,
    param: 'saleId',
  });
}
