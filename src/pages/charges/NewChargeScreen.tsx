import type { DomainError } from '@vintem/domain';
import { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useDiscardConfirmation } from '@/hooks/useDiscardConfirmation';
import { setFieldError } from '@/lib/setFieldError';

import { amountFormSchema } from './chargeForms';
import { AmountStep } from './components/AmountStep';
import { ChargeAction } from './components/ChargeAction';
import { SlipStep } from './components/SlipStep';
import { useChargeForms } from './hooks/useChargeForms';
import { useCreateCharge } from './hooks/useCreateCharge';

export function NewChargeScreen(): ReactElement {
  const { t } = useTranslation();
  const { amountForm, slipForm, hasTypedText } = useChargeForms();
  const [method, amountCents] = useWatch({ control: amountForm.control, name: ['method', 'amountCents'] });
  const [isSlipStep, setIsSlipStep] = useState(false);
  const [error, setError] = useState<DomainError | null>(null);
  const { createCharge, isCreating } = useCreateCharge(showError);
  const discardSheet = useDiscardConfirmation(hasTypedText, isSlipStep ? () => setIsSlipStep(false) : undefined);

  function showError(nextError: DomainError): void {
    if (setFieldError(amountForm.setError, nextError, ['amountCents', 'description'])) setIsSlipStep(false);
    else if (!setFieldError(slipForm.setError, nextError, ['dueDate'])) setError(nextError);
  }

  const submitAmount = amountForm.handleSubmit((values) => {
    setError(null);
    if (values.method === 'slip') setIsSlipStep(true);
    else createCharge({ ...values, method: 'pix' });
  });

  const submitSlip = slipForm.handleSubmit((values) => {
    setError(null);
    createCharge({ ...amountFormSchema.parse(amountForm.getValues()), ...values, method: 'slip' });
  });

  function renderFooter(): ReactElement {
    const props = { error, isLoading: isCreating };
    if (isSlipStep) {
      return (
        <ChargeAction {...props} icon="barcode-outline" label={t('charges.new.createSlip')} onPress={submitSlip} />
      );
    }
    if (method === 'slip')
      return <ChargeAction {...props} label={t('common.actions.continue')} onPress={submitAmount} />;
    return <ChargeAction {...props} icon="pix" label={t('charges.new.createPix')} onPress={submitAmount} />;
  }

  return (
    <>
      {isSlipStep ? (
        <SlipStep form={slipForm} amountCents={amountCents} footer={renderFooter()} />
      ) : (
        <AmountStep control={amountForm.control} footer={renderFooter()} />
      )}
      {discardSheet}
    </>
  );
}
