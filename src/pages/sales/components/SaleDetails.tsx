import type { Sale } from '@vintem/domain';
import type { ReactElement } from 'react';

import { CompanyStatusBanner } from '@/components/CompanyStatusBanner';
import { QueryBoundary } from '@/components/QueryBoundary';
import { Skeleton, SkeletonGroup } from '@/components/ui';

import { useSaleFinances } from '../hooks/useSaleFinances';
import { FeeBreakdown } from './FeeBreakdown';
import { InstallmentList } from './InstallmentList';
import { SaleHero } from './SaleHero';
import { SaleHistory } from './SaleHistory';
import { SaleNotice } from './SaleNotice';
import { SaleReferences } from './SaleReferences';

export function SaleDetails({ sale }: { sale: Sale }): ReactElement {
  const { query, receivables } = useSaleFinances(sale);

  return (
    <>
      <SaleHero sale={sale} />
      <SaleNotice sale={sale} />
      {query && (
        <QueryBoundary query={query} skeleton={<FinancesSkeleton installmentCount={sale.installments} />}>
          {({ fee }) =>
            fee && (
              <>
                <FeeBreakdown grossCents={sale.grossCents} fee={fee} receivables={receivables} />
                <InstallmentList receivables={receivables} settlementPlan={fee.settlementPlan} />
              </>
            )
          }
        </QueryBoundary>
      )}
      <SaleReferences sale={sale} />
      <SaleHistory sale={sale} receivables={receivables} />
      <CompanyStatusBanner />
    </>
  );
}

function FinancesSkeleton({ installmentCount }: { installmentCount: number }): ReactElement {
  return (
    <SkeletonGroup>
      <Skeleton className="h-[130px] rounded-card" />
      <Skeleton className="h-[18px] w-44 rounded-full" />
      {Array.from({ length: installmentCount }, (_, index) => (
        <Skeleton key={index} className={index === 0 ? 'h-11 rounded-card' : '-mt-3 h-11 rounded-card'} />
      ))}
    </SkeletonGroup>
  );
}
