import { getSaoPauloDate, type Receivable } from '@vintem/domain';
import type { Query, QueryDocumentSnapshot } from 'firebase-admin/firestore';
import { runAtomically } from '../core/atomicWrite';
import type { ServerContext } from '../core/context';
import { deriveId } from '../core/ids';
import { runJobStep } from '../core/job';
import { readPages } from '../core/pagination';
import { getCollection, getCollectionGroup, getCompanies, readAll, requireData } from '../core/references';
import { enqueueWebhookEvent } from '../integrations/enqueueWebhookEvent';
import { postAvailableEntries, type EntryDraft } from './postEntries';
import { changeReceivableStatus } from './receivables';

// A receivable increments up to 3 fields of one summary, and Firestore allows 500 increments a document in a commit.
const PAGE_SIZE = 100;

/** Receivables of one unit that settle in one write. */
interface SettlementBatch {
  companyId: string;
  unitId: string;
  receivableIds: string[];
}

/** Pays every company's due receivables, overdue ones included, into their units' balances. */
export async function settleReceivables(context: ServerContext): Promise<void> {
  for await (const page of readDuePages(context, getCollectionGroup(context, 'receivables'))) {
    await Promise.all(
      groupByUnit(page).map((batch) => {
        const fields = { job: 'settleReceivables', companyId: batch.companyId, unitId: batch.unitId };
        return runJobStep(context, fields, () => settleBatch(context, batch));
      }),
    );
  }
}

export async function settleCompanyReceivables(context: ServerContext, companyId: string): Promise<void> {
  for await (const page of readDuePages(context, getCollection(context, companyId, 'receivables'))) {
    for (const batch of groupByUnit(page)) await settleBatch(context, batch);
  }
}

function readDuePages(
  context: ServerContext,
  receivables: Query<Receivable>,
): AsyncGenerator<QueryDocumentSnapshot<Receivable>[]> {
  const today = getSaoPauloDate(context.getNow());
  const query = receivables.where('status', '==', 'scheduled').where('dueDate', '<=', today).orderBy('dueDate');
  return readPages(query, PAGE_SIZE);
}

function groupByUnit(page: QueryDocumentSnapshot<Receivable>[]): SettlementBatch[] {
  const batches = new Map<string, SettlementBatch>();
  for (const snapshot of page) {
    const { id, companyId, unitId } = snapshot.data();
    const key = `${companyId}/${unitId}`;
    const batch = batches.get(key) ?? { companyId, unitId, receivableIds: [] };
    batch.receivableIds.push(id);
    batches.set(key, batch);
  }
  return [...batches.values()];
}

function settleBatch(context: ServerContext, { companyId, unitId, receivableIds }: SettlementBatch): Promise<void> {
  return runAtomically(context, async (write) => {
    const [companySnapshot, balanceSnapshot, ...snapshots] = await readAll(context, [
      getCompanies(context).doc(companyId),
      getCollection(context, companyId, 'balances').doc(unitId),
      ...receivableIds.map((id) => getCollection(context, companyId, 'receivables').doc(id)),
    ]);
    // Another run or a reversal may have changed a receivable since the page was read.
    const scheduled = snapshots.filter((snapshot) => requireData(snapshot).status === 'scheduled');
    if (scheduled.length === 0) return;

    const company = requireData(companySnapshot);
    const drafts = scheduled.map((snapshot) => buildSettlementEntry(requireData(snapshot)));
    const settledAt = postAvailableEntries(write, context, balanceSnapshot, drafts).toISOString();
    for (const snapshot of scheduled) {
      const receivable = changeReceivableStatus(write, context, snapshot, { status: 'settled', settledAt });
      enqueueWebhookEvent(write, context, company, { kind: 'settlement', receivable });
    }
  });
}

function buildSettlementEntry(receivable: Receivable): EntryDraft {
  const { companyId, unitId, deviceId, method, installments, installmentNo, grossCents, feeCents, netCents } =
    receivable;
  return {
    id: deriveId('entry', 'settlement', receivable.id),
    companyId,
    unitId,
    deviceId,
    method,
    kind: 'settlement',
    amountCents: netCents,
    receivableDeltaCents: 0 - netCents,
    availableDeltaCents: netCents,
    refId: receivable.saleId,
    details: { installments, installmentNo, grossCents, feeCents, netCents },
  };
}
