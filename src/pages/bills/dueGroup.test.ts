import { expect, test } from 'vitest';

import { getDueGroup } from './dueGroup';

test.each([
  [null, 'undated'],
  ['2027-01-10', 'overdue'],
  ['2027-01-11', 'today'],
  ['2027-01-12', 'upcoming'],
])('groups the due date %s as %s', (dueDate, expectedGroup) => {
  expect(getDueGroup(dueDate, '2027-01-11')).toBe(expectedGroup);
});
