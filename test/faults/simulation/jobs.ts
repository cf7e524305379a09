import { jobs } from '../../../functions/src/jobs';
import { getDate } from '../model/calendar';
import type { Sequence } from '../model/findReachableStates';
import { advancePayout } from '../model/payouts';
import { expireCharge, isOverdue, settleUnit, startSettlement } from '../model/sales';
import { generateId, getNowMs, type Operation, type Scenario } from './scenario';

/** A job handles its items concurrently, so each step is a sequence of its own. */
function buildJob(name: keyof typeof jobs, getSteps: () => Sequence): Operation {
  return {
    name,
    details: {},
    async run(context) {
      await jobs[name].run(context);
      return 'succeeded';
    },
    getSequences: ({ wasInterrupted }) => getSteps().map((step) => [{ ...step, isOptional: wasInterrupted }]),
  };
}

export function buildSettlementJob(scenario: Scenario): Operation {
  const { unitIds } = scenario.company;
  return buildJob('settleReceivables', () => {
    const pageId = generateId(scenario);
    const unitSteps: Sequence = unitIds
      .filter((unitId) => hasDueReceivable(scenario, unitId))
      .map((unitId) => ({ transition: (state) => settleUnit(state, pageId, unitId), outcome: 'settled' }));
    return [{ transition: (state) => startSettlement(state, pageId, getNowMs(scenario)) }, ...unitSteps];
  });
}

/** Counts the sales that were approved during the run, which the model has not recorded yet. */
function hasDueReceivable(scenario: Scenario, unitId: string): boolean {
  const today = getDate(getNowMs(scenario));
  return Object.entries(scenario.view.sales).some(([key, sale]) => {
    const installments = scenario.states[0].sales[key]?.installments ?? [];
    const isNew = installments.length !== sale.receivables.length;
    return (
      sale.unitId === unitId && (isNew || installments.some(({ dueDate, isSettled }) => dueDate <= today && !isSettled))
    );
  });
}

export function buildExpiryJob(scenario: Scenario): Operation {
  return buildJob('expireCharges', () =>
    Object.entries(scenario.states[0].sales)
      .filter(([, sale]) => isOverdue(sale, getNowMs(scenario)))
      .map(([key]) => ({ transition: (state) => expireCharge(state, key, getNowMs(scenario)) })),
  );
}

export function buildResendJob(scenario: Scenario): Operation {
  return buildJob('resendPayouts', () =>
    [...scenario.providerStatuses]
      .filter(([id, providerStatus]) => {
        const status = scenario.states[0].payouts[id]?.status;
        return status ? status !== providerStatus && status !== 'paid' : id in scenario.view.payouts;
      })
      .map(([id, providerStatus]) => ({ transition: (state) => advancePayout(state, id, providerStatus) })),
  );
}
