import { expect, test } from 'vitest';
import { simulateSale } from './simulateSale';

const TERMS = {
  feeRule: { installments: 3, rateBp: 399, fixedCents: 0 },
  settlementPlan: 'd1',
  approvalDate: '2027-01-11',
} as const;

test('gives the net and the due dates of a gross amount', () => {
  expect(simulateSale({ ...TERMS, amountText: 'R$ 300', amountKind: 'gross' })).toMatchObject({
    data: {
      feeCents: 1197,
      netCents: 28_803,
      receivables: [
        { netCents: 9601, dueDate: '2027-01-12' },
        { netCents: 9601, dueDate: '2027-02-11' },
        { netCents: 9601, dueDate: '2027-03-15' },
      ],
    },
  });
});

test('gives the gross amount that yields a net', () => {
  expect(simulateSale({ ...TERMS, amountText: '300,00', amountKind: 'net' })).toMatchObject({
    data: { grossCents: 31_247, feeCents: 1247, netCents: 30_000 },
  });
});

test.each([
  ['0', 'gross', 'invalidAmount'],
  ['dez', 'gross', 'invalidAmount'],
  ['1.000.000,01', 'gross', 'amountAboveLimit'],
  ['1.000.000,00', 'net', 'amountAboveLimit'],
] as const)('refuses %s as the %s amount with %s', (amountText, amountKind, error) => {
  expect(simulateSale({ ...TERMS, amountText, amountKind })).toEqual({ success: false, error });
});
