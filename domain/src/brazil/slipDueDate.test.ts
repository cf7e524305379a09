import { expect, test } from 'vitest';

import { decodeDueDateFactor, encodeDueDateFactor, getLastPayableDate } from './slipDueDate';

test.each([
  ['2025-02-21', 9999],
  ['2025-02-22', 1000],
  ['2027-03-15', 1751],
])('the factor of %s is %i', (dueDate, expected) => {
  expect(encodeDueDateFactor(dueDate)).toBe(expected);
});

test('encodeDueDateFactor throws for a date before the first cycle', () => {
  expect(() => encodeDueDateFactor('2000-07-02')).toThrow('dueDate must be 2000-07-03 or later, received 2000-07-02');
});

test.each([
  [1751, '2003-01-01', '2002-07-24'],
  [1751, '2027-01-01', '2027-03-15'],
  [9990, '2025-03-01', '2025-02-12'],
  [0, '2027-01-01', null],
])('factor %i near %s is %s', (factor, referenceDate, expected) => {
  expect(decodeDueDateFactor(factor, referenceDate)).toBe(expected);
});

test.each([
  ['bank', '2027-03-15', '2027-03-15'],
  ['bank', '2027-03-13', '2027-03-15'],
  ['utility', '2027-03-26', '2027-03-29'],
  ['bank', '2027-12-30', '2027-12-30'],
  ['bank', '2027-12-31', '2028-01-03'],
  ['bank', '2028-12-29', '2029-01-02'],
  ['bank', '2028-12-30', '2029-01-02'],
  ['bank', '2029-12-29', '2030-01-02'],
  ['tax', '2027-03-13', '2027-03-13'],
  ['tax', '2027-12-31', '2027-12-31'],
] as const)('a %s slip due on %s is payable until %s', (kind, dueDate, expected) => {
  expect(getLastPayableDate(dueDate, kind)).toBe(expected);
});
