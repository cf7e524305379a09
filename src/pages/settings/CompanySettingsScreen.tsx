import { getSaoPauloDate, isCompanyReadOnly } from '@vintem/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CompanyStatusBadge } from '@/components/CompanyStatusBadge';
import { CompanyStatusBanner } from '@/components/CompanyStatusBanner';
import { NameSheet } from '@/components/NameSheet';
import { OfflineBanner } from '@/components/OfflineBanner';
import { TaxIdRow } from '@/components/TaxIdRow';
import { DetailCard, DetailRow, IconCircle, ListRow, RowGroup, Screen, SectionHeader, TextLink } from '@/components/ui';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useCompany } from '@/hooks/useCompany';
import { useDateFormat } from '@/hooks/useDateFormat';
import { useOperation } from '@/hooks/useOperation';
import { SettlementKeyRow } from './components/SettlementKeyRow';

export function CompanySettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();

  return (
    <Screen title={t('settings.company.title')}>
      <OfflineBanner />
      <CompanyStatusBanner />
      <TradeNameSection />
      <RegistrationSection />
      <SettlementSection />
      <TextLink
        className="mt-auto self-center"
        tone="negative"
        label={t('account.closeCompany.title')}
        onPress={() => navigation.navigate('CloseCompany')}
      />
    </Screen>
  );
}

function TradeNameSection(): ReactElement {
  const { t } = useTranslation();
  const { company } = useCompany();
  const isReadOnly = isCompanyReadOnly(company);
  const renameCompany = useOperation('renameCompany');
  const [isEditing, setIsEditing] = useState(false);

  return (
    <>
      <RowGroup>
        <ListRow
          leading={<IconCircle icon="storefront-outline" />}
          title={company.tradeName}
          subtitle={t('settings.company.tradeName')}
          control={!isReadOnly && <TextLink label={t('common.actions.edit')} onPress={() => setIsEditing(true)} />}
        />
      </RowGroup>
      {isEditing && (
        <NameSheet
          title={t('settings.company.editTradeName')}
          label={t('settings.company.tradeName')}
          hint={t('settings.company.tradeNameHint')}
          initialName={company.tradeName}
          successMessage={t('settings.company.tradeNameSaved')}
          onSave={(tradeName) => renameCompany.mutateAsync({ tradeName })}
          onClose={() => setIsEditing(false)}
        />
      )}
    </>
  );
}

function RegistrationSection(): ReactElement {
  const { t } = useTranslation();
  const { company } = useCompany();
  const { formatLongDate } = useDateFormat();

  return (
    <>
      <SectionHeader size="small" title={t('settings.company.registration')} />
      <DetailCard>
        <DetailRow label={t('common.status')} value={<CompanyStatusBadge status={company.status} />} />
        <DetailRow label={t('settings.company.legalName')} value={company.legalName} />
        <TaxIdRow display={company.taxIdDisplay} />
        <DetailRow
          label={t('settings.company.createdAt')}
          value={formatLongDate(getSaoPauloDate(new Date(company.createdAt)))}
        />
      </DetailCard>
    </>
  );
}

function SettlementSection(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { company } = useCompany();
  const isReadOnly = isCompanyReadOnly(company);
  const hasPlan = company.status !== 'pending' && company.status !== 'rejected';

  return (
    <>
      <SectionHeader size="small" title={t('settings.company.settlement')} />
      <RowGroup>
        <SettlementKeyRow
          title={t('settings.pixKey.label')}
          onPress={isReadOnly ? undefined : () => navigation.navigate('ChangePixKey')}
        />
        <ListRow
          leading={<IconCircle icon="calendar-outline" />}
          title={t('settings.company.plan')}
          subtitle={hasPlan ? t(`settings.company.plans.${company.settlementPlan}`) : t('settings.company.planPending')}
        />
      </RowGroup>
    </>
  );
}
