import type { Sale, SaleStatus } from '@vintem/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useSaleStatus } from '@/hooks/useSaleStatus';

import { Badge, type IconName, type StatusTone } from './ui';

export const SALE_STATUS_STYLES: Record<SaleStatus, { tone: StatusTone; icon: IconName }> = {
  pending: { tone: 'warning', icon: 'time-outline' },
  approved: { tone: 'positive', icon: 'checkmark-circle' },
  refused: { tone: 'negative', icon: 'close-circle' },
  refunded: { tone: 'info', icon: 'arrow-undo' },
  chargeback: { tone: 'negative', icon: 'alert-circle' },
  expired: { tone: 'neutral', icon: 'remove-circle' },
};

export function SaleStatusBadge({ sale, hasIcon = false }: { sale: Sale; hasIcon?: boolean }): ReactElement {
  const { t } = useTranslation();
  const status = useSaleStatus(sale);
  const { tone, icon } = SALE_STATUS_STYLES[status];
  const label = sale.statusReason === 'canceled' ? t('sales.canceled') : t(`sales.statuses.${status}`);

  return <Badge label={label} tone={tone} icon={hasIcon ? icon : undefined} />;
}
