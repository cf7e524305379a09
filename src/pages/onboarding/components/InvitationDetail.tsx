import type { InvitationOffer } from '@vintem/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmOperationSheet } from '@/components/ConfirmOperationSheet';
import { PageHeading } from '@/components/PageHeading';
import { Banner, Button, IconCircle, ListRow, RowGroup, Screen, Text } from '@/components/ui';
import { WriteButton } from '@/components/WriteButton';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { useOperation } from '@/hooks/useOperation';
import { usePendingInvitations } from '@/hooks/usePendingInvitations';
import { useSession } from '@/hooks/useSession';
import { hasErrorCode } from '@/lib/hasErrorCode';
import { showToast } from '@/store/toast';

export function InvitationDetail({ invitation }: { invitation: InvitationOffer }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const getErrorMessage = useErrorMessage();
  const { switchCompany } = useSession();
  const invitationsQuery = usePendingInvitations();
  const [isConfirmingDecline, setIsConfirmingDecline] = useState(false);
  const { companyId, tradeName, role, unitNames } = invitation;
  const request = { companyId, invitationId: invitation.id };

  const acceptance = useOperation('acceptInvitation', {
    onSuccess() {
      showToast(t('onboarding.invitation.accepted'));
      switchCompany(companyId);
      void invitationsQuery.refetch();
    },
  });
  const isAccepting = acceptance.isPending || acceptance.isSuccess;
  // A revoked invitation no longer exists.
  const acceptanceError = hasErrorCode(acceptance.error, 'notFound') ? 'invitationExpired' : acceptance.error;

  function handleDecline(): void {
    if (invitationsQuery.data?.length === 1) navigation.goBack();
    void invitationsQuery.refetch();
  }

  return (
    <Screen
      header="close"
      background="surface"
      footer={
        <>
          {acceptanceError && <Banner tone="negative" message={getErrorMessage(acceptanceError)} />}
          <WriteButton
            label={t('onboarding.invitation.accept')}
            isLoading={isAccepting}
            onPress={() => acceptance.mutate(request)}
          />
          <Button
            variant="ghost"
            label={t('onboarding.invitation.decline')}
            isDisabled={isAccepting}
            onPress={() => setIsConfirmingDecline(true)}
          />
        </>
      }
    >
      <PageHeading icon="mail-open-outline" title={t('onboarding.invitation.title', { company: tradeName })}>
        <Text tone="secondary">{t('onboarding.invitation.subtitle')}</Text>
      </PageHeading>
      <RowGroup>
        <ListRow
          leading={<IconCircle icon="person-outline" />}
          title={t(`common.roles.${role}`)}
          subtitle={t(`members.roleDescriptions.${role}`)}
        />
        <ListRow
          leading={<IconCircle icon="storefront-outline" />}
          title={role === 'owner' ? t('common.allUnits') : t('settings.units.count', { count: unitNames.length })}
          subtitle={role === 'owner' ? undefined : unitNames.join(', ')}
        />
      </RowGroup>
      {isConfirmingDecline && (
        <ConfirmOperationSheet
          operation="declineInvitation"
          request={request}
          title={t('onboarding.invitation.declineTitle')}
          message={t('onboarding.invitation.declineMessage')}
          confirmLabel={t('onboarding.invitation.declineConfirm')}
          successMessage={t('onboarding.invitation.declined')}
          onClose={() => setIsConfirmingDecline(false)}
          onSuccess={handleDecline}
        />
      )}
    </Screen>
  );
}
