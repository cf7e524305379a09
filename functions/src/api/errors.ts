import { DomainError, MAX_AMOUNT_CENTS, MAX_DESCRIPTION_LENGTH, MAX_NAME_LENGTH, type ErrorCode } from '@vintem/domain';
import type { Context } from 'hono';
import { HTTPException } from 'hono/http-exception';
import type { ContentfulStatusCode } from 'hono/utils/http-status';
import { z } from 'zod';
import { getErrorFields } from '../core/logger';
import { toDomainError } from '../core/parseInput';
import type { ApiEnvironment } from './environment';

const UNAVAILABLE_RETRY_SECONDS = 2;

export const errorSchema = z
  .object({
    error: z.object({
      code: z.string().describe('Stable and machine-readable.'),
      message: z.string().describe('For developers. It can change.'),
      param: z.string().nullable().describe('The parameter at fault, as a dotted path.'),
      requestId: z.string().describe('Equals the Request-Id header.'),
    }),
  })
  .meta({ id: 'ApiError' });

/** The app's codes, and those that only HTTP has. */
type ApiErrorCode = ErrorCode | 'payloadTooLarge' | 'unsupportedMediaType' | 'rateLimited';

interface ApiError {
  code: ApiErrorCode;
  message: string;
  param?: string | null;
}

/** Every other code answers 400. */
const STATUS_BY_CODE: Partial<Record<ApiErrorCode, ContentfulStatusCode>> = {
  unauthenticated: 401,
  permissionDenied: 403,
  companyNotActive: 403,
  notFound: 404,
  idempotencyConflict: 409,
  chargeNotPending: 409,
  payloadTooLarge: 413,
  unsupportedMediaType: 415,
  rateLimited: 429,
  internal: 500,
  busy: 503,
  feeRuleMissing: 503,
  providerUnavailable: 503,
};

/** The shared field schemas report a code, which the app translates and the API explains. */
const REQUIREMENT_BY_CODE: Partial<Record<ErrorCode, string>> = {
  required: 'must not be empty',
  nameTooLong: `must have at most ${MAX_NAME_LENGTH} characters`,
  descriptionTooLong: `must have at most ${MAX_DESCRIPTION_LENGTH} characters`,
  invalidAmount: 'must be a positive integer number of cents',
  amountAboveLimit: `must be at most ${MAX_AMOUNT_CENTS}`,
  invalidDate: 'must be a date in the format YYYY-MM-DD',
  invalidTaxId: 'must be a CPF or a CNPJ',
  invalidCpf: 'must be a CPF with valid check digits',
  invalidCnpj: 'must be a CNPJ with valid check digits',
  invalidPostalCode: 'must be a CEP of 8 digits',
  invalidState: 'must be the two-letter code of a Brazilian state',
};

export function sendError(http: Context<ApiEnvironment>, { code, message, param = null }: ApiError): Response {
  const { requestId, logger } = http.var.serverContext;
  const status = getStatus(code);
  if (status === 401) http.header('WWW-Authenticate', 'Bearer');
  if (status === 503) http.header('Retry-After', String(UNAVAILABLE_RETRY_SECONDS));
  if (status !== 500) logger.warn('API request refused', { code, param });
  return http.json({ error: { code, message, param, requestId } } satisfies z.output<typeof errorSchema>, status);
}

export function handleError(error: Error, http: Context<ApiEnvironment>): Response {
  if (error instanceof DomainError) return sendError(http, error);
  if (error instanceof HTTPException && error.status === 415) {
    return sendError(http, { code: 'unsupportedMediaType', message: 'Content-Type must be application/json' });
  }
  if (error instanceof HTTPException && error.status === 400) {
    return sendError(http, { code: 'invalidRequest', message: 'The body is not valid JSON' });
  }
  http.var.serverContext.logger.error('API request failed', getErrorFields(error));
  return sendError(http, { code: 'internal', message: 'Internal error' });
}

/** Describes the first invalid parameter. */
export function toValidationError(error: z.ZodError): DomainError {
  const [issue] = error.issues;
  if (issue?.code === 'unrecognized_keys') {
    const param = [...issue.path, issue.keys[0]].join('.');
    return new DomainError('invalidRequest', { param, message: `${param} is not a known parameter` });
  }
  const { code, param } = toDomainError(error);
  return new DomainError(code, {
    param,
    message: `${param ?? 'body'}: ${REQUIREMENT_BY_CODE[code] ?? issue?.message}`,
  });
}

/** Whether the error answers 5xx, after which the request may have been applied in part. */
export function isRetryable(error: unknown): boolean {
  return !(error instanceof DomainError) || getStatus(error.code) >= 500;
}

function getStatus(code: ApiErrorCode): ContentfulStatusCode {
  return STATUS_BY_CODE[code] ?? 400;
}
