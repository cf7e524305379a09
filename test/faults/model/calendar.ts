// Nothing in this directory imports the product. Its rules are restated from docs/money.md.
const DAY_MS = 86_400_000;
const SAO_PAULO_OFFSET_MS = -3 * 3_600_000;
const FIXED_HOLIDAYS = ['01-01', '04-21', '05-01', '09-07', '10-12', '11-02', '11-15', '11-20', '12-25'];
/** Carnival Monday and Tuesday, Good Friday and Corpus Christi. */
const EASTER_OFFSETS = [-48, -47, -2, 60];

export function getDate(instantMs: number): string {
  return new Date(instantMs + SAO_PAULO_OFFSET_MS).toISOString().slice(0, 10);
}

export function addDays(date: string, dayCount: number): string {
  return new Date(Date.parse(date) + dayCount * DAY_MS).toISOString().slice(0, 10);
}

export function getBankingDayOnOrAfter(date: string): string {
  return isBankingDay(date) ? date : getBankingDayOnOrAfter(addDays(date, 1));
}

/** A slip expires when the day after its due date ends. One due on the year's last banking day lasts through the next. */
export function getSlipExpiryMs(requestedDueDate: string): number {
  const dueDate = getBankingDayOnOrAfter(requestedDueDate);
  const nextBankingDay = getBankingDayOnOrAfter(addDays(dueDate, 1));
  const lastDate = nextBankingDay.slice(0, 4) === dueDate.slice(0, 4) ? addDays(dueDate, 1) : nextBankingDay;
  return Date.parse(addDays(lastDate, 1)) - SAO_PAULO_OFFSET_MS;
}

function isBankingDay(date: string): boolean {
  const weekday = new Date(date).getUTCDay();
  if (weekday === 0 || weekday === 6 || FIXED_HOLIDAYS.includes(date.slice(5))) return false;
  const easterDate = getEasterDate(Number(date.slice(0, 4)));
  return !EASTER_OFFSETS.some((offset) => addDays(easterDate, offset) === date);
}

/** Gauss's algorithm, valid from 1982 to 2048. */
function getEasterDate(year: number): string {
  const fullMoonOffset = (19 * (year % 19) + 24) % 30;
  const sundayOffset = (2 * (year % 4) + 4 * (year % 7) + 6 * fullMoonOffset + 5) % 7;
  return addDays(`${year}-03-22`, fullMoonOffset + sundayOffset);
}
