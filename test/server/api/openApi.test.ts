import { readFile } from 'node:fs/promises';
import { expect, test } from 'vitest';
import { setUpTestServer } from '../../support/setUpTestServer';
import { readReply, setUpApi } from './apiClient';

const api = await setUpApi(await setUpTestServer());
const { body: servedDocument } = await readReply(await fetch(`${api.url}/openapi.json`));

test('docs/openapi.json equals the served document', async () => {
  const storedDocument = JSON.parse(await readFile('docs/openapi.json', 'utf8'));

  expect(storedDocument, 'docs/openapi.json is stale: run `npx tsx scripts/writeOpenApi.ts`').toEqual(servedDocument);
});

test('offers no write that records a payment or moves money out', () => {
  const writes = Object.entries<object>(servedDocument.paths).flatMap(([path, operations]) =>
    Object.keys(operations).flatMap((method) => (method === 'get' ? [] : [`${method} ${path}`])),
  );

  expect(writes).toEqual(['post /v1/charges', 'post /v1/charges/{id}/cancel', 'post /v1/statement-entries/reconcile']);
});
