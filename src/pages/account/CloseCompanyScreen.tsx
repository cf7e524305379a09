import type { CompanyOpenItems } from '@vintem/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PageHeading } from '@/components/PageHeading';
import { QueryBoundary } from '@/components/QueryBoundary';
import { Screen, SectionHeader, Text } from '@/components/ui';
import { useOperation, useOperationQuery } from '@/hooks/useOperation';
import { showToast } from '@/store/toast';

import { ConsequenceList } from './components/ConsequenceList';
import { IrreversibleActionButton } from './components/IrreversibleActionButton';
import { OpenItemRows } from './components/OpenItemRows';
import { ReviewSkeleton } from './components/ReviewSkeleton';
import { hasOpenItems } from './openItems';

export function CloseCompanyScreen(): ReactElement {
  const { t } = useTranslation();
  const openItemsQuery = useOperationQuery('getCompanyOpenItems', {});
  const closeCompany = useOperation('closeCompany', { onError: () => void openItemsQuery.refetch() });

  // The user's membership ends with the company, which remounts the navigator.
  async function confirmClosure(passwordToken: string): Promise<void> {
    await closeCompany.mutateAsync({ passwordToken });
    showToast(t('account.closeCompany.done'));
  }

  return (
    <Screen
      title={t('account.closeCompany.title')}
      onRefresh={openItemsQuery.refetch}
      footer={
        <IrreversibleActionButton
          label={t('account.closeCompany.title')}
          isDisabled={openItemsQuery.data === undefined || hasOpenItems(openItemsQuery.data)}
          confirmTitle={t('account.closeCompany.confirmTitle')}
          confirmLabel={t('account.closeCompany.confirm')}
          onConfirm={confirmClosure}
        />
      }
    >
      <QueryBoundary query={openItemsQuery} skeleton={<ReviewSkeleton />}>
        {(items) => <ClosureReview items={items} />}
      </QueryBoundary>
    </Screen>
  );
}

function ClosureReview({ items }: { items: CompanyOpenItems }): ReactElement {
  const { t } = useTranslation();
  const isBlocked = hasOpenItems(items);

  return (
    <>
      <PageHeading icon="business-outline" tone={isBlocked ? 'warning' : 'negative'} title={items.tradeName}>
        <Text tone="secondary">
          {t(isBlocked ? 'account.closeCompany.blockedMessage' : 'account.closeCompany.message')}
        </Text>
      </PageHeading>
      <SectionHeader size="small" title={t('account.closeCompany.openItems')} />
      <OpenItemRows items={items} />
      <ConsequenceList
        items={[
          { icon: 'people-outline', text: t('account.closeCompany.access') },
          { icon: 'key-outline', text: t('account.closeCompany.integrations') },
          { icon: 'archive-outline', text: t('account.closeCompany.retained') },
        ]}
      />
    </>
  );
}
