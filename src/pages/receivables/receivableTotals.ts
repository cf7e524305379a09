import { getMonth, getMonthRange, sumBy, type ReceivableCell, type ReceivableTotals } from '@vintem/domain';

export function sumReceivableCells(cells: ReceivableCell[]): Required<ReceivableTotals> {
  return {
    count: sumBy(cells, (cell) => cell.count),
    grossCents: sumBy(cells, (cell) => cell.grossCents),
    feeCents: sumBy(cells, (cell) => cell.feeCents),
    netCents: sumBy(cells, (cell) => cell.netCents),
  };
}

/** What the day pays or has paid. A withheld receivable pays nothing. */
export function sumDayPayments(cells: ReceivableCell[], date: string): Required<ReceivableTotals> {
  return sumReceivableCells(cells.filter((cell) => cell.dueDate === date && cell.status !== 'withheld'));
}

export function findNextDueDate(cells: ReceivableCell[]): string | undefined {
  return findEarliestDate(cells.filter((cell) => cell.status === 'scheduled'));
}

/** The day that a month opens on: its next settlement, else today, else its first day with receivables. */
export function getDefaultDate(cells: ReceivableCell[], month: string, today: string): string {
  const monthCells = cells.filter((cell) => getMonth(cell.dueDate) === month);
  const fallbackDate = getMonth(today) === month ? today : findEarliestDate(monthCells);
  return findNextDueDate(monthCells) ?? fallbackDate ?? getMonthRange(month).from;
}

function findEarliestDate(cells: ReceivableCell[]): string | undefined {
  return cells.map((cell) => cell.dueDate).sort()[0];
}
