import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet, TextField } from '@/components/ui';
import { WriteButton } from '@/components/WriteButton';
import { CURRENT_PASSWORD_FIELD_PROPS } from '@/constants/credentialFields';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { useIsOffline } from '@/hooks/useIsOffline';
import { usePasswordCheck } from '@/hooks/usePasswordCheck';
import { hasErrorCode } from '@/lib/hasErrorCode';

interface ConfirmationProps {
  confirmTitle: string;
  confirmLabel: string;
  onConfirm: (passwordToken: string) => Promise<void>;
}

interface IrreversibleActionButtonProps extends ConfirmationProps {
  label: string;
  isDisabled: boolean;
}

/** Asks for the password in a sheet, and then runs `onConfirm`. */
export function IrreversibleActionButton({
  label,
  isDisabled,
  ...confirmationProps
}: IrreversibleActionButtonProps): ReactElement {
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <>
      <WriteButton variant="destructive" label={label} isDisabled={isDisabled} onPress={() => setIsConfirming(true)} />
      {isConfirming && <ConfirmationSheet {...confirmationProps} onClose={() => setIsConfirming(false)} />}
    </>
  );
}

function ConfirmationSheet({
  confirmTitle,
  confirmLabel,
  onConfirm,
  onClose,
}: ConfirmationProps & { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const isOffline = useIsOffline();
  const passwordCheck = usePasswordCheck();
  const [password, setPassword] = useState('');
  const submission = useMutation({ mutationFn: () => passwordCheck.mutateAsync(password).then(onConfirm) });
  const errorMessage = submission.error && getErrorMessage(submission.error);
  const isPasswordError = hasErrorCode(submission.error, 'wrongPassword');

  return (
    <ConfirmSheet
      isOpen
      onClose={onClose}
      title={confirmTitle}
      message={t('account.passwordConfirmation')}
      confirmLabel={isOffline ? t('common.offline') : confirmLabel}
      isDestructive
      isLoading={submission.isPending}
      isDisabled={isOffline || password === ''}
      error={isPasswordError ? null : errorMessage}
      onConfirm={() => submission.mutate()}
    >
      <TextField
        label={t('auth.password')}
        {...CURRENT_PASSWORD_FIELD_PROPS}
        autoFocus
        returnKeyType="done"
        value={password}
        onChangeText={setPassword}
        error={isPasswordError ? errorMessage : null}
      />
    </ConfirmSheet>
  );
}
