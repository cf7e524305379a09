import { useRef } from 'react';

import { useAppServices } from '@/hooks/useAppServices';

/** A code works once, so a retry after a failed sign-in reuses the token that the code was exchanged for. */
export function useCodeSignIn(): (exchangeCode: () => Promise<{ customToken: string }>) => Promise<void> {
  const { session } = useAppServices();
  const customTokenRef = useRef<string>(null);

  return async (exchangeCode) => {
    customTokenRef.current ??= (await exchangeCode()).customToken;
    await session.signIn(customTokenRef.current);
  };
}
