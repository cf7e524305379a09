import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MenuRow } from '@/components/MenuRow';
import { ConfirmSheet } from '@/components/ui';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { useIsOffline } from '@/hooks/useIsOffline';
import { useOperation } from '@/hooks/useOperation';
import { useSession } from '@/hooks/useSession';
import { showToast } from '@/store/toast';

export function SignOutEverywhereRow(): ReactElement {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <>
      <MenuRow
        icon="phone-portrait-outline"
        title={t('account.signOutEverywhere.title')}
        subtitle={t('account.signOutEverywhere.subtitle')}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && <SignOutEverywhereSheet onClose={() => setIsConfirming(false)} />}
    </>
  );
}

function SignOutEverywhereSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const isOffline = useIsOffline();
  const { endSession } = useSession();
  const signOutEverywhere = useOperation('signOutEverywhere');
  const submission = useMutation({
    mutationFn: () => endSession(() => signOutEverywhere.mutateAsync({})),
    onSuccess: () => showToast(t('account.signOutEverywhere.done')),
  });

  return (
    <ConfirmSheet
      isOpen
      onClose={onClose}
      title={t('account.signOutEverywhere.question')}
      message={t('account.signOutEverywhere.message')}
      confirmLabel={isOffline ? t('common.offline') : t('account.signOutEverywhere.confirm')}
      isDestructive
      isLoading={submission.isPending}
      isDisabled={isOffline}
      error={submission.error && getErrorMessage(submission.error)}
      onConfirm={() => submission.mutate()}
    />
  );
}
