import { useRoute } from '@react-navigation/native';
import type { BillPayment } from '@vintem/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PayoutHistory } from '@/components/payouts/PayoutHistory';
import { PayoutRow } from '@/components/payouts/PayoutRow';
import { Button, EmptyState, Screen, SegmentedControl } from '@/components/ui';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import type { AppRoute } from '@/navigation/types';

import { SavedBillList } from './components/SavedBillList';

const TABS = ['saved', 'history'] as const;

export function BillsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const tab = useRoute<AppRoute<'Bills'>>().params?.tab ?? 'saved';
  const openPayBill = (): void => navigation.navigate('PayBill', undefined, { pop: true });

  const empty = (
    <EmptyState
      icon={tab === 'saved' ? 'bookmark-outline' : 'barcode-outline'}
      title={t(`bills.list.${tab}.emptyTitle`)}
      message={t(`bills.list.${tab}.emptyMessage`)}
      action={{ label: t(`bills.list.${tab}.emptyAction`), onPress: openPayBill }}
    />
  );

  return (
    <Screen
      title={t('bills.list.title')}
      headerActions={<Button variant="pill" icon="add" label={t('bills.list.newBill')} onPress={openPayBill} />}
      isScrollable={false}
    >
      <SegmentedControl
        options={TABS.map((value) => ({ value, label: t(`bills.list.${value}.tab`) }))}
        value={tab}
        onChange={(nextTab) => navigation.setParams({ tab: nextTab })}
      />
      {tab === 'saved' ? (
        <SavedBillList empty={empty} />
      ) : (
        <PayoutHistory kind="bill" renderRow={renderPaymentRow} empty={empty} />
      )}
    </Screen>
  );
}

function renderPaymentRow(payment: BillPayment): ReactElement {
  return <PayoutRow kind="bill" payout={payment} recipient={payment.payee} />;
}
