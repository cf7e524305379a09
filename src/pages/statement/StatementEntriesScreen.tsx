import { useRoute } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, Text } from '@/components/ui';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useCompany } from '@/hooks/useCompany';
import { useDateFormat } from '@/hooks/useDateFormat';
import { joinTextParts } from '@/lib/saleText';
import type { AppRoute } from '@/navigation/types';

import { StatementView } from './components/StatementView';

/** The entries behind one line of the balance explanation. It has no filters, so its rows add up to that line. */
export function StatementEntriesScreen(): ReactElement {
  const { t } = useTranslation();
  const { formatRange } = useDateFormat();
  const navigation = useAppNavigation();
  const { selectedUnit } = useCompany();
  const { range, type, isAvailableOnly } = useRoute<AppRoute<'StatementEntries'>>().params;
  // The entries of the other lines move the available balance by their whole amount.
  const listType = type === 'refund' && isAvailableOnly ? 'settledReversal' : type;

  return (
    <StatementView
      header="back"
      title={t(`statement.types.${type}`)}
      toolbar={
        <Text tone="secondary" numberOfLines={3}>
          {joinTextParts([
            formatRange(range),
            selectedUnit?.name ?? t('common.allUnits'),
            listType === 'settledReversal' && t('statement.types.settledReversal'),
          ])}
        </Text>
      }
      filters={{ range, type: listType, method: null, deviceId: null, reconciled: null }}
      empty={
        <EmptyState
          icon="wallet-outline"
          title={t('statement.empty.periodTitle')}
          action={{ label: t('common.actions.back'), onPress: () => navigation.goBack() }}
        />
      }
    />
  );
}
