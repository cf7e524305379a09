import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { CompanyStatusBanner } from '@/components/CompanyStatusBanner';
import { PixKeyField } from '@/components/PixKeyField';
import { Banner, RowGroup, Screen, useFieldErrorMessage } from '@/components/ui';
import { WriteButton } from '@/components/WriteButton';
import { useDiscardConfirmation } from '@/hooks/useDiscardConfirmation';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { useOperation } from '@/hooks/useOperation';
import { EMPTY_PIX_KEY_INPUT, pixKeyInputSchema } from '@/lib/pixKeyInput';
import { setFieldError } from '@/lib/setFieldError';
import { PixKeyConfirmationSheet } from './components/PixKeyConfirmationSheet';
import { SettlementKeyRow } from './components/SettlementKeyRow';
import { useIsReadOnly } from './hooks/useIsReadOnly';

const pixKeyFormSchema = z.object({ pixKey: pixKeyInputSchema });

export function ChangePixKeyScreen(): ReactElement {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const isReadOnly = useIsReadOnly();
  const form = useForm({ resolver: zodResolver(pixKeyFormSchema), defaultValues: { pixKey: EMPTY_PIX_KEY_INPUT } });
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control: form.control, name: 'pixKey' });
  const fieldError = useFieldErrorMessage(fieldState.error);
  const discardSheet = useDiscardConfirmation(value.text !== '');

  const lookup = useOperation('lookupPixKey', { onError: (error) => setFieldError(form.setError, error, ['pixKey']) });
  const submit = form.handleSubmit((request) => {
    if (!lookup.isPending) lookup.mutate(request);
  });

  return (
    <Screen
      background="surface"
      title={t('settings.changePixKey.title')}
      footer={
        isReadOnly ? (
          <CompanyStatusBanner />
        ) : (
          <>
            {lookup.error?.param === null && <Banner tone="negative" message={getErrorMessage(lookup.error)} />}
            <WriteButton label={t('common.actions.continue')} isLoading={lookup.isPending} onPress={submit} />
          </>
        )
      }
    >
      <RowGroup>
        <SettlementKeyRow title={t('settings.changePixKey.current')} />
      </RowGroup>
      <PixKeyField
        ref={ref}
        label={t('settings.changePixKey.newKey')}
        value={value}
        onChange={onChange}
        error={fieldError}
        returnKeyType="next"
        onSubmitEditing={() => submit()}
      />
      <Banner icon="shield-checkmark-outline" message={t('settings.changePixKey.notice')} />
      {lookup.isSuccess && (
        <PixKeyConfirmationSheet
          pixKey={lookup.variables.pixKey}
          holderName={lookup.data.holderName}
          onClose={lookup.reset}
        />
      )}
      {discardSheet}
    </Screen>
  );
}
