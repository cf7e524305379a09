import { countCalendarDays } from '@vintem/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Text, useFormatAmount } from '@/components/ui';
import { useDateFormat } from '@/hooks/useDateFormat';
import { useIsOffline } from '@/hooks/useIsOffline';
import { useToday } from '@/hooks/useNow';
import { hasErrorCode } from '@/lib/hasErrorCode';

import type { ChargeMethod } from '../chargeForms';
import { useFeeQuote } from '../hooks/useFeeQuote';

interface FeePreviewProps {
  method: ChargeMethod;
  amountCents: number;
}

/** Mount it only for a member who may see fees, and for a valid amount. */
export function FeePreview({ method, amountCents }: FeePreviewProps): ReactElement | null {
  const { t } = useTranslation();
  const { formatRelativeDay } = useDateFormat();
  const formatAmount = useFormatAmount();
  const today = useToday();
  const isOffline = useIsOffline();
  const { data: quote, error } = useFeeQuote(method, amountCents);

  function getSettlementText(dueDate: string | undefined): string {
    if (method === 'slip' || dueDate === undefined) return t('charges.fee.afterPayment');
    const date = formatRelativeDay(dueDate);
    return countCalendarDays(today, dueDate) === 1 ? date : t('charges.fee.onDate', { date });
  }

  function getStatusText(): string {
    if (quote) return t('errors.amountBelowFee');
    if (hasErrorCode(error, 'feeRuleMissing')) return t('errors.feeRuleMissing');
    return error ? t('charges.fee.failed') : t('charges.fee.loading');
  }

  if (!quote && isOffline) return null;
  if (!quote || quote.netCents === 0) {
    return (
      <Text variant="caption" tone="secondary" className="text-center">
        {getStatusText()}
      </Text>
    );
  }
  return (
    <Text variant="caption" tone="secondary" aria-live="polite" className="text-center">
      {t('charges.fee.quote', { fee: formatAmount(quote.feeCents) })}{' '}
      <Text variant="caption" weight="bold" tone="positive">
        {formatAmount(quote.netCents)}
      </Text>{' '}
      {getSettlementText(quote.receivables[0]?.dueDate)}
    </Text>
  );
}
