import * as fc from 'fast-check';
import { expect, test } from 'vitest';

import { formatCents } from './format';
import { parseAmountCents } from './parseAmountCents';

test.each([
  ['25', 2500],
  ['25,', 2500],
  ['25,9', 2590],
  [',05', 5],
  ['0', 0],
  ['19.99', 1999],
  ['19.9', 1990],
  ['2.500', 250_000],
  ['1.000.000,00', 100_000_000],
  [' r$48,75\n', 4875],
  ['R$\u00A07.300,10', 730_010],
])('parses %j as %i cents', (input, expected) => {
  expect(parseAmountCents(input)).toEqual({ success: true, data: expected });
});

test.each([
  ' ',
  ',',
  '.',
  'R$',
  '2,500',
  '0.500',
  '2500.000',
  '25.00,00',
  '1 2',
  '1e3',
  '\u2212 R$ 1,00',
  '9'.repeat(17),
])('rejects %j', (input) => {
  expect(parseAmountCents(input)).toEqual({ success: false, error: 'invalidAmount' });
});

test('is the inverse of formatCents', () => {
  fc.assert(
    fc.property(fc.maxSafeNat(), (cents) => {
      expect(parseAmountCents(formatCents(cents))).toEqual({ success: true, data: cents });
    }),
    { seed: 1, numRuns: 1000 },
  );
});
