import type { OperationInput, OperationName } from '@vintem/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useErrorMessage } from '@/hooks/useErrorMessage';
import { useIsOffline } from '@/hooks/useIsOffline';
import { useOperation } from '@/hooks/useOperation';
import { showToast } from '@/store/toast';

import { ConfirmSheet } from './ui';

interface ConfirmOperationSheetProps<Name extends OperationName> {
  operation: Name;
  request: OperationInput<Name>;
  title: string;
  message: string;
  confirmLabel: string;
  successMessage: string;
  /** Also called after success. */
  onClose: () => void;
  onSuccess?: () => void;
}

/** Asks before a destructive operation, and runs it. Mount it only while it is open. */
export function ConfirmOperationSheet<Name extends OperationName>({
  operation,
  request,
  title,
  message,
  confirmLabel,
  successMessage,
  onClose,
  onSuccess,
}: ConfirmOperationSheetProps<Name>): ReactElement {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const isOffline = useIsOffline();
  const mutation = useOperation(operation, {
    onSuccess() {
      showToast(successMessage);
      onClose();
      onSuccess?.();
    },
  });

  return (
    <ConfirmSheet
      isOpen
      onClose={onClose}
      title={title}
      message={message}
      confirmLabel={isOffline ? t('common.offline') : confirmLabel}
      isDestructive
      isLoading={mutation.isPending}
      isDisabled={isOffline}
      error={mutation.error && getErrorMessage(mutation.error)}
      onConfirm={() => mutation.mutate(request)}
    />
  );
}
