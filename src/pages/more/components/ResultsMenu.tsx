import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MenuRow } from '@/components/MenuRow';
import { RowGroup, SectionHeader } from '@/components/ui';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useCompany } from '@/hooks/useCompany';

export function ResultsMenu(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { can } = useCompany();

  return (
    <>
      <SectionHeader size="small" title={t('settings.more.results')} />
      <RowGroup>
        {can('viewFinances') && (
          <MenuRow
            icon="stats-chart-outline"
            title={t('reports.title')}
            onPress={() => navigation.navigate('Reports')}
          />
        )}
        <MenuRow
          icon="moon-outline"
          title={t('reports.closing.title')}
          onPress={() => navigation.navigate('DailyClosing')}
        />
        {can('viewFinances') && (
          <MenuRow
            icon="trending-up-outline"
            title={t('reports.forecast.title')}
            onPress={() => navigation.navigate('CashForecast')}
          />
        )}
      </RowGroup>
    </>
  );
}
