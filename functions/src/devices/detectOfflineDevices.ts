import type { Device, PaymentMethod } from '@vintem/domain';
import type { DocumentSnapshot, Query } from 'firebase-admin/firestore';
import { writeAlerts } from '../alerts/writeAlerts';
import { runAtomically, type AtomicWrite } from '../core/atomicWrite';
import type { ServerContext } from '../core/context';
import { runJobStep } from '../core/job';
import { readPages } from '../core/pagination';
import { getCollection, getCollectionGroup, requireData } from '../core/references';
import { INDEX_SHARDS } from './indexShard';
import { OFFLINE_AFTER_MS } from './recordDeviceActivity';

const ALERT_AFTER_MS = 24 * 3_600_000;
/** Slips and transfers also arrive at night, so they do not show that a unit is open. */
const IN_PERSON_METHODS: PaymentMethod[] = ['credit', 'debit', 'pix'];

type DeviceStep = (
  write: AtomicWrite,
  context: ServerContext,
  snapshot: DocumentSnapshot<Device>,
) => Promise<void> | void;

export async function detectOfflineDevices(context: ServerContext): Promise<void> {
  const cutoff = new Date(context.getNow().getTime() - OFFLINE_AFTER_MS).toISOString();
  // Unlike a `<=` filter, the cursor includes null, which sorts before any string: the devices never seen.
  const silentDevices = getCollectionGroup(context, 'devices')
    .where('status', '==', 'active')
    .where('indexShard', 'in', INDEX_SHARDS)
    .orderBy('lastSeenAt')
    .endAt(cutoff);
  const offlineDevices = getCollectionGroup(context, 'devices').where('status', '==', 'offline');

  await runDeviceStep(context, silentDevices, markOffline);
  await runDeviceStep(context, offlineDevices.where('outage.isAlertPending', '==', true), alertOutage);
}

async function runDeviceStep(context: ServerContext, query: Query<Device>, runStep: DeviceStep): Promise<void> {
  for await (const page of readPages(query)) {
    await Promise.all(
      page.map(({ ref }) =>
        runJobStep(context, { device: ref.path }, () =>
          // Read again, because a block or a heartbeat can follow the query.
          runAtomically(context, async (write) => runStep(write, context, await ref.get())),
        ),
      ),
    );
  }
}

function markOffline(write: AtomicWrite, context: ServerContext, snapshot: DocumentSnapshot<Device>): void {
  const { status, lastSeenAt, createdAt } = requireData(snapshot);
  const now = context.getNow();
  if (status !== 'active' || now.getTime() - Date.parse(lastSeenAt ?? createdAt) < OFFLINE_AFTER_MS) return;
  // A device that has never connected has had no outage to alert about.
  const outage = { detectedAt: now.toISOString(), isAlertPending: lastSeenAt !== null };
  write.update(snapshot, { status: 'offline', outage });
}

async function alertOutage(
  write: AtomicWrite,
  context: ServerContext,
  snapshot: DocumentSnapshot<Device>,
): Promise<void> {
  const device = requireData(snapshot);
  const { id: deviceId, companyId, unitId, label: deviceLabel, status, lastSeenAt, outage } = device;
  if (status !== 'offline' || !outage?.isAlertPending || lastSeenAt === null) return;

  const lastSeenMs = Date.parse(lastSeenAt);
  const isOverdue = context.getNow().getTime() - lastSeenMs >= ALERT_AFTER_MS;
  if (!isOverdue && !(await hasUnitSaleSince(context, device, new Date(lastSeenMs + OFFLINE_AFTER_MS)))) return;

  write.update(snapshot, { outage: { ...outage, isAlertPending: false } });
  await writeAlerts(write, context, { companyId, unitId, content: { kind: 'deviceOffline', deviceId, deviceLabel } });
}

async function hasUnitSaleSince(context: ServerContext, device: Device, since: Date): Promise<boolean> {
  const sales = await getCollection(context, device.companyId, 'sales')
    .where('unitId', '==', device.unitId)
    .where('status', '==', 'approved')
    .where('method', 'in', IN_PERSON_METHODS)
    .where('occurredAt', '>=', since.toISOString())
    .orderBy('occurredAt', 'desc')
    .limit(1)
    .get();
  return !sales.empty;
}
