import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { OfflineBanner } from '@/components/OfflineBanner';
import { QueryBoundary } from '@/components/QueryBoundary';
import { ChipBar, Screen, Skeleton, SkeletonGroup } from '@/components/ui';
import { UnitFilterChip } from '@/components/UnitFilterChip';
import { useCompany } from '@/hooks/useCompany';

import { FORECAST_DAY_COUNT, type CashForecast } from './cashForecast';
import { ForecastContent } from './components/ForecastContent';
import { NoResultsState } from './components/NoResultsState';
import { useCashForecast } from './hooks/useCashForecast';

export function CashForecastScreen(): ReactElement {
  const { t } = useTranslation();
  const { units } = useCompany();
  const forecastQuery = useCashForecast();

  function renderForecast(forecast: CashForecast): ReactElement {
    const { availableCents, receivableCents, billCents, billsWithoutAmount } = forecast;
    const isEmpty = availableCents === 0 && receivableCents === 0 && billCents === 0 && billsWithoutAmount.length === 0;
    if (!isEmpty) return <ForecastContent forecast={forecast} />;
    return (
      <NoResultsState
        icon="trending-up-outline"
        title={t('reports.forecast.emptyTitle')}
        message={t('reports.forecast.emptyMessage', { dayCount: FORECAST_DAY_COUNT })}
      />
    );
  }

  return (
    <Screen
      title={t('reports.forecast.title')}
      onRefresh={forecastQuery.refetch}
      toolbar={
        units.length > 1 && (
          <ChipBar>
            <UnitFilterChip />
          </ChipBar>
        )
      }
    >
      <OfflineBanner updatedAt={forecastQuery.updatedAt} />
      <QueryBoundary query={forecastQuery} skeleton={<ForecastSkeleton />}>
        {renderForecast}
      </QueryBoundary>
    </Screen>
  );
}

function ForecastSkeleton(): ReactElement {
  return (
    <SkeletonGroup>
      <Skeleton className="h-16 rounded-input" />
      <Skeleton className="h-[272px] rounded-card" />
      <Skeleton className="h-[154px] rounded-card" />
    </SkeletonGroup>
  );
}
