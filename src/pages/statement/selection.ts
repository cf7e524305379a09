import type { StatementEntry } from '@vintem/domain';

export interface Selection {
  /** Includes the entries of whole days that the list has not loaded. */
  entries: StatementEntry[];
  wholeDates: string[];
}

export const EMPTY_SELECTION: Selection = { entries: [], wholeDates: [] };

export function toggleEntry({ entries, wholeDates }: Selection, entry: StatementEntry): Selection {
  const otherEntries = entries.filter(({ id }) => id !== entry.id);
  if (otherEntries.length === entries.length) return { entries: [...entries, entry], wholeDates };
  return { entries: otherEntries, wholeDates: wholeDates.filter((date) => date !== entry.saoPauloDate) };
}

export function removeDay({ entries, wholeDates }: Selection, date: string): Selection {
  return {
    entries: entries.filter((entry) => entry.saoPauloDate !== date),
    wholeDates: wholeDates.filter((wholeDate) => wholeDate !== date),
  };
}

export function addDay(selection: Selection, date: string, dayEntries: StatementEntry[]): Selection {
  const { entries, wholeDates } = removeDay(selection, date);
  return { entries: [...entries, ...dayEntries], wholeDates: [...wholeDates, date] };
}
