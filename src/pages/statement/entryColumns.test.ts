import { expect, test } from 'vitest';

import { createCsvFormat } from '@/lib/exports/csv';
import { createI18n } from '@/lib/i18n';

import { buildStatementEntry } from '../../../test/support/buildStatementEntry';
import { buildEntryColumns } from './entryColumns';

const context = { t: createI18n('pt-BR').t, units: [{ id: 'unit-1', name: 'Centro' }], devices: [] };
const sale = buildStatementEntry({
  kind: 'sale',
  amountCents: 30_000,
  receivableDeltaCents: 30_000,
  availableDeltaCents: 0,
  details: { installments: 3, grossCents: 30_000, feeCents: 1197, netCents: 28_803 },
});
const fee = buildStatementEntry({
  kind: 'fee',
  amountCents: -1197,
  receivableDeltaCents: -1197,
  availableDeltaCents: 0,
  details: { installments: 3, feeRateBp: 399 },
});
const settlement = buildStatementEntry({
  receivableDeltaCents: -9601,
  details: { installments: 3, installmentNo: 1, grossCents: 10_000, feeCents: 399, netCents: 9601 },
  reconciled: true,
  reconciledBy: { id: 'user-1', name: 'Ana' },
});

test('counts a sale once in each amount column', () => {
  const format = createCsvFormat(buildEntryColumns(context, null));

  expect((format.header + format.formatRows([sale, fee, settlement])).split('\r\n')).toEqual([
    '\uFEFFData;Hora;Tipo;Descrição;Forma;Unidade;Maquininha;Bruto;Taxa;Líquido;A receber;Disponível;Conciliado;Conciliado por;ID da origem;ID do lançamento',
    '11/01/2027;14:26;Venda;Venda · crédito 3x;Crédito;Centro;;300,00;11,97;288,03;300,00;0,00;Não;;sale-1;entry-1',
    '11/01/2027;14:26;Taxa;Taxa · 3,99%;Crédito;Centro;;;;;-11,97;0,00;Não;;sale-1;entry-1',
    '11/01/2027;14:26;Repasse;Repasse · crédito · 1 de 3;Crédito;Centro;;;;;-96,01;96,01;Sim;Ana;sale-1;entry-1',
    '',
  ]);
});

test('puts the fee on its own row in a file of fees alone', () => {
  expect(createCsvFormat(buildEntryColumns(context, 'fee')).formatRows([fee])).toContain(
    ';Centro;;;11,97;;-11,97;0,00;',
  );
});
