import { useRoute } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { OfflineBanner } from '@/components/OfflineBanner';
import { QueryBoundary } from '@/components/QueryBoundary';
import { Banner, DetailCard, DetailRow, EmptyState, ListSkeleton, Screen } from '@/components/ui';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useCompany } from '@/hooks/useCompany';
import { useLiveQuery } from '@/hooks/useLiveQuery';
import type { AppRoute } from '@/navigation/types';
import { getMembersQuery } from '@/services/members';

import { MemberAccessForm } from './components/MemberAccessForm';
import { MemberHeading } from './components/MemberHeading';

export function MemberDetailScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { userId } = useRoute<AppRoute<'MemberDetail'>>().params;
  const membersQuery = useLiveQuery(getMembersQuery(useCompany().company.id));
  const member = membersQuery.data?.find(({ id }) => id === userId);
  const hasOtherOwner = membersQuery.data?.some(({ id, role }) => id !== userId && role === 'owner');

  if (member && hasOtherOwner) return <MemberAccessForm member={member} />;
  return (
    <Screen title={t('members.detail.title')} background="surface">
      <OfflineBanner updatedAt={membersQuery.updatedAt} />
      <QueryBoundary query={membersQuery} skeleton={<ListSkeleton rowCount={3} hasHeader />}>
        {() =>
          member ? (
            <>
              <MemberHeading member={member} />
              <DetailCard>
                <DetailRow
                  variant="stacked"
                  label={t('common.roles.owner')}
                  value={t('members.roleDescriptions.owner')}
                />
              </DetailCard>
              <Banner tone="info" message={t('members.detail.lastOwner')} />
            </>
          ) : (
            <EmptyState
              icon="person-outline"
              tone="neutral"
              title={t('members.detail.notFoundTitle')}
              action={{ label: t('members.detail.seeMembers'), onPress: () => navigation.popTo('Members') }}
            />
          )
        }
      </QueryBoundary>
    </Screen>
  );
}
