import { formatSlipLine, getSlipLine, type Bill } from '@vintem/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Amount, DetailCard, DetailRow } from '@/components/ui';
import { useDateFormat } from '@/hooks/useDateFormat';

export function BillDetails({ bill }: { bill: Bill }): ReactElement {
  const { t } = useTranslation();
  const { formatLongDate } = useDateFormat();
  const { amountCents, originalAmountCents, dueDate } = bill;

  return (
    <DetailCard>
      <DetailRow label={t('bills.dueDate')} value={dueDate ? formatLongDate(dueDate) : t('bills.noDueDate')} />
      {amountCents !== null && originalAmountCents !== null && amountCents !== originalAmountCents && (
        <>
          <DetailRow
            label={t('bills.review.originalAmount')}
            value={<Amount cents={originalAmountCents} weight="medium" isAlwaysVisible />}
          />
          <DetailRow
            label={t(amountCents > originalAmountCents ? 'bills.review.interest' : 'bills.review.discount')}
            value={
              <Amount
                cents={amountCents - originalAmountCents}
                tone={amountCents > originalAmountCents ? 'warning' : 'positive'}
                hasPlusSign
                isAlwaysVisible
              />
            }
          />
        </>
      )}
      <DetailRow variant="stacked" label={t('bills.line.label')} value={formatSlipLine(getSlipLine(bill.barcode))} />
    </DetailCard>
  );
}
