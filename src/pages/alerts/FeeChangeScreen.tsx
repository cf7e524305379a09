import { useRoute } from '@react-navigation/native';
import { getFeeRuleId, type FeeChange } from '@vintem/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MethodIcon } from '@/components/MethodIcon';
import { OfflineBanner } from '@/components/OfflineBanner';
import { QueryBoundary } from '@/components/QueryBoundary';
import { Badge, Button, ListRow, ListSkeleton, RowGroup, Screen, Text, type StatusTone } from '@/components/ui';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useCompany } from '@/hooks/useCompany';
import { useDateFormat } from '@/hooks/useDateFormat';
import { useLiveQuery } from '@/hooks/useLiveQuery';
import { formatFeeRule } from '@/lib/formatFeeRule';
import { formatSaleMethod } from '@/lib/saleText';
import type { AppRoute } from '@/navigation/types';
import { getAlertDocument } from '@/services/alerts';

import { getFeeDirection, type FeeDirection } from './getFeeDirection';

const TONE_BY_DIRECTION: Record<FeeDirection, StatusTone> = {
  increased: 'warning',
  decreased: 'positive',
  changed: 'info',
  added: 'info',
};

export function FeeChangeScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { formatRelativeDateTime } = useDateFormat();
  const { alertId } = useRoute<AppRoute<'FeeChange'>>().params;
  const { company } = useCompany();
  const alertQuery = useLiveQuery(getAlertDocument(company.id, alertId));

  return (
    <Screen
      title={t('alerts.feeChange.title')}
      footer={
        <Button
          variant="secondary"
          label={t('alerts.feeChange.seeFees')}
          onPress={() => navigation.navigate('Fees', { tab: 'table' })}
        />
      }
    >
      <OfflineBanner updatedAt={alertQuery.updatedAt} />
      <QueryBoundary query={alertQuery} skeleton={<ListSkeleton rowCount={2} hasHeader />}>
        {({ content, createdAt }) =>
          content.kind === 'feeChanged' && (
            <>
              <Text tone="secondary">
                {t('alerts.feeChange.message', { dateTime: formatRelativeDateTime(createdAt) })}
              </Text>
              <RowGroup>
                {content.changes.map((change) => (
                  <FeeChangeRow key={getFeeRuleId(change)} change={change} />
                ))}
              </RowGroup>
            </>
          )
        }
      </QueryBoundary>
    </Screen>
  );
}

function FeeChangeRow({ change }: { change: FeeChange }): ReactElement {
  const { t } = useTranslation();
  const direction = getFeeDirection(change);

  return (
    <ListRow
      leading={<MethodIcon method={change.method} />}
      title={formatSaleMethod(t, change)}
      subtitle={change.previous && t('alerts.feeChange.previous', { rate: formatFeeRule(change.previous) })}
      trailing={
        <>
          <Text weight="semibold" className="text-right">
            {formatFeeRule(change.current)}
          </Text>
          <Badge tone={TONE_BY_DIRECTION[direction]} label={t(`alerts.feeChange.directions.${direction}`)} />
        </>
      }
    />
  );
}
