import { jobs } from '../../../functions/src/jobs';
import { getDate } from '../model/calendar';
import { advancePayout } from '../model/payouts';
import { expireCharge, finishSettlement, isOverdue, startSettlement } from '../model/sales';
import type { Transition } from '../model/state';
import { generateId, getNowMs, type Operation, type Scenario } from './scenario';

/** A job handles its items concurrently, so each item has a sequence of its own. */
function buildJob(name: keyof typeof jobs, getTransitionsByItem: () => Transition[][]): Operation {
  return {
    name,
    details: {},
    async run(context) {
      await jobs[name].run(context);
      return 'succeeded';
    },
    getSequences: ({ wasInterrupted }) =>
      getTransitionsByItem().map((transitions) =>
        transitions.map((transition) => ({ transition, isOptional: wasInterrupted })),
      ),
  };
}

export function buildSettlementJob(scenario: Scenario): Operation {
  return buildJob('settleReceivables', () =>
    scenario.company.unitIds
      .filter((unitId) => hasDueReceivable(scenario, unitId))
      .map((unitId) => {
        const pageId = generateId(scenario);
        return [
          (state) => startSettlement(state, pageId, unitId, getNowMs(scenario)),
          (state) => finishSettlement(state, pageId),
        ];
      }),
  );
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
      .map(([key]) => [(state) => expireCharge(state, key, getNowMs(scenario))]),
  );
}

export function buildResendJob(scenario: Scenario): Operation {
  return buildJob('resendPayouts', () =>
    [...scenario.providerStatuses]
      .filter(([id, providerStatus]) => {
        const status = scenario.states[0].payouts[id]?.status;
        return status ? status !== providerStatus && status !== 'paid' : id in scenario.view.payouts;
      })
      .map(([id, providerStatus]) => [(state) => advancePayout(state, id, providerStatus)]),
  );
}
