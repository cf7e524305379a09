import type { SaleStatus, StatusChange, StatusReason } from '@vintem/domain';
import { expect, test } from 'vitest';

import { buildSaleTimeline } from './saleTimeline';

type TimelineInput = Parameters<typeof buildSaleTimeline>[0];

const getInstant = (day: number) => `2027-01-0${day}T12:00:00.000Z`;
const CHARGE = { code: 'code', expiresAt: getInstant(2), dueDate: null, payerName: null, payerTaxIdDisplay: null };

function buildChange(status: SaleStatus, day: number, reason: StatusReason | null = null): StatusChange {
  return { status, reason, at: getInstant(day) };
}

/** Each item is the day of that installment's settlement. */
function buildInstallments(settledDays: (number | null)[]): TimelineInput['installments'] {
  return settledDays.map((day, index) => ({
    installmentNo: index + 1,
    installments: settledDays.length,
    netCents: 9_601,
    dueDate: '2027-01-02',
    settledAt: day === null ? null : getInstant(day),
  }));
}

function buildTimeline(history: StatusChange[], overrides: Partial<TimelineInput> = {}) {
  const { status } = history[history.length - 1];
  const sale = { status, history, charge: CHARGE, isRefundInProgress: false };
  return buildSaleTimeline({ sale, status, installments: [], ...overrides });
}

function listNames(...parameters: Parameters<typeof buildTimeline>) {
  return buildTimeline(...parameters).map((event) =>
    event.kind === 'event' ? event.name : event.installment.installmentNo,
  );
}

test('ends a pending charge with the awaited payment', () => {
  expect(listNames([buildChange('pending', 1)])).toEqual(['created', 'awaitingPayment']);
});

test('shows the expiry before the job has stored it', () => {
  expect(buildTimeline([buildChange('pending', 1)], { status: 'expired' }).at(-1)).toMatchObject({
    name: 'expired',
    at: '2027-01-02T12:00:00.000Z',
  });
});

test('tells a cancellation from an expiry', () => {
  expect(listNames([buildChange('pending', 1), buildChange('expired', 2, 'canceled')])).toEqual([
    'created',
    'canceled',
  ]);
});

test('orders settlements among the status changes, and unsettled installments last', () => {
  const history = [buildChange('approved', 1), buildChange('chargeback', 3), buildChange('approved', 4, 'disputeWon')];

  expect(listNames(history, { installments: buildInstallments([2, 5, null]) })).toEqual([
    'approved',
    1,
    'chargeback',
    'disputeWon',
    2,
    3,
  ]);
});

test('splits a reversal by what had been settled at that time', () => {
  const history = [buildChange('approved', 1), buildChange('chargeback', 3), buildChange('approved', 4, 'disputeWon')];

  expect(buildTimeline(history, { installments: buildInstallments([2, 5, null]) })[2]).toMatchObject({
    debitedCents: 9_601,
    withheldCents: 19_202,
  });
});

test('reports no money for a change between reversed statuses', () => {
  const history = [buildChange('approved', 1), buildChange('chargeback', 3), buildChange('refunded', 4)];

  expect(buildTimeline(history, { installments: buildInstallments([2]) }).at(-1)).toMatchObject({
    debitedCents: 0,
    withheldCents: 0,
  });
});

test('calls only a confirmed refund refunded', () => {
  const history = [
    buildChange('approved', 1),
    buildChange('refunded', 2),
    buildChange('approved', 3, 'refundFailed'),
    buildChange('refunded', 4),
  ];

  expect(listNames(history)).toEqual(['approved', 'refundInProgress', 'refundFailed', 'refunded']);
});
