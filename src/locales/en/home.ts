import type { home as ptBR } from '../pt-BR/home';

export const home: typeof ptBR = {
  header: {
    picker: '{{company}}, {{unit}}. Change unit or company',
    switchCompany: 'Switch company',
    companies: 'My companies',
    hideAmounts: 'Hide amounts',
    showAmounts: 'Show amounts',
    alerts: 'Alerts',
  },
  today: {
    title: "Today's sales",
    storedTitle: 'Sales on {{date}}',
    live: 'Live',
    saleCount: 'Sales',
    lastSale: 'Latest',
    chart: 'Sales by hour. The peak was at {{hour}}:00, with {{amount}}.',
  },
  balance: {
    title: 'Available',
    withdrawable: 'to withdraw now',
    capped: '{{amount}} to withdraw',
    blocked: 'withdrawals blocked',
    negative: 'negative balance',
    negativeTitle: 'Negative balance',
    negativeUnitsTitle: 'Negative balance in {{units}}',
    negativeMessage:
      'A refund or chargeback took back money that was already settled. The next settlements cover the missing {{amount}}, and until then you can withdraw less.',
  },
  nextReceivable: {
    title: 'Next settlement',
    none: 'nothing scheduled',
    overdue: 'being processed',
  },
  unavailable: 'did not load',
  shortcuts: {
    withdraw: 'Withdraw',
    payBill: 'Pay bill',
    receivables: 'Receivables',
    reports: 'Reports',
    dailyClosing: 'Daily closing',
  },
  latestSales: { title: 'Latest sales', noneOnDevice: 'No sales on this device' },
  firstSteps: {
    title: 'First steps',
    progress: '{{current}} of {{total}}',
    done: 'Done',
    dismiss: 'Hide first steps',
    application: {
      title: 'Submit your registration',
      pending: 'Under review',
      active: 'Registration approved',
      rejected: 'Fix it and submit again',
    },
    deviceAdded: { title: 'Add a device', hint: 'By its serial number' },
    memberInvited: { title: 'Invite your team', hint: 'Each person with their own access' },
    chargeCreated: { title: 'Create your first charge', hint: 'By PIX or slip' },
  },
};
