import { expect, test, vi } from 'vitest';
import { createHealthEndpoint } from '../../../functions/src/monitoring/createHealthEndpoint';
import { setUpTestServer } from '../../support/setUpTestServer';

const server = await setUpTestServer();
const endpoint = createHealthEndpoint(() => server.context);

test('answers 200 when Firestore is readable', async () => {
  const response = await endpoint.request('/');

  expect([response.status, await response.json()]).toEqual([200, { status: 'ok' }]);
});

test('answers 503 and logs the cause when the read fails', async () => {
  vi.spyOn(server.context.firestore, 'getAll').mockRejectedValueOnce(new Error('UNAVAILABLE'));

  const response = await endpoint.request('/');

  expect([response.status, await response.json()]).toEqual([503, { status: 'unavailable' }]);
  expect(server.logs.at(-1)).toMatchObject({
    severity: 'error',
    fields: { error: expect.stringContaining('UNAVAILABLE') },
  });
});
