import { randomInt } from 'node:crypto';
import {
  CODE_LIFETIME_MS,
  CODE_RESEND_INTERVAL_MS,
  DomainError,
  type ErrorCode,
  type ProtectedAction,
} from '@vintem/domain';
import type { DocumentReference } from 'firebase-admin/firestore';
import { runAtomically, type AtomicWrite } from '../core/atomicWrite';
import type { ServerContext } from '../core/context';
import { computeKeyedHash } from '../core/cryptography';
import { getPrivateCollection } from '../core/references';
import { withRetention } from '../core/retention';

const MAX_ATTEMPTS_PER_CODE = 5;
const MAX_CODES_PER_HOUR = 10;
const HOUR_MS = 3_600_000;

type CodePurpose = 'signIn' | 'passwordReset' | ProtectedAction['kind'];

/** An address has one current code, and one set of limits, for each purpose. */
export interface CodeScope {
  email: string;
  purpose: CodePurpose;
  /** The code is valid only with these same values. */
  binding: string[];
}

/** Holds keyed hashes only, so it names no address and no user. */
interface EmailCode {
  /** Null once the code is used. */
  codeHash: string | null;
  /** Hash of the used code and the idempotency key that used it, if one did. */
  replayHash: string | null;
  bindingHash: string;
  attemptCount: number;
  /** The send instants of the last hour; the last one is the current code's. */
  sentAtMs: number[];
}

function getCodeReference(context: ServerContext, { email, purpose }: CodeScope): DocumentReference<EmailCode> {
  return getPrivateCollection<EmailCode>(context, 'emailCodes').doc(computeKeyedHash(context.config, purpose, email));
}

function computeCodeHash(context: ServerContext, scope: CodeScope, code: string): string {
  return computeKeyedHash(context.config, code, scope.purpose, scope.email, ...scope.binding);
}

function getCodeAgeMs(context: ServerContext, emailCode: EmailCode): number {
  return context.getNow().getTime() - Math.max(...emailCode.sentAtMs);
}

/** Replaces the scope's code with a new one and passes it to `sendEmail`. */
export async function issueCode(
  context: ServerContext,
  scope: CodeScope,
  sendEmail: (code: string) => Promise<void>,
): Promise<void> {
  const code = randomInt(1_000_000).toString().padStart(6, '0');
  const codeHash = computeCodeHash(context, scope, code);
  await runAtomically(context, (write) => writeCode(write, context, scope, codeHash));
  try {
    await sendEmail(code);
  } catch (error) {
    // An undelivered code must not delay the retry. It stays in the hourly count, which bounds guesses.
    await runAtomically(context, async (write) => {
      const snapshot = await getCodeReference(context, scope).get();
      if (snapshot.data()?.codeHash === codeHash) write.update(snapshot, { codeHash: null });
    });
    throw error;
  }
}

async function writeCode(
  write: AtomicWrite,
  context: ServerContext,
  scope: CodeScope,
  codeHash: string,
): Promise<void> {
  const snapshot = await getCodeReference(context, scope).get();
  const previous = snapshot.data();
  const nowMs = context.getNow().getTime();
  const bindingHash = computeKeyedHash(context.config, ...scope.binding);

  const recentSentAtMs = previous?.sentAtMs.filter((sentAtMs) => nowMs - sentAtMs < HOUR_MS) ?? [];
  if (recentSentAtMs.length >= MAX_CODES_PER_HOUR) {
    throw new DomainError('codeLimitReached', {
      message: `${MAX_CODES_PER_HOUR} ${scope.purpose} codes were sent in the last hour`,
    });
  }
  const isResend = previous?.codeHash && previous.bindingHash === bindingHash;
  if (isResend && getCodeAgeMs(context, previous) < CODE_RESEND_INTERVAL_MS) {
    throw new DomainError('codeResendTooSoon', {
      message: `The last ${scope.purpose} code was sent less than ${CODE_RESEND_INTERVAL_MS} ms ago`,
    });
  }

  const emailCode = { codeHash, replayHash: null, bindingHash, attemptCount: 0, sentAtMs: [...recentSentAtMs, nowMs] };
  write.save(snapshot, withRetention(context, 'emailCodes', emailCode));
}

/**
 * Uses up the scope's code, or throws a DomainError whose `param` is the request field that held `code`.
 * A code used with an `idempotencyKey` stays valid for that key alone, until it expires.
 */
export async function consumeCode(
  context: ServerContext,
  scope: CodeScope,
  code: string,
  { param = 'code', idempotencyKey }: { param?: string; idempotencyKey?: string } = {},
): Promise<void> {
  const codeHash = computeCodeHash(context, scope, code);
  const replayHash = idempotencyKey ? computeKeyedHash(context.config, codeHash, idempotencyKey) : null;

  // The result is returned, not thrown, so that a wrong attempt commits before the caller learns of it.
  const errorCode = await runAtomically(context, async (write): Promise<ErrorCode | null> => {
    const snapshot = await getCodeReference(context, scope).get();
    const emailCode = snapshot.data();
    if (!emailCode) return 'invalidCode';
    if (getCodeAgeMs(context, emailCode) >= CODE_LIFETIME_MS) return 'codeExpired';
    if (replayHash !== null && emailCode.replayHash === replayHash) return null;
    if (emailCode.codeHash === null) return 'codeExpired';
    if (emailCode.attemptCount >= MAX_ATTEMPTS_PER_CODE) return 'codeAttemptsExceeded';

    if (emailCode.codeHash === codeHash) {
      write.update(snapshot, { codeHash: null, replayHash });
      return null;
    }
    const attemptCount = emailCode.attemptCount + 1;
    write.update(snapshot, { attemptCount });
    return attemptCount < MAX_ATTEMPTS_PER_CODE ? 'invalidCode' : 'codeAttemptsExceeded';
  });
  if (errorCode) throw new DomainError(errorCode, { message: `The ${scope.purpose} code was refused`, param });
}
