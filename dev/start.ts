// npm run dev [-- --lan]
import { parseArgs } from 'node:util';
import { assertPortsFree, assertPrerequisites } from './stack/prerequisites';
import { runScript } from './stack/runScript';

runScript(async (onStop) => {
  const { values } = parseArgs({ options: { lan: { type: 'boolean', default: false } } });
  assertPrerequisites();
  await assertPortsFree();

  // Imported after the checks: on an outdated Node.js, loading the server's dependencies fails with a stack trace.
  const { startDevelopmentStack } = await import('./stack/startDevelopmentStack');
  await startDevelopmentStack({ isOnLan: values.lan }, onStop);
  return new Promise(() => {});
});
