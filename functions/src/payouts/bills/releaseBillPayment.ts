import type { BillPayment, PayoutFailReason } from '@vintem/domain';
import { writeAlerts } from '../../alerts/writeAlerts';
import type { AtomicWrite } from '../../core/atomicWrite';
import type { ServerContext } from '../../core/context';
import { creditBalances } from '../payoutBalances';
import { restoreSavedBills } from './savedBills';

export async function releaseBillPayment(
  write: AtomicWrite,
  context: ServerContext,
  payment: BillPayment,
  reason: PayoutFailReason,
): Promise<void> {
  const { id, companyId, unitId, amountCents, payee } = payment;
  await creditBalances(write, context, { kind: 'billReturn', payout: payment, counterparty: payee });
  await restoreSavedBills(write, context, payment);
  await writeAlerts(write, context, {
    companyId,
    unitId,
    content: { kind: 'billFailed', billPaymentId: id, amountCents, payee, reason },
  });
}
