import { zodResolver } from '@hookform/resolvers/zod';
import { INVITATION_LIFETIME_DAYS, operations } from '@vintem/domain';
import type { ReactElement } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ReadOnlyGuard } from '@/components/ReadOnlyGuard';
import { SubmitButton } from '@/components/SubmitButton';
import { FormTextField, Screen } from '@/components/ui';
import { useActionCode } from '@/hooks/useActionCode';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useDiscardConfirmation } from '@/hooks/useDiscardConfirmation';
import { useFormSubmission } from '@/hooks/useFormSubmission';
import { useOperation } from '@/hooks/useOperation';
import { useUnitErrorScroll } from '@/hooks/useUnitErrorScroll';
import { showToast } from '@/store/toast';

import { AccessFields } from './components/AccessFields';
import { useDefaultUnitIds } from './hooks/useDefaultUnitIds';

export function InviteMemberScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const form = useForm({
    resolver: zodResolver(operations.inviteMember.request),
    defaultValues: { email: '', role: 'operator', unitIds: useDefaultUnitIds() },
  });
  const scrollViewRef = useUnitErrorScroll(form.formState);
  const discardSheet = useDiscardConfirmation(form.formState.isDirty);
  const { runWithActionCode, actionCodeSheet } = useActionCode();
  const inviteMember = useOperation('inviteMember');

  const submission = useFormSubmission(form, ['email', 'unitIds'], async (request) => {
    const result = await runWithActionCode({ kind: 'grantOwner', email: request.email }, (actionCode) =>
      inviteMember.mutateAsync({ ...request, actionCode }),
    );
    if (result === null) return;
    showToast(t('members.invite.sent'));
    navigation.popTo('Members');
  });

  return (
    <Screen
      title={t('members.invite.title')}
      background="surface"
      scrollViewRef={scrollViewRef}
      footer={
        <ReadOnlyGuard>
          <SubmitButton label={t('members.invite.submit')} {...submission} />
        </ReadOnlyGuard>
      }
    >
      <FormTextField
        control={form.control}
        name="email"
        label={t('members.invite.email')}
        hint={t('members.invite.emailHint', { days: INVITATION_LIFETIME_DAYS })}
        icon="mail-outline"
        inputMode="email"
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="done"
      />
      <FormProvider {...form}>
        <AccessFields />
      </FormProvider>
      {actionCodeSheet}
      {discardSheet}
    </Screen>
  );
}
