import type { Handlers } from '../callables/handler';
import type { Job } from '../core/job';
import type { EventHandlers } from '../provider/events';
import { addDevice } from './addDevice';
import { applyDeviceHeartbeat } from './applyDeviceHeartbeat';
import { detectOfflineDevices } from './detectOfflineDevices';
import { setDeviceBlocked } from './setDeviceBlocked';
import { updateDevice } from './updateDevice';

export const deviceHandlers = { addDevice, updateDevice, setDeviceBlocked } satisfies Partial<Handlers>;

export const deviceEventHandlers = { 'device.heartbeat': applyDeviceHeartbeat } satisfies Partial<EventHandlers>;

export const deviceJobs = {
  detectOfflineDevices: { schedule: '*/5 * * * *', run: detectOfflineDevices },
} satisfies Record<string, Job>;
