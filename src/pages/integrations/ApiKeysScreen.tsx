import type { ApiKey } from '@vintem/domain';
import { useCallback, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { OfflineBanner } from '@/components/OfflineBanner';
import { QueryBoundary } from '@/components/QueryBoundary';
import { ReadOnlyGuard } from '@/components/ReadOnlyGuard';
import { EmptyState, GroupedList, ListSkeleton, Screen } from '@/components/ui';
import { WriteButton } from '@/components/WriteButton';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useCompany } from '@/hooks/useCompany';
import { useLiveList } from '@/hooks/useLiveList';
import { getApiKeysQuery } from '@/services/integrations';

import { ApiKeyRow } from './components/ApiKeyRow';
import { ApiKeySheet } from './components/ApiKeySheet';

export function ApiKeysScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const apiKeysQuery = useLiveList(getApiKeysQuery(useCompany().company.id));
  const [openKeyId, setOpenKeyId] = useState<string | null>(null);
  const openKey = apiKeysQuery.data?.find(({ id }) => id === openKeyId);
  const renderApiKey = useCallback(
    (apiKey: ApiKey) => <ApiKeyRow apiKey={apiKey} onPress={() => setOpenKeyId(apiKey.id)} />,
    [],
  );

  return (
    <Screen
      title={t('integrations.apiKeys.title')}
      isScrollable={false}
      footer={
        <ReadOnlyGuard>
          <WriteButton
            icon="add"
            label={t('integrations.apiKeys.create')}
            onPress={() => navigation.navigate('NewApiKey')}
          />
        </ReadOnlyGuard>
      }
    >
      <OfflineBanner updatedAt={apiKeysQuery.updatedAt} />
      <QueryBoundary
        query={apiKeysQuery}
        skeleton={<ListSkeleton rowCount={2} hasHeader />}
        empty={
          <EmptyState
            icon="key-outline"
            title={t('integrations.apiKeys.empty.title')}
            message={t('integrations.apiKeys.empty.message')}
          />
        }
      >
        {(apiKeys) => (
          <GroupedList
            items={apiKeys}
            getKey={(apiKey) => apiKey.id}
            renderItem={renderApiKey}
            getGroupKey={({ revoked }) => t(`integrations.apiKeys.sections.${revoked ? 'revoked' : 'active'}`)}
            onEndReached={apiKeysQuery.loadMore}
            isLoadingMore={apiKeysQuery.isLoadingMore}
            onRefresh={apiKeysQuery.refetch}
          />
        )}
      </QueryBoundary>
      {openKey && <ApiKeySheet apiKey={openKey} onClose={() => setOpenKeyId(null)} />}
    </Screen>
  );
}
