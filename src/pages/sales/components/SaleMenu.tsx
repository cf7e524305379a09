import { getRefundError, type Sale } from '@vintem/domain';
import { millisecondsInMinute } from 'date-fns/constants';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RefundSaleSheet } from '@/components/RefundSaleSheet';
import { IconButton, IconCircle, ListRow, RowGroup, Sheet } from '@/components/ui';
import { useCompany } from '@/hooks/useCompany';
import { useCopyText } from '@/hooks/useCopyText';
import { useNow } from '@/hooks/useNow';

export function SaleMenu({ sale }: { sale: Sale }): ReactElement {
  const { t } = useTranslation();
  const copyText = useCopyText();
  const { company, can } = useCompany();
  const refundError = getRefundError(sale, useNow(millisecondsInMinute));
  const [openSheet, setOpenSheet] = useState<'menu' | 'refund' | null>(null);
  const hasRefund = can('sendPayout') && company.status === 'active' && refundError !== 'saleNotRefundable';

  function copySaleId(): void {
    setOpenSheet(null);
    copyText(sale.id);
  }

  return (
    <>
      <IconButton icon="ellipsis-horizontal" label={t('sales.actions.more')} onPress={() => setOpenSheet('menu')} />
      <Sheet
        isOpen={openSheet !== null}
        onClose={() => setOpenSheet(null)}
        title={t('sales.actions.more')}
        nestedSheet={<RefundSaleSheet sale={sale} isOpen={openSheet === 'refund'} onClose={() => setOpenSheet(null)} />}
      >
        <RowGroup>
          {hasRefund && (
            <ListRow
              leading={<IconCircle icon="arrow-undo-outline" tone={refundError ? 'neutral' : 'negative'} />}
              title={t('sales.actions.refund')}
              titleTone="negative"
              subtitle={t(refundError ? 'sales.actions.refundWindowClosed' : 'sales.actions.refundHint')}
              isDisabled={refundError !== null}
              onPress={() => setOpenSheet('refund')}
            />
          )}
          <ListRow
            leading={<IconCircle icon="copy-outline" />}
            title={t('sales.actions.copyId')}
            subtitle={sale.id}
            onPress={copySaleId}
          />
        </RowGroup>
      </Sheet>
    </>
  );
}
