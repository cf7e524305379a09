import { useRoute } from '@react-navigation/native';
import type { WebhookEndpoint } from '@vintem/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmOperationSheet } from '@/components/ConfirmOperationSheet';
import { OfflineBanner } from '@/components/OfflineBanner';
import { QueryBoundary } from '@/components/QueryBoundary';
import { SubmitButton } from '@/components/SubmitButton';
import { EmptyState, IconButton, ListSkeleton, Screen } from '@/components/ui';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useCompany } from '@/hooks/useCompany';
import { useLiveQuery } from '@/hooks/useLiveQuery';
import { useOperation } from '@/hooks/useOperation';
import type { AppRoute } from '@/navigation/types';
import { getWebhookEndpointsQuery } from '@/services/integrations';
import { showToast } from '@/store/toast';

import { DeliveryList } from './components/DeliveryList';

export function WebhookDetailScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { endpointId } = useRoute<AppRoute<'WebhookDetail'>>().params;
  const endpointsQuery = useLiveQuery(getWebhookEndpointsQuery(useCompany().company.id));
  const endpoint = endpointsQuery.data?.find(({ id }) => id === endpointId);

  return (
    <Screen
      title={t('integrations.webhooks.detail.title')}
      isScrollable={false}
      headerActions={endpoint && <RemoveEndpointButton endpoint={endpoint} />}
      footer={endpoint && <SendTestButton endpoint={endpoint} />}
    >
      <OfflineBanner updatedAt={endpointsQuery.updatedAt} />
      <QueryBoundary query={endpointsQuery} skeleton={<ListSkeleton hasHeader />}>
        {() =>
          endpoint ? (
            <DeliveryList endpoint={endpoint} />
          ) : (
            <EmptyState
              icon="git-network-outline"
              tone="neutral"
              title={t('integrations.webhooks.detail.notFoundTitle')}
              action={{
                label: t('integrations.webhooks.detail.seeWebhooks'),
                onPress: () => navigation.popTo('Webhooks'),
              }}
            />
          )
        }
      </QueryBoundary>
    </Screen>
  );
}

function SendTestButton({ endpoint }: { endpoint: WebhookEndpoint }): ReactElement {
  const { t } = useTranslation();
  const sendTest = useOperation('sendTestWebhook', {
    onSuccess: () => showToast(t('integrations.webhooks.detail.testSent')),
  });

  return (
    <SubmitButton
      label={t('integrations.webhooks.detail.sendTest')}
      isLoading={sendTest.isPending}
      error={sendTest.error}
      onPress={() => sendTest.mutate({ endpointId: endpoint.id })}
    />
  );
}

function RemoveEndpointButton({ endpoint }: { endpoint: WebhookEndpoint }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <>
      <IconButton
        icon="trash-outline"
        tone="negative"
        label={t('integrations.webhooks.remove.action')}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmOperationSheet
          operation="removeWebhookEndpoint"
          request={{ endpointId: endpoint.id }}
          title={t('integrations.webhooks.remove.title')}
          message={t('integrations.webhooks.remove.message')}
          confirmLabel={t('common.actions.remove')}
          successMessage={t('integrations.webhooks.remove.done')}
          onClose={() => setIsConfirming(false)}
          onSuccess={() => navigation.popTo('Webhooks')}
        />
      )}
    </>
  );
}
