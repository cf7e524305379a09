import { describe, expect, test } from 'vitest';
import { saleStatuses } from './documents';
import { canTransitionSale, getRefundError, getSaleStatusAt } from './status';

test.each([
  { from: 'pending', allowed: ['approved', 'expired'] },
  { from: 'expired', allowed: ['approved'] },
  { from: 'approved', allowed: ['refunded', 'chargeback'] },
  { from: 'refunded', allowed: ['approved', 'chargeback'] },
  { from: 'chargeback', allowed: ['approved', 'refunded'] },
  { from: 'refused', allowed: [] },
] as const)('allows $from to change only to $allowed', ({ from, allowed }) => {
  expect(saleStatuses.filter((to) => canTransitionSale(from, to))).toEqual(allowed);
});

describe('getSaleStatusAt', () => {
  const expiresAt = '2027-01-11T15:30:00.000Z';
  const charge = { code: null, expiresAt, dueDate: null, payerName: null, payerTaxIdDisplay: null };

  test.each([
    { status: 'pending', instant: '2027-01-11T15:29:59.999Z', expected: 'pending' },
    { status: 'pending', instant: expiresAt, expected: 'expired' },
    { status: 'approved', instant: expiresAt, expected: 'approved' },
  ] as const)('gives $expected for a charge stored as $status at $instant', ({ status, instant, expected }) => {
    expect(getSaleStatusAt({ status, charge }, new Date(instant))).toBe(expected);
  });
});

describe('getRefundError', () => {
  const sale = { method: 'credit', status: 'approved', saoPauloDate: '2027-01-11' } as const;
  const now = new Date('2027-01-12T15:00:00.000Z');

  test.each([
    { method: 'credit', expected: null },
    { method: 'debit', expected: null },
    { method: 'pix', expected: null },
    { method: 'slip', expected: 'saleNotRefundable' },
    { method: 'transfer', expected: 'saleNotRefundable' },
  ] as const)('gives $expected for the $method method', ({ method, expected }) => {
    expect(getRefundError({ ...sale, method }, now)).toBe(expected);
  });

  test('allows only the approved status', () => {
    expect(saleStatuses.filter((status) => getRefundError({ ...sale, status }, now) === null)).toEqual(['approved']);
  });

  test('closes when the 90th day ends in São Paulo', () => {
    expect(getRefundError(sale, new Date('2027-04-12T02:59:59.999Z'))).toBeNull();
    expect(getRefundError(sale, new Date('2027-04-12T03:00:00.000Z'))).toBe('refundWindowClosed');
  });
});
