import { type Receivable, type SaleFee } from '@vintem/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Amount, DetailCard, DetailRow, ProgressBar, Text } from '@/components/ui';
import { formatFeeRule } from '@/lib/formatFeeRule';

interface FeeBreakdownProps {
  grossCents: number;
  fee: SaleFee;
  receivables: Receivable[];
}

export function FeeBreakdown({ grossCents, fee, receivables }: FeeBreakdownProps): ReactElement {
  const { t } = useTranslation();
  const isWithheld = receivables.some(({ status }) => status === 'withheld');
  const isSettled = receivables.every(({ status }) => status === 'settled');
  const netLabel = isSettled ? t('sales.fees.netReceived') : t('sales.fees.net');
  const rule = formatFeeRule({ rateBp: fee.feeRateBp, fixedCents: fee.fixedCents });

  return (
    <DetailCard>
      <DetailRow label={t('sales.fees.gross')} value={<Amount cents={grossCents} weight="medium" />} />
      <DetailRow
        label={fee.feeRateBp > 0 ? t('sales.fees.feeWithRule', { rule }) : t('sales.fees.fee')}
        value={<Amount cents={-fee.feeCents} weight="medium" />}
      />
      <ProgressBar variant="split" ratio={fee.netCents / grossCents} label={t('sales.fees.share')} />
      <DetailRow
        variant="total"
        label={isWithheld ? t('sales.fees.netWithheld') : netLabel}
        value={<Amount cents={fee.netCents} size="heading" tone={isWithheld ? 'secondary' : 'positive'} />}
      />
      {isWithheld && fee.feeCents > 0 && (
        <Text variant="caption" tone="secondary">
          {t('sales.fees.feeReturned')}
        </Text>
      )}
    </DetailCard>
  );
}
