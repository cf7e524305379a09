import type { OperationRequest } from '@vintem/domain';
import { writeAudit } from '../../audit/writeAudit';
import { assertCompanyWritable, assertUnitAccess } from '../../core/access';
import { runAtomically } from '../../core/atomicWrite';
import type { MemberContext } from '../../core/context';
import { getCollection } from '../../core/references';

/** Succeeds when the bill is already gone, so that a retry does. */
export async function deleteSavedBill(
  context: MemberContext,
  { savedBillId }: OperationRequest<'deleteSavedBill'>,
): Promise<void> {
  assertCompanyWritable(context.company);
  await runAtomically(context, async (write) => {
    const snapshot = await getCollection(context, context.company.id, 'savedBills').doc(savedBillId).get();
    const savedBill = snapshot.data();
    if (!savedBill) return;
    assertUnitAccess(context.actor, savedBill.unitId);

    write.delete(snapshot);
    writeAudit(write, context, {
      action: 'bill.deleted',
      target: savedBillId,
      targetLabel: savedBill.payee,
      amountCents: savedBill.amountCents,
    });
  });
}
