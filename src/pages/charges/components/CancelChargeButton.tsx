import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ConfirmSheet } from '@/components/ui';
import { useCompany } from '@/hooks/useCompany';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { useIsOffline } from '@/hooks/useIsOffline';
import { useOperation } from '@/hooks/useOperation';

/** Renders nothing for a company that is read only. */
export function CancelChargeButton({ saleId }: { saleId: string }): ReactElement | null {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const isOffline = useIsOffline();
  const { company } = useCompany();
  const [isOpen, setIsOpen] = useState(false);
  const cancelCharge = useOperation('cancelCharge', { onSuccess: () => setIsOpen(false) });

  function openSheet(): void {
    cancelCharge.reset();
    setIsOpen(true);
  }

  if (company.status !== 'active') return null;
  return (
    <>
      <Button variant="ghost" label={t('charges.cancel.action')} isDisabled={isOffline} onPress={openSheet} />
      <ConfirmSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={t('charges.cancel.title')}
        message={t('charges.cancel.message')}
        confirmLabel={isOffline ? t('common.offline') : t('charges.cancel.confirm')}
        cancelLabel={t('charges.cancel.keep')}
        isDestructive
        isLoading={cancelCharge.isPending}
        isDisabled={isOffline}
        error={cancelCharge.error && getErrorMessage(cancelCharge.error)}
        onConfirm={() => cancelCharge.mutate({ saleId })}
      />
    </>
  );
}
