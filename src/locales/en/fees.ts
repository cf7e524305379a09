import type { fees as ptBR } from '@/locales/pt-BR/fees';

export const fees: typeof ptBR = {
  title: 'Fees and simulator',
  tabs: { simulator: 'Simulator', table: 'Table' },
  empty: {
    title: 'Your fees arrive once you are approved',
    message: 'The fee table and the simulator will appear here.',
    action: 'See registration status',
  },
  table: {
    single: 'In full',
    perSale: 'per sale',
    installments: 'In installments',
    onTotal: "on the sale's total",
    free: 'Free',
    note: 'If a fee changes, we alert the owners. Past sales do not change.',
  },
  simulator: {
    amountKinds: { gross: 'I will charge', net: 'I want to receive' },
    amountLabels: { gross: 'Sale amount (R$)', net: 'Amount to receive (R$)' },
    resultTitles: { gross: 'Charge the customer', net: 'You receive' },
    rows: { gross: 'The customer pays', net: 'You receive', fee: 'Fee ({{rate}})' },
    method: 'Payment method',
    installments: 'Installments',
    noNet: 'At this amount, the fee takes the whole sale. Try a larger amount.',
  },
  schedule: {
    title: 'When you are paid',
    ifSoldToday: 'if sold today',
    single: 'All at once',
    installment: 'Installment {{number}} of {{total}}',
    moved: 'next business day',
  },
};
