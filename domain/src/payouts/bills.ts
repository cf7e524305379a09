import { getLastPayableDate, type SlipKind } from '../brazil';
import { addCalendarDays } from '../calendar';

/** The payee's deadline decides; with none, the due date does. A bill with neither never expires. */
export function isBillExpired(
  bill: { kind: SlipKind; dueDate: string | null; paymentDeadline: string | null },
  today: string,
): boolean {
  if (bill.paymentDeadline !== null) return today > bill.paymentDeadline;
  return bill.dueDate !== null && today > getLastPayableDate(bill.dueDate, bill.kind);
}

/** Date of the first "bill due" alert of a bill saved today; null when it has no due date or is already overdue. */
export function getFirstBillAlertDate(dueDate: string | null, today: string): string | null {
  return dueDate === null || dueDate < today ? null : addCalendarDays(dueDate, -1);
}
