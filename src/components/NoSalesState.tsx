import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useNewChargeAction } from '@/hooks/useNewChargeAction';

import { EmptyState } from './ui';

export function NoSalesState(): ReactElement {
  const { t } = useTranslation();
  const newChargeAction = useNewChargeAction();

  return (
    <EmptyState
      icon="receipt-outline"
      title={t('sales.list.emptyTitle')}
      message={t('sales.list.emptyMessage')}
      action={newChargeAction}
    />
  );
}
