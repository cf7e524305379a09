import { useMutation } from '@tanstack/react-query';
import { emailCodeSchema } from '@vintem/domain';
import { useState, type ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';

import type { Button, CodeInput } from '@/components/ui';
import { isCodeRefusal } from '@/lib/emailCodeErrors';
import { usePlatform } from '@/platform/PlatformContext';

import { useErrorMessage } from './useErrorMessage';

interface CodeEntry {
  /** Changes when the input must be cleared. */
  inputKey: number;
  inputProps: ComponentProps<typeof CodeInput>;
  buttonProps: ComponentProps<typeof Button>;
  reset(): void;
}

/** Submits on the sixth digit. A refused code is cleared; after any other failure it stays, for a retry. */
export function useCodeEntry(submitCode: (code: string) => Promise<void>): CodeEntry {
  const { t } = useTranslation();
  const { haptics } = usePlatform();
  const getErrorMessage = useErrorMessage();
  const [code, setCode] = useState('');
  const [inputKey, setInputKey] = useState(0);

  function clearInput(): void {
    setCode('');
    setInputKey((key) => key + 1);
  }

  const submission = useMutation({
    mutationFn: submitCode,
    onError(error) {
      haptics.playFeedback('error');
      if (isCodeRefusal(error)) clearInput();
    },
  });
  const canRetry = submission.isError && !isCodeRefusal(submission.error);

  return {
    inputKey,
    inputProps: {
      label: t('shell.code.label'),
      error: submission.error && getErrorMessage(submission.error),
      isDisabled: submission.isPending,
      onChange(nextCode) {
        setCode(nextCode);
        if (submission.isError) submission.reset();
      },
      onComplete: (completeCode) => submission.mutate(completeCode),
    },
    buttonProps: {
      label: t(canRetry ? 'common.actions.retry' : 'common.actions.confirm'),
      isLoading: submission.isPending,
      isDisabled: !emailCodeSchema.safeParse(code).success,
      onPress: () => submission.mutate(code),
    },
    reset() {
      submission.reset();
      clearInput();
    },
  };
}
