import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useCompany } from '@/hooks/useCompany';

export function ReceivablesEmptyState(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { company } = useCompany();
  const action = { label: t('receivables.empty.newCharge'), onPress: () => navigation.navigate('NewCharge') };

  return (
    <EmptyState
      icon="calendar-outline"
      title={t('receivables.empty.scheduled.title')}
      message={t('receivables.empty.scheduled.message')}
      action={company.status === 'active' ? action : undefined}
    />
  );
}
