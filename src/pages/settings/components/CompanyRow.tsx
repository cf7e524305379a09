import type { Company, Member } from '@vintem/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge, IconCircle, ListRow, Skeleton, SkeletonGroup } from '@/components/ui';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useCompany } from '@/hooks/useCompany';
import { useIsOffline } from '@/hooks/useIsOffline';
import { useLiveQuery } from '@/hooks/useLiveQuery';
import { useSession } from '@/hooks/useSession';
import { combineQueries } from '@/lib/queryResult';
import { joinTextParts } from '@/lib/saleText';
import { getCompanyDocument, getMemberDocument } from '@/services/membership';

export function CompanyRow({ companyId }: { companyId: string }): ReactElement {
  const navigation = useAppNavigation();
  const { company, member } = useCompany();

  if (company.id !== companyId) return <OtherCompanyRow companyId={companyId} />;
  return <MembershipRow company={company} member={member} isCurrent onPress={navigation.goBack} />;
}

function OtherCompanyRow({ companyId }: { companyId: string }): ReactElement {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const { user, switchCompany } = useSession();
  const membershipQuery = combineQueries({
    company: useLiveQuery(getCompanyDocument(companyId)),
    member: useLiveQuery(getMemberDocument(companyId, user.id)),
  });
  const { company, member } = membershipQuery.data ?? {};

  if (company && member) {
    // A switch erases the stored copies, so offline it would leave nothing to show.
    return (
      <MembershipRow
        company={company}
        member={member}
        isDisabled={isOffline}
        onPress={() => switchCompany(companyId)}
      />
    );
  }
  if (!isOffline && membershipQuery.error === null) return <CompanyRowSkeleton />;
  return (
    <ListRow
      leading={<IconCircle icon="cloud-offline-outline" tone="neutral" />}
      title={t('settings.companies.unavailable')}
      subtitle={t('common.actions.retry')}
      onPress={membershipQuery.refetch}
    />
  );
}

interface MembershipRowProps {
  company: Company;
  member: Member;
  isCurrent?: boolean;
  isDisabled?: boolean;
  onPress: () => void;
}

function MembershipRow({ company, member, isCurrent = false, ...rowProps }: MembershipRowProps): ReactElement {
  const { t } = useTranslation();

  return (
    <ListRow
      {...rowProps}
      leading={<IconCircle icon="business-outline" tone={isCurrent ? 'primary' : 'neutral'} />}
      title={company.tradeName}
      subtitle={joinTextParts([
        t(`common.roles.${member.role}`),
        company.status !== 'active' && t(`settings.company.statuses.${company.status}`),
      ])}
      trailing={isCurrent && <Badge tone="positive" icon="checkmark" label={t('settings.companies.current')} />}
      hasChevron={!isCurrent}
    />
  );
}

function CompanyRowSkeleton(): ReactElement {
  return (
    <SkeletonGroup>
      <View className="flex-row items-center gap-3 px-4 py-[11px]">
        <Skeleton className="h-10 w-10 rounded-full" />
        <Skeleton className="h-3.5 w-1/2 rounded-full" />
      </View>
    </SkeletonGroup>
  );
}
