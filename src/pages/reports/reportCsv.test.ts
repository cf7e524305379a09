import { expect, test } from 'vitest';

import { createCsvFormat } from '@/lib/exports/csv';
import { createI18n } from '@/lib/i18n';

import { buildLedgerCell } from '../../../test/support/buildLedgerCell';
import { buildReportColumns, listReportRows } from './reportCsv';

const WEEK = { from: '2027-01-04', to: '2027-01-10' };
const CELLS = [
  buildLedgerCell('sale', 123_456, { count: 3 }),
  buildLedgerCell('fee', -1222),
  buildLedgerCell('refund', -5000, { unitId: '=1+1' }),
  buildLedgerCell('refundFee', 50, { unitId: '=1+1' }),
  buildLedgerCell('withdrawal', -700, { method: null }),
];

test('writes a row for each unit and method with sales or refunds', () => {
  const format = createCsvFormat(buildReportColumns(createI18n('pt-BR').t, 'unitId', (_, key) => key ?? ''));

  expect((format.header + format.formatRows(listReportRows(CELLS, [WEEK], 'unitId'))).split('\r\n')).toEqual([
    '\uFEFFDe;Até;Unidade;Forma;Vendas;Bruto;Taxas;Líquido;Estornos;Taxas devolvidas',
    '04/01/2027;10/01/2027;centro;pix;3;1234,56;12,22;1222,34;0,00;0,00',
    `04/01/2027;10/01/2027;"'=1+1";pix;0;0,00;0,00;0,00;50,00;0,50`,
    '',
  ]);
});

test('merges units when the report is not grouped', () => {
  expect(listReportRows(CELLS, [WEEK], null)).toMatchObject([{ grossCents: 123_456, reversals: { grossCents: 5000 } }]);
});
