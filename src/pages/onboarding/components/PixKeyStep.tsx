import { zodResolver } from '@hookform/resolvers/zod';
import { parseTaxId } from '@vintem/domain';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { PixKeyField } from '@/components/PixKeyField';
import { Button, Chip, ChipBar, useFieldErrorMessage } from '@/components/ui';
import { getApplicationSchema } from '../application';
import { useDraftSync } from '../hooks/useDraftSync';
import { EarlierAnswer } from './EarlierAnswer';
import { PrivacyNote } from './PrivacyNote';
import { StepLayout, type StepProps } from './StepLayout';

export function PixKeyStep({ draft, updateDraft, rejectedCompany }: StepProps): ReactElement {
  const { t } = useTranslation();
  const form = useForm({
    resolver: zodResolver(getApplicationSchema(draft).pick({ pixKey: true })),
    defaultValues: { pixKey: draft.pixKey },
  });
  useDraftSync(form.subscribe, updateDraft);
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control: form.control, name: 'pixKey' });
  const error = useFieldErrorMessage(fieldState.error);
  const submit = form.handleSubmit(() => updateDraft({ step: 'document' }));
  const taxId = parseTaxId(draft.taxId);

  return (
    <StepLayout
      step="pixKey"
      title={t('onboarding.pixKey.title')}
      subtitle={t('onboarding.pixKey.subtitle')}
      rejectedCompany={rejectedCompany}
      onBack={() => updateDraft({ step: 'names' })}
      footer={<Button label={t('common.actions.continue')} onPress={submit} />}
    >
      {rejectedCompany && <EarlierAnswer display={rejectedCompany.settlementPixKeyDisplay} />}
      <PixKeyField
        ref={ref}
        label={rejectedCompany ? t('onboarding.pixKey.correctionLabel') : undefined}
        value={value}
        onChange={onChange}
        error={error}
        returnKeyType="next"
        onSubmitEditing={() => submit()}
      />
      {taxId.success && value.text === '' && (
        <ChipBar>
          <Chip
            icon="add"
            label={t('onboarding.pixKey.useTaxId', { type: t(`settings.pixKey.types.${taxId.data.kind}`) })}
            onPress={() => onChange({ text: draft.taxId, type: null })}
          />
        </ChipBar>
      )}
      <PrivacyNote step="pixKey" />
    </StepLayout>
  );
}
