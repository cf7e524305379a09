import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { usePlatform } from '@/platform/PlatformContext';
import { showToast } from '@/store/toast';

import { useErrorMessage } from './useErrorMessage';

/** Returns a function that copies text and reports the result in a toast. */
export function useCopyText(): (text: string) => void {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const { clipboard } = usePlatform();
  const { mutate } = useMutation({
    mutationFn: (text: string) => clipboard.copyText(text),
    onSuccess: () => showToast(t('common.copied')),
    onError: (error) => showToast(getErrorMessage(error), 'error'),
  });

  return (text) => mutate(text);
}
