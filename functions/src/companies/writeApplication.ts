import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import { getPixKeyDisplay, getTaxIdDisplay, type Company, type PixKey } from '@vintem/domain';
import { writeAudit } from '../audit/writeAudit';
import type { AtomicWrite } from '../core/atomicWrite';
import type { UserContext } from '../core/context';
import { getCollection, getCompanies, requireData } from '../core/references';
import { writeNewMember } from '../members/membership';
import { announcePixKeyChange } from './announcePixKeyChange';
import { getSettlementPixKey, writeCompanySecrets, type CompanySecrets } from './companySecrets';
import { getMerchantStateReference, INITIAL_MERCHANT_STATE } from './merchantState';

const FIRST_UNIT_NAME = 'Matriz';

export type Application = CompanySecrets & Pick<Company, 'legalName' | 'tradeName'>;

type ApplicationFields = Pick<
  Company,
  | 'taxIdDisplay'
  | 'legalName'
  | 'tradeName'
  | 'settlementPixKeyType'
  | 'settlementPixKeyDisplay'
  | 'status'
  | 'rejectReason'
>;

export function writeNewCompany(
  write: AtomicWrite,
  context: UserContext,
  companyId: string,
  application: Application,
): void {
  const createdAt = context.getNow().toISOString();
  const firstUnitId = randomUUID();
  write.create(getCompanies(context).doc(companyId), {
    id: companyId,
    ...getApplicationFields(application),
    suspendReason: null,
    // The approval sets the plan that the provider grants.
    settlementPlan: 'd30',
    firstUnitId,
    firstSteps: { deviceAdded: false, memberInvited: false, chargeCreated: false },
    webhookEndpointIds: [],
    createdAt,
  });
  write.create(getCollection(context, companyId, 'units').doc(firstUnitId), {
    id: firstUnitId,
    companyId,
    name: FIRST_UNIT_NAME,
    isArchived: false,
    createdAt,
  });
  write.create(getMerchantStateReference(context, companyId), INITIAL_MERCHANT_STATE);
  writeNewMember(write, context, { companyId, role: 'owner', unitIds: [] });
  writeSubmission(write, context, companyId, application);
}

export async function writeResubmission(
  write: AtomicWrite,
  context: UserContext,
  companyId: string,
  application: Application,
): Promise<void> {
  const stateSnapshot = await getMerchantStateReference(context, companyId).get();
  const fields = getApplicationFields(application);
  write.update(stateSnapshot, { hasUnstoredApplication: false });
  write.updateUnchecked(getCompanies(context).doc(companyId), fields);
  writeSubmission(write, context, companyId, application);
  if (await replacesApprovedPixKey(context, companyId, application.pixKey)) {
    await announcePixKeyChange(write, context, companyId, fields.settlementPixKeyDisplay);
  }
}

/** A company that was approved before its rejection can hold money, which the new key would receive. */
export async function replacesApprovedPixKey(
  context: UserContext,
  companyId: string,
  pixKey: PixKey,
): Promise<boolean> {
  const { approvalCursor } = requireData(await getMerchantStateReference(context, companyId).get());
  return approvalCursor !== null && !isDeepStrictEqual(await getSettlementPixKey(context, companyId), pixKey);
}

function writeSubmission(write: AtomicWrite, context: UserContext, companyId: string, application: Application): void {
  writeCompanySecrets(write, context, companyId, application);
  writeAudit(
    write,
    { ...context, company: { id: companyId }, actor: context.user },
    { action: 'company.submitted', target: companyId, targetLabel: application.tradeName },
  );
}

function getApplicationFields({ taxId, pixKey, legalName, tradeName }: Application): ApplicationFields {
  return {
    taxIdDisplay: getTaxIdDisplay(taxId),
    legalName,
    tradeName,
    settlementPixKeyType: pixKey.type,
    settlementPixKeyDisplay: getPixKeyDisplay(pixKey),
    status: 'pending',
    rejectReason: null,
  };
}
