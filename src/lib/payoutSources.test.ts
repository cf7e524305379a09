import { expect, test } from 'vitest';

import { listPayoutSources } from './payoutSources';

const CENTRO = { id: 'centro', isArchived: false };
const JARDINS = { id: 'jardins', isArchived: false };
const ARCHIVED = { id: 'archived', isArchived: true };

test('offers an owner all units first', () => {
  expect(listPayoutSources('owner', [CENTRO, JARDINS], [])).toEqual([null, 'centro', 'jardins']);
});

test('never offers a manager all units', () => {
  expect(listPayoutSources('manager', [CENTRO, JARDINS], [])).toEqual(['centro', 'jardins']);
});

test('gives no choice when the other unit is archived and empty', () => {
  expect(listPayoutSources('owner', [CENTRO, ARCHIVED], [])).toEqual(['centro']);
});

test('offers an archived unit that still has money', () => {
  const balances = [{ unitId: 'archived', availableCents: 1 }];

  expect(listPayoutSources('manager', [CENTRO, ARCHIVED], balances)).toEqual(['centro', 'archived']);
});

test('keeps the only unit of a manager when it is archived', () => {
  expect(listPayoutSources('manager', [ARCHIVED], [])).toEqual(['archived']);
});
