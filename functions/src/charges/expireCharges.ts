import type { Sale } from '@vintem/domain';
import { runAtomically } from '../core/atomicWrite';
import type { ServerContext } from '../core/context';
import { runJobStep } from '../core/job';
import { readPages } from '../core/pagination';
import { getCollection, getCollectionGroup, getCompanies, readAll, requireData } from '../core/references';
import { expireCharge } from './pendingCharge';

const PAGE_SIZE = 50;

/** Providers send no event when a charge expires. */
export async function expireCharges(context: ServerContext): Promise<void> {
  const query = getCollectionGroup(context, 'sales')
    .where('status', '==', 'pending')
    .where('charge.expiresAt', '<=', context.getNow().toISOString())
    .orderBy('charge.expiresAt');

  for await (const page of readPages(query, PAGE_SIZE)) {
    await Promise.all(
      page.map((snapshot) => {
        const sale = snapshot.data();
        const fields = { job: 'expireCharges', companyId: sale.companyId, saleId: sale.id };
        return runJobStep(context, fields, () => expireIfPending(context, sale));
      }),
    );
  }
}

function expireIfPending(context: ServerContext, { id, companyId }: Sale): Promise<void> {
  return runAtomically(context, async (write) => {
    const [companySnapshot, saleSnapshot] = await readAll(context, [
      getCompanies(context).doc(companyId),
      getCollection(context, companyId, 'sales').doc(id),
    ]);
    const { status, charge } = requireData(saleSnapshot);
    if (status !== 'pending' || !charge) return;
    const expiry = { reason: 'timedOut', at: charge.expiresAt } as const;
    expireCharge(write, context, requireData(companySnapshot), saleSnapshot, expiry);
  });
}
