import { expect, test } from 'vitest';

import { formatPostalCodeInput } from './chargeForms';

test.each([
  ['01310', '01310'],
  ['01310-', '01310'],
  ['013101', '01310-1'],
  [' 01.310-100 ', '01310-100'],
])('formats the postal code input "%s" as %s', (input, expected) => {
  expect(formatPostalCodeInput(input)).toBe(expected);
});
