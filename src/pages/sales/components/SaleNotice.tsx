import { refusalReasons, type Sale } from '@vintem/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useCompany } from '@/hooks/useCompany';
import { useDateFormat } from '@/hooks/useDateFormat';
import { useSaleStatus } from '@/hooks/useSaleStatus';

/** Explains every status but `approved`. */
export function SaleNotice({ sale }: { sale: Sale }): ReactElement | null {
  const { t } = useTranslation();
  const { formatRelativeDateTime, formatShortDate } = useDateFormat();
  const status = useSaleStatus(sale);

  switch (status) {
    case 'approved':
      return null;
    case 'refused':
      return <RefusalBanner sale={sale} />;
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
      return sale.isRefundInProgress ? (
        <Banner tone="warning" icon="time-outline" message={t('sales.notices.refundInProgress')} />
      ) : (
        <Banner tone="info" message={t('sales.notices.refunded')} />
      );
    case 'chargeback':
      return <Banner tone="negative" message={t('sales.notices.chargeback')} />;
  }
}

/** Opens the device that caused the refusal, for a member who can fix it. */
function RefusalBanner({ sale }: { sale: Sale }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { can, devices } = useCompany();
  const reason = refusalReasons.find((refusalReason) => refusalReason === sale.statusReason) ?? 'issuerDeclined';

  function getDeviceAction(): (() => void) | undefined {
    const serial = sale.deviceSerial;
    if (!can('manageDevices') || serial === null) return undefined;
    if (reason !== 'deviceBlocked' && reason !== 'deviceUnregistered') return undefined;
    const device = devices.find((candidate) => candidate.serial === serial);
    if (device) return () => navigation.navigate('DeviceDetail', { deviceId: device.id });
    return reason === 'deviceUnregistered' ? () => navigation.navigate('AddDevice', { serial }) : undefined;
  }

  return (
    <Banner
      tone="negative"
      title={t('sales.notices.refused')}
      message={t(`sales.refusalReasons.${reason}`)}
      onPress={getDeviceAction()}
    />
  );
}
