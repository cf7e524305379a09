import type { SalesCell } from '@vintem/domain';
import { expect, test } from 'vitest';

import { buildLedgerCell } from '../../../test/support/buildLedgerCell';
import { buildDailyClosing } from './dailyClosing';

const EMPTY_CELL: SalesCell = {
  unitId: 'centro',
  period: '2027-01-10',
  deviceId: null,
  method: 'pix',
  approvedCount: 0,
  approvedCents: 0,
  refusedCount: 0,
  refusedCents: 0,
  refundedCount: 0,
  refundedCents: 0,
};
const salesCells: SalesCell[] = [
  { ...EMPTY_CELL, approvedCount: 2, approvedCents: 10_000, refundedCount: 1, refundedCents: 4000 },
  { ...EMPTY_CELL, deviceId: 'caixa', method: 'debit', approvedCount: 1, approvedCents: 2000 },
  { ...EMPTY_CELL, deviceId: 'caixa', method: 'credit', refusedCount: 1, refusedCents: 900 },
];

test('keeps refused and refunded sales out of the approved total', () => {
  expect(buildDailyClosing({ salesCells, ledgerCells: null }, null)).toMatchObject({
    approved: { count: 3, grossCents: 12_000 },
    refused: { count: 1, grossCents: 900 },
    refunded: { count: 1, grossCents: 4000 },
    revenue: null,
    methods: [{ method: 'credit' }, { method: 'debit' }, { method: 'pix' }],
  });
});

test('filters sales and fees by device', () => {
  const ledgerCells = [
    buildLedgerCell('fee', -99),
    buildLedgerCell('sale', 2000, { deviceId: 'caixa', method: 'debit' }),
    buildLedgerCell('fee', -30, { deviceId: 'caixa', method: 'debit' }),
  ];

  expect(buildDailyClosing({ salesCells, ledgerCells }, 'caixa')).toMatchObject({
    approved: { count: 1, grossCents: 2000 },
    revenue: { feeCents: 30, netCents: 1970 },
    methods: [{ method: 'credit' }, { method: 'debit', revenue: { netCents: 1970 } }],
  });
});
