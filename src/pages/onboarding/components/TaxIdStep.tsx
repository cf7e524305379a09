import { zodResolver } from '@hookform/resolvers/zod';
import { formatTaxIdInput } from '@vintem/domain';
import { useEffect, type ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button, TextField, useFieldErrorMessage } from '@/components/ui';
import { setFieldError } from '@/lib/setFieldError';
import { getApplicationSchema } from '../application';
import type { ApplicationSubmission } from '../hooks/useSubmitApplication';
import { EarlierAnswer } from './EarlierAnswer';
import { PrivacyNote } from './PrivacyNote';
import { StepLayout, type StepProps } from './StepLayout';

const FORMATTED_CNPJ_LENGTH = 18;

interface TaxIdStepProps extends StepProps {
  submission: ApplicationSubmission;
}

export function TaxIdStep({ draft, updateDraft, rejectedCompany, submission }: TaxIdStepProps): ReactElement {
  const { t } = useTranslation();
  const form = useForm({
    resolver: zodResolver(getApplicationSchema(draft).pick({ taxId: true })),
    defaultValues: { taxId: draft.taxId },
    reValidateMode: 'onSubmit',
  });
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control: form.control, name: 'taxId' });
  const error = useFieldErrorMessage(fieldState.error);

  useEffect(() => {
    setFieldError(form.setError, submission.error, ['taxId']);
  }, [form.setError, submission.error]);

  function changeTaxId(taxId: string): void {
    onChange(taxId);
    updateDraft({ taxId });
    // Eleven digits may be the start of a CNPJ, so a CPF is validated only on submit.
    if (taxId.length === FORMATTED_CNPJ_LENGTH) void form.trigger();
    else form.clearErrors();
  }

  const submit = form.handleSubmit(() => {
    submission.reset();
    updateDraft({ step: 'names' });
  });

  return (
    <StepLayout
      step="taxId"
      title={t('onboarding.taxId.title')}
      subtitle={t('onboarding.taxId.subtitle')}
      rejectedCompany={rejectedCompany}
      footer={<Button label={t('common.actions.continue')} isDisabled={error !== undefined} onPress={submit} />}
    >
      {rejectedCompany && <EarlierAnswer display={rejectedCompany.taxIdDisplay} />}
      <TextField
        ref={ref}
        label={rejectedCompany ? t('onboarding.taxId.correctionLabel') : t('settings.company.taxId')}
        icon="business-outline"
        mask={formatTaxIdInput}
        value={value}
        onChangeText={changeTaxId}
        error={error}
        autoCapitalize="characters"
        autoCorrect={false}
        autoComplete="off"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => submit()}
      />
      <PrivacyNote step="taxId" />
    </StepLayout>
  );
}
