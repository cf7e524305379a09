import { payoutStatuses, saleStatuses } from '@vintem/domain';
import { z } from 'zod';
import { instantSchema } from './fields';
import { payoutSchema, receivableSchema } from './ledger';
import { saleSchema } from './sales';

const envelopeShape = {
  id: z.uuid().describe('Equals the webhook-id header, and stays the same on every attempt.'),
  timestamp: instantSchema.describe('When the event happened.'),
  companyId: z.uuid(),
};

export const webhookEventSchema = z
  .discriminatedUnion('type', [
    z
      .object({
        type: z.enum(saleStatuses.map((status) => `sale.${status}` as const)),
        ...envelopeShape,
        data: saleSchema,
      })
      .meta({ id: 'SaleEvent' }),
    z
      .object({ type: z.literal('receivable.settled'), ...envelopeShape, data: receivableSchema })
      .meta({ id: 'ReceivableEvent' }),
    z
      .object({
        type: z.enum(payoutStatuses.map((status) => `payout.${status}` as const)),
        ...envelopeShape,
        data: payoutSchema,
      })
      .meta({ id: 'PayoutEvent' }),
    z.object({ type: z.literal('test'), ...envelopeShape, data: z.object({}) }).meta({ id: 'TestEvent' }),
  ])
  .meta({ id: 'WebhookEvent' });
export type WebhookEvent = z.output<typeof webhookEventSchema>;
