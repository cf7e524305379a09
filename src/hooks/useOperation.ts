import {
  skipToken,
  useMutation,
  useQuery,
  type UseMutationOptions,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import type { DomainError, OperationInput, OperationName, OperationResponse } from '@vintem/domain';

import { callOperation } from '@/services/core/callOperation';

import { useAccess } from './useAccess';
import { useAppServices } from './useAppServices';
import { useIsOffline } from './useIsOffline';

interface OperationOptions<Name extends OperationName> extends Pick<
  UseMutationOptions<OperationResponse<Name>, DomainError, OperationInput<Name>>,
  'onSuccess' | 'onError'
> {
  /** The default is 15 seconds. */
  timeoutMs?: number;
}

export type OperationMutation<Name extends OperationName> = UseMutationResult<
  OperationResponse<Name>,
  DomainError,
  OperationInput<Name>
>;

/** Calls a server operation for the current company. It is sent once: never queued and never retried. */
export function useOperation<Name extends OperationName>(
  operation: Name,
  { timeoutMs, ...callbacks }: OperationOptions<Name> = {},
): OperationMutation<Name> {
  const services = useAppServices();
  const { companyId } = useAccess();

  return useMutation({
    mutationFn: (request) => callOperation(services, { operation, companyId, request }, timeoutMs),
    ...callbacks,
  });
}

/** Calls a read-only operation whenever `request` changes. It waits while `request` is null or the app is offline. */
export function useOperationQuery<Name extends OperationName>(
  operation: Name,
  request: OperationInput<Name> | null,
): UseQueryResult<OperationResponse<Name>, DomainError> {
  const services = useAppServices();
  const { companyId, accessKey } = useAccess();
  const isOffline = useIsOffline();

  return useQuery({
    queryKey: [operation, accessKey, request],
    queryFn: request === null ? skipToken : () => callOperation(services, { operation, companyId, request }),
    enabled: !isOffline,
  });
}
