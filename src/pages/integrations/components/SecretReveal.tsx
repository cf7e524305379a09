import { usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, Button, ConfirmSheet, CopyField, ResultHero, Screen } from '@/components/ui';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { usePlatform } from '@/platform/PlatformContext';
import { showToast } from '@/store/toast';

interface SecretRevealProps {
  kind: 'apiKeys' | 'webhooks';
  /** Held in memory only: never put it in a route's params or in storage. */
  secret: string;
  /** Must remove the screen. */
  onDone: () => void;
}

/** Shows a secret that the server returns once, and asks before the screen is removed with it uncopied. */
export function SecretReveal({ kind, secret, onDone }: SecretRevealProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const getErrorMessage = useErrorMessage();
  const { clipboard } = usePlatform();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  const copySecret = useMutation({
    mutationFn: () => clipboard.copyText(secret),
    onSuccess: () => showToast(t('common.copied')),
    onError: (error) => showToast(getErrorMessage(error), 'error'),
  });
  const isCopied = copySecret.isSuccess;
  const keyPrefix = `integrations.${kind}.secret` as const;

  usePreventRemove(!isCopied, ({ data }) => setBlockedAction(data.action));

  function leaveScreen(action: NavigationAction): void {
    setBlockedAction(null);
    navigation.dispatch(action);
  }

  return (
    <Screen
      header="close"
      onBack={onDone}
      footer={
        <>
          <Button
            variant={isCopied ? 'secondary' : 'primary'}
            icon={isCopied ? 'checkmark' : 'copy-outline'}
            label={t(`${keyPrefix}.copy`)}
            onPress={() => copySecret.mutate()}
          />
          <Button variant={isCopied ? 'primary' : 'secondary'} label={t('common.actions.done')} onPress={onDone} />
        </>
      }
    >
      <ResultHero status="success" title={t(`${keyPrefix}.title`)} message={t(`${keyPrefix}.message`)} />
      <CopyField label={t(`${keyPrefix}.label`)} value={secret} isMultiline onCopy={() => copySecret.mutate()} />
      <Banner tone="warning" icon="eye-off-outline" message={t(`${keyPrefix}.warning`)} />
      {blockedAction && (
        <ConfirmSheet
          isOpen
          onClose={() => setBlockedAction(null)}
          title={t(`${keyPrefix}.leaveTitle`)}
          message={t(`${keyPrefix}.leaveMessage`)}
          confirmLabel={t('integrations.secret.leave')}
          cancelLabel={t('integrations.secret.stay')}
          isDestructive
          onConfirm={() => leaveScreen(blockedAction)}
        />
      )}
    </Screen>
  );
}
