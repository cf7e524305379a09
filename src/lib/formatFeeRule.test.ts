import { expect, test } from 'vitest';

import { formatFeeRule } from './formatFeeRule';

test.each([
  [399, 0, '3,99%'],
  [0, 349, 'R$\u00a03,49'],
  [399, 30, '3,99% + R$\u00a00,30'],
  [0, 0, '0,00%'],
])('formats %i bp and %i fixed cents as %s', (rateBp, fixedCents, expected) => {
  expect(formatFeeRule({ rateBp, fixedCents })).toBe(expected);
});
