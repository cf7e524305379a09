import { zodResolver } from '@hookform/resolvers/zod';
import { useRoute } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { MIN_PASSWORD_LENGTH, operations } from '@vintem/domain';
import { useState, type ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';

import { CodeSentText } from '@/components/CodeSentText';
import { PageHeading } from '@/components/PageHeading';
import { ResendCodeLink } from '@/components/ResendCodeLink';
import { SubmitButton } from '@/components/SubmitButton';
import { CodeInput, FormTextField, Screen, useFieldErrorMessage } from '@/components/ui';
import { NEW_PASSWORD_FIELD_PROPS } from '@/constants/credentialFields';
import { useLanguage } from '@/hooks/useLanguage';
import { useOperation } from '@/hooks/useOperation';
import { isCodeRefusal } from '@/lib/emailCodeErrors';
import type { AppRoute } from '@/navigation/types';
import { showToast } from '@/store/toast';

import { useCodeSignIn } from './hooks/useCodeSignIn';

const resetPasswordSchema = operations.resetPassword.request.pick({ code: true, newPassword: true });

export function ResetPasswordScreen(): ReactElement {
  const { t } = useTranslation();
  const { email } = useRoute<AppRoute<'ResetPassword'>>().params;
  const language = useLanguage();
  const signIn = useCodeSignIn();
  const sendCode = useOperation('sendPasswordResetCode');
  const form = useForm({ resolver: zodResolver(resetPasswordSchema), defaultValues: { code: '', newPassword: '' } });
  const code = useController({ control: form.control, name: 'code' });
  const codeError = useFieldErrorMessage(code.fieldState.error);
  const [codeInputKey, setCodeInputKey] = useState(0);

  function clearCode(): void {
    form.resetField('code');
    setCodeInputKey((key) => key + 1);
  }

  const resetPassword = useOperation('resetPassword', {
    onError(error) {
      if (!isCodeRefusal(error)) return;
      clearCode();
      form.setError('code', { message: error.code });
    },
  });
  const submission = useMutation({
    mutationFn: (values: z.output<typeof resetPasswordSchema>) =>
      signIn(() => resetPassword.mutateAsync({ ...values, email, language })),
    onSuccess: () => showToast(t('auth.passwordChanged')),
  });
  const submit = form.handleSubmit((values) => {
    if (!submission.isPending) submission.mutate(values);
  });

  return (
    <Screen
      background="surface"
      footer={
        <SubmitButton
          label={t('auth.resetPassword.submit')}
          onPress={submit}
          isLoading={submission.isPending}
          error={isCodeRefusal(submission.error) ? null : submission.error}
        />
      }
    >
      <PageHeading icon="mail-unread-outline" title={t('auth.resetPassword.title')}>
        <CodeSentText email={email} lead={t('auth.resetPassword.sentTo')} />
      </PageHeading>
      <CodeInput
        key={codeInputKey}
        label={t('shell.code.label')}
        error={codeError}
        onChange={code.field.onChange}
        onComplete={() => form.setFocus('newPassword')}
      />
      <ResendCodeLink onResend={() => sendCode.mutateAsync({ email, language }).then(clearCode)} />
      <FormTextField
        control={form.control}
        name="newPassword"
        label={t('auth.newPassword')}
        hint={t('auth.passwordHint', { length: MIN_PASSWORD_LENGTH })}
        {...NEW_PASSWORD_FIELD_PROPS}
        returnKeyType="go"
        onSubmitEditing={() => submit()}
      />
    </Screen>
  );
}
