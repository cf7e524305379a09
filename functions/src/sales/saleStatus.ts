import { canTransitionSale, getSaleSearchTerms, getSaoPauloDate, type Sale, type StatusChange } from '@vintem/domain';

type RequiredFields = 'id' | 'companyId' | 'unitId' | 'method' | 'installments' | 'grossCents' | 'providerRef';
type OptionalFields =
  | 'deviceId'
  | 'deviceSerial'
  | 'cardBrand'
  | 'cardLast4'
  | 'nsu'
  | 'authorizationCode'
  | 'endToEndId'
  | 'description'
  | 'externalReference'
  | 'charge';

export type SaleDraft = Pick<Sale, RequiredFields> & { [Field in OptionalFields]?: Sale[Field] | undefined };

/** A new sale in its first status. `bookSale` completes an approved one. */
export function buildSale(draft: SaleDraft, change: StatusChange): Sale {
  const { id, companyId, unitId, method, installments, grossCents, providerRef, nsu = null, cardLast4 = null } = draft;
  return {
    id,
    companyId,
    unitId,
    deviceId: draft.deviceId ?? null,
    deviceSerial: draft.deviceSerial ?? null,
    method,
    installments,
    grossCents,
    status: change.status,
    statusReason: change.reason,
    isRefundInProgress: false,
    history: [change],
    providerRef,
    createdAt: change.at,
    approvedAt: null,
    occurredAt: change.at,
    saoPauloDate: getSaoPauloDate(new Date(change.at)),
    settleDate: null,
    cardBrand: draft.cardBrand ?? null,
    cardLast4,
    nsu,
    authorizationCode: draft.authorizationCode ?? null,
    endToEndId: draft.endToEndId ?? null,
    description: draft.description || null,
    externalReference: draft.externalReference ?? null,
    charge: draft.charge ?? null,
    searchTerms: getSaleSearchTerms({ grossCents, nsu, cardLast4 }),
  };
}

/** Returns the sale in its next status. Every status change passes here, and so through the transition table. */
export function transitionSale(sale: Sale, change: StatusChange): Sale {
  if (!canTransitionSale(sale.status, change.status)) {
    throw new RangeError(`Sale ${sale.id} cannot change from ${sale.status} to ${change.status}`);
  }
  return { ...sale, status: change.status, statusReason: change.reason, history: [...sale.history, change] };
}
