import { addCalendarDays } from '@vintem/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MenuRow } from '@/components/MenuRow';
import { Badge, RowGroup, SectionHeader } from '@/components/ui';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useCompany } from '@/hooks/useCompany';
import { useLiveQuery } from '@/hooks/useLiveQuery';
import { useToday } from '@/hooks/useNow';
import { getDueBillsQuery } from '@/services/more';

const MAX_BILL_COUNT = 10;

/** Counts the saved bills that are due today or, if there is none, tomorrow. */
function useDueBillsLabel(): string | null {
  const { t } = useTranslation();
  const { scope } = useCompany();
  const today = useToday();
  const range = { from: today, to: addCalendarDays(today, 1) };
  const bills = useLiveQuery(getDueBillsQuery(scope, range, MAX_BILL_COUNT)).data ?? [];

  const dueDate = bills[0]?.dueDate;
  if (!dueDate) return null;
  const count = bills.filter((bill) => bill.dueDate === dueDate).length;
  return t('settings.more.dueBills', {
    count,
    total: count === MAX_BILL_COUNT ? `${count}+` : count,
    day: dueDate === today ? t('common.dates.today') : t('common.dates.tomorrow'),
  });
}

export function MoneyMenu(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const dueBillsLabel = useDueBillsLabel();

  return (
    <>
      <SectionHeader size="small" title={t('settings.more.money')} />
      <RowGroup>
        <MenuRow
          icon="calendar-outline"
          title={t('receivables.title')}
          onPress={() => navigation.navigate('Receivables')}
        />
        <MenuRow
          icon="arrow-up-outline"
          title={t('settings.more.withdrawals')}
          onPress={() => navigation.navigate('WithdrawalHistory')}
        />
        <MenuRow
          icon="barcode-outline"
          title={t('settings.more.bills')}
          trailing={dueBillsLabel && <Badge tone="warning" label={dueBillsLabel} />}
          onPress={() => navigation.navigate('Bills')}
        />
        <MenuRow icon="calculator-outline" title={t('fees.title')} onPress={() => navigation.navigate('Fees')} />
      </RowGroup>
    </>
  );
}
