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
const BATCH_SIZE = 100;
/** A page's units settle concurrently, so this bounds both the memory and the number of writes in flight. */
const PAGE_SIZE = 1000;

interface UnitReceivables {
  companyId: string;
  unitId: string;
  receivableIds: string[];
}

/** Pays every company's due receivables, overdue ones included, into their units' balances. */
export async function settleReceivables(context: ServerContext): Promise<void> {
  for await (const page of readDuePages(context, getCollectionGroup(context, 'receivables'))) {
    await Promise.all(
      groupByUnit(page).map((group) => {
        const fields = { job: 'settleReceivables', companyId: group.companyId, unitId: group.unitId };
        return runJobStep(context, fields, () => settleUnit(context, group));
      }),
    );
  }
}

export async function settleCompanyReceivables(context: ServerContext, companyId: string): Promise<void> {
  for await (const page of readDuePages(context, getCollection(context, companyId, 'receivables'))) {
    for (const group of groupByUnit(page)) await settleUnit(context, group);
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

function groupByUnit(page: QueryDocumentSnapshot<Receivable>[]): UnitReceivables[] {
  const groups = new Map<string, UnitReceivables>();
  for (const snapshot of page) {
    const { id, companyId, unitId } = snapshot.data();
    const key = `${companyId}/${unitId}`;
    const group = groups.get(key) ?? { companyId, unitId, receivableIds: [] };
    group.receivableIds.push(id);
    groups.set(key, group);
  }
  return [...groups.values()];
}

/** One batch at a time, because each is conditional on the unit's balance. */
async function settleUnit(context: ServerContext, group: UnitReceivables): Promise<void> {
  for (let index = 0; index < group.receivableIds.length; index += BATCH_SIZE) {
    await settleBatch(context, { ...group, receivableIds: group.receivableIds.slice(index, index + BATCH_SIZE) });
  }
}

function settleBatch(context: ServerContext, { companyId, unitId, receivableIds }: UnitReceivables): Promise<void> {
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
