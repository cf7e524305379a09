export { getBankHoliday } from './bankHolidays';
export { getBusinessDayOnOrAfter, getHolidayBetween, isBusinessDay } from './businessDays';
export {
  addCalendarDays,
  addCalendarMonths,
  countCalendarDays,
  formatBrazilianDate,
  getMonth,
  getWeekday,
  getWeekStart,
  isCalendarDate,
} from './calendarDate';
export { getMonthRange, listDates, splitRangeByMonth, type DateRange } from './dateRange';
export { getSaoPauloDate, getSaoPauloDayStart, getSaoPauloTime } from './saoPaulo';
