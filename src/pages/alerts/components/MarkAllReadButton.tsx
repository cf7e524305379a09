import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, IconButton, useIsLargeText } from '@/components/ui';
import { useCompany } from '@/hooks/useCompany';
import { useDatabase } from '@/hooks/useDatabase';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { useIsOffline } from '@/hooks/useIsOffline';
import { useUnreadAlerts } from '@/hooks/useUnreadAlerts';
import { markAllAlertsRead } from '@/services/alerts';
import { showToast } from '@/store/toast';

/** Renders nothing when every alert is read. */
export function MarkAllReadButton(): ReactElement | null {
  const { t } = useTranslation();
  const database = useDatabase();
  const getErrorMessage = useErrorMessage();
  const isOffline = useIsOffline();
  const isLargeText = useIsLargeText();
  const { member } = useCompany();
  const { alerts } = useUnreadAlerts();
  const markAllRead = useMutation({
    mutationFn: () => markAllAlertsRead(database, member),
    onSuccess: () => showToast(t('alerts.allMarkedRead')),
    onError: (error) => showToast(getErrorMessage(error), 'error'),
  });

  if (alerts.length === 0) return null;

  const buttonProps = {
    icon: 'checkmark-done-outline',
    label: t('alerts.markAllRead'),
    onPress: () => markAllRead.mutate(),
  } as const;
  if (isLargeText) return <IconButton {...buttonProps} isDisabled={isOffline || markAllRead.isPending} />;
  return <Button {...buttonProps} variant="pill" isLoading={markAllRead.isPending} isDisabled={isOffline} />;
}
