import type { Alert, AlertKind, Permission } from '@vintem/domain';
import { useTranslation } from 'react-i18next';

import { useFormatAmount, type IconName, type StatusTone } from '@/components/ui';
import { buildAlertText, type AlertText } from '@/lib/alertText';
import type { AppNavigation } from '@/navigation/types';
import { markAlertsRead } from '@/services/alerts';
import { showToast } from '@/store/toast';

import { useAppNavigation } from './useAppNavigation';
import { useCompany } from './useCompany';
import { useDatabase } from './useDatabase';
import { useErrorMessage } from './useErrorMessage';
import { useIsOffline } from './useIsOffline';
import { useToday } from './useNow';

const ALERT_STYLES: Record<AlertKind, { icon: IconName; tone: StatusTone; subjectPermission: Permission }> = {
  saleRefused: { icon: 'close-circle-outline', tone: 'negative', subjectPermission: 'viewSales' },
  saleRefunded: { icon: 'arrow-undo-outline', tone: 'warning', subjectPermission: 'viewSales' },
  chargeback: { icon: 'warning-outline', tone: 'negative', subjectPermission: 'viewSales' },
  disputeWon: { icon: 'checkmark-circle-outline', tone: 'positive', subjectPermission: 'viewSales' },
  refundFailed: { icon: 'arrow-undo-outline', tone: 'negative', subjectPermission: 'viewSales' },
  deviceOffline: { icon: 'cloud-offline-outline', tone: 'warning', subjectPermission: 'manageDevices' },
  feeChanged: { icon: 'calculator-outline', tone: 'info', subjectPermission: 'manageCompany' },
  withdrawalFailed: { icon: 'arrow-up-outline', tone: 'negative', subjectPermission: 'viewFinances' },
  newPixKeyUsed: { icon: 'pix', tone: 'info', subjectPermission: 'viewFinances' },
  billFailed: { icon: 'barcode-outline', tone: 'negative', subjectPermission: 'viewFinances' },
  newPayeePaid: { icon: 'barcode-outline', tone: 'info', subjectPermission: 'viewFinances' },
  billDue: { icon: 'calendar-outline', tone: 'warning', subjectPermission: 'viewFinances' },
  pixKeyChanged: { icon: 'key-outline', tone: 'warning', subjectPermission: 'manageCompany' },
  ownerGranted: { icon: 'shield-checkmark-outline', tone: 'warning', subjectPermission: 'manageMembers' },
};

interface AlertPresentation extends AlertText {
  icon: IconName;
  tone: StatusTone;
  /** Marks the alert as read and opens its subject. Undefined when the member's role lacks that route. */
  openSubject: (() => void) | undefined;
  /** Does nothing while offline. */
  markRead: () => void;
}

export function useAlertPresentation(alert: Alert): AlertPresentation {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const database = useDatabase();
  const formatAmount = useFormatAmount();
  const getErrorMessage = useErrorMessage();
  const today = useToday();
  const isOffline = useIsOffline();
  const { can } = useCompany();
  const { icon, tone, subjectPermission } = ALERT_STYLES[alert.content.kind];

  function markRead(): void {
    if (alert.read || isOffline) return;
    markAlertsRead(database, [alert]).catch((error: unknown) => showToast(getErrorMessage(error), 'error'));
  }

  function openSubject(): void {
    markRead();
    navigateToSubject(navigation, alert);
  }

  return {
    ...buildAlertText(alert.content, { t, formatAmount, today }),
    icon,
    tone,
    openSubject: can(subjectPermission) ? openSubject : undefined,
    markRead,
  };
}

function navigateToSubject(navigation: AppNavigation, { id, content }: Alert): void {
  switch (content.kind) {
    case 'saleRefused':
    case 'saleRefunded':
    case 'chargeback':
    case 'disputeWon':
    case 'refundFailed':
      return navigation.navigate('SaleDetail', { saleId: content.saleId });
    case 'deviceOffline':
      return navigation.navigate('DeviceDetail', { deviceId: content.deviceId });
    case 'feeChanged':
      return navigation.navigate('FeeChange', { alertId: id });
    case 'withdrawalFailed':
    case 'newPixKeyUsed':
      return navigation.navigate('WithdrawalDetail', { withdrawalId: content.withdrawalId });
    case 'billFailed':
    case 'newPayeePaid':
      return navigation.navigate('BillPaymentDetail', { billPaymentId: content.billPaymentId });
    case 'billDue':
      return navigation.navigate('Bills', { tab: 'saved' });
    case 'pixKeyChanged':
      return navigation.navigate('CompanySettings');
    case 'ownerGranted':
      return navigation.navigate('Members');
  }
}
