import type { DeviceStatus } from '@vintem/domain';

import type { IconName, StatusTone } from '@/components/ui';

export const DEVICE_STATUS_STYLES: Record<DeviceStatus, { icon: IconName; tone: StatusTone }> = {
  active: { icon: 'phone-portrait-outline', tone: 'positive' },
  offline: { icon: 'cloud-offline-outline', tone: 'warning' },
  blocked: { icon: 'lock-closed-outline', tone: 'negative' },
};
