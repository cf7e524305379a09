import { expect, test } from 'vitest';

import { buildStatementEntry } from '../../../test/support/buildStatementEntry';
import { computeRunningBalances } from './runningBalance';

const sale = buildStatementEntry({ id: 'sale', availableDeltaCents: 0, occurredAt: '2027-01-11T17:00:00.000Z' });
const withdrawal = buildStatementEntry({
  id: 'withdrawal',
  amountCents: -2000,
  occurredAt: '2027-01-11T13:00:00.000Z',
});
const settlement = buildStatementEntry({ id: 'settlement', amountCents: 500, occurredAt: '2027-01-08T09:00:00.000Z' });
const entries = [sale, withdrawal, settlement];

function buildBalance(movedAt: string, unitId = 'unit-1') {
  return { availableCents: 8000, liveBalances: [{ unitId, movedAt }] };
}

test('gives the balance after each entry', () => {
  const balances = computeRunningBalances(entries, buildBalance(withdrawal.occurredAt));

  expect([...(balances?.centsByEntryId.values() ?? [])]).toEqual([8000, 8000, 10_000]);
});

test('closes each day with the balance after its newest entry', () => {
  const balances = computeRunningBalances(entries, buildBalance(withdrawal.occurredAt));

  expect(Object.fromEntries(balances?.closingCentsByDate ?? [])).toEqual({ '2027-01-11': 8000, '2027-01-08': 10_000 });
});

test('accepts a unit whose last move is on a page that is not loaded', () => {
  expect(computeRunningBalances([sale], buildBalance(withdrawal.occurredAt))?.centsByEntryId.get('sale')).toBe(8000);
});

test('gives no balance if the list lacks a move that the balance includes', () => {
  expect(computeRunningBalances(entries, buildBalance('2027-01-11T18:00:00.000Z'))).toBeNull();
});

test('gives no balance if the balance lacks a move that the list includes', () => {
  expect(computeRunningBalances(entries, buildBalance(settlement.occurredAt))).toBeNull();
});
