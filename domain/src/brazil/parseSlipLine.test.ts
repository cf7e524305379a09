import * as fc from 'fast-check';
import { expect, test } from 'vitest';

import { parseSlipLine } from './parseSlipLine';

const REFERENCE_DATE = '2027-03-01';
const BANK_LINE = '34191098756543210555212345670009417510000048750';
const BANK_BARCODE = '34194175100000487501098765432105551234567000';

test.each([BANK_LINE, BANK_BARCODE, ' 34191.09875 65432.105552\n12345.670009 4 17510000048750 '])(
  'parses the bank slip %j',
  (input) => {
    expect(parseSlipLine(input, REFERENCE_DATE)).toEqual({
      success: true,
      data: { kind: 'bank', barcode: BANK_BARCODE, line: BANK_LINE, amountCents: 48_750, dueDate: '2027-03-15' },
    });
  },
);

test.each([
  ['a bank slip with zero fields', '34197000000000000001098765432105551234567000', 'bank', null],
  ['a bank 988 slip', '98803000000318724951098765432105551234567000', 'bank', null],
  ['a utility slip', '83630000001-2 89340072027-0 03151234567-4 89012345678-6', 'utility', 18_934],
  ['a tax slip', '85860000001-2 89340072027-3 03151234567-8 89012345678-5', 'tax', 18_934],
  ['a utility slip with a reference value', '82720000001893400720270315123456789012345678', 'utility', null],
  ['a tax slip with a reference value', '81950000001893400720270315123456789012345678', 'tax', null],
])('reads the kind and amount of %s', (_, input, kind, amountCents) => {
  expect(parseSlipLine(input, REFERENCE_DATE)).toMatchObject({ data: { kind, amountCents, dueDate: null } });
});

test.each([
  ['empty input', '', 'invalidSlipLength'],
  ['a bank line of 46 digits', BANK_LINE.slice(0, -1), 'invalidSlipLength'],
  ['a bank line of 48 digits', `${BANK_LINE}0`, 'invalidSlipLength'],
  ['a utility line of 47 digits', '83630000001-2 89340072027-0 03151234567-4 89012345678', 'invalidSlipLength'],
  ['a letter', `${BANK_LINE}x`, 'invalidSlipLine'],
  ['a wrong field check digit', '34191.09876 65432.105552 12345.670009 4 17510000048750', 'invalidSlipLine'],
  ['a wrong amount', '34191.09875 65432.105552 12345.670009 4 17510000048751', 'invalidSlipLine'],
  ['a barcode with a wrong check digit', '34195175100000487501098765432105551234567000', 'invalidSlipLine'],
])('rejects %s', (_, input, error) => {
  expect(parseSlipLine(input, REFERENCE_DATE)).toEqual({ success: false, error });
});

test('accepts exactly one general check digit for any collection barcode', () => {
  fc.assert(
    fc.property(fc.stringMatching(/^8[1-79][6-9]$/), fc.stringMatching(/^\d{40}$/), (prefix, suffix) => {
      const results = Array.from('0123456789', (digit) => parseSlipLine(prefix + digit + suffix, REFERENCE_DATE));
      expect(results.filter((result) => result.success)).toHaveLength(1);
    }),
    { seed: 1, numRuns: 300 },
  );
});
