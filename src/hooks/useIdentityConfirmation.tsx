import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PasswordSheet } from '@/components/PasswordSheet';
import { usePlatform } from '@/platform/PlatformContext';
import { showToast } from '@/store/toast';

interface IdentityConfirmation {
  /** Asks for the phone's PIN or biometrics, or for the password where the phone has neither. */
  confirmIdentity(reason: string): Promise<boolean>;
  /** Always asks for the password. Resolves to the `passwordToken` of account operations, or null if canceled. */
  requestPasswordToken(reason: string): Promise<string | null>;
  /** Render it in the screen, or as the `nestedSheet` of the sheet that starts the action. */
  identitySheet: ReactElement | null;
}

export function useIdentityConfirmation(): IdentityConfirmation {
  const { t } = useTranslation();
  const { deviceAuthentication } = usePlatform();
  const [identitySheet, setIdentitySheet] = useState<ReactElement | null>(null);

  function requestPasswordToken(reason: string): Promise<string | null> {
    return new Promise<string | null>((resolve) =>
      setIdentitySheet(<PasswordSheet reason={reason} onConfirm={resolve} onCancel={() => resolve(null)} />),
    ).finally(() => setIdentitySheet(null));
  }

  async function confirmIdentity(reason: string): Promise<boolean> {
    if ((await deviceAuthentication.getMethod()) === 'none') return (await requestPasswordToken(reason)) !== null;

    const result = await deviceAuthentication.authenticate({
      message: reason,
      cancelLabel: t('common.actions.cancel'),
    });
    if (result === 'failed') showToast(t('shell.identity.failed'), 'error');
    return result === 'confirmed';
  }

  return { confirmIdentity, requestPasswordToken, identitySheet };
}
