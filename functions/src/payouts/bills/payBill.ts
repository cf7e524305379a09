import { DomainError, type OperationRequest, type OperationResponse, type ParsedSlip } from '@vintem/domain';
import { writeAudit } from '../../audit/writeAudit';
import { assertUnitAccess } from '../../core/access';
import type { MemberContext } from '../../core/context';
import { getKnownPayeeReference, recordRecipient } from '../knownRecipients';
import { debitBalances } from '../payoutBalances';
import { submitPayout, type PayoutPlan } from '../submitPayout';
import { assertBarcodeUnpaid, requirePayableBill, requireSlip } from './payableBill';
import { removeSavedBills } from './savedBills';

export async function payBill(
  context: MemberContext,
  request: OperationRequest<'payBill'>,
): Promise<OperationResponse<'payBill'>> {
  const { idempotencyKey, unitId, amountCents } = request;
  const slip = requireSlip(context, request.line);
  await submitPayout(context, {
    kind: 'bill',
    idempotencyKey,
    parameters: [unitId, amountCents, slip.barcode],
    preparePlan: () => prepareBillPayment(context, request, slip),
  });
  return { billPaymentId: idempotencyKey };
}

async function prepareBillPayment(
  context: MemberContext,
  { unitId, amountCents }: OperationRequest<'payBill'>,
  slip: ParsedSlip,
): Promise<PayoutPlan> {
  assertUnitAccess(context.actor, unitId);
  const { barcode, payee, payeeTaxId, dueDate, amountCents: dueCents } = await requirePayableBill(context, slip);
  if (dueCents !== null && dueCents !== amountCents) {
    throw new DomainError('billAmountChanged', {
      message: `amountCents must be ${dueCents}, received ${amountCents}`,
      param: 'amountCents',
    });
  }

  return {
    unitId,
    order: { kind: 'bill', amountCents, barcode },
    async reserve(write, payout) {
      await assertBarcodeUnpaid(context, barcode);
      const allocations = await debitBalances(write, context, { kind: 'bill', payout, counterparty: payee });
      const payment = { ...payout, allocations, barcode, payee, dueDate };
      await removeSavedBills(write, context, payment);
      await recordRecipient(write, context, getKnownPayeeReference(context, payeeTaxId), {
        unitId,
        content: { kind: 'newPayeePaid', billPaymentId: payout.id, amountCents, payee },
      });
      writeAudit(write, context, {
        action: 'bill.paymentRequested',
        target: payout.id,
        targetLabel: payee,
        amountCents,
      });
      return payment;
    },
  };
}
