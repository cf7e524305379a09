import { describe, expect, test } from 'vitest';
import { getFirstBillAlertDate, isBillExpired } from './bills';

const SATURDAY = '2027-01-09';

describe('isBillExpired', () => {
  test.each([
    ['bank', SATURDAY, null, '2027-01-11', false],
    ['bank', SATURDAY, null, '2027-01-12', true],
    ['tax', SATURDAY, null, '2027-01-10', true],
    ['bank', SATURDAY, '2027-02-01', '2027-02-01', false],
    ['bank', SATURDAY, '2027-02-01', '2027-02-02', true],
    ['utility', null, null, '2099-01-01', false],
  ] as const)('a %s slip due %s with deadline %s on %s: %s', (kind, dueDate, paymentDeadline, today, expected) => {
    expect(isBillExpired({ kind, dueDate, paymentDeadline }, today)).toBe(expected);
  });
});

describe('getFirstBillAlertDate', () => {
  test.each([
    ['2027-02-01', '2027-01-31'],
    ['2027-01-11', '2027-01-10'],
    ['2027-01-10', null],
    [null, null],
  ])('for a bill due %s and saved on 2027-01-11 is %s', (dueDate, expectedDate) => {
    expect(getFirstBillAlertDate(dueDate, '2027-01-11')).toBe(expectedDate);
  });
});
