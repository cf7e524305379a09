import type { RouteDefinition } from '@/navigation/types';

import { AddDeviceScreen } from './AddDeviceScreen';
import { DeviceDetailScreen } from './DeviceDetailScreen';
import { DevicesScreen } from './DevicesScreen';
import { EditDeviceScreen } from './EditDeviceScreen';

export const devicesRoutes: RouteDefinition[] = [
  { name: 'Devices', component: DevicesScreen, access: 'manageDevices', path: 'devices' },
  { name: 'AddDevice', component: AddDeviceScreen, access: 'manageDevices', path: 'devices/new' },
  { name: 'DeviceDetail', component: DeviceDetailScreen, access: 'manageDevices', path: 'devices/:deviceId' },
  { name: 'EditDevice', component: EditDeviceScreen, access: 'manageDevices' },
];
