import { getSaoPauloDate } from '@vintem/domain';
import type { ServerContext } from '../core/context';
import { getCollectionGroup, getCompanies } from '../core/references';
import { reportFindings, type Finding } from './alarms';

/** Covers several runs of the settlement job. */
const GRACE_PERIOD_MS = 3 * 3_600_000;
const MAX_RECEIVABLES = 1000;

/** Reports each company with a receivable that the settlement job should have paid by now. */
export async function checkSettlements(context: ServerContext): Promise<void> {
  const cutoff = new Date(context.getNow().getTime() - GRACE_PERIOD_MS);
  const receivables = await getCollectionGroup(context, 'receivables')
    .where('status', '==', 'scheduled')
    .where('dueDate', '<=', getSaoPauloDate(cutoff))
    .orderBy('dueDate')
    .limit(MAX_RECEIVABLES)
    .get();

  const findingsByCompanyId = new Map<string, Finding>();
  for (const snapshot of receivables.docs) {
    const { id, companyId, dueDate } = snapshot.data();
    // A late sale event or a won dispute schedules a receivable whose due date has already passed.
    const isRecentlyScheduled = snapshot.updateTime.toMillis() > cutoff.getTime();
    if (isRecentlyScheduled || findingsByCompanyId.has(companyId)) continue;
    findingsByCompanyId.set(companyId, {
      path: getCompanies(context).doc(companyId).path,
      description: `its oldest overdue receivable is ${id}, due on ${dueDate}`,
    });
  }
  await reportFindings(context, 'settlementOverdue', [...findingsByCompanyId.values()]);
}
