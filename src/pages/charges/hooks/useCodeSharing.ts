import { useMutation } from '@tanstack/react-query';

import { useCopyText } from '@/hooks/useCopyText';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { usePlatform } from '@/platform/PlatformContext';
import { showToast } from '@/store/toast';

interface CodeSharing {
  copyCode(): void;
  /** Shares the code with no other text, because chat apps copy a message whole and bank apps accept only the code. */
  shareCode(): void;
}

export function useCodeSharing(code: string): CodeSharing {
  const copyText = useCopyText();
  const getErrorMessage = useErrorMessage();
  const { sharing } = usePlatform();
  const share = useMutation({
    mutationFn: () => sharing.shareText(code),
    onError: (error) => showToast(getErrorMessage(error), 'error'),
  });

  return { copyCode: () => copyText(code), shareCode: () => share.mutate() };
}
