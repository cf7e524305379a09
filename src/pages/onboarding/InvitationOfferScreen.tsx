import { useRoute } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryBoundary } from '@/components/QueryBoundary';
import { EmptyState, ListSkeleton, Screen } from '@/components/ui';
import { usePendingInvitations } from '@/hooks/usePendingInvitations';
import { useSession } from '@/hooks/useSession';
import type { AppRoute } from '@/navigation/types';
import { InvitationDetail } from './components/InvitationDetail';

export function InvitationOfferScreen(): ReactElement {
  const { t } = useTranslation();
  const { params } = useRoute<AppRoute<'InvitationOffer'>>();
  const { user } = useSession();
  const invitationsQuery = usePendingInvitations();
  const invitations = invitationsQuery.data ?? [];
  const invitation = invitations.find(({ id }) => id === params?.invitationId) ?? invitations[0];

  if (invitation) return <InvitationDetail key={invitation.id} invitation={invitation} />;
  return (
    <Screen header="close" background="surface">
      <QueryBoundary query={invitationsQuery} skeleton={<ListSkeleton rowCount={2} />}>
        {() => (
          <EmptyState
            icon="mail-open-outline"
            title={t('onboarding.invitation.emptyTitle')}
            message={t('onboarding.invitation.emptyMessage', { email: user.email })}
            action={{
              label: t('onboarding.invitation.refresh'),
              isDisabled: invitationsQuery.isFetching,
              onPress: () => void invitationsQuery.refetch(),
            }}
          />
        )}
      </QueryBoundary>
    </Screen>
  );
}
