import { z } from 'zod';
import { amountCentsSchema, emailCodeSchema, emailSchema, languageSchema, nameSchema, pixKeySchema } from '../fields';
import type { OperationDefinition } from '../operationDefinition';

export const MIN_PASSWORD_LENGTH = 10;
export const CODE_LIFETIME_MS = 10 * 60_000;
export const CODE_RESEND_INTERVAL_MS = 30_000;

export const passwordSchema = z.string().min(MIN_PASSWORD_LENGTH, 'passwordTooShort').max(128, 'passwordTooLong');

/** An action that needs a fresh e-mail code. The code works for these exact values only. */
export const protectedActionSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('withdrawToNewKey'), pixKey: pixKeySchema, amountCents: amountCentsSchema }),
  z.object({ kind: z.literal('changePixKey'), pixKey: pixKeySchema }),
  z.object({ kind: z.literal('grantOwner'), email: emailSchema }),
]);
export type ProtectedAction = z.output<typeof protectedActionSchema>;

/** The ID token of a password sign-in made moments ago, on a second Auth instance. */
const passwordTokenSchema = z.string().min(1).max(4096);
const sessionSchema = z.object({ customToken: z.string() });

/** What keeps a company from being closed. Every figure must be zero. */
const openItemsSchema = z.object({
  companyId: z.string(),
  tradeName: z.string(),
  availableCents: z.int(),
  receivableCents: z.int(),
  pendingChargeCount: z.int(),
  openPayoutCount: z.int(),
});
export type CompanyOpenItems = z.output<typeof openItemsSchema>;

export const accountOperations = {
  sendSignInCode: {
    callable: 'sendCode',
    access: 'password',
    request: z.object({ language: languageSchema }),
    response: z.null(),
  },
  verifySignInCode: {
    callable: 'verifyCode',
    access: 'password',
    /** `name` is used only when this code creates the user document. */
    request: z.object({ code: emailCodeSchema, name: nameSchema.nullish(), language: languageSchema }),
    response: sessionSchema,
  },
  sendPasswordResetCode: {
    callable: 'sendCode',
    access: 'public',
    request: z.object({ email: emailSchema, language: languageSchema }),
    response: z.null(),
  },
  resetPassword: {
    callable: 'verifyCode',
    access: 'public',
    request: z.object({
      email: emailSchema,
      code: emailCodeSchema,
      newPassword: passwordSchema,
      language: languageSchema,
    }),
    response: sessionSchema,
  },
  sendActionCode: {
    callable: 'sendCode',
    access: 'sendPayout',
    request: z.object({ action: protectedActionSchema }),
    response: z.null(),
  },
  changePassword: {
    callable: 'manageAccount',
    access: 'user',
    request: z.object({ passwordToken: passwordTokenSchema, newPassword: passwordSchema }),
    response: sessionSchema,
  },
  signOutEverywhere: { callable: 'manageAccount', access: 'user', request: z.object({}), response: z.null() },
  exportPersonalData: {
    callable: 'manageAccount',
    access: 'user',
    request: z.object({}),
    response: z.object({ json: z.string() }),
  },
  listSolelyOwnedCompanies: {
    callable: 'manageAccount',
    access: 'user',
    request: z.object({}),
    response: z.array(openItemsSchema),
  },
  getCompanyOpenItems: {
    callable: 'manageAccount',
    access: 'manageCompany',
    request: z.object({}),
    response: openItemsSchema,
  },
  closeCompany: {
    callable: 'manageAccount',
    access: 'manageCompany',
    request: z.object({ passwordToken: passwordTokenSchema }),
    response: z.null(),
  },
  deleteAccount: {
    callable: 'manageAccount',
    access: 'user',
    request: z.object({ passwordToken: passwordTokenSchema }),
    response: z.null(),
  },
} satisfies Record<string, OperationDefinition>;
