import { useRoute } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PayoutResultScreen } from '@/components/payouts/PayoutResultScreen';
import { Button } from '@/components/ui';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import type { AppRoute } from '@/navigation/types';

export function SaleRefundDetailScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { saleRefundId, origin } = useRoute<AppRoute<'SaleRefundDetail'>>().params;

  return (
    <PayoutResultScreen
      kind="refund"
      payoutId={saleRefundId}
      origin={origin}
      getRows={({ saleId }) => ({ details: [], references: [{ label: t('receipts.sale.id'), value: saleId }] })}
      renderActions={({ saleId }) => (
        <Button
          variant="secondary"
          label={t('sales.actions.seeSale')}
          onPress={() => navigation.popTo('SaleDetail', { saleId })}
        />
      )}
    />
  );
}
