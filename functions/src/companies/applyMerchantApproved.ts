import type { Company } from '@vintem/domain';
import { writeAudit } from '../audit/writeAudit';
import type { AtomicWrite } from '../core/atomicWrite';
import type { ServerContext } from '../core/context';
import type { EventDecision, ProviderEvent } from '../provider/events';
import { getCompanySecrets } from './companySecrets';
import { advanceCursor } from './eventCursor';
import { writeFeeRules } from './feeRules';
import { advanceStatusCursor, runMerchantEvent, type MerchantContext } from './runMerchantEvent';
import { readTaxIdClaim } from './taxIdClaims';

// In Portuguese, as the provider's reasons are: the app shows a reason as it is stored.
const TAX_ID_IN_USE_REASON =
  'Este CPF ou CNPJ já pertence a outra empresa aprovada. Peça um convite ao proprietário dela ou corrija o número.';

/** The fees and the plan apply even when the status does not: money that the provider receives must be booked. */
export function applyMerchantApproved(
  serverContext: ServerContext,
  event: ProviderEvent<'merchant.approved'>,
): Promise<EventDecision> {
  return runMerchantEvent(serverContext, event, async (write, context) => {
    const approvalCursor = advanceCursor(context.state.approvalCursor, event);
    if (!approvalCursor) return null;
    const feeRuleCursors = (await writeFeeRules(write, context, event)) ?? context.state.feeRuleCursors;
    const terms = { settlementPlan: event.settlementPlan };

    const statusCursor = advanceStatusCursor(context, event);
    if (!statusCursor) {
      // A later suspension arrived first. The company stays suspended, and has its tax ID as any approved one does.
      if (context.company.status === 'suspended') await claimTaxId(write, context);
      return { company: terms, state: { approvalCursor, feeRuleCursors } };
    }

    const decision = await decideApproval(write, context);
    return { company: { ...terms, ...decision }, state: { approvalCursor, feeRuleCursors, statusCursor } };
  });
}

/** Of two applications for one tax ID, the first approval wins and the second company is rejected. */
async function decideApproval(write: AtomicWrite, context: MerchantContext): Promise<Partial<Company>> {
  const { id: companyId, tradeName } = context.company;
  const subject = { target: companyId, targetLabel: tradeName };
  if (await claimTaxId(write, context)) {
    writeAudit(write, context, { action: 'company.approved', ...subject });
    return { status: 'active', rejectReason: null, suspendReason: null };
  }
  context.logger.error('The provider approved a tax ID that belongs to another company', { companyId });
  writeAudit(write, context, { action: 'company.rejected', ...subject });
  return { status: 'rejected', rejectReason: TAX_ID_IN_USE_REASON, suspendReason: null };
}

/** Returns false when another company holds the claim. */
async function claimTaxId(write: AtomicWrite, context: MerchantContext): Promise<boolean> {
  const companyId = context.company.id;
  const { taxId } = await getCompanySecrets(context, companyId);
  const { snapshot, holderId } = await readTaxIdClaim(context, taxId);
  if (holderId === null) write.save(snapshot, { companyId });
  return holderId === null || holderId === companyId;
}
