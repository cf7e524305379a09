import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useErrorMessage } from '@/hooks/useErrorMessage';
import { usePlatform } from '@/platform/PlatformContext';
import { showToast } from '@/store/toast';

interface CodeSharing {
  copyCode(): void;
  /** Shares the code with no other text, because chat apps copy a message whole and bank apps accept only the code. */
  shareCode(): void;
}

export function useCodeSharing(code: string): CodeSharing {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const { clipboard, sharing } = usePlatform();
  const onError = (error: unknown): void => showToast(getErrorMessage(error), 'error');

  const copy = useMutation({
    mutationFn: () => clipboard.copyText(code),
    onSuccess: () => showToast(t('common.copied')),
    onError,
  });
  const share = useMutation({ mutationFn: () => sharing.shareText(code), onError });

  return { copyCode: () => copy.mutate(), shareCode: () => share.mutate() };
}
