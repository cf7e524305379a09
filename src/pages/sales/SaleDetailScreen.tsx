import { useRoute } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { OfflineBanner } from '@/components/OfflineBanner';
import { QueryBoundary } from '@/components/QueryBoundary';
import { EmptyState, Screen, Skeleton, SkeletonGroup } from '@/components/ui';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useCompany } from '@/hooks/useCompany';
import { useLiveQuery } from '@/hooks/useLiveQuery';
import type { AppRoute } from '@/navigation/types';
import { getSaleDocument } from '@/services/sales';

import { SaleDetails } from './components/SaleDetails';
import { SaleFooter } from './components/SaleFooter';
import { SaleMenu } from './components/SaleMenu';

export function SaleDetailScreen(): ReactElement {
  const { t } = useTranslation();
  const { saleId } = useRoute<AppRoute<'SaleDetail'>>().params;
  const { company } = useCompany();
  const saleQuery = useLiveQuery(getSaleDocument(company.id, saleId));
  const sale = saleQuery.data;

  return (
    <Screen
      title={t('sales.detail.title')}
      headerActions={sale && <SaleMenu sale={sale} />}
      footer={sale && <SaleFooter sale={sale} />}
    >
      <OfflineBanner updatedAt={saleQuery.updatedAt} />
      <QueryBoundary query={saleQuery} skeleton={<SaleDetailSkeleton />} empty={<SaleNotFoundState />}>
        {(loadedSale) => <SaleDetails sale={loadedSale} />}
      </QueryBoundary>
    </Screen>
  );
}

function SaleDetailSkeleton(): ReactElement {
  return (
    <SkeletonGroup>
      <View className="items-center gap-2.5 pt-2">
        <Skeleton className="h-9 w-40 rounded-input" />
        <Skeleton className="h-4 w-52 rounded-full" />
        <Skeleton className="h-[22px] w-24 rounded-full" />
      </View>
      <Skeleton className="h-[130px] rounded-card" />
      <Skeleton className="h-28 rounded-card" />
    </SkeletonGroup>
  );
}

function SaleNotFoundState(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();

  return (
    <EmptyState
      icon="search-outline"
      tone="neutral"
      title={t('sales.detail.notFoundTitle')}
      message={t('sales.detail.notFoundMessage')}
      action={{ label: t('sales.detail.seeSales'), onPress: () => navigation.popTo('Tabs', { screen: 'Sales' }) }}
    />
  );
}
