import type { ErrorCode } from '@vintem/domain';
import type { FunctionsErrorCode } from 'firebase-functions/https';

const FUNCTIONS_CODE_BY_ERROR: Partial<Record<ErrorCode, FunctionsErrorCode>> = {
  unauthenticated: 'unauthenticated',
  sessionRevoked: 'unauthenticated',
  permissionDenied: 'permission-denied',
  notFound: 'not-found',
  idempotencyConflict: 'already-exists',
  busy: 'aborted',
  providerUnavailable: 'unavailable',
  emailNotSent: 'unavailable',
  internal: 'internal',
};

/** Every other error is the caller's to fix, and answers 400. */
export function getFunctionsErrorCode(code: ErrorCode): FunctionsErrorCode {
  return FUNCTIONS_CODE_BY_ERROR[code] ?? 'invalid-argument';
}
