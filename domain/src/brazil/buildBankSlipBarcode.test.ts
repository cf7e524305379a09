import * as fc from 'fast-check';
import { expect, test } from 'vitest';

import { addCalendarDays } from '../calendar';
import { buildBankSlipBarcode } from './buildBankSlipBarcode';
import { parseSlipLine } from './parseSlipLine';

const SLIP = { bankCode: '341', dueDate: '2027-03-15', amountCents: 48_750, freeField: '1098765432105551234567000' };

test('encodes the bank, due date, amount and free field', () => {
  expect(buildBankSlipBarcode(SLIP)).toBe('34194175100000487501098765432105551234567000');
});

test('encodes a missing due date and amount as zeros', () => {
  expect(buildBankSlipBarcode({ ...SLIP, dueDate: null, amountCents: null })).toBe(
    '34197000000000000001098765432105551234567000',
  );
});

test.each([
  ['bankCode', '1'],
  ['bankCode', '801'],
  ['freeField', '123'],
  ['amountCents', 10_000_000_000],
])('throws for %s %j', (name, value) => {
  expect(() => buildBankSlipBarcode({ ...SLIP, [name]: value })).toThrow(`${name} must be`);
});

test('builds barcodes that parse to the same amount and due date', () => {
  const slips = fc.record({
    bankCode: fc.stringMatching(/^[0-7]\d{2}$/),
    dueDate: fc.integer({ min: -4000, max: 4000 }).map((dayCount) => addCalendarDays('2027-03-01', dayCount)),
    amountCents: fc.integer({ min: 1, max: 9_999_999_999 }),
    freeField: fc.stringMatching(/^\d{25}$/),
  });
  fc.assert(
    fc.property(slips, (slip) => {
      expect(parseSlipLine(buildBankSlipBarcode(slip), '2027-03-01')).toMatchObject({
        data: { amountCents: slip.amountCents, dueDate: slip.dueDate },
      });
    }),
    { seed: 1, numRuns: 500 },
  );
});
