// What happens to the bakery besides its daily sales, so that every screen and status has something to show.
import { randomUUID } from 'node:crypto';
import { addCalendarDays, getSaoPauloDate, MAX_RECONCILED_ENTRIES } from '@vintem/domain';
import { STANDARD_FEE_RULES } from '../../test/fakeProvider/feeTable';
import { getLocalUrl } from '../stack/settings';
import { buildBillLine } from './buildBillLine';
import { buildSale } from './buildSale';
import type { Bakery } from './createBakery';
import type { Random } from './random';

type Incident = (bakery: Bakery, random: Random) => Promise<void>;

const PAYER = {
  name: 'Buffet Jasmim Ltda',
  taxId: '11.444.777/0001-61',
  postalCode: '01310-100',
  address: 'Avenida Paulista, 900, Bela Vista',
  city: 'São Paulo',
  state: 'SP',
};

function getDate({ company }: Bakery, daysFromNow: number): string {
  return addCalendarDays(getSaoPauloDate(company.server.clock.getNow()), daysFromNow);
}

async function createSlip(bakery: Bakery, amountCents: number, description: string): Promise<string> {
  const { unitId } = bakery.company;
  const slip = { method: 'slip' as const, unitId, amountCents, description, dueDate: getDate(bakery, 7), payer: PAYER };
  return (await bakery.manager.call('createCharge', { idempotencyKey: randomUUID(), ...slip })).saleId;
}

const paySlip: Incident = async (bakery) => {
  const { providerRef, grossCents } = await bakery.company.get(
    'sales',
    await createSlip(bakery, 124_000, 'Pães para evento'),
  );
  await bakery.company.applyEvent({ type: 'charge.paid', providerRef, paidCents: grossCents });
};

const disputeSale: Incident = async ({ company }) => {
  const sale = (await company.list('sales')).find(
    ({ status, installments }) => status === 'approved' && installments === 3,
  );
  if (sale)
    await company.applyEvent({ type: 'sale.chargeback', providerRef: sale.providerRef, disputeId: randomUUID() });
};

const refundSale: Incident = async ({ company }) => {
  const { saleId } = await company.sendSale({ grossCents: 6_450 });
  await company.owner.call('refundSale', { idempotencyKey: randomUUID(), saleId });
};

const changeFees: Incident = async ({ company }) => {
  const feeRules = STANDARD_FEE_RULES.map((rule) => (rule.method === 'debit' ? { ...rule, rateBp: 139 } : rule));
  await company.applyEvent({ type: 'merchant.feesChanged', feeRules });
};

const blockSpareDevice: Incident = async ({ company, spareDevice }, random) => {
  const { deviceId, serial, unitId } = spareDevice;
  await company.applyEvent({ type: 'device.heartbeat', deviceSerial: serial });
  await company.owner.call('setDeviceBlocked', { deviceId, isBlocked: true });
  await company.sendSale(
    buildSale(random, { method: 'debit', grossCents: 4_290, installments: 1, deviceSerial: serial, unitId }),
  );
};

const failWithdrawal: Incident = async ({ company }) => {
  await company.server.provider.queueBehavior(company.id, 'payout', { payoutStatus: 'failed' });
  await company.owner.call('requestWithdrawal', {
    idempotencyKey: randomUUID(),
    unitId: null,
    amountCents: 50_000,
    pixKey: null,
  });
};

const reconcileRecentEntries: Incident = async ({ company }) => {
  const entries = (await company.list('statementEntries')).sort((a, b) => b.occurredAt.localeCompare(a.occurredAt));
  const entryIds = entries.slice(0, MAX_RECONCILED_ENTRIES).map((entry) => entry.id);
  await company.owner.call('reconcileEntries', { entryIds, reconciled: true });
};

const leaveChargesOpen: Incident = async (bakery) => {
  const pix = {
    method: 'pix' as const,
    unitId: bakery.company.unitId,
    amountCents: 5_000,
    description: 'Bolo de cenoura',
  };
  await bakery.operator.call('createCharge', { idempotencyKey: randomUUID(), ...pix });
  await createSlip(bakery, 86_000, 'Coffee break para 40 pessoas');
};

const saveBills: Incident = async (bakery, random) => {
  const { company, manager } = bakery;
  const bills = [
    { payee: 'Luz Paulista S.A.', amountCents: 74_215, dueDate: getDate(bakery, 1) },
    { payee: 'Moinho Sul Ltda', amountCents: 134_800, dueDate: getDate(bakery, 9) },
    { payee: 'Imobiliária Bandeirante', amountCents: 680_000, dueDate: getDate(bakery, 21) },
  ];
  for (const { payee, ...bill } of bills) {
    const { line, barcode } = buildBillLine(random, bill);
    await company.server.provider.setBill(company.id, barcode, { payee });
    await manager.call('saveBill', { unitId: company.unitId, line });
  }
};

const inviteOperator: Incident = async ({ company }) => {
  await company.owner.call('inviteMember', {
    email: 'dora@aurora.example',
    role: 'operator',
    unitIds: company.unitIds.slice(-1),
  });
};

const connectIntegrations: Incident = async ({ company }) => {
  await company.owner.call('createApiKey', { name: 'Loja virtual', scopes: ['read', 'charges'], unitIds: null });
  const { endpointId } = await company.owner.call('addWebhookEndpoint', {
    url: `${getLocalUrl('webhookReceiver')}/loja`,
  });
  await company.owner.call('sendTestWebhook', { endpointId });
};

/** Each runs after that day's sales. */
export const INCIDENTS_BY_DAYS_AGO: Record<number, Incident[]> = {
  20: [paySlip],
  15: [changeFees],
  9: [disputeSale],
  6: [blockSpareDevice, paySlip],
  4: [refundSale],
  3: [failWithdrawal, reconcileRecentEntries],
  1: [leaveChargesOpen, inviteOperator],
  0: [saveBills, connectIntegrations],
};
