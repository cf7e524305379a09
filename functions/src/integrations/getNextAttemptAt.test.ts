import { expect, test } from 'vitest';
import { getNextAttemptAt } from './getNextAttemptAt';

const createdAt = '2027-01-11T00:00:00.000Z';

test.each([
  [1, '2027-01-11T00:01:00.000Z'],
  [2, '2027-01-11T00:02:00.000Z'],
  [9, '2027-01-11T04:16:00.000Z'],
  [10, '2027-01-11T06:00:00.000Z'],
])('schedules the retry of attempt %i at %s', (attemptCount, expected) => {
  expect(getNextAttemptAt({ attemptCount, createdAt }, new Date(createdAt))).toBe(expected);
});

test('schedules the last attempt 3 days after the event', () => {
  expect(getNextAttemptAt({ attemptCount: 20, createdAt }, new Date('2027-01-13T22:00:00.000Z'))).toBe(
    '2027-01-14T00:00:00.000Z',
  );
});

test('schedules nothing after that', () => {
  expect(getNextAttemptAt({ attemptCount: 21, createdAt }, new Date('2027-01-14T00:00:00.000Z'))).toBeNull();
});
