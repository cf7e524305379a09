import { onDocumentCreated } from 'firebase-functions/firestore';
import { createContext } from '../runtime';
import { deliverWebhook } from './deliverWebhook';

/** Runs after the write that caused the event has committed, so a slow endpoint delays no sale. */
export const sendWebhook = onDocumentCreated('companies/{companyId}/webhookDeliveries/{deliveryId}', ({ params }) =>
  deliverWebhook(createContext(), params.companyId, params.deliveryId),
);
