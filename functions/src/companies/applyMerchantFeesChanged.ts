import type { ServerContext } from '../core/context';
import type { EventDecision, ProviderEvent } from '../provider/events';
import { writeFeeRules } from './feeRules';
import { runMerchantEvent } from './runMerchantEvent';

export function applyMerchantFeesChanged(
  serverContext: ServerContext,
  event: ProviderEvent<'merchant.feesChanged'>,
): Promise<EventDecision> {
  return runMerchantEvent(serverContext, event, async (write, context) => {
    const feeRuleCursors = await writeFeeRules(write, context, event);
    return feeRuleCursors && { state: { feeRuleCursors } };
  });
}
