import type { Payout } from '@vintem/domain';
import type { ReactElement } from 'react';

import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useCompany } from '@/hooks/useCompany';
import { useDateFormat } from '@/hooks/useDateFormat';
import { usePayoutSourceName } from '@/hooks/usePayoutSourceName';
import { getPayoutResultRoute } from '@/lib/payoutResultRoute';

import { Amount, IconCircle, ListRow, useIsCompactWidth } from '../ui';
import { PayoutStatusBadge } from './PayoutStatusBadge';

const ICON_BY_KIND = { withdrawal: 'arrow-up-outline', bill: 'barcode-outline' } as const;

interface PayoutRowProps {
  kind: keyof typeof ICON_BY_KIND;
  payout: Payout;
  recipient: string;
}

export function PayoutRow({ kind, payout, recipient }: PayoutRowProps): ReactElement {
  const navigation = useAppNavigation();
  const isCompactWidth = useIsCompactWidth();
  const { units } = useCompany();
  const { formatTime } = useDateFormat();
  const getSourceName = usePayoutSourceName();
  const time = formatTime(payout.createdAt);
  const hasFailed = payout.status === 'failed';

  return (
    <ListRow
      leading={!isCompactWidth && <IconCircle icon={ICON_BY_KIND[kind]} tone={hasFailed ? 'negative' : 'info'} />}
      title={recipient}
      subtitle={units.length > 1 ? `${time} · ${getSourceName(payout.unitId)}` : time}
      trailing={
        <>
          <Amount cents={payout.amountCents} tone={hasFailed ? 'secondary' : 'default'} isStruckThrough={hasFailed} />
          {payout.status !== 'paid' && <PayoutStatusBadge status={payout.status} />}
        </>
      }
      onPress={() => navigation.navigate(...getPayoutResultRoute(kind, { payoutId: payout.id }))}
    />
  );
}
