import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, Button, TextField } from '@/components/ui';
import { WriteButton } from '@/components/WriteButton';
import { CURRENT_PASSWORD_FIELD_PROPS } from '@/constants/credentialFields';
import { useAppServices } from '@/hooks/useAppServices';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { useIsOffline } from '@/hooks/useIsOffline';
import { usePasswordCheck } from '@/hooks/usePasswordCheck';

import { LockLayout } from './LockLayout';
import { useDeviceUnlock } from './useDeviceUnlock';

export function LockScreen(): ReactElement {
  const { t } = useTranslation();
  const { method, hasFailed, isPrompting, showPrompt } = useDeviceUnlock();
  const [isUsingPassword, setIsUsingPassword] = useState(false);

  if (method === undefined) return <LockLayout footer={null} />;
  if (method === 'none') return <PasswordUnlock />;

  const deviceButtonProps = {
    label: t(`account.lock.unlockWith.${method}`),
    icon: method === 'biometrics' ? 'finger-print' : 'keypad-outline',
    isLoading: isPrompting,
    onPress() {
      setIsUsingPassword(false);
      showPrompt();
    },
  } as const;

  if (isUsingPassword) return <PasswordUnlock deviceButton={<Button variant="ghost" {...deviceButtonProps} />} />;
  return (
    <LockLayout
      footer={
        <>
          {hasFailed && <Banner tone="negative" message={t('shell.identity.failed')} />}
          <Button {...deviceButtonProps} />
          <Button variant="ghost" label={t('account.lock.usePassword')} onPress={() => setIsUsingPassword(true)} />
        </>
      }
    />
  );
}

/** `deviceButton` is absent on a phone that has neither a PIN nor biometrics. */
function PasswordUnlock({ deviceButton }: { deviceButton?: ReactElement }): ReactElement {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const { sessionLock } = useAppServices();
  const isOffline = useIsOffline();
  const passwordCheck = usePasswordCheck();
  const [password, setPassword] = useState('');

  function submitPassword(): void {
    if (password !== '' && !passwordCheck.isPending) passwordCheck.mutate(password, { onSuccess: sessionLock.unlock });
  }

  return (
    <LockLayout
      footer={
        <>
          <WriteButton
            label={t('account.lock.unlock')}
            isLoading={passwordCheck.isPending}
            isDisabled={password === ''}
            onPress={submitPassword}
          />
          {deviceButton}
        </>
      }
    >
      {isOffline && !deviceButton && <Banner icon="cloud-offline-outline" message={t('account.lock.offlineHint')} />}
      <TextField
        label={t('auth.password')}
        {...CURRENT_PASSWORD_FIELD_PROPS}
        autoFocus={deviceButton !== undefined}
        returnKeyType="go"
        value={password}
        onChangeText={setPassword}
        onSubmitEditing={submitPassword}
        error={passwordCheck.error && getErrorMessage(passwordCheck.error)}
      />
    </LockLayout>
  );
}
