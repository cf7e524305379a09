import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { WriteButton } from '@/components/WriteButton';
import { useCompany } from '@/hooks/useCompany';
import { useDateFormat } from '@/hooks/useDateFormat';
import { useShareReceipt } from '@/hooks/useShareReceipt';

import { buildClosingReceipt } from '../closingReceipt';
import type { DailyClosing } from '../dailyClosing';

interface ShareClosingButtonProps {
  closing: DailyClosing;
  date: string;
  deviceId: string | null;
  /** False while `closing` is a stored copy, which may lack the latest sales. */
  isLive: boolean;
}

export function ShareClosingButton({ closing, date, deviceId, isLive }: ShareClosingButtonProps): ReactElement {
  const { t } = useTranslation();
  const { member, units, selectedUnit, devices } = useCompany();
  const { formatLongDate, formatDateTime } = useDateFormat();
  const { shareReceipt, receiptSheet } = useShareReceipt();

  function shareClosing(): void {
    const receipt = buildClosingReceipt(t, closing, {
      dateText: formatLongDate(date),
      // A manager's "all units" is not the whole company, so the document names them.
      unitName: selectedUnit?.name ?? units.map((unit) => unit.name).join(', '),
      deviceLabel: devices.find((device) => device.id === deviceId)?.label ?? t('shell.filters.allDevices'),
      issuedAtText: formatDateTime(new Date().toISOString()),
      issuerName: member.name,
    });
    shareReceipt(receipt, { action: 'closing.shared', target: date });
  }

  return (
    <>
      <WriteButton
        icon="share-outline"
        label={t('reports.closing.share')}
        isDisabled={!isLive}
        onPress={shareClosing}
      />
      {receiptSheet}
    </>
  );
}
