import { formatSlipLine, getSlipLine, type SavedBill } from '@vintem/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CompanyStatusBanner } from '@/components/CompanyStatusBanner';
import { Button, ConfirmSheet, CopyField, RowGroup, Sheet } from '@/components/ui';
import { WriteButton } from '@/components/WriteButton';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useCompany } from '@/hooks/useCompany';
import { useCopyText } from '@/hooks/useCopyText';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { useIsOffline } from '@/hooks/useIsOffline';
import { useOperation } from '@/hooks/useOperation';
import { showToast } from '@/store/toast';

import { SavedBillRow } from './SavedBillRow';

interface SavedBillSheetProps {
  bill: SavedBill;
  onClose: () => void;
}

export function SavedBillSheet({ bill, onClose }: SavedBillSheetProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isOffline = useIsOffline();
  const { company } = useCompany();
  const copyText = useCopyText();
  const [isDeleting, setIsDeleting] = useState(false);

  function openPayment(): void {
    onClose();
    navigation.push('PayBill', { line: bill.barcode, amountCents: bill.amountCents, unitId: bill.unitId });
  }

  return (
    <Sheet
      isOpen
      onClose={onClose}
      title={t('bills.savedBill.title')}
      nestedSheet={isDeleting && <DeleteBillSheet bill={bill} onClose={onClose} />}
      footer={
        company.status === 'active' ? (
          <>
            <WriteButton label={t('bills.savedBill.pay')} onPress={openPayment} />
            <Button
              variant="ghost"
              icon="trash-outline"
              label={t('bills.savedBill.delete')}
              isDisabled={isOffline}
              onPress={() => setIsDeleting(true)}
            />
          </>
        ) : (
          <CompanyStatusBanner />
        )
      }
    >
      <RowGroup>
        <SavedBillRow bill={bill} />
      </RowGroup>
      <CopyField
        label={t('bills.line.label')}
        value={formatSlipLine(getSlipLine(bill.barcode))}
        isMultiline
        onCopy={copyText}
      />
    </Sheet>
  );
}

function DeleteBillSheet({ bill, onClose }: SavedBillSheetProps): ReactElement {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const deleteSavedBill = useOperation('deleteSavedBill', {
    onSuccess() {
      onClose();
      showToast(t('bills.savedBill.deleted'));
    },
  });

  return (
    <ConfirmSheet
      isOpen
      onClose={onClose}
      title={t('bills.savedBill.deleteTitle')}
      message={t('bills.savedBill.deleteMessage', { payee: bill.payee })}
      confirmLabel={t('bills.savedBill.delete')}
      isDestructive
      isLoading={deleteSavedBill.isPending}
      error={deleteSavedBill.error && getErrorMessage(deleteSavedBill.error)}
      onConfirm={() => deleteSavedBill.mutate({ savedBillId: bill.id })}
    />
  );
}
