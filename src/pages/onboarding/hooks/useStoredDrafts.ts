import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { DomainError } from '@vintem/domain';
import { useSession } from '@/hooks/useSession';
import { usePlatform } from '@/platform/PlatformContext';
import { deleteDrafts, isDraftRegistered, type OnboardingDraft } from '@/services/onboarding';

/** Reads the user's drafts once. The draft of a registered company is deleted, never resumed. */
export function useStoredDrafts(): UseQueryResult<OnboardingDraft[], DomainError> {
  const platform = usePlatform();
  const { user } = useSession();

  return useQuery({
    queryKey: ['onboardingDrafts', user.id],
    queryFn: () => deleteDrafts(platform, user.id, (draft) => isDraftRegistered(draft, user)),
    staleTime: Infinity,
  });
}
