import { formatCents } from '@vintem/domain';
import { useCallback } from 'react';

import { usePreferencesStore } from '@/store/preferences';

import { buildAmountText, HIDDEN_DIGITS } from './amountText';

const NO_BREAK_SPACE = '\u00a0';

/** Returns a formatter for an amount inside a sentence or a label. It follows privacy mode, as `Amount` does. */
export function useFormatAmount(): (cents: number) => string {
  const areAmountsHidden = usePreferencesStore((state) => state.areAmountsHidden);
  return useCallback(
    (cents) => {
      const text = areAmountsHidden ? buildAmountText(0, false).prefix + HIDDEN_DIGITS : formatCents(cents);
      return text.replace(/ /g, NO_BREAK_SPACE);
    },
    [areAmountsHidden],
  );
}
