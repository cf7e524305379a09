import type { SavedBill } from '@vintem/domain';
import { useCallback, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { OfflineBanner } from '@/components/OfflineBanner';
import { QueryBoundary } from '@/components/QueryBoundary';
import { GroupedList, ListSkeleton } from '@/components/ui';
import { useCompany } from '@/hooks/useCompany';
import { useLiveList } from '@/hooks/useLiveList';
import { useToday } from '@/hooks/useNow';
import { getSavedBillsQuery } from '@/services/bills';

import { getDueGroup } from '../dueGroup';
import { SavedBillRow } from './SavedBillRow';
import { SavedBillSheet } from './SavedBillSheet';

/** Lists the bills of all the member's units, so that a unit selection never hides one that is due. */
export function SavedBillList({ empty }: { empty: ReactElement }): ReactElement {
  const { t } = useTranslation();
  const { memberScope } = useCompany();
  const today = useToday();
  const billsQuery = useLiveList(getSavedBillsQuery(memberScope));
  const [openBill, setOpenBill] = useState<SavedBill | null>(null);
  const renderRow = useCallback(
    (bill: SavedBill) => <SavedBillRow bill={bill} onPress={() => setOpenBill(bill)} />,
    [],
  );

  return (
    <>
      <OfflineBanner updatedAt={billsQuery.updatedAt} />
      <QueryBoundary query={billsQuery} skeleton={<ListSkeleton hasHeader rowCount={3} />} empty={empty}>
        {(bills) => (
          <GroupedList
            items={bills}
            getKey={(bill) => bill.id}
            renderItem={renderRow}
            getGroupKey={(bill) => t(`bills.dueGroups.${getDueGroup(bill.dueDate, today)}`)}
            onEndReached={billsQuery.loadMore}
            isLoadingMore={billsQuery.isLoadingMore}
            onRefresh={billsQuery.refetch}
          />
        )}
      </QueryBoundary>
      {openBill && <SavedBillSheet bill={openBill} onClose={() => setOpenBill(null)} />}
    </>
  );
}
