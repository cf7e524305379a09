import { setTimeout as sleep } from 'node:timers/promises';
import { addCalendarDays, getSaoPauloDate, getSaoPauloDayStart } from '@vintem/domain';

/**
 * Waits for the next São Paulo day if less than `requiredMs` remains of this one. The Functions emulator follows the
 * machine's clock, so a test of the whole app cannot fix the date, and midnight would change "today" in the middle of it.
 */
export async function waitForTimeLeftInDay(requiredMs: number): Promise<void> {
  const midnightMs = getSaoPauloDayStart(addCalendarDays(getSaoPauloDate(new Date()), 1)).getTime();
  if (midnightMs - Date.now() >= requiredMs) return;
  while (Date.now() < midnightMs) await sleep(midnightMs - Date.now());
}
