import type { Alert } from '@vintem/domain';
import type { ReactElement } from 'react';

import { Banner } from '@/components/ui';
import { useAlertPresentation } from '@/hooks/useAlertPresentation';

import { useOpenAlerts } from '../hooks/useOpenAlerts';

export function AlertBanner({ alert }: { alert: Alert }): ReactElement {
  const { title, icon, tone, openSubject } = useAlertPresentation(alert);
  const openAlerts = useOpenAlerts();

  return <Banner message={title} icon={icon} tone={tone} onPress={openSubject ?? openAlerts} />;
}
