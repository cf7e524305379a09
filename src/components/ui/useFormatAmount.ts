import { formatCents } from '@vintem/domain';
import { useCallback } from 'react';

import { usePreferencesStore } from '@/store/preferences';

import { buildAmountText, HIDDEN_DIGITS } from './amountText';

/** Returns a formatter for an amount inside a sentence or a label. It follows privacy mode, as `Amount` does. */
export function useFormatAmount(): (cents: number) => string {
  const areAmountsHidden = usePreferencesStore((state) => state.areAmountsHidden);
  return useCallback(
    (cents) => (areAmountsHidden ? buildAmountText(0, false).prefix + HIDDEN_DIGITS : formatCents(cents)),
    [areAmountsHidden],
  );
}
