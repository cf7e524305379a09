import type { Device } from '@vintem/domain';
import type { DocumentSnapshot } from 'firebase-admin/firestore';
import type { AtomicWrite } from '../core/atomicWrite';
import { requireData } from '../core/references';

export const OFFLINE_AFTER_MS = 15 * 60_000;
const LAST_SEEN_RESOLUTION_MS = 60_000;

/**
 * Records a sale or heartbeat at `seenAt`, which must not be in the future. It writes at most once a minute, so
 * concurrent sales conflict only on that write, and their retry writes nothing here. The write is conditional on
 * `deviceSnapshot`: it can neither undo a concurrent block nor replace a later `lastSeenAt`.
 */
export function recordDeviceActivity(write: AtomicWrite, deviceSnapshot: DocumentSnapshot<Device>, seenAt: Date): void {
  const { status, lastSeenAt, outage } = requireData(deviceSnapshot);
  const elapsedMs = lastSeenAt === null ? Infinity : seenAt.getTime() - Date.parse(lastSeenAt);
  if (elapsedMs <= 0) return;

  // A late event from before the outage began does not end it.
  const endsOutage = outage !== null && seenAt.getTime() > Date.parse(outage.detectedAt) - OFFLINE_AFTER_MS;
  if (endsOutage) {
    const newStatus = status === 'blocked' ? 'blocked' : 'active';
    write.update(deviceSnapshot, { lastSeenAt: seenAt.toISOString(), outage: null, status: newStatus });
  } else if (elapsedMs >= LAST_SEEN_RESOLUTION_MS) {
    write.update(deviceSnapshot, { lastSeenAt: seenAt.toISOString() });
  }
}
