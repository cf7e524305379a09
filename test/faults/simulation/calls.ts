import { buildBankSlipBarcode, DomainError, operations, type OperationInput, type OperationName } from '@vintem/domain';
import { runOperation } from '../../../functions/src/callables/runOperation';
import { PAYER } from '../../server/charges/chargeFixtures';
import { addDays, getDate, getSlipExpiryMs } from '../model/calendar';
import { advancePayout, getSpendableCents, reservePayout, type PayoutRequest } from '../model/payouts';
import { cancelCharge, createCharge } from '../model/sales';
import type { Transition } from '../model/state';
import { INJECTED_FAULT_MESSAGE } from './injectFault';
import { getSaleKey } from './readLedger';
import {
  drawChance,
  generateAmountCents,
  generateId,
  getNowMs,
  getProviderStatus,
  pickRecentItem,
  type Operation,
  type Scenario,
} from './scenario';

const PIX_LIFETIME_MS = 30 * 60_000;

/** `transitions` are the call's own and then those that follow its success. */
function buildCall<Name extends OperationName>(
  { company }: Scenario,
  name: Name,
  request: OperationInput<Name> & object,
  ...[transition, ...laterTransitions]: [Transition, ...Transition[]]
): Operation {
  const data = { operation: name, companyId: company.id, request };
  return {
    name,
    details: request,
    async run(context) {
      try {
        await runOperation(context, { callable: operations[name].callable, caller: company.owner.caller, data });
        return 'succeeded';
      } catch (error) {
        if (error instanceof Error && error.message === INJECTED_FAULT_MESSAGE) return 'retry';
        if (error instanceof DomainError) return error.code;
        throw error;
      }
    },
    getSequences({ outcome, wasInterrupted }) {
      const isRefused = outcome !== undefined && outcome !== 'succeeded';
      const laterSteps = laterTransitions.map((later) => ({ transition: later, isOptional: wasInterrupted }));
      return [[{ transition, outcome, isOptional: outcome === undefined }, ...(isRefused ? [] : laterSteps)]];
    },
  };
}

export function buildCharge(scenario: Scenario): Operation {
  const { random, company } = scenario;
  const key = generateId(scenario);
  const unitId = random.pickItem(company.unitIds);
  const amountCents = generateAmountCents(scenario);
  const fields = { idempotencyKey: key, externalReference: key, unitId, amountCents };
  if (drawChance(scenario, 50)) {
    const terms = { method: 'pix', unitId, grossCents: amountCents } as const;
    return buildCall(scenario, 'createCharge', { method: 'pix', ...fields }, (state) =>
      createCharge(state, key, terms, getNowMs(scenario) + PIX_LIFETIME_MS),
    );
  }

  const dueDate = addDays(getDate(getNowMs(scenario)), random.getInteger(0, 10));
  return buildCall(scenario, 'createCharge', { method: 'slip', ...fields, dueDate, payer: PAYER }, (state) => {
    // A replay can come days after the request that was refused or interrupted.
    if (!state.sales[key] && dueDate < getDate(getNowMs(scenario))) return ['dueDateInPast', 'amountBelowFee'];
    return createCharge(state, key, { method: 'slip', unitId, grossCents: amountCents }, getSlipExpiryMs(dueDate));
  });
}

export function buildCancellation(scenario: Scenario): Operation | undefined {
  const sale = pickRecentItem(
    scenario,
    scenario.storedSales.filter(({ status }) => status === 'pending'),
  );
  if (!sale) return undefined;
  return buildCall(scenario, 'cancelCharge', { saleId: sale.id }, (state) =>
    cancelCharge(state, getSaleKey(sale), getNowMs(scenario)),
  );
}

export function buildWithdrawal(scenario: Scenario): Operation | undefined {
  const source = generatePayoutSource(scenario);
  if (!source) return undefined;
  const { idempotencyKey, transitions } = planPayout(scenario, { kind: 'withdrawal', ...source });
  return buildCall(scenario, 'requestWithdrawal', { idempotencyKey, ...source, pixKey: null }, ...transitions);
}

export function buildBillPayment(scenario: Scenario): Operation | undefined {
  const source = generatePayoutSource(scenario);
  if (!source) return undefined;
  const { unitId, amountCents } = source;
  const slip = { bankCode: '999', amountCents, dueDate: null, freeField: scenario.random.getDigits(25) };
  const earlierBill = drawChance(scenario, 35) ? pickRecentItem(scenario, scenario.bills) : undefined;
  const bill = earlierBill ?? { barcode: buildBankSlipBarcode(slip), amountCents };
  scenario.bills.push(bill);

  const { idempotencyKey, transitions } = planPayout(scenario, { kind: 'bill', unitId, ...bill });
  const request = { idempotencyKey, unitId, line: bill.barcode, amountCents: bill.amountCents };
  return buildCall(scenario, 'payBill', request, ...transitions);
}

export function buildSellerRefund(scenario: Scenario): Operation | undefined {
  const saleKeys = scenario.payments.map(({ saleKey }) => saleKey);
  const storedSales = saleKeys.flatMap((key) => scenario.storedSales.filter((sale) => getSaleKey(sale) === key));
  const sale = pickRecentItem(scenario, storedSales);
  if (!sale) return undefined;
  const { idempotencyKey, transitions } = planPayout(scenario, { kind: 'refund', saleKey: getSaleKey(sale) });
  return buildCall(scenario, 'refundSale', { idempotencyKey, saleId: sale.id }, ...transitions);
}

/** The amounts include all that can be spent and one cent more, and those that two concurrent payouts cannot share. */
function generatePayoutSource(scenario: Scenario): { unitId: string | null; amountCents: number } | undefined {
  const unitId = scenario.random.pickItem([null, ...scenario.company.unitIds]);
  const spendableCents = getSpendableCents(scenario.states[0], unitId);
  if (spendableCents < 100 && drawChance(scenario, 85)) return undefined;
  const shares = [0.02, 0.05, 0.1, 0.2, 0.6, 0.6, 1].map((share) => Math.floor(spendableCents * share));
  return { unitId, amountCents: Math.max(100, scenario.random.pickItem([...shares, spendableCents + 1])) };
}

function planPayout(
  scenario: Scenario,
  request: PayoutRequest,
): { idempotencyKey: string; transitions: [Transition, Transition] } {
  const id = generateId(scenario);
  scenario.providerStatuses.set(id, scenario.random.pickItem(['paid', 'paid', 'processing', 'processing', 'failed']));
  return {
    idempotencyKey: id,
    transitions: [
      (state) => reservePayout(state, id, request, getNowMs(scenario)),
      (state) =>
        state.payouts[id]?.status === 'requested' ? advancePayout(state, id, getProviderStatus(scenario, id)) : [],
    ],
  };
}
