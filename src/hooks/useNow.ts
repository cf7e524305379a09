import { addCalendarDays, getSaoPauloDate, getSaoPauloDayStart } from '@vintem/domain';
import { useEffect, useState, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

/** Returns the current time, updated every `intervalMs` and on return to the foreground. */
export function useNow(intervalMs: number): Date {
  const [now, setNow] = useState(() => new Date());

  useEffect(() => {
    const updateNow = (): void => setNow(new Date());
    const timer = setInterval(updateNow, intervalMs);
    const subscription = AppState.addEventListener('change', updateNow);
    return () => {
      clearInterval(timer);
      subscription.remove();
    };
  }, [intervalMs]);

  return now;
}

/** Returns today's date in São Paulo, and renders again only when that date changes. */
export function useToday(): string {
  return useSyncExternalStore(subscribeToDateChange, getToday);
}

function getToday(): string {
  return getSaoPauloDate(new Date());
}

function subscribeToDateChange(onChange: () => void): () => void {
  let timer: ReturnType<typeof setTimeout>;

  function scheduleMidnightCheck(): void {
    const delayMs = getSaoPauloDayStart(addCalendarDays(getToday(), 1)).getTime() - Date.now();
    timer = setTimeout(checkDate, delayMs);
  }

  function checkDate(): void {
    clearTimeout(timer);
    scheduleMidnightCheck();
    onChange();
  }

  scheduleMidnightCheck();
  // Timers are suspended in the background.
  const subscription = AppState.addEventListener('change', checkDate);
  return () => {
    clearTimeout(timer);
    subscription.remove();
  };
}
