import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from './EmptyState';

interface ErrorStateProps {
  title?: string;
  /** What happened, translated. */
  message: string;
  onRetry?: () => void;
}

export function ErrorState({ title, message, onRetry }: ErrorStateProps): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="alert-circle-outline"
      tone="negative"
      title={title ?? t('common.errorState.title')}
      message={message}
      action={onRetry && { label: t('common.actions.retry'), onPress: onRetry }}
    />
  );
}
