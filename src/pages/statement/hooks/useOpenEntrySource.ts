import type { StatementEntry } from '@vintem/domain';

import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useCompany } from '@/hooks/useCompany';

/** Returns undefined for a payout that drew on several units, unless the member is an owner. */
export function useOpenEntrySource({ type, refId, details }: StatementEntry): (() => void) | undefined {
  const navigation = useAppNavigation();
  const { member } = useCompany();

  if (details.isCompanyWide && member.role !== 'owner') return undefined;
  switch (type) {
    case 'withdrawal':
      return () => navigation.navigate('WithdrawalDetail', { withdrawalId: refId });
    case 'bill':
      return () => navigation.navigate('BillPaymentDetail', { billPaymentId: refId });
    default:
      return () => navigation.navigate('SaleDetail', { saleId: refId });
  }
}
