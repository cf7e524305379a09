import { refusalReasons, type Sale } from '@vintem/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui';
import { useDateFormat } from '@/hooks/useDateFormat';
import { useSaleStatus } from '@/hooks/useSaleStatus';

interface SaleNoticeProps {
  sale: Sale;
  isRefundInProgress: boolean;
}

/** Explains every status but `approved`. */
export function SaleNotice({ sale, isRefundInProgress }: SaleNoticeProps): ReactElement | null {
  const { t } = useTranslation();
  const { formatRelativeDateTime, formatShortDate } = useDateFormat();
  const status = useSaleStatus(sale);

  switch (status) {
    case 'approved':
      return null;
    case 'refused': {
      const reason = refusalReasons.find((refusalReason) => refusalReason === sale.statusReason) ?? 'issuerDeclined';
      return (
        <Banner tone="negative" title={t('sales.notices.refused')} message={t(`sales.refusalReasons.${reason}`)} />
      );
    }
    case 'pending': {
      if (sale.charge === null) return null;
      const { dueDate, expiresAt } = sale.charge;
      const message = dueDate
        ? t('sales.notices.pendingSlip', { date: formatShortDate(dueDate) })
        : t('sales.notices.pending', { dateTime: formatRelativeDateTime(expiresAt) });
      return <Banner tone="warning" icon="time-outline" message={message} />;
    }
    case 'expired':
      return (
        <Banner message={t(sale.statusReason === 'canceled' ? 'sales.notices.canceled' : 'sales.notices.expired')} />
      );
    case 'refunded':
      return isRefundInProgress ? (
        <Banner tone="warning" icon="time-outline" message={t('sales.notices.refundInProgress')} />
      ) : (
        <Banner tone="info" message={t('sales.notices.refunded')} />
      );
    case 'chargeback':
      return <Banner tone="negative" message={t('sales.notices.chargeback')} />;
  }
}
