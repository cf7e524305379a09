import { getLastPayableDate } from '../brazil';
import { addCalendarDays, countCalendarDays, getBusinessDayOnOrAfter, getSaoPauloDayStart } from '../calendar';
import { MAX_SLIP_TERM_DAYS } from './operations';

export function getSlipDueDateError(dueDate: string, today: string): 'dueDateInPast' | 'dueDateTooFar' | null {
  const termDays = countCalendarDays(today, dueDate);
  if (termDays < 0) return 'dueDateInPast';
  return termDays > MAX_SLIP_TERM_DAYS ? 'dueDateTooFar' : null;
}

/** The due date moves to a banking day. The slip expires when the following day ends, but never while banks take it. */
export function getSlipTerms(requestedDueDate: string): { dueDate: string; expiresAt: string } {
  const dueDate = getBusinessDayOnOrAfter(requestedDueDate);
  const graceDays = Math.max(1, countCalendarDays(dueDate, getLastPayableDate(dueDate, 'bank')));
  return { dueDate, expiresAt: getSaoPauloDayStart(addCalendarDays(dueDate, graceDays + 1)).toISOString() };
}
