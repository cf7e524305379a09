import { paymentMethods, saleStatuses, statusReasons } from '@vintem/domain';
import { z } from 'zod';
import { centsSchema, dateSchema, instantSchema } from './fields';

const sharedShape = {
  status: z.enum(saleStatuses),
  statusReason: z.enum(statusReasons).nullable(),
  unitId: z.uuid(),
  description: z.string().nullable(),
  externalReference: z.string().nullable().describe('Your own identifier, given when the charge was created.'),
  createdAt: instantSchema,
  approvedAt: instantSchema.nullable(),
  updatedAt: instantSchema,
};

export const saleSchema = z
  .object({
    id: z.uuid(),
    object: z.literal('sale'),
    method: z.enum(paymentMethods),
    installments: z.int(),
    grossCents: centsSchema,
    feeRateBp: z.int().nullable().describe('In basis points. Null until approval, as are feeCents and netCents.'),
    feeCents: centsSchema.nullable(),
    netCents: centsSchema.nullable(),
    settleDate: dateSchema.nullable().describe('Due date of the first receivable.'),
    deviceId: z.uuid().nullable(),
    cardBrand: z.string().nullable(),
    cardLast4: z.string().nullable(),
    nsu: z.string().nullable(),
    authorizationCode: z.string().nullable(),
    endToEndId: z.string().nullable().describe('The PIX end-to-end ID.'),
    isCharge: z.boolean().describe('Whether /v1/charges/{id} has this sale.'),
    ...sharedShape,
  })
  .meta({ id: 'Sale', description: 'A payment received or awaited, by any method.' });
export type SaleResource = z.output<typeof saleSchema>;

export const chargeSchema = z
  .object({
    id: z.uuid().describe('Also the ID of its sale.'),
    object: z.literal('charge'),
    method: z.enum(['pix', 'slip']),
    amountCents: centsSchema.describe('Once approved, the amount actually paid.'),
    code: z.string().nullable().describe('The PIX BR Code or the 47-digit slip line; null until it is issued.'),
    expiresAt: instantSchema,
    dueDate: dateSchema.nullable().describe('Slips only, as is payerName.'),
    payerName: z.string().nullable(),
    ...sharedShape,
  })
  .meta({ id: 'Charge', description: 'A request for payment by PIX or bank slip.' });
export type ChargeResource = z.output<typeof chargeSchema>;
