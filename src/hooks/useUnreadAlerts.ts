import type { Alert } from '@vintem/domain';

import { getUnreadAlertsQuery } from '@/services/alerts';

import { useCompany } from './useCompany';
import { useLiveQuery } from './useLiveQuery';

const MAX_ALERT_COUNT = 5;

interface UnreadAlerts {
  /** The newest five at most. */
  alerts: Alert[];
  /** "1" to "4", then "5+". Undefined when every alert is read. */
  badge: string | undefined;
}

export function useUnreadAlerts(): UnreadAlerts {
  const { member } = useCompany();
  const alerts = useLiveQuery(getUnreadAlertsQuery(member, MAX_ALERT_COUNT)).data ?? [];

  if (alerts.length === 0) return { alerts, badge: undefined };
  return { alerts, badge: alerts.length === MAX_ALERT_COUNT ? `${MAX_ALERT_COUNT}+` : String(alerts.length) };
}
