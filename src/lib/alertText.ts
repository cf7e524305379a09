import type { AlertContent, FeeChange } from '@vintem/domain';
import type { TFunction } from 'i18next';

import { createDateFormat } from './dateFormat';
import { formatFeeRule } from './formatFeeRule';
import { formatSaleMethod } from './saleText';

const MAX_LISTED_FEE_CHANGES = 2;

export interface AlertText {
  /** Complete on its own, for a banner. */
  title: string;
  message: string;
}

interface AlertTextOptions {
  t: TFunction;
  formatAmount: (cents: number) => string;
  today: string;
}

export function buildAlertText(content: AlertContent, options: AlertTextOptions): AlertText {
  const { t, formatAmount } = options;

  switch (content.kind) {
    case 'saleRefused':
      return {
        title: t('alerts.kinds.saleRefused.title', { amount: formatAmount(content.grossCents) }),
        message: t(`sales.refusalReasons.${content.reason}`),
      };
    case 'saleRefunded':
    case 'chargeback':
    case 'disputeWon':
    case 'refundFailed':
      return {
        title: t(`alerts.kinds.${content.kind}.title`, { amount: formatAmount(content.grossCents) }),
        message: t(`alerts.kinds.${content.kind}.message`),
      };
    case 'deviceOffline':
      return {
        title: t('alerts.kinds.deviceOffline.title', { device: content.deviceLabel }),
        message: t('alerts.kinds.deviceOffline.message'),
      };
    case 'feeChanged':
      return {
        title: t('alerts.kinds.feeChanged.title', { count: content.changes.length }),
        message: formatFeeChanges(t, content.changes),
      };
    case 'withdrawalFailed':
      return {
        title: t('alerts.kinds.withdrawalFailed.title', { amount: formatAmount(content.amountCents) }),
        message: t('alerts.kinds.withdrawalFailed.message', {
          reason: t(`withdrawals.payout.failReasons.${content.reason}`),
        }),
      };
    case 'newPixKeyUsed':
      return {
        title: t('alerts.kinds.newPixKeyUsed.title', { amount: formatAmount(content.amountCents) }),
        message: t('alerts.kinds.newPixKeyUsed.message', { pixKey: content.pixKeyDisplay }),
      };
    case 'billFailed':
    case 'newPayeePaid':
      return {
        title: t(`alerts.kinds.${content.kind}.title`, { amount: formatAmount(content.amountCents) }),
        message: t(`alerts.kinds.${content.kind}.message`, { payee: content.payee }),
      };
    case 'billDue':
      return buildBillDueText(content, options);
    case 'pixKeyChanged':
      return {
        title: t('alerts.kinds.pixKeyChanged.title'),
        message: t('alerts.kinds.pixKeyChanged.message', { pixKey: content.pixKeyDisplay }),
      };
    case 'ownerGranted':
      return {
        title: t('alerts.kinds.ownerGranted.title'),
        message: t('alerts.kinds.ownerGranted.message', { email: content.email }),
      };
  }
}

function buildBillDueText(
  { payee, dueDate, amountCents }: Extract<AlertContent, { kind: 'billDue' }>,
  { t, formatAmount, today }: AlertTextOptions,
): AlertText {
  const day = createDateFormat(t, today).formatRelativeDay(dueDate);
  return {
    title: t(dueDate < today ? 'alerts.kinds.billDue.pastTitle' : 'alerts.kinds.billDue.title', { payee, day }),
    message:
      amountCents === null
        ? t('alerts.kinds.billDue.messageWithoutAmount')
        : t('alerts.kinds.billDue.message', { amount: formatAmount(amountCents) }),
  };
}

function formatFeeChanges(t: TFunction, feeChanges: FeeChange[]): string {
  const changes = feeChanges
    .slice(0, MAX_LISTED_FEE_CHANGES)
    .map((change) => formatFeeChange(t, change))
    .join('; ');
  const remainingCount = feeChanges.length - MAX_LISTED_FEE_CHANGES;
  return remainingCount > 0 ? t('alerts.kinds.feeChanged.more', { changes, remainingCount }) : changes;
}

function formatFeeChange(t: TFunction, change: FeeChange): string {
  const values = { method: formatSaleMethod(t, change), current: formatFeeRule(change.current) };
  return change.previous === null
    ? t('alerts.kinds.feeChanged.addition', values)
    : t('alerts.kinds.feeChanged.change', { ...values, previous: formatFeeRule(change.previous) });
}
