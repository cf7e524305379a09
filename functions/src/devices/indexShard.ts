import { randomInt } from 'node:crypto';

/**
 * Firestore accepts about 500 writes a second at the end of an index ordered by time, and every connected device moves
 * its `lastSeenAt` once a minute. Each shard has an end of its own. The count may grow up to 30, the limit of `in`.
 */
const INDEX_SHARD_COUNT = 20;

export const INDEX_SHARDS = Array.from({ length: INDEX_SHARD_COUNT }, (_, shard) => shard);

export function pickIndexShard(): number {
  return randomInt(INDEX_SHARD_COUNT);
}
