import type { Sale } from '@vintem/domain';
import { v4 } from 'uuid';
import { createRandom, type Random } from '../../../dev/seed/random';
import type { ServerContext } from '../../../functions/src/core/context';
import type { PayoutResult } from '../../../functions/src/provider/PaymentProvider';
import { STANDARD_FEE_RULES } from '../../fakeProvider/feeTable';
import type { LocalServer } from '../../support/LocalServer';
import { createTestCompany, type TestCompany } from '../../support/TestCompany';
import type { Sequence } from '../model/findReachableStates';
import { changeFees } from '../model/sales';
import { getModelView, type LedgerView, type ModelState } from '../model/state';

const EARLIEST_START_MS = Date.parse('2027-01-11T00:00:00.000Z');
const START_RANGE_MINUTES = 3 * 365 * 1_440;

/** One request to the server: an event's delivery, a call or a job run. */
export interface Operation {
  name: string;
  details: object;
  /** Resolves to the event's decision, `succeeded` or an error code. */
  run: (context: ServerContext) => Promise<string>;
  /** What the model does for it. `outcome` is undefined when a fault hid the result. */
  getSequences: (result: { outcome: string | undefined; wasInterrupted: boolean }) => Sequence[];
}

/** Everything that one seed knows. */
export interface Scenario {
  random: Random;
  company: TestCompany;
  /** Every model state that explains the history so far. A fault can hide which one is true. */
  states: [ModelState, ...ModelState[]];
  /** The database after the latest operation. */
  view: LedgerView;
  storedSales: Sale[];
  /** Deliveries that the provider repeats until the server acknowledges them. */
  outbox: Set<Operation>;
  /** Deliveries and calls already made, which can be repeated at any time. */
  history: Operation[];
  /** Payments that the provider has taken, whether or not the server has heard of them. */
  payments: { saleKey: string; providerRef: string }[];
  openDisputes: { saleKey: string; providerRef: string; disputeId: string }[];
  bills: { barcode: string; amountCents: number }[];
  /** By payout ID, what the provider answers, or will answer when the order first reaches it. */
  providerStatuses: Map<string, PayoutResult['status']>;
}

export async function createScenario(server: LocalServer, seed: number): Promise<Scenario> {
  const random = createRandom(String(seed));
  server.clock.set(new Date(EARLIEST_START_MS + random.getInteger(0, START_RANGE_MINUTES) * 60_000));
  const settlementPlan = random.pickItem(['d1', 'd1', 'd1', 'd30'] as const);
  const unitNames = ['Centro', 'Moema', 'Pinheiros'].slice(0, random.getInteger(1, 3));
  const company = await createTestCompany(server, { settlementPlan, unitNames });

  const firstDueDays = settlementPlan === 'd1' ? 1 : 30;
  const state = { unitIds: company.unitIds, firstDueDays, fees: {}, sales: {}, payouts: {}, settlementPages: {} };
  changeFees(state, STANDARD_FEE_RULES, server.clock.getNow().getTime());
  return {
    random,
    company,
    states: [state],
    view: getModelView(state),
    storedSales: [],
    outbox: new Set(),
    history: [],
    payments: [],
    openDisputes: [],
    bills: [],
    providerStatuses: new Map(),
  };
}

export function getNowMs({ company }: Scenario): number {
  return company.server.clock.getNow().getTime();
}

export function generateId({ random }: Scenario): string {
  return v4({ random: Uint8Array.from({ length: 16 }, () => random.getInteger(0, 255)) });
}

/** From 1 cent, where fees reach the gross, to R$ 5.000,00. */
export function generateAmountCents({ random }: Scenario): number {
  return random.getInteger(1, random.pickItem([30, 500, 20_000, 20_000, 500_000, 500_000]));
}

export function drawChance({ random }: Scenario, percent: number): boolean {
  return random.getInteger(1, 100) <= percent;
}

/** Favors the last few items, so that concurrent operations meet on the same one. */
export function pickRecentItem<Item>(scenario: Scenario, items: readonly Item[]): Item | undefined {
  if (items.length === 0) return undefined;
  return scenario.random.pickItem(drawChance(scenario, 60) ? items.slice(-3) : items);
}

export function getProviderStatus({ providerStatuses }: Scenario, payoutId: string): PayoutResult['status'] {
  const status = providerStatuses.get(payoutId);
  if (!status) throw new RangeError(`No request had payoutId ${payoutId}`);
  return status;
}
