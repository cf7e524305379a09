import { act, renderHook } from '@testing-library/react-native';

import { useNow, useToday } from './useNow';

beforeEach(() => jest.useFakeTimers({ now: new Date('2027-01-11T02:59:00.000Z') }));
afterEach(() => jest.useRealTimers());

test('useToday changes at midnight in São Paulo and renders only then', async () => {
  const renderedDates: string[] = [];
  await renderHook(() => renderedDates.push(useToday()));

  await act(() => jest.advanceTimersByTime(60_000));
  await act(() => jest.advanceTimersByTime(3_600_000));

  expect(renderedDates).toEqual(['2027-01-10', '2027-01-11']);
});

test('useNow advances by its interval', async () => {
  const { result } = await renderHook(() => useNow(1000));

  await act(() => jest.advanceTimersByTime(2500));

  expect(result.current.toISOString()).toBe('2027-01-11T02:59:02.000Z');
});
