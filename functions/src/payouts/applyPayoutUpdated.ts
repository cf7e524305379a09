import type { ServerContext } from '../core/context';
import type { EventDecision, ProviderEvent } from '../provider/events';
import { applyPayoutResult } from './applyPayoutResult';

export async function applyPayoutUpdated(
  context: ServerContext,
  event: ProviderEvent<'payout.updated'>,
): Promise<EventDecision> {
  await applyPayoutResult(context, { companyId: event.merchantId, kind: event.kind, payoutId: event.payoutId }, event);
  return 'accepted';
}
