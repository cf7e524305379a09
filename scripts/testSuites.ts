import { rm } from 'node:fs/promises';
import { runCommand } from '../dev/stack/childProcess';
import { findChromium, SetupError } from '../dev/stack/prerequisites';
import type { OnStop } from '../dev/stack/runScript';
import { LOOPBACK, PROJECT_ID } from '../dev/stack/settings';
import { startBackend } from '../dev/stack/startBackend';
import { startMetro } from '../dev/stack/startMetro';
import { clearFirestore } from '../test/support/clearFirestore';
import { INDEX_USAGE_DIRECTORY, saveIndexUsage } from '../test/support/indexUsage';
import { warmUpFunctions } from '../test/support/warmUpFunctions';

type Suite = (runnerArguments: string[], onStop: OnStop) => Promise<boolean>;

function createSuite(...command: [string, ...string[]]): Suite {
  return (runnerArguments, onStop) => runCommand([...command, ...runnerArguments], onStop);
}

function createBrowserSuite(...options: string[]): Suite {
  return async (runnerArguments, onStop) => {
    await startMetro(LOOPBACK, onStop);
    return runCommand(['playwright', 'test', ...options, ...runnerArguments], onStop);
  };
}

/** `npm test` runs these in order. `indexes` is last, because it checks the queries of all the others. */
const DEFAULT_SUITES: Record<string, Suite> = {
  unit: createSuite('vitest', 'run', '--project', 'unit'),
  rules: createSuite('vitest', 'run', '--project', 'rules'),
  server: createSuite('vitest', 'run', '--project', 'server'),
  faults: createSuite('vitest', 'run', '--project', 'faults'),
  app: createSuite('jest'),
  browser: createBrowserSuite('--project=pt-BR'),
  indexes: createSuite('vitest', 'run', '--project', 'indexes'),
};

const SUITES: Record<string, Suite> = {
  ...DEFAULT_SUITES,
  acceptance: createSuite('jest', '--testPathPatterns', 'test/acceptance'),
  screenshots: createBrowserSuite(),
};

export async function runSuites([suiteName, ...runnerArguments]: string[], onStop: OnStop): Promise<number> {
  if (suiteName && !SUITES[suiteName]) {
    throw new SetupError(`No suite is named ${suiteName}; expected one of ${Object.keys(SUITES).join(', ')}.`);
  }
  const suites = Object.entries(suiteName ? SUITES : DEFAULT_SUITES).filter(
    ([name]) => !suiteName || name === suiteName,
  );
  if (!suiteName) {
    findChromium();
    await rm(INDEX_USAGE_DIRECTORY, { recursive: true, force: true });
  }
  await startBackend({}, onStop);
  await warmUpFunctions();

  const failedNames: string[] = [];
  for (const [name, runSuite] of suites) {
    console.log(`\n=== ${name} ===`);
    if (!(await runSuite(runnerArguments, onStop))) failedNames.push(name);
    await saveIndexUsage(PROJECT_ID);
    await clearFirestore(PROJECT_ID);
  }

  if (failedNames.length > 0) console.log(`\nFailed suites: ${failedNames.join(', ')}`);
  console.log(`\nSuites: ${suites.length - failedNames.length} passed, ${failedNames.length} failed`);
  return failedNames.length > 0 ? 1 : 0;
}
