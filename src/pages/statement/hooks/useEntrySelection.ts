import { useFocusEffect } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import type { StatementEntry } from '@vintem/domain';
import { useCallback, useState } from 'react';
import { BackHandler } from 'react-native';

import { useCompany } from '@/hooks/useCompany';
import { useDatabase } from '@/hooks/useDatabase';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { getEntriesQuery, type EntryFilters } from '@/services/statement';
import { showToast } from '@/store/toast';

import { addDay, EMPTY_SELECTION, removeDay, toggleEntry, type Selection } from '../selection';

export interface EntrySelection {
  /** Null outside selection mode. */
  selection: Selection | null;
  /** The day whose entries are being read. */
  loadingDate: string | undefined;
  startSelecting(): void;
  stopSelecting(): void;
  /** Has a stable identity. */
  toggleSelected(entry: StatementEntry): void;
  setDaySelected(date: string, isSelected: boolean): void;
}

/** A change of filters or unit ends selection mode, so that no entry outside the list stays selected. */
export function useEntrySelection(filters: EntryFilters): EntrySelection {
  const getErrorMessage = useErrorMessage();
  const database = useDatabase();
  const { scope } = useCompany();
  const [selection, setSelection] = useState<Selection | null>(null);

  const listKey = JSON.stringify([scope, filters]);
  const [previousListKey, setPreviousListKey] = useState(listKey);
  if (listKey !== previousListKey) {
    setPreviousListKey(listKey);
    setSelection(null);
  }

  async function readDayEntries(date: string): Promise<StatementEntry[]> {
    const entries: StatementEntry[] = [];
    const source = getEntriesQuery(scope, { ...filters, range: { from: date, to: date } });
    for await (const page of database.readPages(source)) entries.push(...page);
    return entries;
  }

  const dayRead = useMutation({ mutationFn: readDayEntries });
  const isSelecting = selection !== null;

  useFocusEffect(
    useCallback(() => {
      if (!isSelecting) return;
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        setSelection(null);
        return true;
      });
      return () => subscription.remove();
    }, [isSelecting]),
  );

  return {
    selection,
    loadingDate: dayRead.isPending ? dayRead.variables : undefined,
    startSelecting() {
      dayRead.reset();
      setSelection(EMPTY_SELECTION);
    },
    stopSelecting: () => setSelection(null),
    toggleSelected: useCallback((entry) => setSelection((current) => current && toggleEntry(current, entry)), []),
    setDaySelected(date, isSelected) {
      if (!isSelected) return setSelection((current) => current && removeDay(current, date));
      dayRead.mutate(date, {
        onSuccess: (entries) => setSelection((current) => current && addDay(current, date, entries)),
        onError: (error) => showToast(getErrorMessage(error), 'error'),
      });
    },
  };
}
