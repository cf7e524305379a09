import { hasErrorCode } from './hasErrorCode';

/** True if the server refused the e-mail code itself, so that sending the same digits again is pointless. */
export function isCodeRefusal(error: unknown): boolean {
  return hasErrorCode(error, 'invalidCode', 'codeExpired', 'codeAttemptsExceeded');
}

/** For the first send of a flow: a code that went out seconds ago is already in the inbox. */
export function ignoreRecentCodeError(error: unknown): void {
  if (!hasErrorCode(error, 'codeResendTooSoon')) throw error;
}
