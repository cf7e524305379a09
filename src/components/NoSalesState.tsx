import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useCompany } from '@/hooks/useCompany';

import { EmptyState } from './ui';

export function NoSalesState(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { company } = useCompany();

  return (
    <EmptyState
      icon="receipt-outline"
      title={t('sales.list.emptyTitle')}
      message={t('sales.list.emptyMessage')}
      action={
        company.status === 'active'
          ? { label: t('sales.newCharge'), onPress: () => navigation.navigate('NewCharge') }
          : undefined
      }
    />
  );
}
