import * as fc from 'fast-check';
import { expect, test } from 'vitest';

import { isBusinessDay } from '../calendar';
import { buildReceivableSchedule, settlementPlans } from './receivableSchedule';
import { sumBy } from './sumBy';

const SALE = {
  grossCents: 10_000,
  feeCents: 0,
  installments: 3,
  approvalDate: '2027-08-06',
  settlementPlan: 'd1',
} as const;

const sales = fc.nat(100_000_000).chain((grossCents) =>
  fc.record({
    grossCents: fc.constant(grossCents),
    feeCents: fc.nat(grossCents),
    installments: fc.integer({ min: 1, max: 12 }),
    approvalDate: fc
      .date({ min: new Date('2026-01-01'), max: new Date('2040-01-01'), noInvalidDate: true })
      .map((instant) => instant.toISOString().slice(0, 10)),
    settlementPlan: fc.constantFrom(...settlementPlans),
  }),
);

test('adds the remainders of net and fee to the first installment', () => {
  expect(buildReceivableSchedule({ ...SALE, feeCents: 401 })).toMatchObject([
    { installmentNo: 1, grossCents: 3336, feeCents: 135, netCents: 3201 },
    { installmentNo: 2, grossCents: 3332, feeCents: 133, netCents: 3199 },
    { installmentNo: 3, grossCents: 3332, feeCents: 133, netCents: 3199 },
  ]);
});

test('counts each interval from the nominal due date', () => {
  expect(buildReceivableSchedule(SALE)).toMatchObject([
    { nominalDueDate: '2027-08-07', dueDate: '2027-08-09' },
    { nominalDueDate: '2027-09-06', dueDate: '2027-09-06' },
    { nominalDueDate: '2027-10-06', dueDate: '2027-10-06' },
  ]);
});

test('starts 30 days after approval on the d30 plan', () => {
  const schedule = buildReceivableSchedule({
    ...SALE,
    installments: 1,
    approvalDate: '2027-08-08',
    settlementPlan: 'd30',
  });

  expect(schedule).toMatchObject([{ nominalDueDate: '2027-09-07', dueDate: '2027-09-08' }]);
});

test.each([0, 13, 1.5])('throws for %d installments', (installments) => {
  expect(() => buildReceivableSchedule({ ...SALE, installments })).toThrow(
    `installments must be an integer from 1 to 12, received ${installments}`,
  );
});

test('throws when the fee exceeds the gross amount', () => {
  expect(() => buildReceivableSchedule({ ...SALE, feeCents: 10_001 })).toThrow(/^feeCents must be/);
});

test('splits any sale into non-negative installments that sum to it', () => {
  fc.assert(
    fc.property(sales, (sale) => {
      const schedule = buildReceivableSchedule(sale);
      expect(sumBy(schedule, (installment) => installment.grossCents)).toBe(sale.grossCents);
      expect(sumBy(schedule, (installment) => installment.feeCents)).toBe(sale.feeCents);
      for (const { grossCents, feeCents, netCents } of schedule) {
        expect(feeCents + netCents).toBe(grossCents);
        expect(Math.min(feeCents, netCents)).toBeGreaterThanOrEqual(0);
      }
    }),
    { seed: 1 },
  );
});

test('schedules every installment on a business day after approval', () => {
  fc.assert(
    fc.property(sales, (sale) => {
      const dueDates = buildReceivableSchedule(sale).map((installment) => installment.dueDate);
      expect(dueDates.filter((date) => !isBusinessDay(date) || date <= sale.approvalDate)).toEqual([]);
    }),
    { seed: 1 },
  );
});
