import { expect, test } from 'vitest';

import { createDateFormat } from './dateFormat';
import { createI18n } from './i18n';

const portuguese = createDateFormat(createI18n('pt-BR').t, '2027-01-11');
const english = createDateFormat(createI18n('en').t, '2027-01-11');

test.each([
  ['formatTime', '2027-01-11T12:05:00.000Z', '09:05', '09:05'],
  ['formatDayHeader', '2027-01-11', 'Hoje, 11 de janeiro', 'Today, January 11'],
  ['formatDayHeader', '2026-12-31', 'Quinta, 31 de dezembro de 2026', 'Thursday, December 31, 2026'],
  ['formatShortDate', '2027-01-12', '12 de jan.', 'Jan 12'],
  ['formatLongDate', '2027-03-01', '1 de março de 2027', 'March 1, 2027'],
  ['formatDateTime', '2027-01-01T02:30:00.000Z', '31 de dezembro de 2026, 23:30', 'December 31, 2026, 23:30'],
  ['formatRelativeDateTime', '2027-01-11T02:59:00.000Z', 'ontem às 23:59', 'yesterday at 23:59'],
  ['formatShortWeekday', '2027-01-09', 'sáb', 'Sat'],
  ['formatMonthTitle', '2027-01', 'Janeiro de 2027', 'January 2027'],
  ['formatShortMonth', '2027-02', 'fev.', 'Feb'],
  ['formatRelativeDay', '2027-01-12', 'amanhã', 'tomorrow'],
  ['formatRelativeDay', '2027-01-13', '13 de jan.', 'Jan 13'],
] as const)('%s(%s)', (method, input, expectedPortuguese, expectedEnglish) => {
  expect([portuguese[method](input), english[method](input)]).toEqual([expectedPortuguese, expectedEnglish]);
});

test.each([
  ['2027-01-04', '2027-01-04', '4 de jan.'],
  ['2027-01-04', '2027-01-10', '4 a 10 de jan.'],
  ['2027-01-28', '2027-02-03', '28 de jan. a 3 de fev.'],
  ['2026-12-28', '2027-01-03', '28 de dez. de 2026 a 3 de jan.'],
  ['2026-12-01', '2026-12-05', '1 de dez. a 5 de dez. de 2026'],
])('formats the range from %s to %s', (from, to, expected) => {
  expect(portuguese.formatRange({ from, to })).toBe(expected);
});

test.each([
  ['2027-01-11T12:00:30.000Z', 'agora'],
  ['2027-01-11T11:58:00.000Z', 'há 2 min'],
  ['2027-01-11T09:00:00.000Z', 'há 3 h'],
  ['2027-01-10T12:00:00.000Z', 'há 1 dia'],
  ['2027-01-05T12:00:00.000Z', 'há 6 dias'],
])('formats the time elapsed since %s', (instant, expected) => {
  expect(portuguese.formatElapsed(instant, new Date('2027-01-11T12:00:00.000Z'))).toBe(expected);
});

test.each([
  [85_000, '850'],
  [99_960, '1 mil'],
  [392_018, '3,9 mil'],
  [-392_018, '−3,9 mil'],
  [12_345_600, '123 mil'],
  [99_999_999, '1 mi'],
  [123_000_000, '1,2 mi'],
])('formats %i cents compactly', (cents, expected) => {
  expect(portuguese.formatCompactAmount(cents)).toBe(expected);
});
