import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { OfflineBanner } from '@/components/OfflineBanner';
import { Button, IconCircle, ListRow, RowGroup, Screen, SectionHeader } from '@/components/ui';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { usePendingInvitations } from '@/hooks/usePendingInvitations';
import { useSession } from '@/hooks/useSession';
import { CompanyRow } from './components/CompanyRow';

export function CompaniesScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { user } = useSession();
  const { data: invitations = [], refetch } = usePendingInvitations();

  useEffect(() => {
    void refetch({ cancelRefetch: false });
  }, [refetch]);

  return (
    <Screen
      title={t('settings.companies.title')}
      onRefresh={refetch}
      footer={
        <Button
          variant="secondary"
          icon="add"
          label={t('settings.companies.register')}
          onPress={() => navigation.navigate('Onboarding')}
        />
      }
    >
      <OfflineBanner />
      <RowGroup>
        {user.companyIds.map((companyId) => (
          <CompanyRow key={companyId} companyId={companyId} />
        ))}
      </RowGroup>
      {invitations.length > 0 && (
        <>
          <SectionHeader size="small" title={t('settings.companies.invitations')} />
          <RowGroup>
            {invitations.map(({ id, tradeName, role }) => (
              <ListRow
                key={id}
                leading={<IconCircle icon="mail-open-outline" tone="warning" />}
                title={tradeName}
                subtitle={t('settings.companies.invitedAs', { role: t(`common.roles.${role}`) })}
                hasChevron
                onPress={() => navigation.navigate('InvitationOffer', { invitationId: id })}
              />
            ))}
          </RowGroup>
        </>
      )}
    </Screen>
  );
}
