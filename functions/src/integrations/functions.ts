import { getRequestListener } from '@hono/node-server';
import { onDocumentCreated } from 'firebase-functions/firestore';
import { onRequest } from 'firebase-functions/https';
import type { createApi } from '../api/createApi';
import { createContext } from '../runtime';
import { deliverWebhook } from './deliverWebhook';

let apiPromise: Promise<ReturnType<typeof createApi>> | undefined;

/** Every function loads this file, so the API's routes and schemas are evaluated on its first request instead. */
async function handleApiRequest(request: Request): Promise<Response> {
  apiPromise ??= import('../api/createApi').then((module) => module.createApi(createContext));
  return (await apiPromise).fetch(request);
}

export const api = onRequest(getRequestListener(handleApiRequest, { overrideGlobalObjects: false }));

/** Runs after the write that caused the event has committed, so a slow endpoint delays no sale. */
export const sendWebhook = onDocumentCreated('companies/{companyId}/webhookDeliveries/{deliveryId}', ({ params }) =>
  deliverWebhook(createContext(), params.companyId, params.deliveryId),
);
