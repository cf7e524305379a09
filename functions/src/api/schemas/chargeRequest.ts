import {
  amountCentsSchema,
  calendarDateSchema,
  descriptionSchema,
  idSchema,
  nameSchema,
  payerSchema,
} from '@vintem/domain';
import { z } from 'zod';

const chargeShape = {
  amountCents: amountCentsSchema,
  unitId: idSchema.optional().describe('Required unless the key has exactly one unit that is not archived.'),
  description: descriptionSchema.nullish().describe('Shown to the payer.'),
  externalReference: nameSchema.nullish().describe('Your own identifier, such as an order number. Not unique.'),
};

export const chargeRequestSchema = z
  .discriminatedUnion('method', [
    z.strictObject({ method: z.literal('pix'), ...chargeShape }).meta({ id: 'PixChargeRequest' }),
    z
      .strictObject({
        method: z.literal('slip'),
        ...chargeShape,
        dueDate: calendarDateSchema.meta({ format: 'date', description: 'Moves forward to a banking day.' }),
        payer: z.strictObject(payerSchema.shape).meta({ id: 'Payer' }),
      })
      .meta({ id: 'SlipChargeRequest' }),
  ])
  .meta({ id: 'ChargeRequest' });
