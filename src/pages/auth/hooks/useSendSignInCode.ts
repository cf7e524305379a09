import { useLanguage } from '@/hooks/useLanguage';
import { useOperation } from '@/hooks/useOperation';

/** Needs a password sign-in. */
export function useSendSignInCode(): () => Promise<null> {
  const language = useLanguage();
  const sendSignInCode = useOperation('sendSignInCode');

  return () => sendSignInCode.mutateAsync({ language });
}
