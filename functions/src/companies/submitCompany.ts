import { isDeepStrictEqual } from 'node:util';
import { DomainError, type Company, type OperationRequest } from '@vintem/domain';
import { consumeActionCode } from '../accounts/actionCodes';
import { runAtomically } from '../core/atomicWrite';
import type { UserContext } from '../core/context';
import { getCollection, getCompanies, readAll } from '../core/references';
import { assertValidDocument } from './assertValidDocument';
import { getCompanySecrets } from './companySecrets';
import { getMerchantStateReference } from './merchantState';
import { serializeOnCompany } from './runCompanyWrite';
import { readTaxIdClaim } from './taxIdClaims';
import { replacesApprovedPixKey, writeNewCompany, writeResubmission, type Application } from './writeApplication';

type SubmitRequest = OperationRequest<'submitCompany'>;

/** The provider gets the application first, so its failure leaves no company that awaits a review nobody makes. */
export async function submitCompany(context: UserContext, request: SubmitRequest): Promise<void> {
  const { companyId, document } = request;
  assertValidDocument(document);
  const company = await getOwnedCompany(context, companyId);
  const application = await buildApplication(context, request, company);
  if (company && company.status !== 'rejected') return assertSameApplication(context, company, application);
  await assertTaxIdAvailable(context, application.taxId);

  if (company) {
    const { pixKey } = application;
    if (await replacesApprovedPixKey(context, companyId, pixKey)) {
      await consumeActionCode({ ...context, company }, { kind: 'changePixKey', pixKey }, request.actionCode);
    }
    await deferProviderDecisions(context, companyId);
  }
  await context.provider.submitMerchant(companyId, { ...application, document });

  await runAtomically(context, async (write) => {
    if (!(await getOwnedCompany(context, companyId))) return writeNewCompany(write, context, companyId, application);
    const currentCompany = await serializeOnCompany(write, context, companyId);
    if (currentCompany.status === 'rejected') return writeResubmission(write, context, companyId, application);
    return assertSameApplication(context, currentCompany, application);
  });
}

/** Returns null for an unused ID, and refuses the ID of a company that the caller does not own. */
async function getOwnedCompany(context: UserContext, companyId: string): Promise<Company | null> {
  const [companySnapshot, memberSnapshot] = await readAll(context, [
    getCompanies(context).doc(companyId),
    getCollection(context, companyId, 'members').doc(context.user.id),
  ]);
  const company = companySnapshot.data();
  if (!company) return null;
  if (memberSnapshot.data()?.role === 'owner') return company;
  throw new DomainError('permissionDenied', { message: `The caller does not own company ${companyId}` });
}

async function buildApplication(
  context: UserContext,
  request: SubmitRequest,
  company: Company | null,
): Promise<Application> {
  const stored = company && (await getCompanySecrets(context, company.id));
  const taxId = request.taxId ?? stored?.taxId;
  const pixKey = request.pixKey ?? stored?.pixKey;
  if (!taxId || !pixKey) {
    const param = taxId ? 'pixKey' : 'taxId';
    throw new DomainError('required', { message: `${param} is required for a new company`, param });
  }
  return { taxId, pixKey, legalName: request.legalName, tradeName: request.tradeName };
}

async function assertSameApplication(context: UserContext, company: Company, application: Application): Promise<void> {
  const { legalName, tradeName } = company;
  const stored: Application = { ...(await getCompanySecrets(context, company.id)), legalName, tradeName };
  if (isDeepStrictEqual(stored, application)) return;
  throw new DomainError('companyAlreadySubmitted', {
    message: `Company ${company.id} is ${company.status} with a different application`,
  });
}

async function assertTaxIdAvailable(context: UserContext, taxId: string): Promise<void> {
  if ((await readTaxIdClaim(context, taxId)).holderId === null) return;
  throw new DomainError('taxIdInUse', { message: 'taxId belongs to another approved company', param: 'taxId' });
}

/** Without this, an approval of the new application could activate the rejected tax ID and PIX key. */
function deferProviderDecisions(context: UserContext, companyId: string): Promise<void> {
  return runAtomically(context, async (write) => {
    const { status } = await serializeOnCompany(write, context, companyId);
    if (status !== 'rejected') return;
    write.updateUnchecked(getMerchantStateReference(context, companyId), { hasUnstoredApplication: true });
  });
}
