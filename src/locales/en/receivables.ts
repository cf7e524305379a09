import type { receivables as ptBR } from '../pt-BR/receivables';

export const receivables: typeof ptBR = {
  title: 'Receivables',
  total: 'Total to receive, after fees',
  showList: 'View as a list',
  showCalendar: 'View the calendar',
  forecast: 'Cash forecast',
  installment: '{{method}} · {{number}}\u00a0of\u00a0{{total}}',
  plans: { d1: 'D+1', d30: 'D+30' },
  statuses: { scheduled: 'Scheduled', settled: 'Settled', withheld: 'Withheld' },
  filters: { scheduled: 'Scheduled', settled: 'Settled', withheld: 'Withheld' },
  movedByHoliday: 'Moved by a holiday: {{holiday}}',
  day: {
    withheld: "{{amount}} withheld for a refund or chargeback, not in the day's total.",
    empty: 'Nothing to receive on this day.',
    weekend: 'There are no settlements on weekends. Anything due on this day moves to {{date}}.',
    holiday: 'Bank holiday: {{holiday}}. Anything due on this day moves to {{date}}.',
  },
  empty: {
    scheduled: {
      title: 'Nothing to receive for now',
      message: 'Every approved sale shows here, with the day the money arrives.',
    },
    settled: { title: 'No settlements yet', message: 'Settlements show here once they reach your balance.' },
    withheld: { title: 'Nothing withheld', message: 'An amount is only withheld after a refund or a chargeback.' },
  },
  holidays: {
    newYear: "New Year's Day",
    carnival: 'Carnival',
    goodFriday: 'Good Friday',
    tiradentes: 'Tiradentes Day',
    laborDay: 'Labor Day',
    corpusChristi: 'Corpus Christi',
    independenceDay: 'Independence Day',
    ourLadyOfAparecida: 'Our Lady of Aparecida',
    allSoulsDay: "All Souls' Day",
    republicDay: 'Republic Day',
    blackConsciousnessDay: 'Black Consciousness Day',
    christmas: 'Christmas',
  },
};
