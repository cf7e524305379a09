import type { WebhookDelivery } from '@vintem/domain';
import type { TFunction } from 'i18next';

import type { IconName, StatusTone } from '@/components/ui';

type DeliveryStatus = 'sending' | 'retrying' | 'delivered' | 'failed';

interface DeliveryPresentation {
  icon: IconName;
  tone: StatusTone;
  statusLabel: string;
  /** Null before the first attempt. */
  response: string | null;
}

const STATUS_STYLES: Record<DeliveryStatus, { icon: IconName; tone: StatusTone }> = {
  sending: { icon: 'paper-plane-outline', tone: 'info' },
  retrying: { icon: 'time-outline', tone: 'warning' },
  delivered: { icon: 'checkmark', tone: 'positive' },
  failed: { icon: 'close', tone: 'negative' },
};

function getDeliveryStatus({ status, attemptCount }: WebhookDelivery): DeliveryStatus {
  if (status !== 'pending') return status;
  return attemptCount === 0 ? 'sending' : 'retrying';
}

function formatResponse(t: TFunction, { attemptCount, lastStatusCode }: WebhookDelivery): string | null {
  if (lastStatusCode !== null) return t('integrations.deliveries.httpStatus', { statusCode: lastStatusCode });
  return attemptCount === 0 ? null : t('integrations.deliveries.noResponse');
}

export function buildDeliveryPresentation(t: TFunction, delivery: WebhookDelivery): DeliveryPresentation {
  const status = getDeliveryStatus(delivery);
  return {
    ...STATUS_STYLES[status],
    statusLabel: t(`integrations.deliveries.statuses.${status}`),
    response: formatResponse(t, delivery),
  };
}
