import type { WebhookEndpoint } from '@vintem/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconCircle, ListRow } from '@/components/ui';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useDateFormat } from '@/hooks/useDateFormat';
import { useLiveQuery } from '@/hooks/useLiveQuery';
import { joinTextParts } from '@/lib/saleText';
import { getWebhookDeliveriesQuery } from '@/services/integrations';

import { buildDeliveryPresentation } from '../deliveryPresentation';

export function EndpointRow({ endpoint }: { endpoint: WebhookEndpoint }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { formatRelativeDateTime } = useDateFormat();
  const deliveries = useLiveQuery(getWebhookDeliveriesQuery(endpoint, 1)).data;
  const lastDelivery = deliveries?.[0];
  const presentation = lastDelivery && buildDeliveryPresentation(t, lastDelivery);

  function formatActivity(): string | undefined {
    if (!lastDelivery) return deliveries && t('integrations.webhooks.noDeliveries');
    const dateTime = formatRelativeDateTime(lastDelivery.createdAt);
    return joinTextParts([t('integrations.webhooks.lastDelivery', { dateTime }), presentation?.statusLabel]);
  }

  return (
    <ListRow
      leading={<IconCircle icon="git-network-outline" tone={presentation?.tone} />}
      title={endpoint.url.replace(/^https:\/\//, '')}
      subtitle={formatActivity()}
      hasChevron
      onPress={() => navigation.navigate('WebhookDetail', { endpointId: endpoint.id })}
    />
  );
}
