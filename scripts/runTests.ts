// npm test [-- SUITE [RUNNER_ARGUMENT...]]
import { assertPortsFree, assertPrerequisites } from '../dev/stack/prerequisites';
import { runScript } from '../dev/stack/runScript';

runScript(async (onStop) => {
  assertPrerequisites();
  await assertPortsFree();

  // Imported after the checks: on an outdated Node.js, loading the server's dependencies fails with a stack trace.
  const { runSuites } = await import('./testSuites');
  return runSuites(process.argv.slice(2), onStop);
});
