import { operations } from '@vintem/domain';
import { FUNCTIONS_URL } from '../../dev/stack/settings';

/** The emulator starts a function on its first request, which takes seconds that no test should have to wait. */
export async function warmUpFunctions(): Promise<void> {
  const callableNames = new Set(Object.values(operations).map((operation) => operation.callable));
  await Promise.all(
    [...callableNames, 'providerWebhook'].map(async (name) => {
      const headers = { 'content-type': 'application/json' };
      await (await fetch(`${FUNCTIONS_URL}/${name}`, { method: 'POST', headers, body: '{"data":null}' })).text();
    }),
  );
}
