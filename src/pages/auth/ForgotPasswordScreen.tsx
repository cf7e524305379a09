import { zodResolver } from '@hookform/resolvers/zod';
import { useRoute } from '@react-navigation/native';
import { emailSchema } from '@vintem/domain';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { SubmitButton } from '@/components/SubmitButton';
import { PageHeading } from '@/components/PageHeading';
import { FormTextField, Screen, Text } from '@/components/ui';
import { EMAIL_FIELD_PROPS } from '@/constants/credentialFields';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useFormSubmission } from '@/hooks/useFormSubmission';
import { useLanguage } from '@/hooks/useLanguage';
import { useOperation } from '@/hooks/useOperation';
import type { AppRoute } from '@/navigation/types';

const forgotPasswordSchema = z.object({ email: emailSchema });

export function ForgotPasswordScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { params } = useRoute<AppRoute<'ForgotPassword'>>();
  const language = useLanguage();
  const form = useForm({ resolver: zodResolver(forgotPasswordSchema), defaultValues: { email: params?.email ?? '' } });

  const sendCode = useOperation('sendPasswordResetCode');
  const submission = useFormSubmission(form, ['email'], async ({ email }) => {
    await sendCode.mutateAsync({ email, language });
    navigation.navigate('ResetPassword', { email });
  });

  return (
    <Screen background="surface" footer={<SubmitButton label={t('auth.forgotPassword.submit')} {...submission} />}>
      <PageHeading icon="key-outline" title={t('auth.forgotPassword.title')}>
        <Text tone="secondary">{t('auth.forgotPassword.subtitle')}</Text>
      </PageHeading>
      <FormTextField
        control={form.control}
        name="email"
        label={t('auth.email')}
        {...EMAIL_FIELD_PROPS}
        autoFocus
        returnKeyType="send"
        onSubmitEditing={submission.onPress}
      />
    </Screen>
  );
}
