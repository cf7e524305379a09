import { createRoute, OpenAPIHono } from '@hono/zod-openapi';
import { DomainError } from '@vintem/domain';
import { cancelCharge } from '../../charges/cancelCharge';
import { createCharge } from '../../charges/createCharge';
import { requireScope } from '../authenticate';
import { getDocument } from '../documents';
import type { ApiContext, ApiEnvironment } from '../environment';
import { idempotencyHeadersSchema, runIdempotently } from '../idempotency';
import { queryUnits } from '../listDocuments';
import { toChargeResource } from '../resources';
import { chargeRequestSchema } from '../schemas/chargeRequest';
import { chargeSchema, type ChargeResource } from '../schemas/sales';
import { describeJson, ERROR_RESPONSES, idParamsSchema } from './describeRoute';

export const chargeRoutes = new OpenAPIHono<ApiEnvironment>();

chargeRoutes.openapi(
  createRoute({
    operationId: 'createCharge',
    method: 'post',
    path: '/charges',
    tags: ['Charges'],
    summary: 'Create a PIX or slip charge',
    description:
      'Needs the `charges` scope. After 503 `providerUnavailable`, a retry with the same Idempotency-Key completes the same charge.',
    middleware: [requireScope('charges')] as const,
    request: {
      headers: idempotencyHeadersSchema,
      body: { ...describeJson('The charge to create', chargeRequestSchema), required: true },
    },
    responses: { 201: describeJson('The charge, with its code', chargeSchema), ...ERROR_RESPONSES },
  }),
  async (http) => {
    const { context } = http.var;
    const request = http.req.valid('json');
    const reply = await runIdempotently(http, request, async (idempotencyKey) => {
      const unitId = await resolveUnitId(context, request.unitId);
      const { saleId } = await createCharge(context, { ...request, unitId, idempotencyKey });
      const charge = await getCharge(context, saleId);
      if (charge.code !== null || charge.status !== 'pending') return charge;
      throw new DomainError('providerUnavailable', {
        message: `The payment provider has not issued a code for charge ${saleId}. Retry with the same Idempotency-Key`,
      });
    });
    return http.json(reply, 201);
  },
);

chargeRoutes.openapi(
  createRoute({
    operationId: 'getCharge',
    method: 'get',
    path: '/charges/{id}',
    tags: ['Charges'],
    summary: 'Get a charge',
    request: { params: idParamsSchema },
    responses: { 200: describeJson('The charge', chargeSchema), ...ERROR_RESPONSES },
  }),
  async (http) => http.json(await getCharge(http.var.context, http.req.valid('param').id), 200),
);

chargeRoutes.openapi(
  createRoute({
    operationId: 'cancelCharge',
    method: 'post',
    path: '/charges/{id}/cancel',
    tags: ['Charges'],
    summary: 'Cancel a pending charge',
    description: 'Needs the `charges` scope. The status becomes `expired`, with the reason `canceled`.',
    middleware: [requireScope('charges')] as const,
    request: { params: idParamsSchema, headers: idempotencyHeadersSchema },
    responses: { 200: describeJson('The canceled charge', chargeSchema), ...ERROR_RESPONSES },
  }),
  async (http) => {
    const { context } = http.var;
    const reply = await runIdempotently(http, null, async () => {
      const { id } = await getCharge(context, http.req.valid('param').id);
      await cancelCharge(context, { saleId: id });
      return getCharge(context, id);
    });
    return http.json(reply, 200);
  },
);

async function getCharge(context: ApiContext, id: string): Promise<ChargeResource> {
  const { data: sale, updatedAt } = await getDocument(context, 'sales', id);
  if (!sale.charge) throw new DomainError('notFound', { message: `Sale ${id} is not a charge`, param: 'id' });
  return toChargeResource(sale, sale.charge, updatedAt);
}

async function resolveUnitId(context: ApiContext, unitId: string | undefined): Promise<string> {
  if (unitId) return (await getDocument(context, 'units', unitId, 'unitId')).data.id;

  const units = await queryUnits(context, 'units');
  const [first, second] = (await units.where('isArchived', '==', false).limit(2).get()).docs;
  if (first && !second) return first.id;
  const message = 'unitId is required unless the key has exactly one active unit. See GET /v1/units';
  throw new DomainError('required', { message, param: 'unitId' });
}
