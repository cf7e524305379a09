import {
  countCalendarDays,
  getMonth,
  getSaoPauloDate,
  getSaoPauloTime,
  getWeekday,
  type DateRange,
} from '@vintem/domain';
import { millisecondsInMinute, minutesInDay, minutesInHour } from 'date-fns/constants';
import type { TFunction } from 'i18next';

const RELATIVE_DAY_KEYS: Record<number, 'yesterday' | 'today' | 'tomorrow'> = {
  [-1]: 'yesterday',
  0: 'today',
  1: 'tomorrow',
};

/** An `instant` is an ISO string, a `date` is `YYYY-MM-DD` and a `month` is `YYYY-MM`. All output is in São Paulo time. */
export interface DateFormat {
  /** "14:26" */
  formatTime: (instant: string) => string;
  /** "Hoje, 11 de janeiro" or "Sexta, 8 de janeiro", with the year if it is not the current one. */
  formatDayHeader: (date: string) => string;
  /** "12 de jan.", with the year if it is not the current one. */
  formatShortDate: (date: string) => string;
  /** "11 de janeiro de 2027" */
  formatLongDate: (date: string) => string;
  /** "11 de janeiro de 2027, 10:05" */
  formatDateTime: (instant: string) => string;
  /** "hoje às 14:26" or "8 de jan. às 14:26" */
  formatRelativeDateTime: (instant: string) => string;
  /** "quinta" */
  formatWeekday: (date: string) => string;
  /** "qui" */
  formatShortWeekday: (date: string) => string;
  /** "Janeiro de 2027" */
  formatMonthTitle: (month: string) => string;
  /** "jan." */
  formatShortMonth: (month: string) => string;
  /** "hoje", "amanhã", "ontem", or the short date. */
  formatRelativeDay: (date: string) => string;
  /** "agora", "há 2 min", "há 3 h" or "há 6 dias" */
  formatElapsed: (instant: string, now: Date) => string;
  /** "4 a 10 de jan." or "28 de jan. a 3 de fev." */
  formatRange: (range: DateRange) => string;
  /** "850", "3,9 mil" or "1,2 mi", in reais, for chart axes and calendar cells. It ignores privacy mode. */
  formatCompactAmount: (cents: number) => string;
}

export function createDateFormat(t: TFunction, today: string): DateFormat {
  const getName = (list: 'months' | 'shortMonths' | 'weekdays' | 'shortWeekdays', index: number): string =>
    t(`common.dates.${list}`, { returnObjects: true })[index] ?? '';
  const getMonthName = (list: 'months' | 'shortMonths', date: string): string =>
    getName(list, Number(date.slice(5, 7)) - 1);
  const isInCurrentYear = (date: string): boolean => getYear(date) === getYear(today);

  function formatDate(date: string, list: 'months' | 'shortMonths', hasYear = !isInCurrentYear(date)): string {
    const parts = { day: getDay(date), month: getMonthName(list, date), year: getYear(date) };
    return hasYear ? t('common.dates.dayMonthYear', parts) : t('common.dates.dayMonth', parts);
  }

  function findRelativeDayName(date: string): string | undefined {
    const key = RELATIVE_DAY_KEYS[countCalendarDays(today, date)];
    return key && t(`common.dates.${key}`);
  }

  const formatShortDate = (date: string): string => formatDate(date, 'shortMonths');
  const formatLongDate = (date: string): string => formatDate(date, 'months', true);
  const formatWeekday = (date: string): string => getName('weekdays', getWeekday(date));
  const formatRelativeDay = (date: string): string => findRelativeDayName(date) ?? formatShortDate(date);

  function formatRange({ from, to }: DateRange): string {
    if (from === to) return formatShortDate(from);
    if (getMonth(from) === getMonth(to) && isInCurrentYear(to)) {
      return t('common.dates.rangeInMonth', {
        startDay: getDay(from),
        endDay: getDay(to),
        month: getMonthName('shortMonths', to),
      });
    }
    const start = formatDate(from, 'shortMonths', getYear(from) !== getYear(to));
    return t('common.dates.range', { start, end: formatShortDate(to) });
  }

  return {
    formatTime,
    formatShortDate,
    formatLongDate,
    formatWeekday,
    formatRelativeDay,
    formatRange,
    formatDayHeader: (date) =>
      `${capitalizeText(findRelativeDayName(date) ?? formatWeekday(date))}, ${formatDate(date, 'months')}`,
    formatDateTime: (instant) => `${formatLongDate(getSaoPauloDate(new Date(instant)))}, ${formatTime(instant)}`,
    formatRelativeDateTime: (instant) =>
      t('common.dates.dayAtTime', {
        day: formatRelativeDay(getSaoPauloDate(new Date(instant))),
        time: formatTime(instant),
      }),
    formatShortWeekday: (date) => getName('shortWeekdays', getWeekday(date)),
    formatMonthTitle: (month) =>
      capitalizeText(t('common.dates.monthYear', { month: getMonthName('months', month), year: getYear(month) })),
    formatShortMonth: (month) => getMonthName('shortMonths', month),
    formatElapsed: (instant, now) => formatElapsed(t, now.getTime() - Date.parse(instant)),
    formatCompactAmount: (cents) => formatCompactAmount(t, cents),
  };
}

export function formatTime(instant: string): string {
  const { hour, minute } = getSaoPauloTime(new Date(instant));
  return [hour, minute].map((part) => String(part).padStart(2, '0')).join(':');
}

function formatElapsed(t: TFunction, elapsedMs: number): string {
  const minutes = Math.floor(elapsedMs / millisecondsInMinute);
  if (minutes < 1) return t('common.dates.now');
  if (minutes < minutesInHour) return t('common.dates.minutesAgo', { minutes });
  if (minutes < minutesInDay) return t('common.dates.hoursAgo', { hours: Math.floor(minutes / minutesInHour) });
  return t('common.dates.daysAgo', { count: Math.floor(minutes / minutesInDay) });
}

function formatCompactAmount(t: TFunction, cents: number): string {
  const sign = cents < 0 ? '−' : '';
  const reais = Math.round(Math.abs(cents) / 100);
  if (reais < 1000) return `${sign}${reais}`;

  const thousands = roundCompactValue(reais / 1000);
  const [unit, value] =
    thousands < 1000
      ? (['thousands', thousands] as const)
      : (['millions', roundCompactValue(reais / 1_000_000)] as const);
  return t(`common.compactAmount.${unit}`, { value: `${sign}${String(value).replace('.', ',')}` });
}

/** Keeps one decimal place below 100, so the text has at most three digits. */
function roundCompactValue(value: number): number {
  return value < 100 ? Math.round(value * 10) / 10 : Math.round(value);
}

function getYear(date: string): string {
  return date.slice(0, 4);
}

function getDay(date: string): number {
  return Number(date.slice(8));
}

function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}
