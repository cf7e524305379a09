import { millisecondsInHour } from 'date-fns/constants';

// São Paulo has been UTC−3 all year since 2019.
const UTC_OFFSET_MS = -3 * millisecondsInHour;

export function getSaoPauloDate(instant: Date): string {
  return applyUtcOffset(instant).toISOString().slice(0, 10);
}

export function getSaoPauloTime(instant: Date): { hour: number; minute: number } {
  const shiftedInstant = applyUtcOffset(instant);
  return { hour: shiftedInstant.getUTCHours(), minute: shiftedInstant.getUTCMinutes() };
}

export function getSaoPauloDayStart(date: string): Date {
  return new Date(Date.parse(`${date}T00:00:00.000Z`) - UTC_OFFSET_MS);
}

/** Returns a Date whose UTC fields equal the São Paulo fields of instant. */
function applyUtcOffset(instant: Date): Date {
  return new Date(instant.getTime() + UTC_OFFSET_MS);
}
