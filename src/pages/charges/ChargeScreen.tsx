import { useRoute } from '@react-navigation/native';
import { isSaleReversed } from '@vintem/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryBoundary } from '@/components/QueryBoundary';
import { EmptyState, Screen, Skeleton, SkeletonGroup } from '@/components/ui';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useCompany } from '@/hooks/useCompany';
import { useLiveQuery } from '@/hooks/useLiveQuery';
import type { AppRoute } from '@/navigation/types';
import { getSaleDocument } from '@/services/sales';

import { isChargeSale } from './chargeSale';
import { PaidCharge } from './components/PaidCharge';
import { UnpaidCharge } from './components/UnpaidCharge';
import { usePaymentHaptic } from './hooks/usePaymentHaptic';

export function ChargeScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { saleId } = useRoute<AppRoute<'Charge'>>().params;
  const { company } = useCompany();
  const saleQuery = useLiveQuery(getSaleDocument(company.id, saleId));
  const sale = saleQuery.data;
  usePaymentHaptic(sale?.status);

  if (sale && isChargeSale(sale) && !isSaleReversed(sale.status)) {
    return sale.status === 'approved' ? <PaidCharge sale={sale} /> : <UnpaidCharge sale={sale} />;
  }
  return (
    <Screen title={t('charges.titles.charge')}>
      <QueryBoundary query={saleQuery} skeleton={<ChargeSkeleton />}>
        {() => (
          <EmptyState
            icon="receipt-outline"
            tone="neutral"
            title={t('charges.closed.title')}
            message={t('charges.closed.message')}
            action={{ label: t('sales.actions.seeSale'), onPress: () => navigation.popTo('SaleDetail', { saleId }) }}
          />
        )}
      </QueryBoundary>
    </Screen>
  );
}

function ChargeSkeleton(): ReactElement {
  return (
    <SkeletonGroup>
      <Skeleton className="h-[42px] w-40 self-center rounded-input" />
      <Skeleton className="aspect-square w-[302px] max-w-full self-center rounded-sheet" />
      <Skeleton className="h-6 w-56 self-center rounded-full" />
      <Skeleton className="mt-11 h-[68px] rounded-card" />
    </SkeletonGroup>
  );
}
