import { expect, test } from 'vitest';

import { extractSlipLine } from './extractSlipLine';

const REFERENCE_DATE = '2027-03-01';
const BANK_LINE = '34191.09875 65432.105552 12345.670009 4 17510000048750';

test.each([
  ['surrounding text', `Banco Exemplo | 341-7 | ${BANK_LINE}\nLocal de pagamento`],
  ['adjacent numbers', `341-7 ${BANK_LINE}\n15/03/2027 487,50`],
  ['adjacent words', `Boleto ${BANK_LINE} Itaú`],
  ['line breaks', '34191.09875 65432.1055\n52 12345.670009\r\n4\n17510000048750'],
  ['letters in place of 0 and 1', '34l9I.O9875 65432.1o5552 l2345.67OOO9 4 I75l00000487 5O'],
  ['commas in place of dots', '34191,09875 65432,105552 12345,670009 4 17510000048750'],
  ['an earlier misread copy', `34191.09876 65432.105552 12345.670009 4 17510000048750\nCorte aqui\n${BANK_LINE}`],
])('finds a bank line in text with %s', (_, text) => {
  expect(extractSlipLine(text, REFERENCE_DATE)).toMatchObject({
    data: { barcode: '34194175100000487501098765432105551234567000' },
  });
});

test('finds a utility line', () => {
  const text = 'Total R$ 189,34\n83630000001-2 89340072027-0 03151234567\u20134 89012345678 6\nAutenticação';

  expect(extractSlipLine(text, REFERENCE_DATE)).toMatchObject({ data: { kind: 'utility', amountCents: 18_934 } });
});

test.each([
  ['text without digits', 'Recibo do pagador', 'invalidSlipLength'],
  ['a 44-digit number', 'Chave 34194175100000487501098765432105551234567000', 'invalidSlipLength'],
  ['a misread digit', '34191.09875 65432.105552 12845.670009 4 17510000048750', 'invalidSlipLine'],
  ['a line past the text length limit', `${'x'.repeat(20_000)} ${BANK_LINE}`, 'invalidSlipLength'],
  ['a million digit groups', '0 '.repeat(1_000_000), 'invalidSlipLine'],
])('rejects %s', (_, text, error) => {
  expect(extractSlipLine(text, REFERENCE_DATE)).toEqual({ success: false, error });
});
