// Field rules shared by the app's forms and the server. An issue's message is an ErrorCode, which the app translates.
import { z } from 'zod';
import { parsePixKey, parseTaxId, pixKeyTypes } from './brazil';
import { isCalendarDate } from './calendar';

export const MAX_AMOUNT_CENTS = 100_000_000;
export const MAX_NAME_LENGTH = 120;
export const MAX_DESCRIPTION_LENGTH = 140;

export const languages = ['pt-BR', 'en'] as const;
export type Language = (typeof languages)[number];

/** Removes lone surrogates, such as half of a truncated emoji. They have no UTF-8 form, so Firestore refuses them. */
const textSchema = z.string().overwrite((input) => input.replace(/[\ud800-\udfff]/gu, ''));

export const languageSchema = z.enum(languages);
export const idSchema = z.uuid();
/** A Firebase Authentication UID, which is not a UUID. Firestore reserves document IDs of the form `__x__`. */
export const userIdSchema = z.string().regex(/^(?!__)[\w-]{1,128}$/);
/** Repeated spaces and pasted line breaks become one space. */
export const nameSchema = textSchema
  .overwrite((input) => input.replace(/\s+/g, ' '))
  .trim()
  .min(1, 'required')
  .max(MAX_NAME_LENGTH, 'nameTooLong');
export const descriptionSchema = textSchema.trim().max(MAX_DESCRIPTION_LENGTH, 'descriptionTooLong');
export const calendarDateSchema = z.string().refine(isCalendarDate, 'invalidDate');
export const amountCentsSchema = z
  .int('invalidAmount')
  .min(1, 'invalidAmount')
  .max(MAX_AMOUNT_CENTS, 'amountAboveLimit');

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .min(1, 'required')
  .max(254, 'invalidEmail')
  .pipe(z.email('invalidEmail'));

/** The 6-digit e-mail code; a pasted one may contain spaces. */
export const emailCodeSchema = z
  .string()
  .overwrite((input) => input.replace(/\s/g, ''))
  .regex(/^\d{6}$/, 'invalidCode');

/** Accepts a masked or bare CPF or CNPJ and outputs its uppercase characters. */
export const taxIdSchema = z
  .string()
  .max(40, 'invalidTaxId')
  .transform((input, context) => {
    const result = parseTaxId(input);
    if (result.success) return result.data.value;
    context.addIssue(result.error);
    return z.NEVER;
  });

/** `type` settles a value that can be both a CPF and a phone number. Outputs the canonical key. */
export const pixKeySchema = z
  .object({ type: z.enum(pixKeyTypes), value: z.string().max(120, 'invalidPixKey') })
  .transform((input, context) => {
    const result = parsePixKey(input.value);
    const pixKey = result.success ? result.data.find((candidate) => candidate.type === input.type) : undefined;
    if (pixKey) return pixKey;
    context.addIssue('invalidPixKey');
    return z.NEVER;
  });
