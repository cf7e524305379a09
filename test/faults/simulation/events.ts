import { paymentMethods } from '@vintem/domain';
import { z } from 'zod';
import { createProviderWebhook } from '../../../functions/src/provider/createProviderWebhook';
import { STANDARD_FEE_RULES } from '../../fakeProvider/feeTable';
import { buildSignedRequest } from '../../fakeProvider/signEvents';
import type { CompanyEvent } from '../../support/TestCompany';
import { advancePayout } from '../model/payouts';
import { changeFees, openReversal, payCharge, recordSale, winDispute } from '../model/sales';
import type { Transition } from '../model/state';
import { getSaleKey } from './readLedger';
import {
  drawChance,
  generateAmountCents,
  generateId,
  getNowMs,
  pickRecentItem,
  type Operation,
  type Scenario,
} from './scenario';

const DAY_MS = 86_400_000;

const replySchema = z.object({ results: z.tuple([z.object({ decision: z.string() })]) });

/** Puts the event in the provider's outbox. */
function queueEvent(scenario: Scenario, event: CompanyEvent, transition: Transition): Operation {
  const details = { occurredAt: new Date(getNowMs(scenario)).toISOString(), ...event };
  const body = JSON.stringify({ events: [{ merchantId: scenario.company.id, ...details }] });
  const operation: Operation = {
    name: event.type,
    details,
    async run(context) {
      const response = await createProviderWebhook(() => context).request('/', buildSignedRequest(body));
      const [{ decision }] = replySchema.parse(await response.json()).results;
      if (decision !== 'retry') scenario.outbox.delete(operation);
      return decision;
    },
    getSequences: ({ outcome }) => [[{ transition, outcome, isOptional: outcome === undefined }]],
  };
  scenario.outbox.add(operation);
  return operation;
}

export function queueSale(scenario: Scenario): Operation {
  const { random, company } = scenario;
  const providerRef = generateId(scenario);
  const method = random.pickItem([...paymentMethods, 'credit', 'credit', 'pix'] as const);
  const installments = method === 'credit' ? random.pickItem([1, 2, 2, 3, 3, random.getInteger(4, 12)]) : 1;
  const occurredAtMs = getNowMs(scenario) - (drawChance(scenario, 30) ? random.getInteger(0, 70 * DAY_MS) : 0);
  const terms = { method, installments, grossCents: generateAmountCents(scenario) };
  const unitId = random.pickItem(company.unitIds);
  const fields = { ...terms, providerRef, unitId, occurredAt: new Date(occurredAtMs).toISOString() };
  const payment = { ...terms, unitId, occurredAtMs };
  scenario.payments.push({ saleKey: providerRef, providerRef });

  if (drawChance(scenario, 4)) {
    return queueEvent(scenario, { type: 'sale.refused', ...fields, reason: 'issuerDeclined' }, (state) =>
      recordSale(state, providerRef, { ...payment, status: 'refused' }),
    );
  }
  if (drawChance(scenario, 4)) {
    return queueEvent(scenario, { type: 'sale.approved', ...fields, deviceSerial: 'UNREGISTERED' }, (state) =>
      recordSale(state, providerRef, { ...payment, unitId: company.unitId, status: 'voided' }),
    );
  }
  return queueEvent(scenario, { type: 'sale.approved', ...fields }, (state) =>
    recordSale(state, providerRef, { ...payment, status: 'approved' }),
  );
}

export function queueChargePayment(scenario: Scenario): Operation | undefined {
  const unpaidCharges = scenario.storedSales.filter(
    (sale) => sale.charge && !scenario.payments.some(({ providerRef }) => providerRef === sale.providerRef),
  );
  const sale = pickRecentItem(scenario, unpaidCharges);
  if (!sale) return undefined;
  const { providerRef } = sale;
  const paidCents = drawChance(scenario, 75) ? sale.grossCents : generateAmountCents(scenario);
  const occurredAtMs = getNowMs(scenario);
  scenario.payments.push({ saleKey: getSaleKey(sale), providerRef });
  return queueEvent(scenario, { type: 'charge.paid', providerRef, paidCents }, (state) =>
    payCharge(state, getSaleKey(sale), paidCents, occurredAtMs),
  );
}

export function queueProviderRefund(scenario: Scenario): Operation | undefined {
  const payment = pickRecentItem(scenario, scenario.payments);
  if (!payment) return undefined;
  return queueEvent(scenario, { type: 'sale.refunded', providerRef: payment.providerRef }, (state) =>
    openReversal(state, payment.saleKey, 'providerRefund'),
  );
}

export function queueChargeback(scenario: Scenario): Operation | undefined {
  const payment = pickRecentItem(scenario, scenario.payments);
  if (!payment) return undefined;
  const disputeId = generateId(scenario);
  scenario.openDisputes.push({ ...payment, disputeId });
  return queueEvent(scenario, { type: 'sale.chargeback', providerRef: payment.providerRef, disputeId }, (state) =>
    openReversal(state, payment.saleKey, disputeId),
  );
}

export function queueWonDispute(scenario: Scenario): Operation | undefined {
  const dispute = pickRecentItem(scenario, scenario.openDisputes);
  if (!dispute) return undefined;
  const { saleKey, providerRef, disputeId } = dispute;
  scenario.openDisputes = scenario.openDisputes.filter((openDispute) => openDispute !== dispute);
  return queueEvent(scenario, { type: 'sale.disputeWon', providerRef, disputeId }, (state) =>
    winDispute(state, saleKey, disputeId),
  );
}

export function queueFeeChange(scenario: Scenario): Operation {
  const { random } = scenario;
  const feeRules = STANDARD_FEE_RULES.filter(({ method }) => method === 'pix' || drawChance(scenario, 50)).map(
    (rule) => ({ ...rule, rateBp: random.getInteger(0, 1_500), fixedCents: random.pickItem([0, 0, 7, 349]) }),
  );
  const changedAtMs = getNowMs(scenario);
  return queueEvent(scenario, { type: 'merchant.feesChanged', feeRules }, (state) =>
    changeFees(state, feeRules, changedAtMs),
  );
}

/** Changes the payout's status at the provider. */
export async function queuePayoutResult(
  scenario: Scenario,
  payout: Parameters<Scenario['company']['server']['provider']['finishPayout']>[1],
): Promise<Operation> {
  const { company } = scenario;
  const event = await company.server.provider.finishPayout(company.id, payout);
  scenario.providerStatuses.set(payout.payoutId, payout.status);
  return queueEvent(scenario, event, (state) => advancePayout(state, payout.payoutId, payout.status));
}

/** Pays or fails a payout in progress, or returns a paid one. */
export async function queueRandomPayoutResult(scenario: Scenario): Promise<Operation | undefined> {
  const { company } = scenario;
  const { payouts } = await company.server.provider.getState(company.id);
  const status = drawChance(scenario, 70) ? 'processing' : 'paid';
  const payout = pickRecentItem(
    scenario,
    payouts.filter(({ result }) => result.status === status),
  );
  if (!payout) return undefined;
  const nextStatus = status === 'paid' || drawChance(scenario, 40) ? 'failed' : 'paid';
  return queuePayoutResult(scenario, { kind: payout.order.kind, payoutId: payout.id, status: nextStatus });
}
