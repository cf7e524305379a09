import type { SavedBill } from '@vintem/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Amount, IconCircle, ListRow, useIsCompactWidth, type StatusTone } from '@/components/ui';
import { useDateFormat } from '@/hooks/useDateFormat';
import { useToday } from '@/hooks/useNow';

import { getDueGroup, type DueGroup } from '../dueGroup';

const TONE_BY_GROUP: Record<DueGroup, StatusTone> = {
  undated: 'neutral',
  overdue: 'negative',
  today: 'warning',
  upcoming: 'info',
};

export function SavedBillRow({ bill, onPress }: { bill: SavedBill; onPress?: () => void }): ReactElement {
  const { t } = useTranslation();
  const { formatRelativeDay } = useDateFormat();
  const isCompactWidth = useIsCompactWidth();
  const group = getDueGroup(bill.dueDate, useToday());

  return (
    <ListRow
      leading={!isCompactWidth && <IconCircle icon="barcode-outline" tone={TONE_BY_GROUP[group]} />}
      title={bill.payee}
      subtitle={
        bill.dueDate &&
        t(group === 'overdue' ? 'bills.wasDue' : 'bills.isDue', { day: formatRelativeDay(bill.dueDate) })
      }
      trailing={bill.amountCents === null ? t('bills.noAmount') : <Amount cents={bill.amountCents} />}
      onPress={onPress}
    />
  );
}
