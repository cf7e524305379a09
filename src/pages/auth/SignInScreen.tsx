import { zodResolver } from '@hookform/resolvers/zod';
import { emailSchema } from '@vintem/domain';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { z } from 'zod';

import { SubmitButton } from '@/components/SubmitButton';
import { Button, FormTextField, Logo, Screen, Text, TextLink } from '@/components/ui';
import { CURRENT_PASSWORD_FIELD_PROPS, EMAIL_FIELD_PROPS } from '@/constants/credentialFields';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useAppServices } from '@/hooks/useAppServices';
import { useFormSubmission } from '@/hooks/useFormSubmission';
import { ignoreRecentCodeError } from '@/lib/emailCodeErrors';
import { signInWithPassword } from '@/services/auth';

import { useSendSignInCode } from './hooks/useSendSignInCode';

const signInSchema = z.object({ email: emailSchema, password: z.string().min(1, 'required') });

export function SignInScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const services = useAppServices();
  const sendSignInCode = useSendSignInCode();
  const form = useForm({ resolver: zodResolver(signInSchema), defaultValues: { email: '', password: '' } });

  const submission = useFormSubmission(form, [], async (credentials) => {
    await signInWithPassword(services, credentials);
    await sendSignInCode().catch(ignoreRecentCodeError);
    navigation.navigate('EmailCode', { email: credentials.email });
  });

  return (
    <Screen
      header="none"
      background="surface"
      footer={
        <>
          <SubmitButton label={t('auth.signIn.submit')} {...submission} />
          <Button
            variant="secondary"
            label={t('auth.signIn.register')}
            onPress={() => navigation.navigate('Register')}
            isDisabled={submission.isLoading}
          />
        </>
      }
    >
      <View className="pb-3 pt-8">
        <Logo size={64} />
        <Text role="heading" variant="display" className="pt-5">
          {t('common.appName')}
        </Text>
        <Text variant="heading" weight="regular" tone="secondary" className="pt-1">
          {t('auth.tagline')}
        </Text>
      </View>
      <FormTextField
        control={form.control}
        name="email"
        label={t('auth.email')}
        {...EMAIL_FIELD_PROPS}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <FormTextField
        control={form.control}
        name="password"
        label={t('auth.password')}
        {...CURRENT_PASSWORD_FIELD_PROPS}
        returnKeyType="go"
        onSubmitEditing={submission.onPress}
      />
      <TextLink
        className="self-end"
        label={t('auth.signIn.forgotPassword')}
        onPress={() => navigation.navigate('ForgotPassword', { email: form.getValues('email') })}
      />
    </Screen>
  );
}
