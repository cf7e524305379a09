import { addCalendarDays, listDates, sumBy, type DateRange, type ReceivableCell, type SavedBill } from '@vintem/domain';

export const FORECAST_DAY_COUNT = 60;

export type ForecastBill = Pick<SavedBill, 'id' | 'payee' | 'amountCents' | 'dueDate'>;

export interface ForecastDay {
  date: string;
  receivableCents: number;
  billCents: number;
  bills: ForecastBill[];
  /** At the end of the day. */
  balanceCents: number;
}

export interface CashForecast {
  availableCents: number;
  receivableCents: number;
  billCents: number;
  finalBalanceCents: number;
  lowestBalanceCents: number;
  days: ForecastDay[];
  firstNegativeDay: ForecastDay | null;
  /** Due in the range, but left out of every sum. */
  billsWithoutAmount: ForecastBill[];
}

interface ForecastInput {
  today: string;
  availableCents: number;
  receivableCells: Pick<ReceivableCell, 'dueDate' | 'status' | 'netCents'>[];
  bills: ForecastBill[];
}

export function getForecastRange(today: string): DateRange {
  return { from: today, to: addCalendarDays(today, FORECAST_DAY_COUNT - 1) };
}

/** Overdue receivables, overdue bills and bills with no due date count today. */
export function buildCashForecast({ today, availableCents, receivableCells, bills }: ForecastInput): CashForecast {
  const range = getForecastRange(today);
  const getEffectiveDate = ({ dueDate }: { dueDate: string | null }): string =>
    dueDate === null || dueDate < today ? today : dueDate;
  const scheduledCells = receivableCells.filter((cell) => cell.status === 'scheduled');

  const days: ForecastDay[] = [];
  let balanceCents = availableCents;
  for (const date of listDates(range)) {
    const dayBills = bills.filter((bill) => bill.amountCents !== null && getEffectiveDate(bill) === date);
    const receivableCents = sumBy(scheduledCells, (cell) => (getEffectiveDate(cell) === date ? cell.netCents : 0));
    const billCents = sumBy(dayBills, (bill) => bill.amountCents ?? 0);
    balanceCents += receivableCents - billCents;
    days.push({ date, receivableCents, billCents, bills: dayBills, balanceCents });
  }

  return {
    availableCents,
    receivableCents: sumBy(days, (day) => day.receivableCents),
    billCents: sumBy(days, (day) => day.billCents),
    finalBalanceCents: balanceCents,
    lowestBalanceCents: Math.min(...days.map((day) => day.balanceCents)),
    days,
    firstNegativeDay: days.find((day) => day.balanceCents < 0) ?? null,
    billsWithoutAmount: bills.filter((bill) => bill.amountCents === null && getEffectiveDate(bill) <= range.to),
  };
}
