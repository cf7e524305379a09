import type { Sale, SaleStatus } from '@vintem/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useSaleStatus } from '@/hooks/useSaleStatus';

import { Badge, type IconName, type StatusTone } from './ui';

interface StatusStyle {
  tone: StatusTone;
  icon: IconName;
}

const STYLE_BY_STATUS: Record<SaleStatus, StatusStyle> = {
  pending: { tone: 'warning', icon: 'time-outline' },
  approved: { tone: 'positive', icon: 'checkmark-circle' },
  refused: { tone: 'negative', icon: 'close-circle' },
  refunded: { tone: 'info', icon: 'arrow-undo' },
  chargeback: { tone: 'negative', icon: 'alert-circle' },
  expired: { tone: 'neutral', icon: 'remove-circle' },
};

/** `status` comes from `useSaleStatus`. */
export function getSaleStatusStyle(sale: Sale, status: SaleStatus): StatusStyle {
  return STYLE_BY_STATUS[sale.isRefundInProgress ? 'pending' : status];
}

export function SaleStatusBadge({ sale, hasIcon = false }: { sale: Sale; hasIcon?: boolean }): ReactElement {
  const { t } = useTranslation();
  const status = useSaleStatus(sale);
  const { tone, icon } = getSaleStatusStyle(sale, status);

  function getLabel(): string {
    if (sale.isRefundInProgress) return t('sales.refunding');
    return sale.statusReason === 'canceled' ? t('sales.canceled') : t(`sales.statuses.${status}`);
  }

  return <Badge label={getLabel()} tone={tone} icon={hasIcon ? icon : undefined} />;
}
