import { zodResolver } from '@hookform/resolvers/zod';
import { operations, type Member } from '@vintem/domain';
import type { ReactElement } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { OfflineBanner } from '@/components/OfflineBanner';
import { ReadOnlyGuard } from '@/components/ReadOnlyGuard';
import { SubmitButton } from '@/components/SubmitButton';
import { Banner, Screen } from '@/components/ui';
import { useActionCode } from '@/hooks/useActionCode';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useDiscardConfirmation } from '@/hooks/useDiscardConfirmation';
import { useFormSubmission } from '@/hooks/useFormSubmission';
import { useOperation } from '@/hooks/useOperation';
import { useSession } from '@/hooks/useSession';
import { useUnitErrorScroll } from '@/hooks/useUnitErrorScroll';
import { showToast } from '@/store/toast';

import { useDefaultUnitIds } from '../hooks/useDefaultUnitIds';
import { AccessFields } from './AccessFields';
import { MemberHeading } from './MemberHeading';
import { RemoveMemberButton } from './RemoveMemberButton';

export function MemberAccessForm({ member }: { member: Member }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isSelf = useSession().user.id === member.id;
  const defaultUnitIds = useDefaultUnitIds();
  const form = useForm({
    resolver: zodResolver(operations.updateMember.request),
    values: {
      userId: member.id,
      role: member.role,
      unitIds: member.role === 'owner' ? defaultUnitIds : member.unitIds,
    },
  });
  const { isDirty, dirtyFields } = form.formState;
  const scrollViewRef = useUnitErrorScroll(form.formState);
  const discardSheet = useDiscardConfirmation(isDirty);
  const { runWithActionCode, actionCodeSheet } = useActionCode();
  const updateMember = useOperation('updateMember');

  function returnToMembers(): void {
    // A change to the user's own access remounts the navigator at Home.
    if (!isSelf) navigation.popTo('Members');
  }

  const submission = useFormSubmission(form, ['unitIds'], async (request) => {
    const result = await runWithActionCode({ kind: 'grantOwner', email: member.email }, (actionCode) =>
      updateMember.mutateAsync({ ...request, actionCode }),
    );
    if (result === null) return;
    showToast(t('members.detail.saved'));
    returnToMembers();
  });

  return (
    <Screen
      title={t('members.detail.title')}
      background="surface"
      scrollViewRef={scrollViewRef}
      footer={
        isDirty && (
          <ReadOnlyGuard>
            {isSelf && dirtyFields.role && <Banner tone="warning" message={t('members.detail.selfDemotion')} />}
            <SubmitButton label={t('members.detail.save')} {...submission} />
          </ReadOnlyGuard>
        )
      }
    >
      <OfflineBanner />
      <MemberHeading member={member} />
      <FormProvider {...form}>
        <AccessFields savedAccess={member} />
      </FormProvider>
      <RemoveMemberButton member={member} isSelf={isSelf} onRemoved={returnToMembers} />
      {actionCodeSheet}
      {discardSheet}
    </Screen>
  );
}
