import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, type IconName } from '@/components/ui';
import { useNewChargeAction } from '@/hooks/useNewChargeAction';

interface NoResultsStateProps {
  icon: IconName;
  title: string;
  message: string;
  /** Set while a filter is on. It replaces the "new charge" action. */
  onClearFilters?: () => void;
}

export function NoResultsState({ onClearFilters, ...content }: NoResultsStateProps): ReactElement {
  const { t } = useTranslation();
  const newChargeAction = useNewChargeAction();

  if (onClearFilters) {
    return (
      <EmptyState
        {...content}
        message={t('reports.filteredMessage')}
        action={{ label: t('common.actions.clearFilters'), onPress: onClearFilters }}
      />
    );
  }
  return <EmptyState {...content} action={newChargeAction} />;
}
