import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { DomainError, InvitationOffer } from '@vintem/domain';

import { callOperation } from '@/services/core/callOperation';

import { useAppServices } from './useAppServices';
import { useIsOffline } from './useIsOffline';

/** The signed-in user's invitations, requested once per launch. Call `refetch` after accepting or declining one. */
export function usePendingInvitations(): UseQueryResult<InvitationOffer[], DomainError> {
  const services = useAppServices();
  const isOffline = useIsOffline();

  return useQuery({
    queryKey: ['listInvitations'],
    queryFn: () => callOperation(services, { operation: 'listInvitations', companyId: null, request: {} }),
    enabled: !isOffline,
    staleTime: Infinity,
    retryOnMount: false,
  });
}
