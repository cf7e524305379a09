import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui';
import { useNewChargeAction } from '@/hooks/useNewChargeAction';

export function ReceivablesEmptyState(): ReactElement {
  const { t } = useTranslation();
  const newChargeAction = useNewChargeAction();

  return (
    <EmptyState
      icon="calendar-outline"
      title={t('receivables.empty.scheduled.title')}
      message={t('receivables.empty.scheduled.message')}
      action={newChargeAction}
    />
  );
}
