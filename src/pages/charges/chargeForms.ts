import { amountCentsSchema, calendarDateSchema, descriptionSchema, idSchema, payerSchema } from '@vintem/domain';
import type { UseFormReturn } from 'react-hook-form';
import { z } from 'zod';

export const chargeMethods = ['pix', 'slip'] as const;
export type ChargeMethod = (typeof chargeMethods)[number];

export const amountFormSchema = z.object({
  method: z.enum(chargeMethods),
  amountCents: amountCentsSchema,
  description: descriptionSchema.transform((description) => description || null),
  unitId: idSchema,
});

export const slipFormSchema = z.object({ dueDate: calendarDateSchema, payer: payerSchema });

type Form<Schema extends z.ZodObject> = UseFormReturn<z.input<Schema>, unknown, z.output<Schema>>;
export type AmountForm = Form<typeof amountFormSchema>;
export type SlipForm = Form<typeof slipFormSchema>;

/** Formats a whole or partial CEP. It never ends in the hyphen, so backspace always deletes a digit. */
export function formatPostalCodeInput(input: string): string {
  return input.replace(/\D/g, '').replace(/^(\d{5})(?=\d)/, '$1-');
}
