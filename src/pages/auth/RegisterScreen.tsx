import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { emailSchema, MIN_PASSWORD_LENGTH, nameSchema, passwordSchema } from '@vintem/domain';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { SubmitButton } from '@/components/SubmitButton';
import { PageHeading } from '@/components/PageHeading';
import { FormTextField, Screen, Text, TextLink } from '@/components/ui';
import { EMAIL_FIELD_PROPS, NEW_PASSWORD_FIELD_PROPS } from '@/constants/credentialFields';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useAppServices } from '@/hooks/useAppServices';
import { ignoreRecentCodeError } from '@/lib/emailCodeErrors';
import { hasErrorCode } from '@/lib/hasErrorCode';
import { registerWithPassword } from '@/services/auth';

import { useSendSignInCode } from './hooks/useSendSignInCode';

const registerSchema = z.object({ name: nameSchema, email: emailSchema, password: passwordSchema });

export function RegisterScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const services = useAppServices();
  const sendSignInCode = useSendSignInCode();
  const form = useForm({ resolver: zodResolver(registerSchema), defaultValues: { name: '', email: '', password: '' } });

  const registration = useMutation({
    async mutationFn(values: z.output<typeof registerSchema>) {
      await registerWithPassword(services, values);
      await sendSignInCode().catch(ignoreRecentCodeError);
    },
    onSuccess: (_, { email, name }) => navigation.navigate('EmailCode', { email, name }),
    onError(error) {
      if (hasErrorCode(error, 'emailInUse')) form.setError('email', { message: 'emailInUse' }, { shouldFocus: true });
    },
  });
  const isEmailInUse = hasErrorCode(registration.error, 'emailInUse');
  const submit = form.handleSubmit((values) => {
    if (!registration.isPending) registration.mutate(values);
  });

  return (
    <Screen
      background="surface"
      footer={
        <SubmitButton
          label={t('common.actions.continue')}
          onPress={submit}
          isLoading={registration.isPending}
          error={isEmailInUse ? null : registration.error}
        />
      }
    >
      <PageHeading icon="person-add-outline" title={t('auth.register.title')}>
        <Text tone="secondary">{t('auth.register.subtitle')}</Text>
      </PageHeading>
      <FormTextField
        control={form.control}
        name="name"
        label={t('auth.register.name')}
        icon="person-outline"
        autoCapitalize="words"
        autoComplete="name"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('email')}
      />
      <FormTextField
        control={form.control}
        name="email"
        label={t('auth.email')}
        {...EMAIL_FIELD_PROPS}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('password')}
      />
      {isEmailInUse && (
        <TextLink
          className="self-start"
          label={t('auth.signIn.forgotPassword')}
          onPress={() => navigation.navigate('ForgotPassword', { email: form.getValues('email') })}
        />
      )}
      <FormTextField
        control={form.control}
        name="password"
        label={t('auth.password')}
        hint={t('auth.passwordHint', { length: MIN_PASSWORD_LENGTH })}
        {...NEW_PASSWORD_FIELD_PROPS}
        returnKeyType="go"
        onSubmitEditing={() => submit()}
      />
      <TextLink
        className="self-start"
        label={t('auth.register.privacy')}
        onPress={() => navigation.navigate('Privacy')}
      />
    </Screen>
  );
}
