import { expect } from 'vitest';
import type { LocalServer } from '../../support/LocalServer';
import { queuePayoutResult } from './events';
import { generateGroup } from './generateGroup';
import { buildExpiryJob, buildResendJob, buildSettlementJob } from './jobs';
import { runGroup, type OperationResult } from './runGroup';
import { createScenario, type Operation, type Scenario } from './scenario';

/** Past the last of 12 installments on the 30-day plan. */
const SETTLEMENT_HORIZON_MS = 400 * 86_400_000;

/** Runs one company's random history and returns its groups of concurrent operations. It throws at a violation. */
export async function runSimulation(
  server: LocalServer,
  { seed, operationCount }: { seed: number; operationCount: number },
): Promise<OperationResult[][]> {
  const scenario = await createScenario(server, seed);
  const groups: OperationResult[][] = [];
  while (groups.flat().length < operationCount) {
    groups.push(await runGroup(scenario, await generateGroup(scenario, operationCount - groups.flat().length)));
  }
  expect(await scenario.company.verifyLedger()).toEqual([]);

  await finishOpenWork(scenario);
  expect(await scenario.company.verifyLedger()).toEqual([]);
  await expectPayoutsPaidOnce(scenario);
  return groups;
}

/** With no more faults, the provider's retries and the jobs must finish everything that the faults left open. */
async function finishOpenWork(scenario: Scenario): Promise<void> {
  const { server, id: companyId } = scenario.company;
  const runAlone = (operation: Operation): Promise<unknown> =>
    runGroup(scenario, [{ operation, fault: null, latencyMs: 0 }]);

  await runAlone(buildResendJob(scenario));
  for (const { id, order, result } of (await server.provider.getState(companyId)).payouts) {
    if (result.status !== 'processing') continue;
    // The event is lost, so only the job can learn of this result.
    scenario.outbox.delete(await queuePayoutResult(scenario, { kind: order.kind, payoutId: id, status: 'paid' }));
  }
  await runAlone(buildResendJob(scenario));

  // In the order of their creation, no event precedes one that it depends on.
  for (const operation of [...scenario.outbox]) await runAlone(operation);
  expect([...scenario.outbox]).toEqual([]);

  server.clock.advance(SETTLEMENT_HORIZON_MS);
  await runAlone(buildSettlementJob(scenario));
  await runAlone(buildExpiryJob(scenario));
}

async function expectPayoutsPaidOnce({ company, view }: Scenario): Promise<void> {
  const { payouts } = await company.server.provider.getState(company.id);
  const providerView = payouts.map(({ id, order: { kind, amountCents }, result: { status } }) => [
    id,
    { kind, amountCents, status },
  ]);
  expect(Object.fromEntries(providerView), "The provider's payouts differ from the ledger's").toEqual(view.payouts);

  const paidSubjects = payouts
    .filter(({ result }) => result.status === 'paid')
    .map(({ id, order }) =>
      order.kind === 'bill' ? order.barcode : order.kind === 'refund' ? order.saleProviderRef : id,
    );
  expect(paidSubjects, 'The provider paid a bill or a refund twice').toEqual([...new Set(paidSubjects)]);
}
