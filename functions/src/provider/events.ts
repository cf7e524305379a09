import { idSchema, MAX_INSTALLMENTS, paymentMethods, payoutKinds, serialSchema, settlementPlans } from '@vintem/domain';
import { z } from 'zod';
import type { ServerContext } from '../core/context';
import { payoutResultSchema, providerTextSchema } from './PaymentProvider';

const MAX_EVENTS_PER_REQUEST = 100;
// Money that has arrived is booked whatever the app's limits; this bound only keeps sums exact.
const MAX_EVENT_CENTS = 100_000_000_000;

const occurredAtSchema = z.iso.datetime({ offset: true }).startsWith('20', 'expected a year from 2000 to 2099');
const eventShape = { merchantId: idSchema, occurredAt: occurredAtSchema };
const providerRefSchema = providerTextSchema.min(1).max(100);
const referenceSchema = providerTextSchema.min(1).max(64).nullish();
const centsSchema = z.int().min(1).max(MAX_EVENT_CENTS);
const installmentsSchema = z.int().min(1).max(MAX_INSTALLMENTS);
const reasonSchema = providerTextSchema.trim().min(1).max(500);

const saleShape = {
  ...eventShape,
  providerRef: providerRefSchema,
  method: z.enum(paymentMethods),
  installments: installmentsSchema.default(1),
  grossCents: centsSchema,
  deviceSerial: serialSchema.nullish(),
  /** Used when the sale came through no device. */
  unitId: idSchema.nullish(),
  cardBrand: providerTextSchema.min(1).max(30).nullish(),
  cardLast4: z
    .string()
    .regex(/^\d{4}$/)
    .nullish(),
  nsu: referenceSchema,
  authorizationCode: referenceSchema,
  endToEndId: referenceSchema,
};

function hasValidInstallments(sale: { method: string; installments: number }): boolean {
  return sale.method === 'credit' || sale.installments === 1;
}
const INSTALLMENTS_ISSUE = { error: 'only the credit method has more than 1 installment', path: ['installments'] };

const feeRulesSchema = z
  .array(
    z
      .object({
        method: z.enum(paymentMethods),
        installments: installmentsSchema,
        rateBp: z.int().min(0).max(9_999),
        fixedCents: z.int().min(0).max(100_000),
      })
      .refine(hasValidInstallments, INSTALLMENTS_ISSUE),
  )
  .min(1)
  .max(MAX_INSTALLMENTS + paymentMethods.length);

const providerEventSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('sale.approved'), ...saleShape }).refine(hasValidInstallments, INSTALLMENTS_ISSUE),
  z
    .object({ type: z.literal('sale.refused'), ...saleShape, reason: z.enum(['insufficientFunds', 'issuerDeclined']) })
    .refine(hasValidInstallments, INSTALLMENTS_ISSUE),
  z.object({
    type: z.literal('charge.paid'),
    ...eventShape,
    providerRef: providerRefSchema,
    paidCents: centsSchema,
    endToEndId: referenceSchema,
  }),
  z.object({ type: z.literal('sale.refunded'), ...eventShape, providerRef: providerRefSchema }),
  z.object({
    type: z.literal('sale.chargeback'),
    ...eventShape,
    providerRef: providerRefSchema,
    disputeId: providerRefSchema,
  }),
  z.object({
    type: z.literal('sale.disputeWon'),
    ...eventShape,
    providerRef: providerRefSchema,
    disputeId: providerRefSchema,
  }),
  z.object({ type: z.literal('device.heartbeat'), ...eventShape, deviceSerial: serialSchema }),
  z.object({
    type: z.literal('merchant.approved'),
    ...eventShape,
    settlementPlan: z.enum(settlementPlans),
    feeRules: feeRulesSchema,
  }),
  z.object({ type: z.literal('merchant.rejected'), ...eventShape, reason: reasonSchema }),
  z.object({ type: z.literal('merchant.suspended'), ...eventShape, reason: reasonSchema }),
  z.object({ type: z.literal('merchant.feesChanged'), ...eventShape, feeRules: feeRulesSchema }),
  // `failed` after `paid` is a return: the recipient's bank sent the money back.
  z.object({
    type: z.literal('payout.updated'),
    ...eventShape,
    kind: z.enum(payoutKinds),
    payoutId: idSchema,
    ...payoutResultSchema.shape,
  }),
]);

export const providerEventsSchema = z.object({
  events: z.array(providerEventSchema).min(1).max(MAX_EVENTS_PER_REQUEST),
});

export type ProviderEventInput = z.input<typeof providerEventSchema>;
export type ProviderEventType = ProviderEventInput['type'];
export type ProviderEvent<Type extends ProviderEventType = ProviderEventType> = Extract<
  z.output<typeof providerEventSchema>,
  { type: Type }
>;

/** `void` tells the provider to cancel the sale. A duplicate event gets the first one's decision. */
export type EventDecision = 'accepted' | 'void';

export type EventHandlers = {
  [Type in ProviderEventType]: (context: ServerContext, event: ProviderEvent<Type>) => Promise<EventDecision>;
};

/** The event cannot be applied yet, for example because it precedes its sale. The provider sends it again. */
export class RetryableEventError extends Error {}
