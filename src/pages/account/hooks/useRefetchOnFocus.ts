import { useEffect } from 'react';

import { useAppNavigation } from '@/hooks/useAppNavigation';

/** For a one-off read that the screens opened from this one can change. */
export function useRefetchOnFocus(refetch: (options: { cancelRefetch: boolean }) => unknown): void {
  const navigation = useAppNavigation();

  useEffect(() => navigation.addListener('focus', () => refetch({ cancelRefetch: false })), [navigation, refetch]);
}
