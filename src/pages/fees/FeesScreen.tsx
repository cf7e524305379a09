import { useRoute } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { OfflineBanner } from '@/components/OfflineBanner';
import { QueryBoundary } from '@/components/QueryBoundary';
import { EmptyState, ListSkeleton, Screen, SegmentedControl, Skeleton, SkeletonGroup } from '@/components/ui';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useCompany } from '@/hooks/useCompany';
import { useLiveQuery } from '@/hooks/useLiveQuery';
import type { AppRoute } from '@/navigation/types';
import { getFeeRulesQuery } from '@/services/fees';
import { FeeSimulator, type SimulatorValues } from './components/FeeSimulator';
import { FeeTable } from './components/FeeTable';

const TABS = ['simulator', 'table'] as const;
const INITIAL_VALUES: SimulatorValues = {
  amountText: '100,00',
  amountKind: 'gross',
  method: 'credit',
  installments: 1,
};

export function FeesScreen(): ReactElement {
  const { t } = useTranslation();
  const { params } = useRoute<AppRoute<'Fees'>>();
  const { company } = useCompany();
  const feeRulesQuery = useLiveQuery(getFeeRulesQuery(company.id));
  const [tab, setTab] = useState(params?.tab ?? 'simulator');
  const [values, setValues] = useState(INITIAL_VALUES);

  return (
    <Screen
      title={t('fees.title')}
      toolbar={
        feeRulesQuery.data?.length !== 0 && (
          <SegmentedControl
            options={TABS.map((value) => ({ value, label: t(`fees.tabs.${value}`) }))}
            value={tab}
            onChange={setTab}
          />
        )
      }
    >
      <OfflineBanner updatedAt={feeRulesQuery.updatedAt} />
      <QueryBoundary
        query={feeRulesQuery}
        skeleton={tab === 'table' ? <ListSkeleton hasHeader /> : <SimulatorSkeleton />}
        empty={<NoFeesState />}
      >
        {(feeRules) =>
          tab === 'table' ? (
            <FeeTable feeRules={feeRules} />
          ) : (
            <FeeSimulator
              feeRules={feeRules}
              values={values}
              onChange={(changes) => setValues({ ...values, ...changes })}
            />
          )
        }
      </QueryBoundary>
    </Screen>
  );
}

function SimulatorSkeleton(): ReactElement {
  return (
    <SkeletonGroup>
      <Skeleton className="h-[184px] rounded-summary" />
      <Skeleton className="h-9 w-2/3 rounded-full" />
      <Skeleton className="h-14 rounded-input" />
      <Skeleton className="h-9 rounded-full" />
    </SkeletonGroup>
  );
}

function NoFeesState(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { can } = useCompany();

  return (
    <EmptyState
      icon="pricetags-outline"
      title={t('fees.empty.title')}
      message={t('fees.empty.message')}
      action={
        can('manageCompany')
          ? { label: t('fees.empty.action'), onPress: () => navigation.navigate('CompanyReview') }
          : undefined
      }
    />
  );
}
