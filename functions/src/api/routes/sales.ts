import { createRoute, OpenAPIHono } from '@hono/zod-openapi';
import { nameSchema, paymentMethods, saleStatuses, type Sale, type SaleFee } from '@vintem/domain';
import { z } from 'zod';
import { getCollection, readAll, requireData } from '../../core/references';
import { getDocument } from '../documents';
import type { ApiContext, ApiEnvironment } from '../environment';
import { listDocuments, mapPage } from '../listDocuments';
import { toSaleResource } from '../resources';
import { createListSchema, dateFilterShape, listQuerySchema, unitFilterShape } from '../schemas/lists';
import { saleSchema } from '../schemas/sales';
import { describeJson, ERROR_RESPONSES, idParamsSchema } from './describeRoute';

export const saleRoutes = new OpenAPIHono<ApiEnvironment>();

saleRoutes.openapi(
  createRoute({
    operationId: 'listSales',
    method: 'get',
    path: '/sales',
    tags: ['Sales'],
    summary: 'List sales, charges included, latest createdAt first',
    request: {
      query: listQuerySchema.extend({
        ...unitFilterShape,
        ...dateFilterShape,
        status: z.enum(saleStatuses).optional(),
        method: z.enum(paymentMethods).optional(),
        externalReference: nameSchema.optional(),
      }),
    },
    responses: { 200: describeJson('A page of sales', createListSchema('SaleList', saleSchema)), ...ERROR_RESPONSES },
  }),
  async (http) => {
    const { context } = http.var;
    const page = await listDocuments(context, 'sales', http.req.valid('query'));
    const sales = page.data.map(({ data }) => data);
    const fees = await readFees(context, sales);
    const list = mapPage(page, (sale, updatedAt) => toSaleResource(sale, fees.get(sale.id) ?? null, updatedAt));
    return http.json(list, 200);
  },
);

saleRoutes.openapi(
  createRoute({
    operationId: 'getSale',
    method: 'get',
    path: '/sales/{id}',
    tags: ['Sales'],
    summary: 'Get a sale',
    request: { params: idParamsSchema },
    responses: { 200: describeJson('The sale', saleSchema), ...ERROR_RESPONSES },
  }),
  async (http) => {
    const { context } = http.var;
    const { data: sale, updatedAt } = await getDocument(context, 'sales', http.req.valid('param').id);
    const fees = await readFees(context, [sale]);
    return http.json(toSaleResource(sale, fees.get(sale.id) ?? null, updatedAt), 200);
  },
);

/** The fees of the sales that have been approved, by sale ID. */
async function readFees(context: ApiContext, sales: Sale[]): Promise<Map<string, SaleFee>> {
  const saleFees = getCollection(context, context.company.id, 'saleFees');
  const references = sales.filter((sale) => sale.approvedAt !== null).map((sale) => saleFees.doc(sale.id));
  return new Map((await readAll(context, references)).map((snapshot) => [snapshot.id, requireData(snapshot)]));
}
