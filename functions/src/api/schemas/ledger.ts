import {
  entryKinds,
  entryTypes,
  paymentMethods,
  payoutFailReasons,
  payoutKinds,
  payoutStatuses,
  receivableStatuses,
} from '@vintem/domain';
import { z } from 'zod';
import { centsSchema, dateSchema, instantSchema } from './fields';

export const receivableSchema = z
  .object({
    id: z.uuid(),
    object: z.literal('receivable'),
    saleId: z.uuid(),
    unitId: z.uuid(),
    deviceId: z.uuid().nullable(),
    method: z.enum(paymentMethods),
    installmentNo: z.int(),
    installments: z.int(),
    grossCents: centsSchema,
    feeCents: centsSchema,
    netCents: centsSchema,
    dueDate: dateSchema,
    status: z.enum(receivableStatuses),
    settledAt: instantSchema.nullable(),
    updatedAt: instantSchema,
  })
  .meta({ id: 'Receivable', description: 'One installment of a sale, owed to the seller.' });
export type ReceivableResource = z.output<typeof receivableSchema>;

export const statementEntrySchema = z
  .object({
    id: z.uuid(),
    object: z.literal('statementEntry'),
    type: z.enum(entryTypes),
    kind: z.enum(entryKinds).describe('Refines type: a reversal has the type of the entry that it reverses.'),
    amountCents: centsSchema.describe('Signed. Sum the two deltas instead, which count each amount once.'),
    receivableDeltaCents: centsSchema,
    availableDeltaCents: centsSchema,
    sourceId: z.uuid().describe('ID of the payout for withdrawal and bill entries, otherwise of the sale.'),
    unitId: z.uuid(),
    deviceId: z.uuid().nullable(),
    method: z.enum(paymentMethods).nullable(),
    occurredAt: instantSchema,
    reconciled: z.boolean(),
    reconciledAt: instantSchema.nullable(),
    updatedAt: instantSchema,
  })
  .meta({ id: 'StatementEntry', description: 'One ledger row. Only its reconciliation changes.' });
export type StatementEntryResource = z.output<typeof statementEntrySchema>;

export const balanceSchema = z
  .object({
    object: z.literal('balance'),
    availableCents: centsSchema.describe("Total of the key's units. Negative after a chargeback that exceeds it."),
    units: z.array(z.object({ unitId: z.uuid(), availableCents: centsSchema })),
  })
  .meta({ id: 'Balance' });

export const payoutSchema = z
  .object({
    id: z.uuid(),
    object: z.literal('payout'),
    kind: z.enum(payoutKinds),
    unitId: z.uuid().nullable().describe('Null when it drew on all units.'),
    amountCents: centsSchema,
    status: z.enum(payoutStatuses),
    failReason: z.enum(payoutFailReasons).nullable(),
    transactionId: z.string().nullable().describe("The PIX end-to-end ID or the bank's authentication code."),
    createdAt: instantSchema,
    completedAt: instantSchema.nullable(),
  })
  .meta({ id: 'Payout', description: 'A withdrawal, a bill payment or a refund made in the app.' });
export type PayoutResource = z.output<typeof payoutSchema>;
