import { openPayoutStatuses, payoutKinds } from '@vintem/domain';
import type { ServerContext } from '../core/context';
import { runJobStep } from '../core/job';
import { readPages } from '../core/pagination';
import { getCollectionGroup } from '../core/references';
import { COLLECTION_BY_PAYOUT_KIND } from './payoutReferences';
import { sendPayout } from './sendPayout';

// A page is sent concurrently, so that requests that time out do not use up the run before later payouts are reached.
const PAGE_SIZE = 25;

/** Resends every payout that has no final status. That also recovers a `processing` payout whose event was lost. */
export async function resendPayouts(context: ServerContext): Promise<void> {
  for (const kind of payoutKinds) {
    const query = getCollectionGroup(context, COLLECTION_BY_PAYOUT_KIND[kind]).where(
      'status',
      'in',
      openPayoutStatuses,
    );
    for await (const page of readPages(query, PAGE_SIZE)) {
      const keys = page.map((snapshot) => ({ companyId: snapshot.data().companyId, kind, payoutId: snapshot.id }));
      await Promise.all(
        keys.map((key) => runJobStep(context, key, () => sendPayout(context, key, openPayoutStatuses))),
      );
    }
  }
}
