import { useRoute } from '@react-navigation/native';
import { formatSlipLine, getSlipLine } from '@vintem/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PayoutResultScreen } from '@/components/payouts/PayoutResultScreen';
import { Button } from '@/components/ui';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useDateFormat } from '@/hooks/useDateFormat';
import type { AppRoute } from '@/navigation/types';

export function BillPaymentDetailScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { formatLongDate } = useDateFormat();
  const { billPaymentId, origin } = useRoute<AppRoute<'BillPaymentDetail'>>().params;

  return (
    <PayoutResultScreen
      kind="bill"
      payoutId={billPaymentId}
      origin={origin}
      getRows={({ payee, dueDate, barcode }) => ({
        details: [
          { label: t('withdrawals.recipient'), value: payee },
          { label: t('bills.dueDate'), value: dueDate && formatLongDate(dueDate) },
        ],
        references: [{ label: t('bills.line.label'), value: formatSlipLine(getSlipLine(barcode)) }],
      })}
      renderActions={({ status, barcode, amountCents, unitId }) => (
        <>
          {status === 'failed' && (
            <Button
              label={t('common.actions.retry')}
              onPress={() => navigation.replace('PayBill', { line: barcode, amountCents, unitId })}
            />
          )}
          <Button
            variant="secondary"
            label={t('bills.list.openHistory')}
            onPress={() => navigation.popTo('Bills', { tab: 'history' })}
          />
        </>
      )}
    />
  );
}
