import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow, Logo, RowGroup, TextLink } from '@/components/ui';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useCompany } from '@/hooks/useCompany';
import { joinTextParts } from '@/lib/saleText';

export function CompanyCard(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { company, member, activeUnits, can } = useCompany();

  function getDetail(): string {
    if (company.status !== 'active') return t(`settings.company.statuses.${company.status}`);
    if (!can('viewFinances')) return t(`common.roles.${member.role}`);
    return t('settings.more.plan', { plan: t(`receivables.plans.${company.settlementPlan}`) });
  }

  return (
    <RowGroup>
      <ListRow
        leading={<Logo />}
        title={company.tradeName}
        subtitle={joinTextParts([t('settings.units.count', { count: activeUnits.length }), getDetail()])}
        control={<TextLink label={t('common.actions.change')} onPress={() => navigation.navigate('Companies')} />}
      />
    </RowGroup>
  );
}
