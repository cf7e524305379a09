import type { WebhookDelivery, WebhookEndpoint } from '@vintem/domain';
import { useCallback, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryBoundary } from '@/components/QueryBoundary';
import {
  Badge,
  DetailCard,
  DetailRow,
  EmptyState,
  GroupedList,
  IconCircle,
  ListRow,
  ListSkeleton,
  SectionHeader,
} from '@/components/ui';
import { useDateFormat } from '@/hooks/useDateFormat';
import { useLiveList } from '@/hooks/useLiveList';
import { joinTextParts } from '@/lib/saleText';
import { getWebhookDeliveriesQuery } from '@/services/integrations';

import { buildDeliveryPresentation } from '../deliveryPresentation';
import { DeliverySheet } from './DeliverySheet';

export function DeliveryList({ endpoint }: { endpoint: WebhookEndpoint }): ReactElement {
  const { t } = useTranslation();
  const deliveriesQuery = useLiveList(getWebhookDeliveriesQuery(endpoint));
  const [openDeliveryId, setOpenDeliveryId] = useState<string | null>(null);
  const openDelivery = deliveriesQuery.data?.find(({ id }) => id === openDeliveryId);
  const renderDelivery = useCallback(
    (delivery: WebhookDelivery) => <DeliveryRow delivery={delivery} onPress={() => setOpenDeliveryId(delivery.id)} />,
    [],
  );

  return (
    <>
      <QueryBoundary query={deliveriesQuery} skeleton={<ListSkeleton hasHeader />}>
        {(deliveries) => (
          <GroupedList
            items={deliveries}
            getKey={(delivery) => delivery.id}
            renderItem={renderDelivery}
            header={
              <>
                <DetailCard>
                  <DetailRow variant="stacked" label={t('integrations.webhooks.form.url')} value={endpoint.url} />
                </DetailCard>
                {deliveries.length > 0 && <SectionHeader title={t('integrations.webhooks.detail.deliveries')} />}
              </>
            }
            empty={
              <EmptyState
                icon="paper-plane-outline"
                title={t('integrations.webhooks.noDeliveries')}
                message={t('integrations.webhooks.detail.noDeliveriesMessage')}
              />
            }
            onEndReached={deliveriesQuery.loadMore}
            isLoadingMore={deliveriesQuery.isLoadingMore}
            onRefresh={deliveriesQuery.refetch}
          />
        )}
      </QueryBoundary>
      {openDelivery && <DeliverySheet delivery={openDelivery} onClose={() => setOpenDeliveryId(null)} />}
    </>
  );
}

function DeliveryRow({ delivery, onPress }: { delivery: WebhookDelivery; onPress: () => void }): ReactElement {
  const { t } = useTranslation();
  const { formatRelativeDateTime } = useDateFormat();
  const { icon, tone, statusLabel, response } = buildDeliveryPresentation(t, delivery);

  return (
    <ListRow
      leading={<IconCircle icon={icon} tone={tone} />}
      title={t(`integrations.deliveries.events.${delivery.eventType}`)}
      subtitle={joinTextParts([formatRelativeDateTime(delivery.createdAt), response])}
      trailing={<Badge tone={tone} label={statusLabel} />}
      onPress={onPress}
    />
  );
}
