import { zodResolver } from '@hookform/resolvers/zod';
import { MIN_PASSWORD_LENGTH, passwordSchema } from '@vintem/domain';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { SubmitButton } from '@/components/SubmitButton';
import { FormTextField, Screen, Text } from '@/components/ui';
import { CURRENT_PASSWORD_FIELD_PROPS, NEW_PASSWORD_FIELD_PROPS } from '@/constants/credentialFields';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useDiscardConfirmation } from '@/hooks/useDiscardConfirmation';
import { useFormSubmission } from '@/hooks/useFormSubmission';
import { useOperation } from '@/hooks/useOperation';
import { usePasswordCheck } from '@/hooks/usePasswordCheck';
import { useSession } from '@/hooks/useSession';
import { showToast } from '@/store/toast';

const changePasswordSchema = z.object({ password: z.string().min(1, 'required'), newPassword: passwordSchema });

export function ChangePasswordScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { renewSession } = useSession();
  const passwordCheck = usePasswordCheck();
  const changePassword = useOperation('changePassword');
  const form = useForm({
    resolver: zodResolver(changePasswordSchema),
    defaultValues: { password: '', newPassword: '' },
  });
  const discardSheet = useDiscardConfirmation(form.formState.isDirty);

  const submission = useFormSubmission(form, ['password', 'newPassword'], async ({ password, newPassword }) => {
    const passwordToken = await passwordCheck.mutateAsync(password);
    await renewSession(() => changePassword.mutateAsync({ passwordToken, newPassword }));
    showToast(t('auth.passwordChanged'));
    navigation.popTo('Account');
  });

  return (
    <Screen
      background="surface"
      title={t('account.changePassword.title')}
      footer={<SubmitButton label={t('account.changePassword.submit')} {...submission} />}
    >
      <Text tone="secondary">{t('account.changePassword.message')}</Text>
      <FormTextField
        control={form.control}
        name="password"
        label={t('account.changePassword.currentPassword')}
        {...CURRENT_PASSWORD_FIELD_PROPS}
        autoFocus
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('newPassword')}
      />
      <FormTextField
        control={form.control}
        name="newPassword"
        label={t('auth.newPassword')}
        hint={t('auth.passwordHint', { length: MIN_PASSWORD_LENGTH })}
        {...NEW_PASSWORD_FIELD_PROPS}
        returnKeyType="go"
        onSubmitEditing={submission.onPress}
      />
      <Text variant="caption" tone="secondary">
        {t('account.changePassword.forgotHint')}
      </Text>
      {discardSheet}
    </Screen>
  );
}
