import { expect, test } from 'vitest';

import { formatCents, formatDecimalCents, formatRateBp } from './format';

test.each([
  [0, 'R$ 0,00'],
  [-0, 'R$ 0,00'],
  [7, 'R$ 0,07'],
  [99_999, 'R$ 999,99'],
  [100_000_000, 'R$ 1.000.000,00'],
  [-1197, '\u2212 R$ 11,97'],
])('formatCents formats %i as %s', (cents, expected) => {
  expect(formatCents(cents)).toBe(expected);
});

test('formatDecimalCents omits the sign and the currency', () => {
  expect(formatDecimalCents(-730_010)).toBe('7.300,10');
});

test.each([
  [0, '0,00%'],
  [99, '0,99%'],
  [1250, '12,50%'],
])('formatRateBp formats %i as %s', (rateBp, expected) => {
  expect(formatRateBp(rateBp)).toBe(expected);
});
