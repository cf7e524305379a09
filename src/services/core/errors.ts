import { DomainError, isErrorCode, type ErrorCode } from '@vintem/domain';
import { FirebaseError } from 'firebase/app';
import { z } from 'zod';

const ERROR_CODE_BY_FIREBASE_CODE: Record<string, ErrorCode> = {
  'auth/email-already-in-use': 'emailInUse',
  'auth/invalid-credential': 'invalidCredentials',
  'auth/invalid-email': 'invalidEmail',
  'auth/network-request-failed': 'offline',
  'auth/timeout': 'timeout',
  'auth/too-many-requests': 'tooManyAttempts',
  'auth/user-disabled': 'invalidCredentials',
  'auth/user-not-found': 'invalidCredentials',
  'auth/wrong-password': 'invalidCredentials',
  'functions/deadline-exceeded': 'timeout',
  'functions/resource-exhausted': 'busy',
  'functions/unauthenticated': 'unauthenticated',
  'functions/unavailable': 'busy',
  'deadline-exceeded': 'timeout',
  'not-found': 'notFound',
  'permission-denied': 'permissionDenied',
  unauthenticated: 'unauthenticated',
  unavailable: 'offline',
};

const callableErrorSchema = z.object({
  details: z.object({ code: z.custom<ErrorCode>(isErrorCode), param: z.string().nullish() }),
});

function getErrorCode(error: unknown): ErrorCode {
  if (!(error instanceof FirebaseError)) return 'internal';
  // The Functions SDK reports a request that got no response as `internal` with HTTP status 0.
  if (error.code === 'functions/internal' && error.message.endsWith('[0]')) return 'offline';
  return ERROR_CODE_BY_FIREBASE_CODE[error.code] ?? 'internal';
}

export function convertToDomainError(error: unknown): DomainError {
  if (error instanceof DomainError) return error;

  const details = callableErrorSchema.safeParse(error).data?.details;
  return new DomainError(details?.code ?? getErrorCode(error), { param: details?.param, cause: error });
}
