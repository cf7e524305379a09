import { DomainError, type ErrorCode } from '@vintem/domain';

export function hasErrorCode(error: unknown, ...codes: ErrorCode[]): boolean {
  return error instanceof DomainError && codes.includes(error.code);
}
