import type { Sale } from '@vintem/domain';
import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useCompany } from '@/hooks/useCompany';
import { useDateFormat } from '@/hooks/useDateFormat';
import { useShareReceipt } from '@/hooks/useShareReceipt';
import { buildSaleReceipt } from '@/lib/printing/buildSaleReceipt';

import { WriteButton } from './WriteButton';

interface SaleReceiptButtonProps extends Pick<ComponentProps<typeof WriteButton>, 'variant' | 'className'> {
  sale: Sale;
}

/** Renders nothing unless the sale is approved or its refund is confirmed: no other state proves a payment. */
export function SaleReceiptButton({ sale, ...buttonProps }: SaleReceiptButtonProps): ReactElement | null {
  const { t } = useTranslation();
  const dateFormat = useDateFormat();
  const { units } = useCompany();
  const { shareReceipt, receiptSheet } = useShareReceipt();

  function shareSaleReceipt(): void {
    const unitName = units.find((unit) => unit.id === sale.unitId)?.name ?? null;
    shareReceipt(buildSaleReceipt(t, dateFormat, sale, unitName), { action: 'receipt.shared', target: sale.id });
  }

  if (sale.isRefundInProgress || (sale.status !== 'approved' && sale.status !== 'refunded')) return null;
  return (
    <>
      <WriteButton {...buttonProps} icon="share-outline" label={t('receipts.issue')} onPress={shareSaleReceipt} />
      {receiptSheet}
    </>
  );
}
