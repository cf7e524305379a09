import type { Balance, StatementEntry } from '@vintem/domain';

type Movement = Pick<StatementEntry, 'id' | 'unitId' | 'occurredAt' | 'saoPauloDate' | 'availableDeltaCents'>;
type LastMove = Pick<Balance, 'unitId' | 'movedAt'>;

interface RunningBalances {
  centsByEntryId: Map<string, number>;
  closingCentsByDate: Map<string, number>;
}

/** Entries and balances come from separate listeners or stored copies, and either can be the older one. */
function isConsistent(entries: Movement[], { unitId, movedAt }: LastMove): boolean {
  const unitEntries = entries.filter((entry) => entry.unitId === unitId);
  const hasLaterMove = unitEntries.some((entry) => entry.availableDeltaCents !== 0 && entry.occurredAt > movedAt);
  const isLastMoveListed = unitEntries.some((entry) => entry.occurredAt === movedAt);
  const isLastMoveBelowList = entries.every((entry) => entry.occurredAt >= movedAt);
  return !hasLaterMove && (isLastMoveListed || isLastMoveBelowList);
}

/**
 * Walks back from the balance at the end of the period. `entries` are the period's newest, in descending order, with
 * none left out. Returns null if they do not match the live balances.
 */
export function computeRunningBalances(
  entries: Movement[],
  closingBalance: { availableCents: number; liveBalances: LastMove[] },
): RunningBalances | null {
  if (!closingBalance.liveBalances.every((balance) => isConsistent(entries, balance))) return null;

  const centsByEntryId = new Map<string, number>();
  const closingCentsByDate = new Map<string, number>();
  let balanceCents = closingBalance.availableCents;
  for (const { id, saoPauloDate, availableDeltaCents } of entries) {
    centsByEntryId.set(id, balanceCents);
    if (!closingCentsByDate.has(saoPauloDate)) closingCentsByDate.set(saoPauloDate, balanceCents);
    balanceCents -= availableDeltaCents;
  }
  return { centsByEntryId, closingCentsByDate };
}
