import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useErrorMessage } from '@/hooks/useErrorMessage';
import { useIsOffline } from '@/hooks/useIsOffline';
import { hasErrorCode } from '@/lib/hasErrorCode';

import { Banner } from './ui';
import { WriteButton } from './WriteButton';

interface SubmitButtonProps {
  label: string;
  onPress: () => void;
  isLoading: boolean;
  /** A failure that belongs to no field. It is shown above the button, where the keyboard cannot cover it. */
  error: Error | null;
}

export function SubmitButton({ label, error, ...buttonProps }: SubmitButtonProps): ReactElement {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const isOffline = useIsOffline();
  const isOfflineError = hasErrorCode(error, 'offline');

  return (
    <>
      {error && !isOffline && (
        <Banner
          tone="negative"
          icon="alert-circle-outline"
          message={isOfflineError ? t('auth.unreachable') : getErrorMessage(error)}
        />
      )}
      <WriteButton
        label={isOfflineError || hasErrorCode(error, 'timeout') ? t('common.actions.retry') : label}
        {...buttonProps}
      />
    </>
  );
}
