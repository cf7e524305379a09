import { paymentMethods, type FeeRule } from '@vintem/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MethodIcon } from '@/components/MethodIcon';
import { Banner, ListRow, RowGroup, SectionHeader, Text } from '@/components/ui';
import { useCompany } from '@/hooks/useCompany';
import { formatFeeRule } from '@/lib/formatFeeRule';
import { formatSaleMethod } from '@/lib/saleText';

export function FeeTable({ feeRules }: { feeRules: FeeRule[] }): ReactElement {
  const { t } = useTranslation();
  const { company } = useCompany();
  const sortedRules = paymentMethods.flatMap((method) => feeRules.filter((rule) => rule.method === method));
  const installmentRules = sortedRules.filter((rule) => rule.installments > 1);

  return (
    <>
      <Banner
        tone="primary"
        icon="calendar-outline"
        title={t('settings.company.plan')}
        message={t(`settings.company.plans.${company.settlementPlan}`)}
      />
      <SectionHeader size="small" title={t('fees.table.single')} trailing={t('fees.table.perSale')} />
      <RowGroup>
        {sortedRules
          .filter((rule) => rule.installments === 1)
          .map((rule) => (
            <FeeRuleRow key={rule.id} rule={rule} />
          ))}
      </RowGroup>
      {installmentRules.length > 0 && (
        <>
          <SectionHeader size="small" title={t('fees.table.installments')} trailing={t('fees.table.onTotal')} />
          <RowGroup>
            {installmentRules.map((rule) => (
              <FeeRuleRow key={rule.id} rule={rule} />
            ))}
          </RowGroup>
        </>
      )}
      <Text variant="caption" tone="secondary">
        {t('fees.table.note')}
      </Text>
    </>
  );
}

function FeeRuleRow({ rule }: { rule: FeeRule }): ReactElement {
  const { t } = useTranslation();
  const isFree = rule.rateBp === 0 && rule.fixedCents === 0;

  return (
    <ListRow
      leading={rule.installments === 1 && <MethodIcon method={rule.method} />}
      title={formatSaleMethod(t, rule)}
      trailing={
        <Text weight="semibold" tone={isFree ? 'positive' : 'default'} style={{ fontVariant: ['tabular-nums'] }}>
          {isFree ? t('fees.table.free') : formatFeeRule(rule)}
        </Text>
      }
    />
  );
}
