import { zodResolver } from '@hookform/resolvers/zod';
import { apiScopes, operations } from '@vintem/domain';
import type { ReactElement } from 'react';
import { Controller, useForm, type FieldError } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ReadOnlyGuard } from '@/components/ReadOnlyGuard';
import { SubmitButton } from '@/components/SubmitButton';
import { Banner, Field, FormTextField, OptionList, Screen, useFieldErrorMessage } from '@/components/ui';
import { UnitChecklist } from '@/components/UnitChecklist';
import { useCompany } from '@/hooks/useCompany';
import { useDiscardConfirmation } from '@/hooks/useDiscardConfirmation';
import { useFormSubmission } from '@/hooks/useFormSubmission';
import { useOperation } from '@/hooks/useOperation';
import { useUnitErrorScroll } from '@/hooks/useUnitErrorScroll';

export function ApiKeyForm({ onCreated }: { onCreated: (key: string) => void }): ReactElement {
  const { t } = useTranslation();
  const { activeUnits } = useCompany();
  const form = useForm({
    resolver: zodResolver(operations.createApiKey.request),
    defaultValues: { name: '', scopes: ['read'], unitIds: null },
  });
  const scrollViewRef = useUnitErrorScroll(form.formState);
  const discardSheet = useDiscardConfirmation(form.formState.isDirty);
  const createApiKey = useOperation('createApiKey');
  const submission = useFormSubmission(form, ['name', 'unitIds'], async (request) => {
    const { key } = await createApiKey.mutateAsync(request);
    onCreated(key);
  });

  return (
    <Screen
      title={t('integrations.apiKeys.form.title')}
      background="surface"
      scrollViewRef={scrollViewRef}
      footer={
        <ReadOnlyGuard>
          <SubmitButton label={t('integrations.apiKeys.create')} {...submission} />
        </ReadOnlyGuard>
      }
    >
      <FormTextField
        control={form.control}
        name="name"
        label={t('integrations.apiKeys.form.name')}
        hint={t('integrations.apiKeys.form.nameHint')}
        icon="pricetag-outline"
        autoComplete="off"
        returnKeyType="done"
      />
      <Controller
        control={form.control}
        name="scopes"
        render={({ field }) => (
          <Field label={t('integrations.apiKeys.permissions')}>
            <OptionList
              isMultiple
              options={apiScopes.map((scope) => ({
                value: scope,
                label: t(`integrations.apiKeys.scopes.${scope}.label`),
                description: t(`integrations.apiKeys.scopes.${scope}.description`),
                isDisabled: scope === 'read',
              }))}
              value={field.value}
              onChange={field.onChange}
            />
          </Field>
        )}
      />
      {activeUnits.length > 1 && (
        <Controller
          control={form.control}
          name="unitIds"
          render={({ field, fieldState }) => (
            <UnitScopeField value={field.value} onChange={field.onChange} error={fieldState.error} />
          )}
        />
      )}
      <Banner icon="shield-checkmark-outline" message={t('integrations.apiKeys.form.notice')} />
      {discardSheet}
    </Screen>
  );
}

interface UnitScopeFieldProps {
  /** Null for every unit. */
  value: string[] | null;
  onChange: (unitIds: string[] | null) => void;
  error: FieldError | undefined;
}

function UnitScopeField({ value, onChange, error }: UnitScopeFieldProps): ReactElement {
  const { t } = useTranslation();
  const errorMessage = useFieldErrorMessage(error);

  return (
    <>
      <Field label={t('settings.units.title')}>
        <OptionList
          options={[
            {
              value: 'all',
              label: t('common.allUnits'),
              description: t('integrations.apiKeys.form.allUnitsDescription'),
            },
            { value: 'some', label: t('integrations.apiKeys.form.someUnits') },
          ]}
          value={value === null ? 'all' : 'some'}
          onChange={(choice: string) => onChange(choice === 'all' ? null : (value ?? []))}
        />
      </Field>
      {value !== null && (
        <UnitChecklist
          label={t('integrations.apiKeys.form.chooseUnits')}
          value={value}
          onChange={onChange}
          error={errorMessage}
        />
      )}
    </>
  );
}
