import type { receipts as ptBR } from '../pt-BR/receipts';

export const receipts: typeof ptBR = {
  issue: 'Issue receipt',
  chooseFormat: 'How do you want to send it?',
  formats: { pdf: 'Send as PDF', text: 'Send as text' },
  fileName: 'receipt',
  company: 'Company',
  legalName: 'Legal name',
  taxId: 'CPF/CNPJ',
  disclaimer: 'Issued by Vintém. This is not a tax document.',
  sale: {
    title: 'Sale receipt',
    refundTitle: 'Refund receipt',
    soldAt: 'Sale date',
    method: 'Payment method',
    installments: 'Installments',
    installmentCount_one: 'Single payment',
    installmentCount_other: '{{count}}x',
    id: 'Sale ID',
  },
};
