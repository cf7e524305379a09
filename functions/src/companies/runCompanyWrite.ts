import { DomainError, type Company } from '@vintem/domain';
import { runAtomically, type AtomicWrite } from '../core/atomicWrite';
import type { MemberContext, ServerContext } from '../core/context';
import { getCollection, getCompanies, requireData } from '../core/references';

/**
 * Reads the company and makes `write` conflict with every other write that does so. A check over several documents
 * (the last owner, a unique unit name) therefore still holds at commit, if they are read after this call.
 */
export async function serializeOnCompany(
  write: AtomicWrite,
  context: ServerContext,
  companyId: string,
): Promise<Company> {
  const snapshot = await getCompanies(context).doc(companyId).get();
  const company = requireData(snapshot);
  write.update(snapshot, {});
  return company;
}

/** Runs a member's administrative change, serialized on the company, unless the member's role changed meanwhile. */
export function runCompanyWrite<Result>(
  context: MemberContext,
  buildWrite: (write: AtomicWrite, company: Company) => Promise<Result> | Result,
): Promise<Result> {
  return runAtomically(context, async (write) => {
    const company = await serializeOnCompany(write, context, context.company.id);
    const member = (await getCollection(context, company.id, 'members').doc(context.actor.id).get()).data();
    if (member?.role !== context.actor.role) {
      throw new DomainError('permissionDenied', { message: `The caller's role is no longer ${context.actor.role}` });
    }
    return buildWrite(write, company);
  });
}
