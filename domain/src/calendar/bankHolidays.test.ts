import { getHolidays } from '@brazilian-utils/brazilian-utils/get-holidays';
import { lightFormat } from 'date-fns/lightFormat';
import { expect, test } from 'vitest';

import { getBankHoliday } from './bankHolidays';
import { listDates } from './dateRange';

test('finds exactly the banking holidays of 2030', () => {
  const entries = listDates({ from: '2030-01-01', to: '2030-12-31' }).map((date) => [date, getBankHoliday(date)]);

  expect(entries.filter(([, holiday]) => holiday !== null)).toEqual([
    ['2030-01-01', 'newYear'],
    ['2030-03-04', 'carnival'],
    ['2030-03-05', 'carnival'],
    ['2030-04-19', 'goodFriday'],
    ['2030-04-21', 'tiradentes'],
    ['2030-05-01', 'laborDay'],
    ['2030-06-20', 'corpusChristi'],
    ['2030-09-07', 'independenceDay'],
    ['2030-10-12', 'ourLadyOfAparecida'],
    ['2030-11-02', 'allSoulsDay'],
    ['2030-11-15', 'republicDay'],
    ['2030-11-20', 'blackConsciousnessDay'],
    ['2030-12-25', 'christmas'],
  ]);
});

test('agrees with brazilian-utils on Corpus Christi from 2000 to 2099', () => {
  const dates = Array.from({ length: 100 }, (_, index) => getHolidays(2000 + index))
    .flat()
    .filter((holiday) => holiday.name === 'Corpus Christi')
    .map((holiday) => lightFormat(holiday.date, 'yyyy-MM-dd'));

  expect(dates.map(getBankHoliday)).toEqual(Array(100).fill('corpusChristi'));
});
