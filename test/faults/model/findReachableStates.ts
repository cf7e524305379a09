import { setImmediate } from 'node:timers/promises';
import type { ModelState, Transition } from './state';

/** Transitions that the server makes in order. Those of different sequences can interleave. */
export type Sequence = {
  transition: Transition;
  /** What the server reported for this transition, if it reported anything. */
  outcome?: string;
  /** The sequence may have been interrupted before this transition. */
  isOptional?: boolean;
}[];

/** Returns the distinct results of every interleaving of `sequences` that gives the reported outcomes. */
export async function findReachableStates(initialStates: ModelState[], sequences: Sequence[]): Promise<ModelState[]> {
  const visitedKeys = new Set<string>();
  const finalStates = new Map<string, ModelState>();

  async function visitState(state: ModelState, indexes: number[]): Promise<void> {
    const key = `${indexes} ${serializeState(state)}`;
    if (visitedKeys.has(key)) return;
    visitedKeys.add(key);
    // A blocked event loop would leave this process's HTTP client with connections that the fake provider has closed.
    await setImmediate();

    let canStop = true;
    for (const [sequenceIndex, stepIndex] of indexes.entries()) {
      const step = sequences[sequenceIndex]?.[stepIndex];
      if (!step) continue;
      if (!step.isOptional) canStop = false;
      const nextState = structuredClone(state);
      const outcomes = step.transition(nextState);
      if (step.outcome !== undefined && !outcomes.includes(step.outcome)) continue;
      await visitState(nextState, indexes.with(sequenceIndex, stepIndex + 1));
    }
    if (!canStop) return;
    const finalState = { ...state, settlementPages: {} };
    finalStates.set(serializeState(finalState), finalState);
  }

  const firstIndexes = sequences.map(() => 0);
  for (const state of initialStates) await visitState(state, firstIndexes);
  return [...finalStates.values()];
}

/** Equal states give equal text, whatever order their keys were added in. */
function serializeState(state: ModelState): string {
  const sortEntries = <Value>(record: Record<string, Value>): [string, Value][] =>
    Object.entries(record).sort(([left], [right]) => (left < right ? -1 : 1));
  const sales = sortEntries(state.sales).map(([key, sale]) => [
    key,
    { ...sale, reversals: sortEntries(sale.reversals) },
  ]);
  return JSON.stringify([state.fees, sales, sortEntries(state.payouts), sortEntries(state.settlementPages)]);
}
