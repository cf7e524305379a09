import { openPayoutStatuses } from '@vintem/domain';
import type { ServerContext } from '../core/context';
import { getCollectionGroup } from '../core/references';
import { COLLECTION_BY_PAYOUT_KIND } from '../payouts/payoutReferences';
import { reportFindings } from './alarms';

const MAX_UNRESOLVED_MS = 3_600_000;
const MAX_PAYOUTS_PER_KIND = 200;

/** Reports payouts that have had no final status for an hour. Newest first, so that old ones cannot hide a new one. */
export async function checkPayouts(context: ServerContext): Promise<void> {
  const cutoff = new Date(context.getNow().getTime() - MAX_UNRESOLVED_MS).toISOString();
  const results = await Promise.all(
    Object.values(COLLECTION_BY_PAYOUT_KIND).map((name) =>
      getCollectionGroup(context, name)
        .where('status', 'in', openPayoutStatuses)
        .where('createdAt', '<=', cutoff)
        .orderBy('createdAt', 'desc')
        .limit(MAX_PAYOUTS_PER_KIND)
        .get(),
    ),
  );

  const findings = results
    .flatMap((result) => result.docs)
    .map((snapshot) => {
      const { status, amountCents, createdAt } = snapshot.data();
      return {
        path: snapshot.ref.path,
        description: `status ${status}, amountCents ${amountCents}, createdAt ${createdAt}`,
      };
    });
  await reportFindings(context, 'payoutUnresolved', findings);
}
