import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CURRENT_PASSWORD_FIELD_PROPS } from '@/constants/credentialFields';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { usePasswordCheck } from '@/hooks/usePasswordCheck';

import { Sheet, Text, TextField } from './ui';
import { WriteButton } from './WriteButton';

interface PasswordSheetProps {
  reason: string;
  onConfirm: (passwordToken: string) => void;
  onCancel: () => void;
}

export function PasswordSheet({ reason, onConfirm, onCancel }: PasswordSheetProps): ReactElement {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const passwordCheck = usePasswordCheck();
  const [password, setPassword] = useState('');

  function submitPassword(): void {
    if (password !== '' && !passwordCheck.isPending) passwordCheck.mutate(password, { onSuccess: onConfirm });
  }

  return (
    <Sheet
      isOpen
      onClose={onCancel}
      title={t('shell.identity.title')}
      footer={
        <WriteButton
          label={t('shell.identity.confirm')}
          onPress={submitPassword}
          isLoading={passwordCheck.isPending}
          isDisabled={password === ''}
        />
      }
    >
      <Text tone="secondary">{reason}</Text>
      <TextField
        label={t('auth.password')}
        {...CURRENT_PASSWORD_FIELD_PROPS}
        autoFocus
        returnKeyType="done"
        value={password}
        onChangeText={setPassword}
        onSubmitEditing={submitPassword}
        error={passwordCheck.error && getErrorMessage(passwordCheck.error)}
      />
    </Sheet>
  );
}
