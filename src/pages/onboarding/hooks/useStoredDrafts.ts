import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { DomainError } from '@vintem/domain';
import { useSession } from '@/hooks/useSession';
import { usePlatform } from '@/platform/PlatformContext';
import { deleteDrafts, type OnboardingDraft } from '@/services/onboarding';

/** Reads the user's drafts once. It deletes the draft of a company that was registered although its reply was lost. */
export function useStoredDrafts(): UseQueryResult<OnboardingDraft[], DomainError> {
  const platform = usePlatform();
  const { user } = useSession();

  return useQuery({
    queryKey: ['onboardingDrafts', user.id],
    queryFn: () =>
      deleteDrafts(platform, user.id, (draft) => !draft.isResubmission && user.companyIds.includes(draft.companyId)),
    staleTime: Infinity,
  });
}
