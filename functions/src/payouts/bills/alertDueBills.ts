import { getSaoPauloDate, type SavedBill } from '@vintem/domain';
import type { DocumentReference } from 'firebase-admin/firestore';
import { writeAlerts } from '../../alerts/writeAlerts';
import { runAtomically } from '../../core/atomicWrite';
import type { ServerContext } from '../../core/context';
import { runJobStep } from '../../core/job';
import { readPages } from '../../core/pagination';
import { getCollectionGroup } from '../../core/references';

/** Alerts once the day before a saved bill's due date and once on that day. Alerts of missed runs become one. */
export async function alertDueBills(context: ServerContext): Promise<void> {
  const today = getSaoPauloDate(context.getNow());
  for await (const page of readPages(getCollectionGroup(context, 'savedBills').where('nextAlertDate', '<=', today))) {
    await Promise.all(
      page.map((snapshot) => {
        const fields = { companyId: snapshot.data().companyId, savedBillId: snapshot.id };
        return runJobStep(context, fields, () => alertDueBill(context, snapshot.ref, today));
      }),
    );
  }
}

function alertDueBill(context: ServerContext, reference: DocumentReference<SavedBill>, today: string): Promise<void> {
  return runAtomically(context, async (write) => {
    const snapshot = await reference.get();
    const savedBill = snapshot.data();
    if (!savedBill?.dueDate || !savedBill.nextAlertDate || savedBill.nextAlertDate > today) return;

    const { id, companyId, unitId, amountCents, payee, dueDate } = savedBill;
    write.update(snapshot, { nextAlertDate: today < dueDate ? dueDate : null });
    await writeAlerts(write, context, {
      companyId,
      unitId,
      content: { kind: 'billDue', savedBillId: id, amountCents, payee, dueDate },
    });
  });
}
