import type { CompanyOpenItems } from '@vintem/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PageHeading } from '@/components/PageHeading';
import { QueryBoundary } from '@/components/QueryBoundary';
import { Screen, Text } from '@/components/ui';
import { useOperation, useOperationQuery } from '@/hooks/useOperation';
import { useSession } from '@/hooks/useSession';
import { showToast } from '@/store/toast';

import { ConsequenceList } from './components/ConsequenceList';
import { IrreversibleActionButton } from './components/IrreversibleActionButton';
import { ReviewSkeleton } from './components/ReviewSkeleton';
import { SolelyOwnedCompany } from './components/SolelyOwnedCompany';
import { useRefetchOnFocus } from './hooks/useRefetchOnFocus';

export function DeleteAccountScreen(): ReactElement {
  const { t } = useTranslation();
  const { endSession } = useSession();
  const companiesQuery = useOperationQuery('listSolelyOwnedCompanies', {});
  const deleteAccount = useOperation('deleteAccount', { onError: () => void companiesQuery.refetch() });
  useRefetchOnFocus(companiesQuery.refetch);

  async function confirmDeletion(passwordToken: string): Promise<void> {
    await endSession(() => deleteAccount.mutateAsync({ passwordToken }));
    showToast(t('account.deleteAccount.done'));
  }

  return (
    <Screen
      title={t('account.deleteAccount.title')}
      onRefresh={companiesQuery.refetch}
      footer={
        <IrreversibleActionButton
          label={t('account.deleteAccount.title')}
          isDisabled={companiesQuery.data?.length !== 0}
          confirmTitle={t('account.deleteAccount.confirmTitle')}
          confirmLabel={t('account.deleteAccount.confirm')}
          onConfirm={confirmDeletion}
        />
      }
    >
      <QueryBoundary query={companiesQuery} skeleton={<ReviewSkeleton />} empty={<DeletionConsequences />}>
        {(companies) => <DeletionBlockers companies={companies} />}
      </QueryBoundary>
    </Screen>
  );
}

function DeletionConsequences(): ReactElement {
  const { t } = useTranslation();

  return (
    <>
      <PageHeading icon="trash-outline" tone="negative" title={t('account.deleteAccount.heading')}>
        <Text tone="secondary">{t('account.deleteAccount.message')}</Text>
      </PageHeading>
      <ConsequenceList
        items={[
          { icon: 'person-remove-outline', text: t('account.deleteAccount.erased') },
          { icon: 'log-out-outline', text: t('account.deleteAccount.access') },
          { icon: 'archive-outline', text: t('account.deleteAccount.retained') },
        ]}
      />
    </>
  );
}

function DeletionBlockers({ companies }: { companies: CompanyOpenItems[] }): ReactElement {
  const { t } = useTranslation();

  return (
    <>
      <PageHeading icon="business-outline" tone="warning" title={t('account.deleteAccount.blockedHeading')}>
        <Text tone="secondary">{t('account.deleteAccount.blockedMessage', { count: companies.length })}</Text>
      </PageHeading>
      {companies.map((items) => (
        <SolelyOwnedCompany key={items.companyId} items={items} />
      ))}
    </>
  );
}
