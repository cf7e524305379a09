import { INVITATION_LIFETIME_DAYS, type Invitation } from '@vintem/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmOperationSheet } from '@/components/ConfirmOperationSheet';
import { ReadOnlyGuard } from '@/components/ReadOnlyGuard';
import { SubmitButton } from '@/components/SubmitButton';
import { Button, DetailCard, DetailRow, Sheet } from '@/components/ui';
import { useDateFormat } from '@/hooks/useDateFormat';
import { useIsOffline } from '@/hooks/useIsOffline';
import { useOperation } from '@/hooks/useOperation';
import { showToast } from '@/store/toast';

import { useAccessText } from '../hooks/useAccessText';

interface InvitationSheetProps {
  invitation: Invitation;
  isExpired: boolean;
  onClose: () => void;
}

export function InvitationSheet({ invitation, isExpired, onClose }: InvitationSheetProps): ReactElement {
  const { t } = useTranslation();
  const { formatRelativeDateTime } = useDateFormat();
  const { roleName, unitNames } = useAccessText(invitation);
  const isOffline = useIsOffline();
  const [isRevoking, setIsRevoking] = useState(false);
  const request = { invitationId: invitation.id };
  const resendInvitation = useOperation('resendInvitation', {
    onSuccess() {
      showToast(t('members.invitations.resent', { days: INVITATION_LIFETIME_DAYS }));
      onClose();
    },
  });

  return (
    <Sheet
      isOpen
      onClose={onClose}
      title={t('members.invitations.title')}
      nestedSheet={
        isRevoking && (
          <ConfirmOperationSheet
            operation="revokeInvitation"
            request={request}
            title={t('members.invitations.revokeTitle')}
            message={t('members.invitations.revokeMessage', { email: invitation.email })}
            confirmLabel={t('members.invitations.revokeConfirm')}
            successMessage={t('members.invitations.revoked')}
            onClose={() => setIsRevoking(false)}
          />
        )
      }
      footer={
        <>
          <ReadOnlyGuard>
            <SubmitButton
              label={t('members.invitations.resend')}
              isLoading={resendInvitation.isPending}
              error={resendInvitation.error}
              onPress={() => resendInvitation.mutate(request)}
            />
          </ReadOnlyGuard>
          <Button
            variant="destructive"
            label={t('members.invitations.revoke')}
            isDisabled={isOffline || resendInvitation.isPending}
            onPress={() => setIsRevoking(true)}
          />
        </>
      }
    >
      <DetailCard>
        <DetailRow variant="stacked" label={t('members.invite.email')} value={invitation.email} />
        <DetailRow label={t('members.role')} value={roleName} />
        {unitNames !== null && <DetailRow label={t('settings.units.title')} value={unitNames} />}
        <DetailRow
          label={t(isExpired ? 'members.invitations.expiredAt' : 'members.invitations.expiresAt')}
          value={formatRelativeDateTime(invitation.expiresAt)}
        />
      </DetailCard>
    </Sheet>
  );
}
