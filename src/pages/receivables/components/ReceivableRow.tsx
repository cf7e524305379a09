import { getHolidayBetween, type Receivable } from '@vintem/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MethodIcon } from '@/components/MethodIcon';
import { Amount, Badge, ListRow, Text, useFormatAmount, useIsCompactWidth } from '@/components/ui';
import { useAppNavigation } from '@/hooks/useAppNavigation';

export function renderReceivableRow(receivable: Receivable): ReactElement {
  return <ReceivableRow receivable={receivable} />;
}

function ReceivableRow({ receivable }: { receivable: Receivable }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isCompactWidth = useIsCompactWidth();
  const formatAmount = useFormatAmount();
  const { status, installmentNo, installments } = receivable;
  const isWithheld = status === 'withheld';
  const method = t(`common.methods.${receivable.method}`);
  const plan = t(`receivables.plans.${receivable.settlementPlan}`);
  const holiday = getHolidayBetween(receivable.nominalDueDate, receivable.dueDate);

  return (
    <ListRow
      leading={!isCompactWidth && <MethodIcon method={receivable.method} tone={isWithheld ? 'negative' : 'primary'} />}
      title={
        installments === 1
          ? method
          : t('receivables.installment', { method, number: installmentNo, total: installments })
      }
      subtitle={
        <View>
          <View className="flex-row flex-wrap gap-x-1">
            <Text variant="caption" tone="secondary">
              {formatAmount(receivable.grossCents)}
            </Text>
            <Text variant="caption" tone="secondary">{`− ${formatAmount(receivable.feeCents)}`}</Text>
          </View>
          {holiday && (
            <Text variant="caption" tone="warning">
              {t('receivables.movedByHoliday', { holiday: t(`receivables.holidays.${holiday}`) })}
            </Text>
          )}
        </View>
      }
      trailing={
        <>
          <Amount
            cents={receivable.netCents}
            tone={isWithheld ? 'secondary' : 'default'}
            isStruckThrough={isWithheld}
          />
          {status === 'scheduled' ? (
            <Badge tone="info" label={plan} />
          ) : (
            <Badge
              tone={isWithheld ? 'negative' : 'positive'}
              label={`${t(`receivables.statuses.${status}`)} · ${plan}`}
            />
          )}
        </>
      }
      onPress={() => navigation.navigate('SaleDetail', { saleId: receivable.saleId })}
    />
  );
}
