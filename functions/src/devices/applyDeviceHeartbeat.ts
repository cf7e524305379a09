import { runAtomically } from '../core/atomicWrite';
import type { ServerContext } from '../core/context';
import { deriveDeviceId } from '../core/ids';
import { getCollection } from '../core/references';
import type { EventDecision, ProviderEvent } from '../provider/events';
import { getEventInstant } from '../sales/saleEvents';
import { recordDeviceActivity } from './recordDeviceActivity';

/** A heartbeat from an unregistered serial is acknowledged and ignored. */
export async function applyDeviceHeartbeat(
  context: ServerContext,
  event: ProviderEvent<'device.heartbeat'>,
): Promise<EventDecision> {
  const { merchantId, deviceSerial } = event;
  const reference = getCollection(context, merchantId, 'devices').doc(deriveDeviceId(merchantId, deviceSerial));
  // A device whose clock runs ahead would otherwise never go offline.
  const seenAt = getEventInstant(context, event);
  await runAtomically(context, async (write) => {
    const snapshot = await reference.get();
    if (snapshot.exists) recordDeviceActivity(write, snapshot, seenAt);
  });
  return 'accepted';
}
