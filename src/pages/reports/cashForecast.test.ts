import { expect, test } from 'vitest';

import { buildCashForecast } from './cashForecast';

const INPUT = { today: '2027-01-10', availableCents: 1000, receivableCells: [], bills: [] };

const buildBill = (amountCents: number | null, dueDate: string | null) => ({
  id: 'bill',
  payee: 'Moinho Sul',
  amountCents,
  dueDate,
});
const buildReceivable = (netCents: number, dueDate: string) => ({ status: 'scheduled' as const, netCents, dueDate });

test('covers 60 days, starting today', () => {
  const receivableCells = [buildReceivable(20, '2027-03-10'), buildReceivable(300, '2027-03-11')];

  const forecast = buildCashForecast({ ...INPUT, receivableCells });

  expect(forecast.days).toHaveLength(60);
  expect(forecast.finalBalanceCents).toBe(1020);
});

test('marks the first negative day, even when the balance recovers', () => {
  const bills = [buildBill(1001, '2027-01-15'), buildBill(500, '2027-01-16')];

  const forecast = buildCashForecast({ ...INPUT, bills, receivableCells: [buildReceivable(900, '2027-01-20')] });

  expect(forecast).toMatchObject({
    firstNegativeDay: { date: '2027-01-15', balanceCents: -1 },
    lowestBalanceCents: -501,
    finalBalanceCents: 399,
  });
});

test('a bill that its own day covers exactly leaves no negative day', () => {
  const bills = [buildBill(1500, '2027-01-15')];

  const forecast = buildCashForecast({ ...INPUT, bills, receivableCells: [buildReceivable(500, '2027-01-15')] });

  expect(forecast.firstNegativeDay).toBeNull();
});

test('counts overdue and undated items today', () => {
  const bills = [buildBill(300, '2026-12-01'), buildBill(40, null)];

  const forecast = buildCashForecast({ ...INPUT, bills, receivableCells: [buildReceivable(5, '2027-01-08')] });

  expect(forecast.days[0]).toMatchObject({ date: '2027-01-10', receivableCents: 5, billCents: 340, balanceCents: 665 });
});

test('ignores settled and withheld receivables', () => {
  const receivableCells = (['settled', 'withheld'] as const).map((status) => ({
    ...buildReceivable(500, '2027-01-12'),
    status,
  }));

  expect(buildCashForecast({ ...INPUT, receivableCells }).receivableCents).toBe(0);
});

test('lists the bills with no amount that are due in the range', () => {
  const bills = [buildBill(null, '2027-01-15'), buildBill(null, '2027-03-11')];

  expect(buildCashForecast({ ...INPUT, bills })).toMatchObject({
    billCents: 0,
    billsWithoutAmount: [{ dueDate: '2027-01-15' }],
  });
});
