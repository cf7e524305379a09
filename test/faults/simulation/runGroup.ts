import { isDeepStrictEqual } from 'node:util';
import { expect } from 'vitest';
import type { PaymentProvider } from '../../../functions/src/provider/PaymentProvider';
import { findReachableStates } from '../model/findReachableStates';
import { getModelView } from '../model/state';
import { INJECTED_FAULT_MESSAGE, injectFault, type FaultPlan } from './injectFault';
import { readLedger } from './readLedger';
import { getProviderStatus, type Operation, type Scenario } from './scenario';

export interface PlannedOperation extends FaultPlan {
  operation: Operation;
}

export interface OperationResult {
  name: string;
  details: object;
  outcome: string;
  injectedFault: string | null;
}

/** Runs the operations concurrently. Some order of them in the model must give their outcomes and the stored ledger. */
export async function runGroup(scenario: Scenario, group: PlannedOperation[]): Promise<OperationResult[]> {
  const { server } = scenario.company;
  const provider = createScriptedProvider(scenario);
  const runs = await Promise.all(
    group.map(async ({ operation, ...plan }) => {
      const context = injectFault({ ...server.context, provider }, plan);
      return { operation, context, outcome: await operation.run(context) };
    }),
  );
  const results = runs.map(({ operation: { name, details }, outcome, context }) => ({
    name,
    details,
    outcome,
    injectedFault: context.getInjectedFault(),
  }));
  const description = results.map((result) => JSON.stringify(result)).join('\n');
  const unexpectedErrors = server.logs
    .splice(0)
    .filter(({ fields }) => fields?.error && !String(fields.error).includes(INJECTED_FAULT_MESSAGE));
  expect(unexpectedErrors, `The server logged errors in:\n${description}\n`).toEqual([]);

  const { view, sales } = await readLedger(scenario.company);
  scenario.view = view;
  scenario.storedSales = sales;
  const sequences = runs.flatMap(({ operation, context, outcome }) => {
    const wasInterrupted = context.wasInterrupted();
    return operation.getSequences({
      outcome: wasInterrupted && outcome === 'retry' ? undefined : outcome,
      wasInterrupted,
    });
  });
  const reachableStates = await findReachableStates(scenario.states, sequences);
  const [state = reachableStates[0], ...otherStates] = reachableStates.filter((reachableState) =>
    isDeepStrictEqual(getModelView(reachableState), view),
  );
  if (!state) throw new Error(`The model allows no order with these outcomes:\n${description}`);
  expect(view, `The ledger differs from the model after:\n${description}\n`).toEqual(getModelView(state));
  scenario.states = [state, ...otherStates];
  return results;
}

/** The fake provider takes its behaviors from a queue, so orders reach it one at a time, each after its behavior. */
function createScriptedProvider(scenario: Scenario): PaymentProvider {
  const { server } = scenario.company;
  let previousCall: Promise<unknown> = Promise.resolve();
  return {
    ...server.context.provider,
    sendPayout(merchantId, payoutId, order) {
      const call = previousCall.then(async () => {
        await server.provider.queueBehavior(merchantId, 'payout', {
          payoutStatus: getProviderStatus(scenario, payoutId),
        });
        return server.context.provider.sendPayout(merchantId, payoutId, order);
      });
      previousCall = call;
      return call;
    },
  };
}
