import { createRoute, OpenAPIHono } from '@hono/zod-openapi';
import { idSchema, receivableStatuses } from '@vintem/domain';
import { z } from 'zod';
import { getDocument } from '../documents';
import type { ApiEnvironment } from '../environment';
import { listDocuments, mapPage } from '../listDocuments';
import { toReceivableResource } from '../resources';
import { receivableSchema } from '../schemas/ledger';
import { createListSchema, dateFilterShape, listQuerySchema, unitFilterShape } from '../schemas/lists';
import { describeJson, ERROR_RESPONSES, idParamsSchema } from './describeRoute';

export const receivableRoutes = new OpenAPIHono<ApiEnvironment>();

receivableRoutes.openapi(
  createRoute({
    operationId: 'listReceivables',
    method: 'get',
    path: '/receivables',
    tags: ['Receivables'],
    summary: 'List receivables, earliest dueDate first',
    request: {
      query: listQuerySchema.extend({
        ...unitFilterShape,
        ...dateFilterShape,
        status: z.enum(receivableStatuses).optional(),
        saleId: idSchema.optional(),
      }),
    },
    responses: {
      200: describeJson('A page of receivables', createListSchema('ReceivableList', receivableSchema)),
      ...ERROR_RESPONSES,
    },
  }),
  async (http) => {
    const page = await listDocuments(http.var.context, 'receivables', http.req.valid('query'));
    return http.json(mapPage(page, toReceivableResource), 200);
  },
);

receivableRoutes.openapi(
  createRoute({
    operationId: 'getReceivable',
    method: 'get',
    path: '/receivables/{id}',
    tags: ['Receivables'],
    summary: 'Get a receivable',
    request: { params: idParamsSchema },
    responses: { 200: describeJson('The receivable', receivableSchema), ...ERROR_RESPONSES },
  }),
  async (http) => {
    const { data, updatedAt } = await getDocument(http.var.context, 'receivables', http.req.valid('param').id);
    return http.json(toReceivableResource(data, updatedAt), 200);
  },
);
