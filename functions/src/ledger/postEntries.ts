import {
  ENTRY_TYPE_BY_KIND,
  getMonth,
  getSaoPauloDate,
  getSummaryId,
  NONE_KEY,
  sumBy,
  type Balance,
  type EntryTotals,
  type StatementEntry,
} from '@vintem/domain';
import type { DocumentSnapshot } from 'firebase-admin/firestore';
import type { AtomicWrite } from '../core/atomicWrite';
import type { ServerContext } from '../core/context';
import { getCollection } from '../core/references';

/** The fields of an entry that its source decides. `id` derives from the source, so an entry is posted once. */
export type EntryDraft = Omit<
  StatementEntry,
  'type' | 'occurredAt' | 'saoPauloDate' | 'reconciled' | 'reconciledBy' | 'reconciledAt'
>;

/** Posts entries that move only the receivable balance. It reads nothing, so concurrent sales never conflict. */
export function postReceivableEntries(
  write: AtomicWrite,
  context: ServerContext,
  drafts: EntryDraft[],
  occurredAt: Date,
): void {
  for (const draft of drafts) {
    if (draft.availableDeltaCents !== 0) {
      throw new RangeError(`availableDeltaCents must be 0, received ${draft.availableDeltaCents}`);
    }
    postEntry(write, context, draft, occurredAt);
  }
}

/**
 * Posts entries of one unit that move its available balance, and returns their instant. Call it once a unit in a write.
 * The write conflicts if the balance changed after `balanceSnapshot`.
 */
export function postAvailableEntries(
  write: AtomicWrite,
  context: ServerContext,
  balanceSnapshot: DocumentSnapshot<Balance>,
  drafts: EntryDraft[],
): Date {
  const unitId = balanceSnapshot.id;
  const [firstDraft] = drafts;
  if (!firstDraft || drafts.some((draft) => draft.unitId !== unitId)) {
    throw new RangeError(`drafts must hold one or more entries, all of unit ${unitId}`);
  }

  const balance = balanceSnapshot.data();
  // Instances' clocks differ. Moves are dated in commit order, so that each day's closing balance is its last one.
  const occurredAt = new Date(Math.max(context.getNow().getTime(), balance ? Date.parse(balance.movedAt) + 1 : 0));
  const availableCents = (balance?.availableCents ?? 0) + sumBy(drafts, (draft) => draft.availableDeltaCents);
  write.save(balanceSnapshot, { id: unitId, unitId, availableCents, movedAt: occurredAt.toISOString() });

  const date = getSaoPauloDate(occurredAt);
  const id = getSummaryId(unitId, date);
  const closingReference = getCollection(context, firstDraft.companyId, 'closingBalances').doc(id);
  write.set(closingReference, { id, unitId, date, closingAvailableCents: availableCents });

  for (const draft of drafts) postEntry(write, context, draft, occurredAt);
  return occurredAt;
}

/** Adds `totals` to the entry's cell in its unit's day and month summaries. */
export function incrementLedgerSummaries(
  write: AtomicWrite,
  context: ServerContext,
  entry: StatementEntry,
  totals: EntryTotals,
): void {
  const { unitId, saoPauloDate } = entry;
  const increments = {
    totals: { [entry.deviceId ?? NONE_KEY]: { [entry.method ?? NONE_KEY]: { [entry.kind]: { ...totals } } } },
  };
  const periods = [
    { periodType: 'day', period: saoPauloDate },
    { periodType: 'month', period: getMonth(saoPauloDate) },
  ] as const;

  for (const { periodType, period } of periods) {
    const id = getSummaryId(unitId, period);
    const reference = getCollection(context, entry.companyId, 'ledgerSummaries').doc(id);
    write.increment(reference, { id, unitId, periodType, period }, increments);
  }
}

function postEntry(write: AtomicWrite, context: ServerContext, draft: EntryDraft, occurredAt: Date): void {
  const entry: StatementEntry = {
    ...draft,
    type: ENTRY_TYPE_BY_KIND[draft.kind],
    occurredAt: occurredAt.toISOString(),
    saoPauloDate: getSaoPauloDate(occurredAt),
    reconciled: false,
    reconciledBy: null,
    reconciledAt: null,
  };
  const { amountCents, availableDeltaCents } = entry;
  write.create(getCollection(context, entry.companyId, 'statementEntries').doc(entry.id), entry);
  incrementLedgerSummaries(write, context, entry, {
    count: 1,
    amountCents,
    ...(availableDeltaCents === 0 ? {} : { availableDeltaCents }),
  });
}
