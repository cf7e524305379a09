import { OpenAPIHono } from '@hono/zod-openapi';
import { DomainError, FIREBASE_REGION } from '@vintem/domain';
import { z } from 'zod';
import type { ServerContext } from '../core/context';
import { authenticate } from './authenticate';
import type { ApiEnvironment } from './environment';
import { handleError, sendError, toValidationError } from './errors';
import { limitBody } from './limitBody';
import { limitRate } from './rateLimit';
import { chargeRoutes } from './routes/charges';
import { companyRoutes } from './routes/company';
import { describeJson } from './routes/describeRoute';
import { receivableRoutes } from './routes/receivables';
import { saleRoutes } from './routes/sales';
import { statementRoutes } from './routes/statement';
import { webhookEventSchema } from './schemas/webhookEvent';

const routes = new OpenAPIHono<ApiEnvironment>({
  defaultHook: (result) => {
    if (result.success) return;
    if (result.target === 'param') throw new DomainError('notFound', { message: 'id must be a UUID', param: 'id' });
    throw toValidationError(result.error);
  },
});
for (const group of [chargeRoutes, saleRoutes, receivableRoutes, statementRoutes, companyRoutes]) {
  routes.route('/v1', group);
}

routes.openAPIRegistry.registerComponent('securitySchemes', 'apiKey', {
  type: 'http',
  scheme: 'bearer',
  description: "An API key from the app's Settings.",
});

routes.openAPIRegistry.registerWebhook({
  operationId: 'receiveEvent',
  method: 'post',
  path: 'event',
  tags: ['Webhooks'],
  summary: 'A sale, settlement or payout changed status',
  description: 'Signed in the Standard Webhooks format. Delivered at least once, in no guaranteed order.',
  security: [],
  request: {
    headers: z.object({ 'webhook-id': z.string(), 'webhook-timestamp': z.string(), 'webhook-signature': z.string() }),
    body: { ...describeJson('The event', webhookEventSchema), required: true },
  },
  responses: { '2XX': { description: 'Acknowledges the event. Anything else is retried for 3 days.' } },
});

export function buildOpenApiDocument(): object {
  return routes.getOpenAPI31Document({
    openapi: '3.1.0',
    info: {
      title: 'Vintém API',
      version: '1',
      description: 'Amounts are integer cents of BRL, instants are ISO 8601, and dates are São Paulo dates.',
    },
    servers: [
      {
        url: `https://${FIREBASE_REGION}-{projectId}.cloudfunctions.net/api`,
        variables: { projectId: { default: 'demo-vintem', description: 'ID of the Firebase project.' } },
      },
    ],
    security: [{ apiKey: [] }],
  });
}

export function createApi(createContext: () => ServerContext): OpenAPIHono<ApiEnvironment> {
  const api = new OpenAPIHono<ApiEnvironment>();
  api.onError(handleError);
  api.notFound((http) =>
    sendError(http, { code: 'notFound', message: `No route ${http.req.method} ${http.req.path}` }),
  );

  api.use(async (http, next) => {
    const context = createContext();
    http.set('serverContext', context);
    http.header('Request-Id', context.requestId);
    http.header('Cache-Control', 'no-store');
    await next();
  });
  api.get('/v1/openapi.json', (http) => http.json(buildOpenApiDocument()));

  api.use('/v1/*', limitBody, authenticate, limitRate);
  api.route('/', routes);
  return api;
}
