import { expect, test } from 'vitest';

import { getFeeDirection } from './getFeeDirection';

const previous = { rateBp: 200, fixedCents: 30 };

test.each([
  [{ rateBp: 250, fixedCents: 30 }, 'increased'],
  [{ rateBp: 200, fixedCents: 0 }, 'decreased'],
  [{ rateBp: 150, fixedCents: 60 }, 'changed'],
])('a change from 200 bp and 30 cents to %o is %s', (current, expected) => {
  expect(getFeeDirection({ previous, current })).toBe(expected);
});

test('a rule with no previous value is added', () => {
  expect(getFeeDirection({ previous: null, current: previous })).toBe('added');
});
