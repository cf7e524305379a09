import { describe, expect, test } from 'vitest';

import { billAmountSchema, findSlip, maskSlipInput } from './slipInput';

const TODAY = '2027-01-11';
const BARCODE = '00193373700000001000500940144816060680935031';
const MASKED_LINE = '00190.50095 40144.816069 06809.350314 3 37370000000100';

describe('findSlip', () => {
  test.each([BARCODE, ` ${BARCODE}\n`, MASKED_LINE, `Boleto de R$ 1,00:\n${MASKED_LINE}\nObrigado`])(
    'finds the slip in %j',
    (text) => {
      expect(findSlip(text, TODAY)).toMatchObject({ data: { barcode: BARCODE } });
    },
  );

  test('refuses a partly typed line whose digits form a valid barcode', () => {
    const partialLine = '00193.37370 00000.010005 00940.144816 0 60680935031';

    expect(findSlip(partialLine, TODAY)).toEqual({ success: false, error: 'invalidSlipLength' });
  });

  test('refuses a line with a wrong digit', () => {
    expect(findSlip(MASKED_LINE.replace('50095', '50096'), TODAY)).toEqual({
      success: false,
      error: 'invalidSlipLine',
    });
  });
});

describe('maskSlipInput', () => {
  test('formats a partial line', () => {
    expect(maskSlipInput('0019050095401', TODAY)).toBe('00190.50095 401');
  });

  test('converts a pasted barcode to its line', () => {
    expect(maskSlipInput(BARCODE, TODAY)).toBe(MASKED_LINE);
  });

  test('drops the other numbers of a pasted message', () => {
    expect(maskSlipInput(`Pedido 42, pague: ${MASKED_LINE} até dia 15`, TODAY)).toBe(MASKED_LINE);
  });
});

describe('billAmountSchema', () => {
  test('outputs cents', () => {
    expect(billAmountSchema.parse(' R$ 1.234,5 ')).toBe(123_450);
  });

  test.each([
    ['', 'billAmountRequired'],
    ['0', 'invalidAmount'],
    ['dez', 'invalidAmount'],
    ['1.000.000,01', 'amountAboveLimit'],
  ])('refuses %j with %s', (text, errorCode) => {
    expect(billAmountSchema.safeParse(text).error?.issues[0]?.message).toBe(errorCode);
  });
});
