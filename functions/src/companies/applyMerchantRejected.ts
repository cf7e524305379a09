import { writeAudit } from '../audit/writeAudit';
import type { ServerContext } from '../core/context';
import type { EventDecision, ProviderEvent } from '../provider/events';
import { getCompanySecrets } from './companySecrets';
import { advanceStatusCursor, runMerchantEvent } from './runMerchantEvent';
import { readTaxIdClaim } from './taxIdClaims';

export function applyMerchantRejected(
  serverContext: ServerContext,
  event: ProviderEvent<'merchant.rejected'>,
): Promise<EventDecision> {
  return runMerchantEvent(serverContext, event, async (write, context) => {
    const statusCursor = advanceStatusCursor(context, event);
    if (!statusCursor) return null;

    const { id: companyId, tradeName } = context.company;
    const claim = await readTaxIdClaim(context, (await getCompanySecrets(context, companyId)).taxId);
    if (claim.holderId === companyId) write.delete(claim.snapshot);
    writeAudit(write, context, { action: 'company.rejected', target: companyId, targetLabel: tradeName });
    return {
      company: { status: 'rejected', rejectReason: event.reason, suspendReason: null },
      state: { statusCursor },
    };
  });
}
