import { isCompanyReadOnly } from '@vintem/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { OfflineBanner } from '@/components/OfflineBanner';
import { QueryBoundary } from '@/components/QueryBoundary';
import { ReadOnlyGuard } from '@/components/ReadOnlyGuard';
import { EmptyState, ListSkeleton, RowGroup, Screen, SectionHeader } from '@/components/ui';
import { WriteButton } from '@/components/WriteButton';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useCompany } from '@/hooks/useCompany';
import { useLiveQuery } from '@/hooks/useLiveQuery';
import { combineQueries } from '@/lib/queryResult';
import { getInvitationsQuery, getMembersQuery } from '@/services/members';

import { InvitationRow } from './components/InvitationRow';
import { MemberRow } from './components/MemberRow';
import { sortMembers } from './sortMembers';

export function MembersScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { company } = useCompany();
  const teamQuery = combineQueries({
    members: useLiveQuery(getMembersQuery(company.id)),
    invitations: useLiveQuery(getInvitationsQuery(company.id)),
  });

  return (
    <Screen
      title={t('members.title')}
      onRefresh={teamQuery.refetch}
      footer={
        <ReadOnlyGuard>
          <WriteButton
            icon="person-add-outline"
            label={t('members.invite.title')}
            onPress={() => navigation.navigate('InviteMember')}
          />
        </ReadOnlyGuard>
      }
    >
      <OfflineBanner updatedAt={teamQuery.updatedAt} />
      <QueryBoundary query={teamQuery} skeleton={<ListSkeleton rowCount={3} hasHeader />}>
        {({ members, invitations }) => (
          <>
            <SectionHeader
              size="small"
              title={t('members.section')}
              trailing={t('members.count', { count: members.length })}
            />
            <RowGroup>
              {sortMembers(members).map((member) => (
                <MemberRow key={member.id} member={member} />
              ))}
            </RowGroup>
            {invitations.length > 0 && (
              <>
                <SectionHeader size="small" title={t('members.invitations.section')} />
                <RowGroup>
                  {invitations.map((invitation) => (
                    <InvitationRow key={invitation.id} invitation={invitation} />
                  ))}
                </RowGroup>
              </>
            )}
            {members.length === 1 && invitations.length === 0 && !isCompanyReadOnly(company) && (
              <EmptyState icon="people-outline" title={t('members.alone.title')} message={t('members.alone.message')} />
            )}
          </>
        )}
      </QueryBoundary>
    </Screen>
  );
}
