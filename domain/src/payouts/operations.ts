import { z } from 'zod';
import { amountCentsSchema, emailCodeSchema, idSchema, pixKeySchema } from '../fields';
import type { OperationDefinition } from '../operationDefinition';

const MIN_WITHDRAWAL_CENTS = 100;
export const MAX_DAILY_WITHDRAWALS = 5;
export const REFUND_WINDOW_DAYS = 90;

/** A slip line or barcode, as typed or scanned. */
const slipLineSchema = z.string().max(200, 'invalidSlipLength');
/** Null draws on all units, which only an owner may do. */
const sourceUnitSchema = idSchema.nullable();

const withdrawalShape = {
  unitId: sourceUnitSchema,
  amountCents: amountCentsSchema.min(MIN_WITHDRAWAL_CENTS, 'withdrawalBelowMinimum'),
  /** Null for the company's key. */
  pixKey: pixKeySchema.nullable(),
};

const billSchema = z.object({
  barcode: z.string(),
  payee: z.string(),
  /** The amount due now, with any interest. Null when the payer chooses it. */
  amountCents: z.int().nullable(),
  /** The amount printed on the slip. */
  originalAmountCents: z.int().nullable(),
  dueDate: z.string().nullable(),
});
export type Bill = z.output<typeof billSchema>;

export const payoutOperations = {
  /** Makes every check of `requestWithdrawal` and moves nothing. */
  previewWithdrawal: {
    callable: 'requestWithdrawal',
    access: 'sendPayout',
    request: z.object(withdrawalShape),
    response: z.object({
      holderName: z.string(),
      pixKeyDisplay: z.string(),
      /** Today's withdrawals before this one. */
      todayCount: z.int(),
      requiresActionCode: z.boolean(),
    }),
  },
  requestWithdrawal: {
    callable: 'requestWithdrawal',
    access: 'sendPayout',
    request: z.object({ idempotencyKey: idSchema, ...withdrawalShape, actionCode: emailCodeSchema.nullish() }),
    response: z.object({ withdrawalId: z.string() }),
  },
  lookupPixKey: {
    callable: 'requestWithdrawal',
    access: 'sendPayout',
    request: z.object({ pixKey: pixKeySchema }),
    response: z.object({ holderName: z.string() }),
  },
  lookupBill: {
    callable: 'payBill',
    access: 'sendPayout',
    request: z.object({ line: slipLineSchema }),
    response: billSchema,
  },
  payBill: {
    callable: 'payBill',
    access: 'sendPayout',
    /** `amountCents` is the amount that the user confirmed. */
    request: z.object({
      idempotencyKey: idSchema,
      unitId: sourceUnitSchema,
      line: slipLineSchema,
      amountCents: amountCentsSchema,
    }),
    response: z.object({ billPaymentId: z.string() }),
  },
  saveBill: {
    callable: 'payBill',
    access: 'sendPayout',
    /** `amountCents` is used only for a slip with no amount. */
    request: z.object({ unitId: sourceUnitSchema, line: slipLineSchema, amountCents: amountCentsSchema.nullish() }),
    response: z.object({ savedBillId: z.string() }),
  },
  deleteSavedBill: {
    callable: 'payBill',
    access: 'sendPayout',
    request: z.object({ savedBillId: idSchema }),
    response: z.null(),
  },
  refundSale: {
    callable: 'refundSale',
    access: 'sendPayout',
    request: z.object({ idempotencyKey: idSchema, saleId: idSchema }),
    response: z.object({ saleRefundId: z.string() }),
  },
} satisfies Record<string, OperationDefinition>;
