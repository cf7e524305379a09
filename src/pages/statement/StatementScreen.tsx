import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, resolvePeriod } from '@/components/ui';
import { useCompany } from '@/hooks/useCompany';
import { useNewChargeAction } from '@/hooks/useNewChargeAction';
import { useToday } from '@/hooks/useNow';

import { StatementFilterBar, type FilterValues } from './components/StatementFilterBar';
import { StatementView } from './components/StatementView';
import { isFiltered } from './entryTotals';

const DEFAULT_VALUES: FilterValues = {
  period: 'thisMonth',
  type: null,
  method: null,
  deviceId: null,
  reconciled: null,
};

export function StatementScreen(): ReactElement {
  const { t } = useTranslation();
  const newChargeAction = useNewChargeAction();
  const today = useToday();
  const { units, selectedUnit, selectUnit } = useCompany();
  const [values, setValues] = useState(DEFAULT_VALUES);

  const { period, ...criteria } = values;
  const hasUnitFilter = selectedUnit !== null && units.length > 1;

  function clearFilters(): void {
    setValues(DEFAULT_VALUES);
    if (hasUnitFilter) selectUnit(null);
  }

  const empty =
    isFiltered(criteria) || hasUnitFilter || period !== DEFAULT_VALUES.period ? (
      <EmptyState
        icon="search-outline"
        title={t('statement.empty.noMatchTitle')}
        message={t('statement.empty.noMatchMessage')}
        action={{ label: t('common.actions.clearFilters'), onPress: clearFilters }}
      />
    ) : (
      <EmptyState
        icon="wallet-outline"
        title={t('statement.empty.title')}
        message={t('statement.empty.message')}
        action={newChargeAction}
      />
    );

  return (
    <StatementView
      header="large"
      title={t('statement.title')}
      toolbar={<StatementFilterBar values={values} onChange={(changes) => setValues({ ...values, ...changes })} />}
      filters={{ ...criteria, range: resolvePeriod(period, today) }}
      empty={empty}
    />
  );
}
