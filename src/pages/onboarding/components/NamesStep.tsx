import { zodResolver } from '@hookform/resolvers/zod';
import { parseTaxId } from '@vintem/domain';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button, FormTextField } from '@/components/ui';
import { getApplicationSchema } from '../application';
import { useDraftSync } from '../hooks/useDraftSync';
import { PrivacyNote } from './PrivacyNote';
import { StepLayout, type StepProps } from './StepLayout';

export function NamesStep({ draft, updateDraft, rejectedCompany }: StepProps): ReactElement {
  const { t } = useTranslation();
  const form = useForm({
    resolver: zodResolver(getApplicationSchema(draft).pick({ legalName: true, tradeName: true })),
    defaultValues: { legalName: draft.legalName, tradeName: draft.tradeName },
  });
  useDraftSync(form.subscribe, updateDraft);
  const submit = form.handleSubmit(() => updateDraft({ step: 'pixKey' }));
  const taxId = parseTaxId(draft.taxId);
  const taxIdKind = taxId.success ? taxId.data.kind : 'unknown';

  return (
    <StepLayout
      step="names"
      title={t('onboarding.names.title')}
      subtitle={t('onboarding.names.subtitle')}
      rejectedCompany={rejectedCompany}
      onBack={() => updateDraft({ step: 'taxId' })}
      footer={<Button label={t('common.actions.continue')} onPress={submit} />}
    >
      <FormTextField
        control={form.control}
        name="legalName"
        label={taxIdKind === 'cpf' ? t('onboarding.names.fullName') : t('settings.company.legalName')}
        hint={t(`onboarding.names.legalNameHints.${taxIdKind}`)}
        icon="document-text-outline"
        autoFocus={draft.legalName === ''}
        autoCapitalize="words"
        autoCorrect={false}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('tradeName')}
      />
      <FormTextField
        control={form.control}
        name="tradeName"
        label={t('settings.company.tradeName')}
        hint={t('settings.company.tradeNameHint')}
        icon="storefront-outline"
        autoCapitalize="words"
        autoCorrect={false}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => submit()}
      />
      <PrivacyNote step="names" />
    </StepLayout>
  );
}
