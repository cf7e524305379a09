import { z } from 'zod';
import { amountCentsSchema, calendarDateSchema, descriptionSchema, idSchema, nameSchema, taxIdSchema } from '../fields';
import { settlementPlans } from '../money';
import type { OperationDefinition } from '../operationDefinition';
import { MAX_INSTALLMENTS, paymentMethods } from './documents';

export const PIX_CHARGE_LIFETIME_MS = 30 * 60_000;
export const MAX_SLIP_TERM_DAYS = 365;

const STATE_PATTERN = /^(A[CLMP]|BA|CE|DF|ES|GO|M[AGST]|P[ABEIR]|R[JNORS]|S[CEP]|TO)$/;

export const payerSchema = z.object({
  name: nameSchema,
  taxId: taxIdSchema,
  postalCode: z
    .string()
    .overwrite((input) => input.replace(/[\s.-]/g, ''))
    .regex(/^\d{8}$/, 'invalidPostalCode'),
  /** Street, number and district. */
  address: nameSchema,
  city: nameSchema,
  state: z.string().trim().toUpperCase().regex(STATE_PATTERN, 'invalidState'),
});
export type Payer = z.output<typeof payerSchema>;

const chargeShape = {
  idempotencyKey: idSchema,
  unitId: idSchema,
  amountCents: amountCentsSchema,
  description: descriptionSchema.nullish(),
  externalReference: nameSchema.nullish(),
};

export const saleOperations = {
  /** Succeeds once the sale is stored. If the provider did not answer, `charge.code` is null until `issueChargeCode`. */
  createCharge: {
    callable: 'createCharge',
    access: 'createCharge',
    request: z.discriminatedUnion('method', [
      z.object({ method: z.literal('pix'), ...chargeShape }),
      z.object({ method: z.literal('slip'), ...chargeShape, dueDate: calendarDateSchema, payer: payerSchema }),
    ]),
    response: z.object({ saleId: z.string() }),
  },
  issueChargeCode: {
    callable: 'createCharge',
    access: 'createCharge',
    request: z.object({ saleId: idSchema }),
    response: z.null(),
  },
  cancelCharge: {
    callable: 'createCharge',
    access: 'createCharge',
    request: z.object({ saleId: idSchema }),
    response: z.null(),
  },
  computeFees: {
    callable: 'computeFees',
    access: 'viewFinances',
    request: z.object({
      method: z.enum(paymentMethods),
      installments: z.int().min(1).max(MAX_INSTALLMENTS),
      grossCents: amountCentsSchema,
    }),
    response: z.object({
      feeRateBp: z.int(),
      fixedCents: z.int(),
      feeCents: z.int(),
      netCents: z.int(),
      settlementPlan: z.enum(settlementPlans),
      receivables: z.array(
        z.object({
          installmentNo: z.int(),
          grossCents: z.int(),
          feeCents: z.int(),
          netCents: z.int(),
          dueDate: z.string(),
        }),
      ),
    }),
  },
} satisfies Record<string, OperationDefinition>;
