import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { z } from 'zod';
import { buildOpenApiDocument, createApi } from '../../../functions/src/api/createApi';
import type { ServerContext } from '../../../functions/src/core/context';
import { PAYER } from '../../server/charges/chargeFixtures';
import { setUpTestServer } from '../../support/setUpTestServer';
import { findViolations, type Reply } from './findViolations';
import { createInputFixture } from './validRequests';

const server = await setUpTestServer();
const { company, sale, charge, entryId } = await createInputFixture(server);
const [receivable] = await company.list('receivables');

const { unitId } = company;
const syncQuery = { limit: '2', updatedAfter: '2027-01-01T00:00:00Z' };
const listQuery = { unitId, from: '2027-01-01', to: '2027-12-31' };
const slip = { method: 'slip', amountCents: 5_000, unitId, dueDate: '2027-01-20', payer: PAYER };

/** For each route, its valid body, query or path ID. */
const INPUT_BY_ROUTE: Record<string, unknown> = {
  'post /v1/charges': { ...slip, description: 'Pedido', externalReference: '17' },
  'get /v1/charges/{id}': charge.id,
  'post /v1/charges/{id}/cancel': charge.id,
  'get /v1/sales': { ...listQuery, status: 'approved', method: 'pix', externalReference: '17' },
  'get /v1/sales/{id}': sale.saleId,
  'get /v1/receivables': { ...listQuery, status: 'scheduled', saleId: sale.saleId },
  'get /v1/receivables/{id}': receivable?.id,
  'get /v1/statement-entries': { ...listQuery, type: 'sale', reconciled: 'false' },
  'post /v1/statement-entries/reconcile': { entryIds: [entryId], reconciled: true },
  'get /v1/balance': {},
  'get /v1/units': { ...syncQuery, cursor: '' },
  'get /v1/devices': { ...syncQuery, unitId },
  'get /v1/fee-rules': {},
};

let requestContext = server.context;
const api = createApi(() => requestContext);

const errorReplySchema = z.object({ error: z.object({ message: z.string() }).optional() });
const documentSchema = z.object({ paths: z.record(z.string(), z.record(z.string(), z.unknown())) });

/** A URL holds only text. Lone surrogates become the percent-encoded bytes that are not valid UTF-8. */
function encodeUrlValue(value: unknown): string {
  const text = typeof value === 'object' && value !== null ? '[object]' : String(value);
  return encodeURIComponent(text.toWellFormed()).replaceAll('%EF%BF%BD', '%ED%A0%80');
}

/** A value that is not text takes the bracket notation of nested parameters. */
function encodeParameter(name: unknown, value: unknown): string {
  const isText = typeof value === 'string' || Number.isFinite(value);
  return `${encodeUrlValue(name)}${isText ? '' : '[a][]'}=${encodeUrlValue(value)}`;
}

function buildTarget(route: string, json: string): { path: string; body?: string } {
  const [method, path = ''] = route.split(' ');
  if (path.includes('{id}')) return { path: path.replace('{id}', encodeUrlValue(JSON.parse(json))) };
  if (method === 'post') return { path, body: json };
  const query: unknown = JSON.parse(json);
  const entries = typeof query === 'object' && query !== null ? Object.entries(query) : [['query', query]];
  return { path: `${path}?${entries.map(([name, value]) => encodeParameter(name, value)).join('&')}` };
}

async function sendRequest(context: ServerContext, key: string, route: string, json: string): Promise<Reply> {
  requestContext = context;
  const { path, body } = buildTarget(route, json);
  const response = await api.request(path, {
    method: route.startsWith('post') ? 'POST' : 'GET',
    headers: { authorization: `Bearer ${key}`, 'content-type': 'application/json', 'idempotency-key': randomUUID() },
    body,
  });
  return { status: response.status, message: errorReplySchema.parse(await response.json()).error?.message };
}

test('has input for every route', () => {
  const { paths } = documentSchema.parse(buildOpenApiDocument());
  const routes = Object.entries(paths).flatMap(([path, item]) =>
    Object.keys(item).map((method) => `${method} ${path}`),
  );

  expect(Object.keys(INPUT_BY_ROUTE).sort()).toEqual(routes.sort());
});

test.each(Object.entries(INPUT_BY_ROUTE))('%s refuses bad input and writes nothing', async (route, input) => {
  const { key } = await company.owner.call('createApiKey', {
    name: route,
    scopes: ['charges', 'reconcile'],
    unitIds: null,
  });
  expect((await sendRequest(server.context, key, route, JSON.stringify(input))).status).toBeLessThan(300);

  const violations = await findViolations(server, {
    buildRequest: () => input,
    sendRequest: (context, json) => sendRequest(context, key, route, json),
  });

  expect(violations).toEqual([]);
});
