import { randomUUID } from 'node:crypto';
import {
  getFirstBillAlertDate,
  getSaoPauloDate,
  hasUnitAccess,
  type OperationRequest,
  type OperationResponse,
} from '@vintem/domain';
import { writeAudit } from '../../audit/writeAudit';
import { assertCompanyActive, assertUnitAccess } from '../../core/access';
import type { MemberContext } from '../../core/context';
import { getCollection, requireData } from '../../core/references';
import { runWithPayoutGuard } from '../payoutGuard';
import { assertBarcodeUnpaid, requirePayableBill, requireSlip } from './payableBill';
import { findSavedBills } from './savedBills';

/** Saving a slip that is already on the member's list updates its amount and returns it. */
export async function saveBill(
  context: MemberContext,
  request: OperationRequest<'saveBill'>,
): Promise<OperationResponse<'saveBill'>> {
  const companyId = context.company.id;
  const { unitId } = request;
  assertCompanyActive(context.company);
  assertUnitAccess(context.actor, unitId);
  if (unitId !== null) requireData(await getCollection(context, companyId, 'units').doc(unitId).get());

  const bill = await requirePayableBill(context, requireSlip(context, request.line));
  const { barcode, payee, dueDate } = bill;
  const amountCents = bill.amountCents ?? request.amountCents ?? null;

  // The guard keeps a slip that is being paid at this moment off the list.
  return runWithPayoutGuard(context, async (write) => {
    await assertBarcodeUnpaid(context, barcode);
    const snapshots = await findSavedBills(context, { companyId, barcode });
    const existing = snapshots.find((snapshot) => hasUnitAccess(context.actor, snapshot.data().unitId));
    if (existing) {
      if (amountCents !== null) write.update(existing, { amountCents });
      return { savedBillId: existing.id };
    }

    const id = randomUUID();
    const now = context.getNow();
    write.create(getCollection(context, companyId, 'savedBills').doc(id), {
      id,
      companyId,
      unitId,
      barcode,
      payee,
      amountCents,
      dueDate,
      nextAlertDate: getFirstBillAlertDate(dueDate, getSaoPauloDate(now)),
      createdAt: now.toISOString(),
    });
    writeAudit(write, context, { action: 'bill.saved', target: id, targetLabel: payee, amountCents });
    return { savedBillId: id };
  });
}
