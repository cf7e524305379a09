import { createRoute, OpenAPIHono } from '@hono/zod-openapi';
import { paymentMethods } from '@vintem/domain';
import { z } from 'zod';
import { getCollection } from '../../core/references';
import type { ApiEnvironment } from '../environment';
import { listDocuments, mapPage } from '../listDocuments';
import { toDeviceResource, toUnitResource } from '../resources';
import { deviceSchema, feeTableSchema, unitSchema } from '../schemas/company';
import { createListSchema, listQuerySchema, unitFilterShape } from '../schemas/lists';
import { describeJson, ERROR_RESPONSES } from './describeRoute';

export const companyRoutes = new OpenAPIHono<ApiEnvironment>();

companyRoutes.openapi(
  createRoute({
    operationId: 'listUnits',
    method: 'get',
    path: '/units',
    tags: ['Company'],
    summary: "List the key's units, oldest first",
    request: { query: listQuerySchema },
    responses: { 200: describeJson('A page of units', createListSchema('UnitList', unitSchema)), ...ERROR_RESPONSES },
  }),
  async (http) => {
    const page = await listDocuments(http.var.context, 'units', http.req.valid('query'));
    return http.json(mapPage(page, toUnitResource), 200);
  },
);

companyRoutes.openapi(
  createRoute({
    operationId: 'listDevices',
    method: 'get',
    path: '/devices',
    tags: ['Company'],
    summary: 'List card terminals, oldest first',
    request: { query: listQuerySchema.extend(unitFilterShape) },
    responses: {
      200: describeJson('A page of devices', createListSchema('DeviceList', deviceSchema)),
      ...ERROR_RESPONSES,
    },
  }),
  async (http) => {
    const page = await listDocuments(http.var.context, 'devices', http.req.valid('query'));
    return http.json(mapPage(page, toDeviceResource), 200);
  },
);

companyRoutes.openapi(
  createRoute({
    operationId: 'getFeeRules',
    method: 'get',
    path: '/fee-rules',
    tags: ['Company'],
    summary: 'Get the current fee rules and settlement plan',
    request: { query: z.strictObject({}) },
    responses: { 200: describeJson('The whole fee table', feeTableSchema), ...ERROR_RESPONSES },
  }),
  async (http) => {
    const { context } = http.var;
    const snapshots = await getCollection(context, context.company.id, 'feeRules').orderBy('installments').get();
    const data = snapshots.docs
      .map((snapshot) => snapshot.data())
      .sort((left, right) => paymentMethods.indexOf(left.method) - paymentMethods.indexOf(right.method))
      .map(({ method, installments, rateBp, fixedCents }) => ({ method, installments, rateBp, fixedCents }));
    return http.json({ object: 'feeTable' as const, settlementPlan: context.company.settlementPlan, data }, 200);
  },
);
