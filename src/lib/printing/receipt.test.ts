import { expect, test } from 'vitest';

import { createI18n } from '../i18n';
import { renderReceiptHtml, renderReceiptText, type Receipt } from './receipt';

const { t } = createI18n('pt-BR');
const ISSUER = { tradeName: 'Pão & Cia', legalName: 'Pão & Cia Ltda', taxIdDisplay: '12.ABC.345/01DE-35' };
const RECEIPT: Receipt = {
  title: 'Comprovante de venda',
  amountCents: 30_000,
  dateText: '11 de janeiro de 2027, 14:26',
  rows: [
    { label: 'Descrição', value: '<b>Bolo</b>' },
    { label: 'NSU', value: null },
  ],
  sections: [{ title: 'Por forma', rows: [{ label: 'Pix', value: 'R$ 300,00' }] }],
};

test('writes the text receipt with the company and the tax disclaimer, and omits empty rows', () => {
  expect(renderReceiptText(t, RECEIPT, ISSUER).split('\n')).toEqual([
    'Comprovante de venda',
    'R$ 300,00',
    '11 de janeiro de 2027, 14:26',
    '',
    'Descrição: <b>Bolo</b>',
    '',
    'Por forma',
    'Pix: R$ 300,00',
    '',
    'Empresa: Pão & Cia',
    'Razão social: Pão & Cia Ltda',
    'CPF/CNPJ: 12.ABC.345/01DE-35',
    '',
    'Emitido pelo Vintém. Não é documento fiscal.',
  ]);
});

test('escapes user text once in the HTML receipt', async () => {
  const html = await renderReceiptHtml(t, RECEIPT, ISSUER, 'pt-BR');

  expect(html).toContain('<dd>&lt;b&gt;Bolo&lt;/b&gt;</dd>');
  expect(html).toContain('<dd>Pão &amp; Cia</dd>');
});
