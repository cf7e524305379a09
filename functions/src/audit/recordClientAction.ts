import { DomainError, isCalendarDate, type AuditEvent, type OperationRequest } from '@vintem/domain';
import { assertPermission, assertUnitAccess } from '../core/access';
import { runAtomically } from '../core/atomicWrite';
import type { MemberContext } from '../core/context';
import { getCollection, readAll } from '../core/references';
import { writeAudit } from './writeAudit';

type TargetDetails = Partial<Pick<AuditEvent, 'targetLabel' | 'amountCents'>>;

/** The `writeAudit` callable. A member can record only what their role and units let them do on the phone. */
export async function recordClientAction(
  context: MemberContext,
  request: OperationRequest<'writeAudit'>,
): Promise<void> {
  const details = await resolveTarget(context, request);
  await runAtomically(context, (write) => writeAudit(write, context, { ...request, ...details }));
}

async function resolveTarget(
  context: MemberContext,
  { action, target }: OperationRequest<'writeAudit'>,
): Promise<TargetDetails> {
  switch (action) {
    case 'receipt.shared':
      return resolveReceipt(context, target);
    case 'export.created':
      assertPermission(context.actor, 'viewFinances');
      return {};
    case 'closing.shared':
      if (isCalendarDate(target)) return {};
      throw new DomainError('invalidDate', { message: `target ${target} is not a YYYY-MM-DD date`, param: 'target' });
  }
}

async function resolveReceipt(context: MemberContext, target: string): Promise<TargetDetails> {
  const companyId = context.company.id;
  const [saleSnapshot, withdrawalSnapshot, billSnapshot, refundSnapshot] = await readAll(context, [
    getCollection(context, companyId, 'sales').doc(target),
    getCollection(context, companyId, 'withdrawals').doc(target),
    getCollection(context, companyId, 'billPayments').doc(target),
    getCollection(context, companyId, 'saleRefunds').doc(target),
  ]);
  const sale = saleSnapshot.data();
  if (sale) {
    assertUnitAccess(context.actor, sale.unitId);
    return { amountCents: sale.grossCents };
  }

  const withdrawal = withdrawalSnapshot.data();
  const bill = billSnapshot.data();
  const payout = withdrawal ?? bill ?? refundSnapshot.data();
  if (!payout) throw new DomainError('notFound', { message: `No sale or payout ${target}`, param: 'target' });
  assertPermission(context.actor, 'viewFinances');
  assertUnitAccess(context.actor, payout.unitId);
  return { amountCents: payout.amountCents, targetLabel: withdrawal?.pixKeyDisplay ?? bill?.payee };
}
