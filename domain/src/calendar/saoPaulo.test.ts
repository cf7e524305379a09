import * as fc from 'fast-check';
import { expect, test } from 'vitest';

import { getSaoPauloDate, getSaoPauloDayStart, getSaoPauloTime } from './saoPaulo';

test.each([
  ['2028-01-01T02:59:59.999Z', '2027-12-31'],
  ['2028-01-01T03:00:00.000Z', '2028-01-01'],
])('the date at %s is %s', (instant, expected) => {
  expect(getSaoPauloDate(new Date(instant))).toBe(expected);
});

test('the time is three hours behind UTC', () => {
  expect(getSaoPauloTime(new Date('2027-06-02T01:45:00Z'))).toEqual({ hour: 22, minute: 45 });
});

test('a day starts at 03:00 UTC', () => {
  expect(getSaoPauloDayStart('2027-03-14').toISOString()).toBe('2027-03-14T03:00:00.000Z');
});

test('agrees with the time zone database', () => {
  const formatter = new Intl.DateTimeFormat('sv-SE', { timeZone: 'America/Sao_Paulo' });
  fc.assert(
    fc.property(
      fc.date({ min: new Date('2020-01-01'), max: new Date('2040-01-01'), noInvalidDate: true }),
      (instant) => {
        expect(getSaoPauloDate(instant)).toBe(formatter.format(instant));
      },
    ),
    { seed: 1, numRuns: 500 },
  );
});
