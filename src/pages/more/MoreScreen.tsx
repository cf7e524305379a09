import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { OfflineBanner } from '@/components/OfflineBanner';
import { Screen } from '@/components/ui';
import { useCompany } from '@/hooks/useCompany';
import { BusinessMenu } from './components/BusinessMenu';
import { CompanyCard } from './components/CompanyCard';
import { MoneyMenu } from './components/MoneyMenu';
import { ResultsMenu } from './components/ResultsMenu';

export function MoreScreen(): ReactElement {
  const { t } = useTranslation();
  const { can } = useCompany();

  return (
    <Screen header="large" title={t('shell.tabs.More')}>
      <OfflineBanner />
      <CompanyCard />
      {can('viewFinances') && <MoneyMenu />}
      <ResultsMenu />
      <BusinessMenu />
    </Screen>
  );
}
