import { randomUUID } from 'node:crypto';
import { generateCnpj } from '@brazilian-utils/brazilian-utils/generate-cnpj';
import type { OperationInput, OperationName } from '@vintem/domain';
import { getLocalUrl } from '../../../dev/stack/settings';
import type { ProviderEventInput, ProviderEventType } from '../../../functions/src/provider/events';
import { createAddress } from '../../server/accounts/accountFixtures';
import { buildSlipRequest, createCharge } from '../../server/charges/chargeFixtures';
import { buildSlip } from '../../server/payouts/payoutFixtures';
import type { LocalServer } from '../../support/LocalServer';
import { COMPANY_PIX_KEY, createTestCompany, SAMPLE_DOCUMENT, type TestCompany } from '../../support/TestCompany';

export interface InputFixture {
  company: TestCompany;
  memberId: string;
  device: { deviceId: string; serial: string };
  sale: { saleId: string; providerRef: string };
  charge: { id: string; providerRef: string };
  entryId: string;
  withdrawalId: string;
}

/** A company with something for the requests to name, so that their mutations get past the handlers' lookups. */
export async function createInputFixture(server: LocalServer): Promise<InputFixture> {
  const company = await createTestCompany(server);
  await company.fund(100_000_000);
  const [entry] = await company.list('statementEntries');
  if (!entry) throw new Error('fund wrote no statement entry');
  const withdrawal = { idempotencyKey: randomUUID(), unitId: null, amountCents: 100, pixKey: null };
  return {
    company,
    memberId: (await company.addMember('operator')).id,
    device: await company.addDevice(),
    sale: await company.sendSale(),
    charge: await createCharge(company),
    entryId: entry.id,
    withdrawalId: (await company.owner.call('requestWithdrawal', withdrawal)).withdrawalId,
  };
}

export function buildValidRequests(fixture: InputFixture): { [Name in OperationName]: OperationInput<Name> } {
  const { company, memberId: userId } = fixture;
  const { deviceId } = fixture.device;
  const { unitId, id: companyId } = company;
  const id = randomUUID();
  const name = `Loja ${id.slice(0, 8)}`;
  const email = createAddress();
  const { line } = buildSlip({ amountCents: 100, dueDate: null });
  const code = '123456';
  const language = 'pt-BR';
  const newPassword = 'outra-senha-de-teste';
  const passwordToken = 'e30.e30.c2lnbmF0dXJl';
  const pixKey = COMPANY_PIX_KEY;
  const withdrawal = { unitId, amountCents: 100, pixKey };
  const access = { role: 'manager' as const, unitIds: [unitId], actionCode: code };
  const application = { taxId: generateCnpj(), legalName: name, tradeName: name, pixKey, document: SAMPLE_DOCUMENT };

  return {
    sendSignInCode: { language },
    verifySignInCode: { code, name, language },
    sendPasswordResetCode: { email, language },
    resetPassword: { email, code, newPassword, language },
    sendActionCode: { action: { kind: 'withdrawToNewKey', pixKey, amountCents: 100 } },
    changePassword: { passwordToken, newPassword },
    signOutEverywhere: {},
    exportPersonalData: {},
    listSolelyOwnedCompanies: {},
    getCompanyOpenItems: {},
    closeCompany: { passwordToken },
    deleteAccount: { passwordToken },
    submitCompany: { companyId: id, ...application },
    renameCompany: { tradeName: name },
    changeSettlementPixKey: { pixKey: { type: 'email', value: email }, actionCode: code },
    addUnit: { name },
    renameUnit: { unitId, name },
    setUnitArchived: { unitId, isArchived: false },
    inviteMember: { email, ...access },
    resendInvitation: { invitationId: id },
    revokeInvitation: { invitationId: id },
    listInvitations: {},
    acceptInvitation: { companyId, invitationId: id },
    declineInvitation: { companyId, invitationId: id },
    updateMember: { userId, ...access },
    removeMember: { userId },
    addDevice: { serial: id.slice(0, 8), label: name, unitId },
    updateDevice: { deviceId, label: name, unitId },
    setDeviceBlocked: { deviceId, isBlocked: false },
    writeAudit: { action: 'receipt.shared', target: fixture.sale.saleId },
    createCharge: { ...buildSlipRequest(company), description: name, externalReference: name },
    issueChargeCode: { saleId: fixture.charge.id },
    cancelCharge: { saleId: fixture.charge.id },
    computeFees: { method: 'credit', installments: 3, grossCents: 30_000 },
    reconcileEntries: { entryIds: [fixture.entryId], reconciled: true },
    previewWithdrawal: withdrawal,
    requestWithdrawal: { idempotencyKey: id, ...withdrawal, actionCode: code },
    lookupPixKey: { pixKey },
    lookupBill: { line },
    payBill: { idempotencyKey: id, unitId, line, amountCents: 100 },
    saveBill: { unitId, line, amountCents: 100 },
    deleteSavedBill: { savedBillId: id },
    refundSale: { idempotencyKey: id, saleId: fixture.sale.saleId },
    createApiKey: { name, scopes: ['charges'], unitIds: [unitId] },
    revokeApiKey: { apiKeyId: id },
    addWebhookEndpoint: { url: `${getLocalUrl('webhookReceiver')}/${id}` },
    removeWebhookEndpoint: { endpointId: id },
    sendTestWebhook: { endpointId: id },
    resendWebhookDelivery: { deliveryId: id },
  };
}

type ValidEvents = { [Type in ProviderEventType]: Omit<Extract<ProviderEventInput, { type: Type }>, 'type'> };

export function buildValidEvents({ company, device, sale, charge, withdrawalId }: InputFixture): ValidEvents {
  const id = randomUUID();
  const envelope = { merchantId: company.id, occurredAt: company.server.clock.getNow().toISOString() };
  const payment = { ...envelope, providerRef: id, method: 'credit', installments: 2, grossCents: 5_000 } as const;
  const card = { cardBrand: 'Visa', cardLast4: '4242', nsu: '1', authorizationCode: 'A1', endToEndId: 'E1' };
  const dispute = { ...envelope, providerRef: sale.providerRef, disputeId: 'dispute-1' };
  const feeRules = [{ method: 'pix' as const, installments: 1, rateBp: 99, fixedCents: 0 }];
  const result = { status: 'failed', providerRef: id, failReason: 'returned', transactionId: id } as const;

  return {
    'sale.approved': { ...payment, ...card, unitId: company.unitId },
    'sale.refused': { ...payment, deviceSerial: device.serial, reason: 'issuerDeclined' },
    'charge.paid': { ...envelope, providerRef: charge.providerRef, paidCents: 5_000, endToEndId: 'E1' },
    'sale.refunded': { ...envelope, providerRef: sale.providerRef },
    'sale.chargeback': dispute,
    'sale.disputeWon': dispute,
    'device.heartbeat': { ...envelope, deviceSerial: device.serial },
    'payout.updated': { ...envelope, kind: 'withdrawal', payoutId: withdrawalId, ...result },
    'merchant.feesChanged': { ...envelope, feeRules },
    'merchant.approved': { ...envelope, settlementPlan: 'd1', feeRules },
    'merchant.suspended': { ...envelope, reason: 'Em análise' },
    'merchant.rejected': { ...envelope, reason: 'Documento ilegível' },
  };
}
