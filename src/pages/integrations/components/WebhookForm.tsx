import { zodResolver } from '@hookform/resolvers/zod';
import { operations, type OperationResponse } from '@vintem/domain';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ReadOnlyGuard } from '@/components/ReadOnlyGuard';
import { SubmitButton } from '@/components/SubmitButton';
import { Banner, FormTextField, Screen } from '@/components/ui';
import { useDiscardConfirmation } from '@/hooks/useDiscardConfirmation';
import { useFormSubmission } from '@/hooks/useFormSubmission';
import { useOperation } from '@/hooks/useOperation';

interface WebhookFormProps {
  onAdded: (endpoint: OperationResponse<'addWebhookEndpoint'>) => void;
}

export function WebhookForm({ onAdded }: WebhookFormProps): ReactElement {
  const { t } = useTranslation();
  const form = useForm({ resolver: zodResolver(operations.addWebhookEndpoint.request), defaultValues: { url: '' } });
  const discardSheet = useDiscardConfirmation(form.formState.isDirty);
  const addEndpoint = useOperation('addWebhookEndpoint');
  const submission = useFormSubmission(form, ['url'], async (request) => {
    onAdded(await addEndpoint.mutateAsync(request));
  });

  return (
    <Screen
      title={t('integrations.webhooks.form.title')}
      background="surface"
      footer={
        <ReadOnlyGuard>
          <SubmitButton label={t('common.actions.add')} {...submission} />
        </ReadOnlyGuard>
      }
    >
      <FormTextField
        control={form.control}
        name="url"
        label={t('integrations.webhooks.form.url')}
        placeholder={t('integrations.webhooks.form.urlPlaceholder')}
        hint={t('integrations.webhooks.form.urlHint')}
        icon="link-outline"
        autoFocus
        inputMode="url"
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="go"
        onSubmitEditing={submission.onPress}
      />
      <Banner message={t('integrations.webhooks.form.notice')} />
      {discardSheet}
    </Screen>
  );
}
