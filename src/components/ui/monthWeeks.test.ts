import { expect, test } from 'vitest';

import { listMonthWeeks } from './monthWeeks';

test('pads the first and last weeks of a month that starts on a Friday', () => {
  const weeks = listMonthWeeks('2027-01');

  expect(weeks[0]).toEqual([null, null, null, null, null, '2027-01-01', '2027-01-02']);
  expect(weeks.at(-1)).toEqual(['2027-01-31', null, null, null, null, null, null]);
});

test('gives four weeks to a February that starts on a Sunday', () => {
  expect(listMonthWeeks('2026-02')).toHaveLength(4);
});
