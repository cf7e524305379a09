import { deviceStatuses, paymentMethods, settlementPlans } from '@vintem/domain';
import { z } from 'zod';
import { centsSchema, instantSchema } from './fields';

export const unitSchema = z
  .object({
    id: z.uuid(),
    object: z.literal('unit'),
    name: z.string(),
    isArchived: z.boolean(),
    createdAt: instantSchema,
    updatedAt: instantSchema,
  })
  .meta({ id: 'Unit', description: "One of the company's shops." });
export type UnitResource = z.output<typeof unitSchema>;

export const deviceSchema = z
  .object({
    id: z.uuid(),
    object: z.literal('device'),
    unitId: z.uuid(),
    serial: z.string(),
    label: z.string(),
    status: z.enum(deviceStatuses),
    lastSeenAt: instantSchema.nullable(),
    createdAt: instantSchema,
    updatedAt: instantSchema,
  })
  .meta({ id: 'Device', description: 'A card terminal.' });
export type DeviceResource = z.output<typeof deviceSchema>;

const feeRuleSchema = z
  .object({ method: z.enum(paymentMethods), installments: z.int(), rateBp: z.int(), fixedCents: centsSchema })
  .meta({ id: 'FeeRule', description: 'fee = round(gross × rateBp / 10000) + fixedCents, rounding half up.' });

export const feeTableSchema = z
  .object({ object: z.literal('feeTable'), settlementPlan: z.enum(settlementPlans), data: z.array(feeRuleSchema) })
  .meta({ id: 'FeeTable' });
