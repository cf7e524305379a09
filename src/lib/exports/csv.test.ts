import { expect, test } from 'vitest';

import { createCsvFormat } from './csv';

const format = createCsvFormat<[text: string | null, cents: number | null]>([
  { header: 'Descrição', getText: ([text]) => text },
  { header: 'Valor', getCents: ([, cents]) => cents },
]);

test('starts with a byte order mark and the headers', () => {
  expect(format.header).toBe('\uFEFFDescrição;Valor\r\n');
});

test.each([
  [0, '0,00'],
  [-0, '0,00'],
  [5, '0,05'],
  [-1197, '-11,97'],
  [100_000_000, '1000000,00'],
  [-123_456, '-1234,56'],
  [null, ''],
])('writes %s cents as "%s"', (cents, expectedCell) => {
  expect(format.formatRows([['a', cents]])).toBe(`a;${expectedCell}\r\n`);
});

test.each([
  ['Pão; café', '"Pão; café"'],
  ['Loja "Sul"', '"Loja ""Sul"""'],
  ['one\ntwo', '"one\ntwo"'],
  ['=1+1', `"'=1+1"`],
  ['-1+1', `"'-1+1"`],
  ['@SUM(A1)', `"'@SUM(A1)"`],
  ['=1+1\n2', `"'=1+1\n2"`],
])('keeps %j as text', (text, expectedCell) => {
  expect(format.formatRows([[text, null]])).toBe(`${expectedCell};\r\n`);
});
