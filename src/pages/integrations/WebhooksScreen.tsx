import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { OfflineBanner } from '@/components/OfflineBanner';
import { QueryBoundary } from '@/components/QueryBoundary';
import { ReadOnlyGuard } from '@/components/ReadOnlyGuard';
import { EmptyState, ListSkeleton, RowGroup, Screen, Text } from '@/components/ui';
import { WriteButton } from '@/components/WriteButton';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useCompany } from '@/hooks/useCompany';
import { useLiveQuery } from '@/hooks/useLiveQuery';
import { getWebhookEndpointsQuery } from '@/services/integrations';

import { EndpointRow } from './components/EndpointRow';

export function WebhooksScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const endpointsQuery = useLiveQuery(getWebhookEndpointsQuery(useCompany().company.id));

  return (
    <Screen
      title={t('integrations.webhooks.title')}
      onRefresh={endpointsQuery.refetch}
      footer={
        <ReadOnlyGuard>
          <WriteButton
            icon="add"
            label={t('integrations.webhooks.add')}
            onPress={() => navigation.navigate('NewWebhook')}
          />
        </ReadOnlyGuard>
      }
    >
      <OfflineBanner updatedAt={endpointsQuery.updatedAt} />
      <QueryBoundary
        query={endpointsQuery}
        skeleton={<ListSkeleton rowCount={2} hasHeader />}
        empty={
          <EmptyState
            icon="git-network-outline"
            title={t('integrations.webhooks.empty.title')}
            message={t('integrations.webhooks.empty.message')}
          />
        }
      >
        {(endpoints) => (
          <>
            <Text tone="secondary">{t('integrations.webhooks.intro')}</Text>
            <RowGroup>
              {endpoints.map((endpoint) => (
                <EndpointRow key={endpoint.id} endpoint={endpoint} />
              ))}
            </RowGroup>
          </>
        )}
      </QueryBoundary>
    </Screen>
  );
}
