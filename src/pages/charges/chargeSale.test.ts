import { expect, test } from 'vitest';

import { formatCountdown } from './chargeSale';

test.each([
  [1_800_000, '30:00'],
  [61_000, '01:01'],
  [1, '00:01'],
  [0, '00:00'],
  [-5000, '00:00'],
])('formats %i ms as %s', (remainingMs, expected) => {
  expect(formatCountdown(remainingMs)).toBe(expected);
});
