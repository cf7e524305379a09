import type { UseQueryResult } from '@tanstack/react-query';
import type { DomainError, OperationResponse } from '@vintem/domain';

import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import { useOperationQuery } from '@/hooks/useOperation';

import type { ChargeMethod } from '../chargeForms';

const DEBOUNCE_MS = 400;

/** Asks for a quote once typing pauses. Until then there is no data, so a quote never belongs to an earlier amount. */
export function useFeeQuote(
  method: ChargeMethod,
  grossCents: number,
): UseQueryResult<OperationResponse<'computeFees'>, DomainError> {
  const debouncedCents = useDebouncedValue(grossCents, DEBOUNCE_MS);

  return useOperationQuery(
    'computeFees',
    debouncedCents === grossCents ? { method, installments: 1, grossCents } : null,
  );
}
