import { writeAudit } from '../audit/writeAudit';
import type { ServerContext } from '../core/context';
import type { EventDecision, ProviderEvent } from '../provider/events';
import { advanceStatusCursor, runMerchantEvent } from './runMerchantEvent';

export function applyMerchantSuspended(
  serverContext: ServerContext,
  event: ProviderEvent<'merchant.suspended'>,
): Promise<EventDecision> {
  return runMerchantEvent(serverContext, event, (write, context) => {
    const statusCursor = advanceStatusCursor(context, event);
    if (!statusCursor) return null;

    const { id: companyId, tradeName } = context.company;
    writeAudit(write, context, { action: 'company.suspended', target: companyId, targetLabel: tradeName });
    return {
      company: { status: 'suspended', suspendReason: event.reason, rejectReason: null },
      state: { statusCursor },
    };
  });
}
