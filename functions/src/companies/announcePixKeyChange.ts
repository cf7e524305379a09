import { writeAlerts } from '../alerts/writeAlerts';
import { writeAudit } from '../audit/writeAudit';
import type { AtomicWrite } from '../core/atomicWrite';
import type { UserContext } from '../core/context';

/** Audits the caller's change of the settlement key, and alerts the owners. */
export async function announcePixKeyChange(
  write: AtomicWrite,
  context: UserContext,
  companyId: string,
  pixKeyDisplay: string,
): Promise<void> {
  writeAudit(
    write,
    { ...context, company: { id: companyId }, actor: context.user },
    { action: 'company.pixKeyChanged', target: companyId, targetLabel: pixKeyDisplay },
  );
  await writeAlerts(write, context, { companyId, unitId: null, content: { kind: 'pixKeyChanged', pixKeyDisplay } });
}
