import { expect, test } from 'vitest';
import { getSlipDueDateError, getSlipTerms } from './slipTerms';

test.each([
  { dueDate: '2027-01-10', expected: 'dueDateInPast' },
  { dueDate: '2027-01-11', expected: null },
  { dueDate: '2028-01-11', expected: null },
  { dueDate: '2028-01-12', expected: 'dueDateTooFar' },
])('gives $expected for a slip created on 2027-01-11 and due on $dueDate', ({ dueDate, expected }) => {
  expect(getSlipDueDateError(dueDate, '2027-01-11')).toBe(expected);
});

test('moves a due date in Carnival to Ash Wednesday', () => {
  expect(getSlipTerms('2027-02-08')).toEqual({ dueDate: '2027-02-10', expiresAt: '2027-02-12T03:00:00.000Z' });
});

test("keeps a slip due on the year's last banking day open through the next banking day", () => {
  expect(getSlipTerms('2027-12-31')).toEqual({ dueDate: '2027-12-31', expiresAt: '2028-01-04T03:00:00.000Z' });
});
