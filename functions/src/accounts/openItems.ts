import { openPayoutStatuses, sumBy, type CompanyOpenItems } from '@vintem/domain';
import type { Handler } from '../callables/handler';
import { runAggregations } from '../core/aggregations';
import type { ServerContext } from '../core/context';
import { getCollection } from '../core/references';
import { COLLECTION_BY_PAYOUT_KIND } from '../payouts/payoutReferences';

export const getCompanyOpenItems: Handler<'getCompanyOpenItems'> = async (context) => {
  const { id: companyId, tradeName } = context.company;
  return { companyId, tradeName, ...(await getOpenItems(context, companyId)) };
};

/** Read as of one instant, so money that moves from one figure to another is not missed by both. */
export function getOpenItems(
  context: ServerContext,
  companyId: string,
): Promise<Omit<CompanyOpenItems, 'companyId' | 'tradeName'>> {
  const balances = getCollection(context, companyId, 'balances');
  const scheduledReceivables = getCollection(context, companyId, 'receivables').where('status', '==', 'scheduled');
  const pendingCharges = getCollection(context, companyId, 'sales').where('status', '==', 'pending');
  const openPayouts = Object.values(COLLECTION_BY_PAYOUT_KIND).map((name) =>
    getCollection(context, companyId, name).where('status', 'in', openPayoutStatuses),
  );

  return runAggregations(context, async ({ sumField, countDocuments }) => {
    const [availableCents, receivableCents, pendingChargeCount, ...payoutCounts] = await Promise.all([
      sumField(balances, 'availableCents'),
      sumField(scheduledReceivables, 'netCents'),
      countDocuments(pendingCharges),
      ...openPayouts.map(countDocuments),
    ]);
    return {
      availableCents,
      receivableCents,
      pendingChargeCount,
      openPayoutCount: sumBy(payoutCounts, (count) => count),
    };
  });
}
