import type { PayoutStatus } from '@vintem/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge, type StatusTone } from '../ui';

const TONE_BY_STATUS: Record<PayoutStatus, StatusTone> = {
  requested: 'info',
  processing: 'info',
  paid: 'positive',
  failed: 'negative',
};

export function PayoutStatusBadge({ status }: { status: PayoutStatus }): ReactElement {
  const { t } = useTranslation();
  return <Badge tone={TONE_BY_STATUS[status]} label={t(`withdrawals.payout.statuses.${status}`)} />;
}
