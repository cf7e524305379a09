import { createRoute, OpenAPIHono } from '@hono/zod-openapi';
import { entryTypes, operations, sumBy } from '@vintem/domain';
import { z } from 'zod';
import { getCollection, readAll } from '../../core/references';
import { reconcileEntries } from '../../ledger/reconcileEntries';
import { requireScope } from '../authenticate';
import { getDocuments } from '../documents';
import type { ApiEnvironment } from '../environment';
import { idempotencyHeadersSchema, runIdempotently } from '../idempotency';
import { listDocuments, mapPage, queryUnits } from '../listDocuments';
import { toStatementEntryResource } from '../resources';
import { balanceSchema, statementEntrySchema } from '../schemas/ledger';
import { createListSchema, dateFilterShape, listQuerySchema, unitFilterShape } from '../schemas/lists';
import { describeJson, ERROR_RESPONSES } from './describeRoute';

const reconcileRequestSchema = z
  .strictObject(operations.reconcileEntries.request.shape)
  .meta({ id: 'ReconcileRequest' });

const reconciliationSchema = z
  .object({ object: z.literal('reconciliation'), data: z.array(statementEntrySchema) })
  .meta({ id: 'Reconciliation' });

export const statementRoutes = new OpenAPIHono<ApiEnvironment>();

statementRoutes.openapi(
  createRoute({
    operationId: 'listStatementEntries',
    method: 'get',
    path: '/statement-entries',
    tags: ['Statement'],
    summary: 'List statement entries, latest occurredAt first',
    request: {
      query: listQuerySchema.extend({
        ...unitFilterShape,
        ...dateFilterShape,
        type: z.enum(entryTypes).optional(),
        reconciled: z.stringbool().optional().meta({ type: 'boolean' }),
      }),
    },
    responses: {
      200: describeJson('A page of entries', createListSchema('StatementEntryList', statementEntrySchema)),
      ...ERROR_RESPONSES,
    },
  }),
  async (http) => {
    const page = await listDocuments(http.var.context, 'statementEntries', http.req.valid('query'));
    return http.json(mapPage(page, toStatementEntryResource), 200);
  },
);

statementRoutes.openapi(
  createRoute({
    operationId: 'reconcileStatementEntries',
    method: 'post',
    path: '/statement-entries/reconcile',
    tags: ['Statement'],
    summary: 'Mark entries as reconciled, or clear the mark',
    description: 'Needs the `reconcile` scope. All of the entries change, or none.',
    middleware: [requireScope('reconcile')] as const,
    request: {
      headers: idempotencyHeadersSchema,
      body: { ...describeJson('The entries and their new state', reconcileRequestSchema), required: true },
    },
    responses: { 200: describeJson('The entries', reconciliationSchema), ...ERROR_RESPONSES },
  }),
  async (http) => {
    const { context } = http.var;
    const request = http.req.valid('json');
    const reply = await runIdempotently(http, request, async () => {
      const entryIds = [...new Set(request.entryIds)];
      await getDocuments(context, 'statementEntries', entryIds, 'entryIds');
      await reconcileEntries(context, request);
      const entries = await getDocuments(context, 'statementEntries', entryIds, 'entryIds');
      const data = entries.map((entry) => toStatementEntryResource(entry.data, entry.updatedAt));
      return { object: 'reconciliation' as const, data };
    });
    return http.json(reply, 200);
  },
);

statementRoutes.openapi(
  createRoute({
    operationId: 'getBalance',
    method: 'get',
    path: '/balance',
    tags: ['Statement'],
    summary: "Get the available balance of the key's units",
    request: { query: z.strictObject({}) },
    responses: { 200: describeJson('The balance', balanceSchema), ...ERROR_RESPONSES },
  }),
  async (http) => {
    const { context } = http.var;
    const balances = getCollection(context, context.company.id, 'balances');
    const unitSnapshots = (await (await queryUnits(context, 'units')).get()).docs;
    const references = unitSnapshots.map(({ id }) => balances.doc(id));
    const units = (await readAll(context, references)).map((snapshot) => ({
      unitId: snapshot.id,
      availableCents: snapshot.data()?.availableCents ?? 0,
    }));
    const availableCents = sumBy(units, (unit) => unit.availableCents);
    return http.json({ object: 'balance' as const, availableCents, units }, 200);
  },
);
