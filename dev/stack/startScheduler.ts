import type { ServerContext } from '../../functions/src/core/context';
import { getCollectionGroup } from '../../functions/src/core/references';
import { jobs } from '../../functions/src/jobs';
import type { FakeProviderClient } from '../../test/fakeProvider/FakeProviderClient';
import type { OnStop } from './runScript';

const INTERVAL_MS = 60_000;

/** The emulator never fires scheduled functions. Jobs are idempotent, so this runs each one every minute. */
export function startScheduler(context: ServerContext, provider: FakeProviderClient, onStop: OnStop): void {
  async function runJobs(): Promise<void> {
    await sendHeartbeats(context, provider);
    for (const job of Object.values(jobs)) await job.run(context);
  }

  const timer = setInterval(() => runJobs().catch(console.error), INTERVAL_MS);
  onStop(() => clearInterval(timer));
}

/** Keeps the active devices from going offline, as real terminals would. */
async function sendHeartbeats(context: ServerContext, provider: FakeProviderClient): Promise<void> {
  const devices = (await getCollectionGroup(context, 'devices').get()).docs.map((snapshot) => snapshot.data());
  const occurredAt = new Date().toISOString();
  for (const { companyId, serial } of devices.filter((device) => device.status === 'active')) {
    await provider.sendEvents([{ type: 'device.heartbeat', merchantId: companyId, occurredAt, deviceSerial: serial }]);
  }
}
