import { storeOperatorDevice, useHomeStore } from '@/store/home';

import { useCompany } from './useCompany';

interface OperatorDevice {
  /** Null for the other roles, and while the remembered device is outside the selected unit. */
  deviceId: string | null;
  selectDevice(deviceId: string | null): void;
}

/** An operator's device filter, which this phone remembers. */
export function useOperatorDevice(): OperatorDevice {
  const { member, devices, selectedUnit } = useCompany();
  const storedDeviceId = useHomeStore((state) => state.operatorDeviceIdByUserId[member.id]);
  const device = devices.find(
    ({ id, unitId }) => id === storedDeviceId && (selectedUnit === null || unitId === selectedUnit.id),
  );

  return {
    deviceId: member.role === 'operator' && device ? device.id : null,
    selectDevice: (deviceId) => storeOperatorDevice(member.id, deviceId),
  };
}
