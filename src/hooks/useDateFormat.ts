import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { createDateFormat, type DateFormat } from '@/lib/dateFormat';

import { useToday } from './useNow';

/** The result keeps its identity until the language or the São Paulo date changes. */
export function useDateFormat(): DateFormat {
  const { t } = useTranslation();
  const today = useToday();
  return useMemo(() => createDateFormat(t, today), [t, today]);
}
