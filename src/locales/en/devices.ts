import type { devices as ptBR } from '../pt-BR/devices';

export const devices: typeof ptBR = {
  title: 'Devices',
  count_one: '{{count}} device',
  count_other: '{{count}} devices',
  add: 'Add device',
  added: 'Device added',
  statuses: { active: 'Active', offline: 'Offline', blocked: 'Blocked' },
  activeNow: 'active now',
  neverSeen: 'never connected',
  empty: {
    title: 'No devices yet',
    message: 'Add one by its serial number and see each card sale as it happens.',
  },
  fields: {
    serial: 'Serial number',
    serialHint: 'It is on the label on the back of the device, after “S/N”.',
    label: 'Name',
    labelHint: 'What your team calls this device. Example: Register 1.',
  },
  detail: {
    title: 'Device',
    lastSeen: 'Last seen',
    addedOn: 'Added on',
    seeSales: "See this device's sales",
    edit: 'Rename or move to another unit',
    rename: 'Rename',
    offline: 'Offline for over 15 minutes. Check that it is on and connected.',
    blocked: 'Every sale made on this device is refused.',
    notFoundTitle: 'Device not found',
    notFoundMessage: 'It may have moved to a unit that you cannot access.',
    seeDevices: 'See devices',
  },
  edit: {
    title: 'Edit device',
    moveNotice: 'New sales go to the new unit. Earlier ones stay where they are.',
    saved: 'Device updated',
  },
  block: {
    action: 'Block device',
    title: 'Block {{label}}?',
    message: 'Every sale made on it will be refused at once. You can unblock it at any time.',
    confirm: 'Block',
    done: 'Device blocked',
  },
  unblock: { action: 'Unblock device', done: 'Device unblocked' },
};
