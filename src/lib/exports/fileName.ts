import type { DateRange } from '@vintem/domain';

/** "extrato-2027-01-01_2027-01-31", or "extrato-2027-01-10" for one day. */
export function buildFileName(subject: string, { from, to }: DateRange): string {
  return from === to ? `${subject}-${from}` : `${subject}-${from}_${to}`;
}
