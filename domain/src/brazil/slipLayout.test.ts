import * as fc from 'fast-check';
import { expect, test } from 'vitest';

import { formatSlipLine, getSlipBarcode, getSlipLine } from './slipLayout';

test.each([
  ['bank', '34194175100000487501098765432105551234567000', '34191098756543210555212345670009417510000048750'],
  [
    'mod 10 collection',
    '83630000001893400720270315123456789012345678',
    '836300000012893400720270031512345674890123456786',
  ],
  [
    'mod 11 collection',
    '85860000001893400720270315123456789012345678',
    '858600000012893400720273031512345678890123456785',
  ],
])('getSlipLine converts a %s barcode', (_, barcode, expected) => {
  expect(getSlipLine(barcode)).toBe(expected);
});

test('getSlipLine throws for a barcode of the wrong length', () => {
  expect(() => getSlipLine('341')).toThrow('barcode must be 44 digits, received 3 characters');
});

test('getSlipBarcode is the inverse of getSlipLine', () => {
  fc.assert(
    fc.property(fc.stringMatching(/^\d{44}$/), (barcode) => {
      expect(getSlipBarcode(getSlipLine(barcode))).toBe(barcode);
    }),
    { seed: 1, numRuns: 500 },
  );
});

test.each([
  ['', ''],
  ['34191.', '34191'],
  ['34191098756', '34191.09875 6'],
  ['34191098756543210555212345670009417510000048750', '34191.09875 65432.105552 12345.670009 4 17510000048750'],
  ['8363000000128', '83630000001-2 8'],
  ['836300000012893400720270031512345674890123456786', '83630000001-2 89340072027-0 03151234567-4 89012345678-6'],
])('formatSlipLine formats %j as %j', (input, expected) => {
  expect(formatSlipLine(input)).toBe(expected);
});
