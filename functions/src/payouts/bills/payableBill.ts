import {
  debitedPayoutStatuses,
  DomainError,
  getSaoPauloDate,
  isBillExpired,
  parseSlipLine,
  type Bill,
  type ParsedSlip,
} from '@vintem/domain';
import type { MemberContext } from '../../core/context';
import { getCollection } from '../../core/references';

export function requireSlip(context: MemberContext, line: string): ParsedSlip {
  const result = parseSlipLine(line, getSaoPauloDate(context.getNow()));
  if (result.success) return result.data;
  throw new DomainError(result.error, { message: 'line is not a valid slip line or barcode', param: 'line' });
}

/** Looks the slip up at the provider, and throws unless it can be paid today. */
export async function requirePayableBill(
  context: MemberContext,
  slip: ParsedSlip,
): Promise<Bill & { payeeTaxId: string }> {
  const { barcode, kind } = slip;
  await assertBarcodeUnpaid(context, barcode);

  const providerBill = await context.provider.lookupBill(context.company.id, barcode);
  if (!providerBill) {
    throw new DomainError('billNotFound', { message: 'The provider has no slip for line', param: 'line' });
  }
  const { payee, payeeTaxId, amountCents, paymentDeadline, isPaid } = providerBill;
  if (isPaid) throw new DomainError('billAlreadyPaid', { message: 'The provider reports line as paid', param: 'line' });

  const dueDate = providerBill.dueDate ?? slip.dueDate;
  if (isBillExpired({ kind, dueDate, paymentDeadline }, getSaoPauloDate(context.getNow()))) {
    throw new DomainError('billExpired', {
      message: `The slip has expired: dueDate is ${dueDate} and paymentDeadline is ${paymentDeadline}`,
      param: 'line',
    });
  }
  return { barcode, payee, payeeTaxId, amountCents, originalAmountCents: slip.amountCents, dueDate };
}

/** A payment in progress counts as paid, and a failed one does not. */
export async function assertBarcodeUnpaid(context: MemberContext, barcode: string): Promise<void> {
  const payments = await getCollection(context, context.company.id, 'billPayments')
    .where('barcode', '==', barcode)
    .where('status', 'in', debitedPayoutStatuses)
    .limit(1)
    .get();
  if (payments.empty) return;
  throw new DomainError('billAlreadyPaid', { message: 'The company already has a payment for line', param: 'line' });
}
