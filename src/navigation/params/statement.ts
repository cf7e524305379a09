import type { DateRange, EntryType } from '@vintem/domain';

export type StatementParams = {
  StatementEntries: { range: DateRange; type: EntryType; isAvailableOnly?: boolean };
};

export type StatementTabParams = undefined;
