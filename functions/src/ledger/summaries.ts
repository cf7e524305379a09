import {
  getMonth,
  getSaoPauloDate,
  getSaoPauloTime,
  getSummaryId,
  NONE_KEY,
  type Receivable,
  type Sale,
  type SalesTotals,
} from '@vintem/domain';
import type { AtomicWrite } from '../core/atomicWrite';
import type { ServerContext } from '../core/context';
import { getCollection } from '../core/references';

/** Adds `totals` to the sale's cell in its unit's summary for the day of `instant`. */
export function incrementSalesSummary(
  write: AtomicWrite,
  context: ServerContext,
  sale: Sale,
  change: { instant: Date; totals: SalesTotals },
): void {
  const { instant, totals } = change;
  const { unitId } = sale;
  const period = getSaoPauloDate(instant);
  const id = getSummaryId(unitId, period);
  const deviceKey = sale.deviceId ?? NONE_KEY;
  write.increment(
    getCollection(context, sale.companyId, 'salesSummaries').doc(id),
    { id, unitId, period },
    {
      totals: { [deviceKey]: { [sale.method]: { ...totals } } },
      ...(totals.approvedCents !== undefined && {
        hourlyCents: { [deviceKey]: { [getSaoPauloTime(instant).hour]: totals.approvedCents } },
      }),
    },
  );
}

/** Adds the receivable to the totals of its due date and status, or with `sign` -1 subtracts it. */
export function incrementReceivableSummary(
  write: AtomicWrite,
  context: ServerContext,
  receivable: Receivable,
  sign: 1 | -1,
): void {
  const { unitId, dueDate, status } = receivable;
  const period = getMonth(dueDate);
  const id = getSummaryId(unitId, period);
  const totals = {
    count: sign,
    grossCents: sign * receivable.grossCents,
    feeCents: sign * receivable.feeCents,
    netCents: sign * receivable.netCents,
  };
  write.increment(
    getCollection(context, receivable.companyId, 'receivableSummaries').doc(id),
    { id, unitId, period },
    { totals: { [dueDate]: { [status]: totals } } },
  );
}
