import { expect, test } from 'vitest';

import { buildStatementEntry } from '../../../test/support/buildStatementEntry';
import { addDay, EMPTY_SELECTION, removeDay, toggleEntry } from './selection';

const first = buildStatementEntry({ id: 'first' });
const second = buildStatementEntry({ id: 'second' });
const earlier = buildStatementEntry({ id: 'earlier', saoPauloDate: '2027-01-08' });
const wholeDay = addDay(toggleEntry(EMPTY_SELECTION, first), '2027-01-11', [first, second]);

test('adds a day without repeating an entry that was selected', () => {
  expect(wholeDay).toEqual({ entries: [first, second], wholeDates: ['2027-01-11'] });
});

test('a day is no longer whole once one of its entries is removed', () => {
  expect(toggleEntry(wholeDay, first)).toEqual({ entries: [second], wholeDates: [] });
});

test('removing a day keeps the other days', () => {
  expect(removeDay(toggleEntry(wholeDay, earlier), '2027-01-11')).toEqual({ entries: [earlier], wholeDates: [] });
});
