import { useEffect } from 'react';
import { usePlatform } from '@/platform/PlatformContext';
import { deleteDrafts, isDraftRegistered } from '@/services/onboarding';
import { useSession } from './useSession';

/** Deletes the onboarding draft and ID document of a registered company, also when the server's reply was lost. */
export function useSubmittedDraftCleanup(): void {
  const platform = usePlatform();
  const { user } = useSession();

  useEffect(() => {
    void deleteDrafts(platform, user.id, (draft) => isDraftRegistered(draft, user));
  }, [platform, user]);
}
