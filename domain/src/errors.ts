import { accountErrorCodes } from './accounts/errors';
import { parseErrorCodes } from './brazil/errors';
import { companyErrorCodes } from './companies/errors';
import { integrationErrorCodes } from './integrations/errors';
import { payoutErrorCodes } from './payouts/errors';
import { saleErrorCodes } from './sales/errors';

const generalErrorCodes = [
  ...parseErrorCodes,
  'required',
  'nameTooLong',
  'descriptionTooLong',
  'invalidEmail',
  'invalidDate',
  'amountAboveLimit',
  'invalidRequest',
  'unauthenticated',
  'permissionDenied',
  'notFound',
  'companyNotActive',
  'idempotencyConflict',
  'providerUnavailable',
  'busy',
  'offline',
  'timeout',
  'internal',
] as const;

const errorCodes = [
  ...generalErrorCodes,
  ...accountErrorCodes,
  ...companyErrorCodes,
  ...saleErrorCodes,
  ...payoutErrorCodes,
  ...integrationErrorCodes,
] as const;

export type ErrorCode = (typeof errorCodes)[number];

export function isErrorCode(value: unknown): value is ErrorCode {
  return errorCodes.some((code) => code === value);
}

/** An expected failure. The server sends `code` and `param`; the app translates `code`. */
export class DomainError extends Error {
  readonly code: ErrorCode;
  /** Path of the request field at fault, if one is. */
  readonly param: string | null;

  constructor(code: ErrorCode, options: { message?: string; param?: string | null; cause?: unknown } = {}) {
    super(options.message ?? code, { cause: options.cause });
    this.name = 'DomainError';
    this.code = code;
    this.param = options.param ?? null;
  }
}
