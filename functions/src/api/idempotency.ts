import { randomUUID } from 'node:crypto';
import { DomainError } from '@vintem/domain';
import type { DocumentReference } from 'firebase-admin/firestore';
import type { Context } from 'hono';
import { z } from 'zod';
import { runAtomically } from '../core/atomicWrite';
import { computeKeyedHash } from '../core/cryptography';
import { deriveId } from '../core/ids';
import { getPrivateCollection } from '../core/references';
import { withRetention } from '../core/retention';
import type { ApiContext, ApiEnvironment } from './environment';
import { isRetryable } from './errors';

export const idempotencyHeadersSchema = z.object({
  'Idempotency-Key': z
    .string()
    .min(1)
    .max(255)
    .optional()
    .describe('Makes a retry safe for 24 hours: the same request replays the reply, and another gets 409.'),
});

interface IdempotencyRecord<Reply> {
  requestHash: string;
  /** The same on every attempt, so that an attempt continues what an earlier one left unfinished. */
  operationId: string;
  /** Null until an attempt succeeds. */
  reply: Reply | null;
}

type RecordReference<Reply> = DocumentReference<IdempotencyRecord<Reply>>;

/**
 * Applies the request's Idempotency-Key. `body` is the validated body, so key order and whitespace do not matter.
 * `runOperation` must be idempotent under its `operationId`: concurrent duplicates all run it, with no lock to wait
 * for or to expire, and all return the first reply stored.
 */
export async function runIdempotently<Reply extends object>(
  http: Context<ApiEnvironment>,
  body: object | null,
  runOperation: (operationId: string) => Promise<Reply>,
): Promise<Reply> {
  const { context } = http.var;
  const idempotencyKey = http.req.header('Idempotency-Key');
  const operationId = randomUUID();
  if (!idempotencyKey) return runOperation(operationId);

  const reference = getPrivateCollection<IdempotencyRecord<Reply>>(
    context,
    `companies/${context.company.id}/idempotencyRecords`,
  ).doc(deriveId('idempotency', context.apiKey.id, idempotencyKey));
  const requestHash = computeKeyedHash(context.config, http.req.path, JSON.stringify(body));
  const record = await claimRecord(context, reference, { requestHash, operationId, reply: null });
  if (record.reply) {
    http.header('Idempotent-Replayed', 'true');
    return record.reply;
  }

  try {
    return await storeReply(context, reference, record, await runOperation(record.operationId));
  } catch (error) {
    // A refused first attempt changed nothing, so the key is free for a corrected request.
    if (record.operationId === operationId && !isRetryable(error)) await releaseRecord(context, reference);
    throw error;
  }
}

function claimRecord<Reply>(
  context: ApiContext,
  reference: RecordReference<Reply>,
  newRecord: IdempotencyRecord<Reply>,
): Promise<IdempotencyRecord<Reply>> {
  return runAtomically(context, async (write) => {
    const record = (await reference.get()).data();
    if (!record) {
      write.create(reference, withRetention(context, 'idempotencyRecords', newRecord));
      return newRecord;
    }
    if (record.requestHash === newRecord.requestHash) return record;
    throw new DomainError('idempotencyConflict', {
      message: 'This Idempotency-Key was used with another path or body',
      param: 'Idempotency-Key',
    });
  });
}

function storeReply<Reply>(
  context: ApiContext,
  reference: RecordReference<Reply>,
  record: IdempotencyRecord<Reply>,
  reply: Reply,
): Promise<Reply> {
  return runAtomically(context, async (write) => {
    const snapshot = await reference.get();
    const stored = snapshot.data();
    if (stored?.reply && stored.operationId === record.operationId) return stored.reply;
    write.save(snapshot, withRetention(context, 'idempotencyRecords', { ...record, reply }));
    return reply;
  });
}

function releaseRecord<Reply>(context: ApiContext, reference: RecordReference<Reply>): Promise<void> {
  return runAtomically(context, async (write) => {
    const snapshot = await reference.get();
    if (snapshot.data()?.reply === null) write.delete(snapshot);
  });
}
