import { expect, test } from 'vitest';

import { createI18n } from '@/lib/i18n';

import { createCsvFormat } from './csv';
import { buildReceivableColumns } from './receivableColumns';

test('writes a receivable with its installment as text', () => {
  const { t } = createI18n('pt-BR');
  const units = [{ id: 'unit-1', name: 'Centro' }];
  const format = createCsvFormat(buildReceivableColumns({ t, units, devices: [{ id: 'device-1', label: 'Caixa 1' }] }));

  const text = format.formatRows([
    {
      id: 'receivable-1',
      companyId: 'company-1',
      saleId: 'sale-1',
      unitId: 'unit-1',
      deviceId: 'device-1',
      method: 'credit',
      installmentNo: 1,
      installments: 3,
      grossCents: 10_000,
      feeCents: 399,
      netCents: 9601,
      dueDate: '2027-01-12',
      nominalDueDate: '2027-01-12',
      settlementPlan: 'd1',
      status: 'scheduled',
      settledAt: null,
    },
  ]);

  expect(text).toBe('12/01/2027;Agendado;Crédito;Centro;Caixa 1;1 de 3;D+1;100,00;3,99;96,01;sale-1\r\n');
});
