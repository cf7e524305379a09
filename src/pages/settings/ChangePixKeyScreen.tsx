import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { PixKeyField } from '@/components/PixKeyField';
import { ReadOnlyGuard } from '@/components/ReadOnlyGuard';
import { SubmitButton } from '@/components/SubmitButton';
import { Banner, RowGroup, Screen, useFieldErrorMessage } from '@/components/ui';
import { useDiscardConfirmation } from '@/hooks/useDiscardConfirmation';
import { useFormSubmission } from '@/hooks/useFormSubmission';
import { useOperation } from '@/hooks/useOperation';
import { EMPTY_PIX_KEY_INPUT, pixKeyInputSchema } from '@/lib/pixKeyInput';
import { PixKeyConfirmationSheet } from './components/PixKeyConfirmationSheet';
import { SettlementKeyRow } from './components/SettlementKeyRow';

const pixKeyFormSchema = z.object({ pixKey: pixKeyInputSchema });

export function ChangePixKeyScreen(): ReactElement {
  const { t } = useTranslation();
  const form = useForm({ resolver: zodResolver(pixKeyFormSchema), defaultValues: { pixKey: EMPTY_PIX_KEY_INPUT } });
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control: form.control, name: 'pixKey' });
  const fieldError = useFieldErrorMessage(fieldState.error);
  const discardSheet = useDiscardConfirmation(value.text !== '');

  const lookup = useOperation('lookupPixKey');
  const submission = useFormSubmission(form, ['pixKey'], async (request) => {
    await lookup.mutateAsync(request);
  });

  return (
    <Screen
      background="surface"
      title={t('settings.changePixKey.title')}
      footer={
        <ReadOnlyGuard>
          <SubmitButton label={t('common.actions.continue')} {...submission} />
        </ReadOnlyGuard>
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
        onSubmitEditing={submission.onPress}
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
