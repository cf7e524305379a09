import { jobs } from '../../../functions/src/jobs';
import { buildBillPayment, buildCancellation, buildCharge, buildSellerRefund, buildWithdrawal } from './calls';
import {
  queueChargeback,
  queueChargePayment,
  queueFeeChange,
  queueProviderRefund,
  queueRandomPayoutResult,
  queueSale,
  queueWonDispute,
} from './events';
import { faultKinds, type Fault } from './injectFault';
import { buildExpiryJob, buildResendJob, buildSettlementJob } from './jobs';
import type { PlannedOperation } from './runGroup';
import { drawChance, pickRecentItem, type Operation, type Scenario } from './scenario';

const HOUR_MS = 3_600_000;
const DELAYED_EVENT_PERCENT = 25;
const FAULT_PERCENT = 50;
// Each job multiplies the interleavings that the model has to try.
const MAX_CONCURRENT_JOBS = 2;

/** Returns undefined when the scenario has nothing for the operation to act on. */
type OperationSource = (scenario: Scenario) => Operation | undefined | Promise<Operation | undefined>;

const pickDelayedEvent: OperationSource = (scenario) => pickRecentItem(scenario, [...scenario.outbox]);
const pickDuplicate: OperationSource = (scenario) => pickRecentItem(scenario, scenario.history);

function delaySometimes(queueEvent: OperationSource): OperationSource {
  return async (scenario) => {
    const operation = await queueEvent(scenario);
    return drawChance(scenario, DELAYED_EVENT_PERCENT) ? undefined : operation;
  };
}

function repeatByWeight(...entries: [OperationSource, number][]): OperationSource[] {
  return entries.flatMap(([source, weight]) => Array.from({ length: weight }, () => source));
}

const BALANCE_SOURCES = repeatByWeight(
  [buildWithdrawal, 14],
  [buildBillPayment, 8],
  [buildSellerRefund, 5],
  [buildSettlementJob, 10],
  [buildResendJob, 4],
  [delaySometimes(queueRandomPayoutResult), 10],
  [delaySometimes(queueChargeback), 4],
  [delaySometimes(queueWonDispute), 4],
  [delaySometimes(queueProviderRefund), 1],
);
const ALL_SOURCES = [
  ...BALANCE_SOURCES,
  ...repeatByWeight(
    [delaySometimes(queueSale), 30],
    [delaySometimes(queueChargePayment), 6],
    [delaySometimes(queueFeeChange), 3],
    [buildCharge, 7],
    [buildCancellation, 3],
    [buildExpiryJob, 2],
    [pickDelayedEvent, 18],
    [pickDuplicate, 10],
  ),
];

/** Advances the clock, and returns 1 to 4 operations, at most `maxSize`, to run concurrently. */
export async function generateGroup(scenario: Scenario, maxSize: number): Promise<PlannedOperation[]> {
  const { random } = scenario;
  const { clock } = scenario.company.server;
  if (drawChance(scenario, 20)) clock.advance(random.getInteger(0, random.pickItem([2, 72, 72, 800]) * HOUR_MS));

  const size = Math.min(maxSize, random.pickItem([1, 1, 1, 2, 2, 3, 4]));
  const sources = size > 1 && drawChance(scenario, 30) ? BALANCE_SOURCES : ALL_SOURCES;
  const operations: Operation[] = [];
  while (operations.length < size) {
    // No two events share an instant, so the order of fee changes is defined.
    clock.advance(1_000);
    const isConcurrentCopy = operations.length > 0 && drawChance(scenario, 20);
    const operation = isConcurrentCopy ? random.pickItem(operations) : await random.pickItem(sources)(scenario);
    const jobCount = operations.filter(({ name }) => name in jobs).length;
    if (operation && (!(operation.name in jobs) || jobCount < MAX_CONCURRENT_JOBS)) operations.push(operation);
  }
  scenario.history.push(...operations);
  return operations.map((operation) => ({
    operation,
    fault: drawChance(scenario, FAULT_PERCENT) ? generateFault(scenario) : null,
    latencyMs: size > 1 ? random.pickItem([0, 0, 10, 40]) : 0,
  }));
}

function generateFault(scenario: Scenario): Fault {
  const { random } = scenario;
  const callIndex = random.pickItem([0, 0, 0, 0, 1, 1, 2]);
  return { kind: random.pickItem(faultKinds), callIndex, isFatal: drawChance(scenario, 50) };
}
