import { expect, test } from 'vitest';

import { getInitials } from './getInitials';

test.each([
  ['Ana de Souza', 'AS'],
  ['  caio ', 'C'],
  ['E\u0301rica Lima', 'ÉL'],
])('the initials of "%s" are %s', (name, expected) => {
  expect(getInitials(name)).toBe(expected);
});
