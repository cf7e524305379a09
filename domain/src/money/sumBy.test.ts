import { expect, test } from 'vitest';

import { sumBy } from './sumBy';

test('sums the selected values', () => {
  expect(sumBy([{ cents: 500 }, { cents: -120 }], (item) => item.cents)).toBe(380);
});

test('returns 0 for an empty array', () => {
  expect(sumBy([], () => 1)).toBe(0);
});
