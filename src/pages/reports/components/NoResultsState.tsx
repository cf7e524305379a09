import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, type IconName } from '@/components/ui';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useCompany } from '@/hooks/useCompany';

interface NoResultsStateProps {
  icon: IconName;
  title: string;
  message: string;
  /** Set while a filter is on. It replaces the "new charge" action. */
  onClearFilters?: () => void;
}

export function NoResultsState({ onClearFilters, ...content }: NoResultsStateProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { company } = useCompany();

  if (onClearFilters) {
    return (
      <EmptyState
        {...content}
        message={t('reports.filteredMessage')}
        action={{ label: t('common.actions.clearFilters'), onPress: onClearFilters }}
      />
    );
  }
  const chargeAction = { label: t('sales.newCharge'), onPress: () => navigation.navigate('NewCharge') };
  return <EmptyState {...content} action={company.status === 'active' ? chargeAction : undefined} />;
}
