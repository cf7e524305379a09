import { useMutation } from '@tanstack/react-query';
import { formatPixKey, type PixKey } from '@vintem/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet, DetailCard, DetailRow } from '@/components/ui';
import { useActionCode } from '@/hooks/useActionCode';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { useIdentityConfirmation } from '@/hooks/useIdentityConfirmation';
import { useIsOffline } from '@/hooks/useIsOffline';
import { useOperation } from '@/hooks/useOperation';
import { showToast } from '@/store/toast';

interface PixKeyConfirmationSheetProps {
  pixKey: PixKey;
  holderName: string;
  onClose: () => void;
}

export function PixKeyConfirmationSheet({ pixKey, holderName, onClose }: PixKeyConfirmationSheetProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const getErrorMessage = useErrorMessage();
  const isOffline = useIsOffline();
  const { confirmIdentity, identitySheet } = useIdentityConfirmation();
  const { runWithActionCode, actionCodeSheet } = useActionCode();
  const changeSettlementPixKey = useOperation('changeSettlementPixKey');

  const change = useMutation({
    async mutationFn() {
      if (!(await confirmIdentity(t('settings.changePixKey.reason')))) return;
      const result = await runWithActionCode({ kind: 'changePixKey', pixKey }, (actionCode) =>
        changeSettlementPixKey.mutateAsync({ pixKey, actionCode }),
      );
      if (result === null) return;

      onClose();
      navigation.popTo('CompanySettings');
      showToast(t('settings.changePixKey.done'));
    },
  });

  return (
    <ConfirmSheet
      isOpen
      onClose={onClose}
      nestedSheet={identitySheet ?? actionCodeSheet}
      title={t('settings.changePixKey.confirmTitle')}
      message={t('settings.changePixKey.confirmMessage')}
      confirmLabel={isOffline ? t('common.offline') : t('settings.changePixKey.confirm')}
      confirmIcon={isOffline ? 'cloud-offline-outline' : 'finger-print'}
      isLoading={change.isPending}
      isDisabled={isOffline}
      error={change.error && getErrorMessage(change.error)}
      onConfirm={() => change.mutate()}
    >
      <DetailCard>
        <DetailRow variant="stacked" label={t('settings.changePixKey.holder')} value={holderName} />
        <DetailRow variant="stacked" label={t(`settings.pixKey.types.${pixKey.type}`)} value={formatPixKey(pixKey)} />
      </DetailCard>
    </ConfirmSheet>
  );
}
