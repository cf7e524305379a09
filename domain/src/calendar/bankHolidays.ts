import { addCalendarDays, countCalendarDays } from './calendarDate';

export type BankHoliday =
  | 'newYear'
  | 'carnival'
  | 'goodFriday'
  | 'tiradentes'
  | 'laborDay'
  | 'corpusChristi'
  | 'independenceDay'
  | 'ourLadyOfAparecida'
  | 'allSoulsDay'
  | 'republicDay'
  | 'blackConsciousnessDay'
  | 'christmas';

const HOLIDAYS_BY_MONTH_AND_DAY = new Map<string, BankHoliday>([
  ['01-01', 'newYear'],
  ['04-21', 'tiradentes'],
  ['05-01', 'laborDay'],
  ['09-07', 'independenceDay'],
  ['10-12', 'ourLadyOfAparecida'],
  ['11-02', 'allSoulsDay'],
  ['11-15', 'republicDay'],
  ['11-20', 'blackConsciousnessDay'],
  ['12-25', 'christmas'],
]);

const HOLIDAYS_BY_DAYS_FROM_EASTER = new Map<number, BankHoliday>([
  [-48, 'carnival'],
  [-47, 'carnival'],
  [-2, 'goodFriday'],
  [60, 'corpusChristi'],
]);

export function getBankHoliday(date: string): BankHoliday | null {
  const daysFromEaster = countCalendarDays(computeEasterDate(Number(date.slice(0, 4))), date);
  return HOLIDAYS_BY_MONTH_AND_DAY.get(date.slice(5)) ?? HOLIDAYS_BY_DAYS_FROM_EASTER.get(daysFromEaster) ?? null;
}

/** Gauss's Easter algorithm for the Gregorian calendar, in Lichtenberg's form. Days count from 1 March. */
function computeEasterDate(year: number): string {
  const century = Math.floor(year / 100);
  const leapCorrection = Math.floor((3 * century + 3) / 4);
  const lunarShift = 15 + leapCorrection - Math.floor((8 * century + 13) / 25);
  const metonicYear = year % 19;
  const moonOffset = (19 * metonicYear + lunarShift) % 30;
  const fullMoonDay = 21 + moonOffset - Math.floor((moonOffset + Math.floor(metonicYear / 11)) / 29);
  const firstSundayDay = 7 - ((year + Math.floor(year / 4) + 2 - leapCorrection) % 7);
  const easterDay = fullMoonDay + 7 - ((fullMoonDay - firstSundayDay) % 7);

  return addCalendarDays(`${String(year).padStart(4, '0')}-03-01`, easterDay - 1);
}
