import type { WebhookDelivery } from '@vintem/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SubmitButton } from '@/components/SubmitButton';
import { Badge, DetailCard, DetailRow, Sheet } from '@/components/ui';
import { useDateFormat } from '@/hooks/useDateFormat';
import { useOperation } from '@/hooks/useOperation';
import { showToast } from '@/store/toast';

import { buildDeliveryPresentation } from '../deliveryPresentation';

export function DeliverySheet({ delivery, onClose }: { delivery: WebhookDelivery; onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const { formatRelativeDateTime } = useDateFormat();
  const { tone, statusLabel, response } = buildDeliveryPresentation(t, delivery);
  const { id, eventType, attemptCount, lastAttemptAt, nextAttemptAt } = delivery;
  const resendDelivery = useOperation('resendWebhookDelivery', {
    onSuccess: () => showToast(t('integrations.deliveries.resent')),
  });

  return (
    <Sheet
      isOpen
      onClose={onClose}
      title={t(`integrations.deliveries.events.${eventType}`)}
      footer={
        <SubmitButton
          label={t('integrations.deliveries.resend')}
          isLoading={resendDelivery.isPending}
          error={resendDelivery.error}
          onPress={() => resendDelivery.mutate({ deliveryId: id })}
        />
      }
    >
      <DetailCard>
        <DetailRow label={t('common.status')} value={<Badge tone={tone} label={statusLabel} />} />
        <DetailRow label={t('integrations.deliveries.eventType')} value={eventType} />
        {response && <DetailRow label={t('integrations.deliveries.response')} value={response} />}
        <DetailRow label={t('integrations.deliveries.attemptCount')} value={String(attemptCount)} />
        {lastAttemptAt && (
          <DetailRow label={t('integrations.deliveries.lastAttempt')} value={formatRelativeDateTime(lastAttemptAt)} />
        )}
        {nextAttemptAt && (
          <DetailRow label={t('integrations.deliveries.nextAttempt')} value={formatRelativeDateTime(nextAttemptAt)} />
        )}
        <DetailRow variant="stacked" label={t('integrations.deliveries.id')} value={id} />
      </DetailCard>
    </Sheet>
  );
}
