import { expect, test } from 'vitest';
import {
  computeAverageTicketCents,
  listLedgerCells,
  listReceivableCells,
  listSalesCells,
  sumRevenue,
} from './summaryTotals';

const key = { id: 'summary', unitId: 'centro', period: '2027-01-11' };

test('leaves refunds and their returned fees out of revenue', () => {
  const credit = {
    sale: { count: 2, amountCents: 40_000 },
    fee: { count: 2, amountCents: -1_496 },
    refund: { count: 1, amountCents: -10_000 },
    refundFee: { count: 1, amountCents: 299 },
  };

  const cells = listLedgerCells([{ ...key, periodType: 'day', totals: { till: { credit } } }]);

  expect(sumRevenue(cells)).toEqual({ saleCount: 2, grossCents: 40_000, feeCents: 1_496, netCents: 38_504 });
});

test('gives a payout no device and no method', () => {
  const totals = { none: { none: { withdrawal: { count: 1, amountCents: -500 } } } };

  expect(listLedgerCells([{ ...key, periodType: 'day', totals }])).toMatchObject([{ deviceId: null, method: null }]);
});

test('counts an absent sales total as zero', () => {
  const cells = listSalesCells([{ ...key, totals: { none: { pix: { refusedCount: 1, refusedCents: 900 } } } }]);

  expect(cells).toMatchObject([{ method: 'pix', approvedCents: 0, refusedCents: 900 }]);
});

test('omits a status that every receivable has left', () => {
  const totals = { '2027-01-12': { scheduled: { count: 0, netCents: 0 }, settled: { count: 1, netCents: 950 } } };

  expect(listReceivableCells([{ ...key, totals }]).map((cell) => cell.status)).toEqual(['settled']);
});

test('rounds the average ticket half up', () => {
  expect(computeAverageTicketCents(1_001, 2)).toBe(501);
});
