import type { Device, Unit } from '@vintem/domain';

/** In the order of `units`, and by label within a unit. */
export function sortDevicesByUnit<Row extends Pick<Device, 'unitId' | 'label'>>(
  devices: Row[],
  units: Pick<Unit, 'id'>[],
): Row[] {
  return units.flatMap((unit) =>
    devices
      .filter((device) => device.unitId === unit.id)
      .sort((first, second) => first.label.localeCompare(second.label)),
  );
}
