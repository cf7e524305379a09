import { addCalendarDays, getSaoPauloDayStart, type DateRange } from '@vintem/domain';

/** Filters that keep the instant in `field` within the São Paulo days of `range`. A null range gives none. */
export function buildDayFilters<Field extends string>(
  field: Field,
  range: DateRange | null,
): [Field, '>=' | '<', string][] {
  if (range === null) return [];
  return [
    [field, '>=', getSaoPauloDayStart(range.from).toISOString()],
    [field, '<', getSaoPauloDayStart(addCalendarDays(range.to, 1)).toISOString()],
  ];
}
