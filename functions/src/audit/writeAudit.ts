import { randomUUID } from 'node:crypto';
import type { AuditEvent, Company } from '@vintem/domain';
import type { AtomicWrite } from '../core/atomicWrite';
import type { Actor, ServerContext } from '../core/context';
import { getCollection } from '../core/references';

type AuditContext = ServerContext & { company: Pick<Company, 'id'>; actor?: Pick<Actor, 'id' | 'name'> };

type AuditDetails = Pick<AuditEvent, 'action' | 'target'> &
  Partial<Pick<AuditEvent, 'targetLabel' | 'amountCents' | 'role'>>;

/** Records an action in the write that performs it. With no `actor`, the provider or a job acted. */
export function writeAudit(write: AtomicWrite, context: AuditContext, details: AuditDetails): void {
  const id = randomUUID();
  write.create(getCollection(context, context.company.id, 'auditEvents').doc(id), {
    id,
    companyId: context.company.id,
    userId: context.actor?.id ?? null,
    userName: context.actor?.name ?? null,
    action: details.action,
    target: details.target,
    targetLabel: details.targetLabel ?? null,
    amountCents: details.amountCents ?? null,
    role: details.role ?? null,
    at: context.getNow().toISOString(),
  });
}
