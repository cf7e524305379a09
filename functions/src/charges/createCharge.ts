import {
  DomainError,
  getSaoPauloDate,
  getSlipDueDateError,
  getSlipTerms,
  getTaxIdDisplay,
  PIX_CHARGE_LIFETIME_MS,
  type Charge,
  type OperationRequest,
  type Sale,
} from '@vintem/domain';
import { assertCompanyActive, assertUnitAccess } from '../core/access';
import { runAtomically, type AtomicWrite } from '../core/atomicWrite';
import type { ActorContext } from '../core/context';
import { computeKeyedHash } from '../core/cryptography';
import { deriveId, deriveSaleId } from '../core/ids';
import { getCollection, getCompanies, getPrivateCollection, readAll, requireData } from '../core/references';
import { enqueueWebhookEvent } from '../integrations/enqueueWebhookEvent';
import { computeFees } from '../sales/computeFees';
import { buildSale } from '../sales/saleStatus';
import { requestChargeCode } from './issueChargeCode';
import { createSlipPayer } from './slipPayers';

type ChargeRequest = OperationRequest<'createCharge'>;

/** Has the sale's ID and lasts as long as the sale, because the idempotency key decides that ID. */
interface ChargeRequestRecord {
  requestHash: string;
}

/** The sale is stored before the provider is called, so a timeout leaves no charge that the seller cannot see. */
export async function createCharge(context: ActorContext, request: ChargeRequest): Promise<{ saleId: string }> {
  assertUnitAccess(context.actor, request.unitId);
  const sale = await runAtomically(context, (write) => storeCharge(write, context, request));
  try {
    await requestChargeCode(context, sale);
  } catch (error) {
    if (!(error instanceof DomainError) || error.code !== 'providerUnavailable') throw error;
    context.logger.warn('Charge code not issued', { companyId: sale.companyId, saleId: sale.id });
  }
  return { saleId: sale.id };
}

async function storeCharge(write: AtomicWrite, context: ActorContext, request: ChargeRequest): Promise<Sale> {
  const { company } = context;
  const { id: companyId } = company;
  // A PIX txid has 26 to 35 alphanumerics, which a UUID without hyphens fits.
  const providerRef = deriveId('charge', companyId, request.idempotencyKey.toLowerCase()).replaceAll('-', '');
  const saleId = deriveSaleId(companyId, providerRef);
  const [saleSnapshot, recordSnapshot, unitSnapshot] = await readAll(context, [
    getCollection(context, companyId, 'sales').doc(saleId),
    getPrivateCollection<ChargeRequestRecord>(context, `companies/${companyId}/chargeRequests`).doc(saleId),
    getCollection(context, companyId, 'units').doc(request.unitId),
  ]);

  const requestHash = computeRequestHash(context, request);
  const storedSale = saleSnapshot.data();
  if (storedSale) {
    if (recordSnapshot.data()?.requestHash === requestHash) return storedSale;
    const message = `idempotencyKey ${request.idempotencyKey} was used with a different request`;
    throw new DomainError('idempotencyConflict', { message, param: 'idempotencyKey' });
  }

  assertCompanyActive(company);
  if (requireData(unitSnapshot).isArchived) {
    throw new DomainError('unitArchived', { message: `Unit ${request.unitId} is archived`, param: 'unitId' });
  }
  await assertPositiveNet(context, request);

  const now = context.getNow();
  const charge = buildCharge(request, now);
  const sale = buildSale(
    { ...request, id: saleId, companyId, installments: 1, grossCents: request.amountCents, providerRef, charge },
    { status: 'pending', reason: null, at: now.toISOString() },
  );
  write.create(saleSnapshot.ref, sale);
  write.create(recordSnapshot.ref, { requestHash });
  if (request.method === 'slip') createSlipPayer(write, context, sale, request.payer);
  if (!company.firstSteps.chargeCreated) {
    write.updateUnchecked(getCompanies(context).doc(companyId), { 'firstSteps.chargeCreated': true });
  }
  enqueueWebhookEvent(write, context, company, { kind: 'sale', sale, fee: null });
  return sale;
}

function computeRequestHash(context: ActorContext, request: ChargeRequest): string {
  const { method, unitId, amountCents, description, externalReference } = request;
  const fields = [method, unitId, String(amountCents), description ?? '', externalReference ?? ''];
  if (request.method === 'slip') {
    const { name, taxId, postalCode, address, city, state } = request.payer;
    fields.push(request.dueDate, name, taxId, postalCode, address, city, state);
  }
  return computeKeyedHash(context.config, 'chargeRequest', ...fields);
}

async function assertPositiveNet(context: ActorContext, { method, amountCents }: ChargeRequest): Promise<void> {
  const { netCents } = await computeFees(context, { method, installments: 1, grossCents: amountCents });
  if (netCents > 0) return;
  // Operators receive this message, so it names no fee.
  throw new DomainError('amountBelowFee', { message: 'amountCents is too low for this method', param: 'amountCents' });
}

function buildCharge(request: ChargeRequest, now: Date): Charge {
  if (request.method === 'pix') {
    const expiresAt = new Date(now.getTime() + PIX_CHARGE_LIFETIME_MS).toISOString();
    return { code: null, expiresAt, dueDate: null, payerName: null, payerTaxIdDisplay: null };
  }

  const { dueDate, payer } = request;
  const errorCode = getSlipDueDateError(dueDate, getSaoPauloDate(now));
  if (errorCode) throw new DomainError(errorCode, { message: `dueDate ${dueDate} is out of range`, param: 'dueDate' });
  return {
    code: null,
    ...getSlipTerms(dueDate),
    payerName: payer.name,
    payerTaxIdDisplay: getTaxIdDisplay(payer.taxId),
  };
}
