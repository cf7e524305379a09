import { randomInt } from 'node:crypto';
import type { ApiKey } from '@vintem/domain';
import type { DocumentSnapshot } from 'firebase-admin/firestore';
import type { MiddlewareHandler } from 'hono';
import { runAtomically } from '../core/atomicWrite';
import type { ServerContext } from '../core/context';
import { getPrivateCollection, readAll } from '../core/references';
import type { ApiEnvironment } from './environment';
import { sendError } from './errors';

const REQUESTS_PER_WINDOW = 600;
const WINDOW_MS = 60_000;
// Each shard holds an equal part of the quota, so the total is exact and no document averages a write a second.
const SHARD_COUNT = 20;
const SHARD_QUOTA = REQUESTS_PER_WINDOW / SHARD_COUNT;

interface RateLimitShard {
  windowIndex: number;
  requestCount: number;
}

export const limitRate: MiddlewareHandler<ApiEnvironment> = async (http, next) => {
  const { context } = http.var;
  const nowMs = context.getNow().getTime();
  if (await consumeQuota(context, context.apiKey, nowMs)) return next();

  http.header('Retry-After', String(Math.ceil((WINDOW_MS - (nowMs % WINDOW_MS)) / 1000)));
  return sendError(http, {
    code: 'rateLimited',
    message: `A key makes at most ${REQUESTS_PER_WINDOW} requests a minute`,
  });
};

/** Counts one request in the minute of `nowMs`. Returns false, and writes nothing, if the quota is exhausted. */
export function consumeQuota(
  context: ServerContext,
  apiKey: Pick<ApiKey, 'id' | 'companyId'>,
  nowMs: number,
): Promise<boolean> {
  const windowIndex = Math.floor(nowMs / WINDOW_MS);
  const shards = getPrivateCollection<RateLimitShard>(
    context,
    `companies/${apiKey.companyId}/apiKeys/${apiKey.id}/rateLimitShards`,
  );

  function getUsage(snapshot: DocumentSnapshot<RateLimitShard>): RateLimitShard {
    const shard = snapshot.data();
    // An instance whose clock is behind counts in the later window instead of resetting it.
    return shard && shard.windowIndex >= windowIndex ? shard : { windowIndex, requestCount: 0 };
  }
  const hasQuota = (snapshot: DocumentSnapshot<RateLimitShard>): boolean =>
    getUsage(snapshot).requestCount < SHARD_QUOTA;

  async function findAvailableShard(): Promise<DocumentSnapshot<RateLimitShard> | undefined> {
    const offset = randomInt(SHARD_COUNT);
    const first = await shards.doc(String(offset)).get();
    if (hasQuota(first)) return first;
    const others = Array.from({ length: SHARD_COUNT - 1 }, (_, index) =>
      shards.doc(String((offset + 1 + index) % SHARD_COUNT)),
    );
    return (await readAll(context, others)).find(hasQuota);
  }

  return runAtomically(context, async (write) => {
    const snapshot = await findAvailableShard();
    if (!snapshot) return false;
    const usage = getUsage(snapshot);
    write.save(snapshot, { windowIndex: usage.windowIndex, requestCount: usage.requestCount + 1 });
    return true;
  });
}
