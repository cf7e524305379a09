import { afterAll, afterEach, expect, test } from 'vitest';
import { clearFirestore } from '../support/clearFirestore';
import { setUpTestServer } from '../support/setUpTestServer';
import { OPERATIONS_PER_SEED, SEEDS } from './settings';
import type { OperationResult } from './simulation/runGroup';
import { runSimulation } from './simulation/runSimulation';

const SEED_TIMEOUT_MS = 600_000;

const server = await setUpTestServer();
const groups: OperationResult[][] = [];

// Jobs act on the whole project, so each seed starts with an empty one.
afterEach(() => clearFirestore(server.projectId));

afterAll(() => {
  const labels = groups.flatMap((group) =>
    group.flatMap(({ name, outcome, injectedFault }) => [
      'all operations',
      `${name}: ${outcome}`,
      ...(group.length > 1 ? ['all concurrent operations'] : []),
      ...(injectedFault ? [`fault: ${injectedFault}`] : []),
    ]),
  );
  const counts = [...Map.groupBy(labels.sort(), (label) => label)].map(([label, { length }]) => `${length}\t${label}`);
  process.stdout.write(`${counts.join('\n')}\n`);
});

test.each(SEEDS)(
  `agrees with the model: FAULT_FIRST_SEED=%i FAULT_SEEDS=1 FAULT_OPERATIONS=${OPERATIONS_PER_SEED}`,
  async (seed) => {
    const seedGroups = await runSimulation(server, { seed, operationCount: OPERATIONS_PER_SEED });

    expect(seedGroups.flat()).toHaveLength(OPERATIONS_PER_SEED);
    groups.push(...seedGroups);
  },
  SEED_TIMEOUT_MS,
);
