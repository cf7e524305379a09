import { expect, test } from 'vitest';

import { sortDevicesByUnit } from './sortDevicesByUnit';

test('sorts by the order of the units, then by label', () => {
  const devices = [
    { unitId: 'jardins', label: 'Balcão' },
    { unitId: 'centro', label: 'Entregas' },
    { unitId: 'centro', label: 'Caixa 1' },
  ];

  const sortedDevices = sortDevicesByUnit(devices, [{ id: 'centro' }, { id: 'jardins' }]);

  expect(sortedDevices.map((device) => device.label)).toEqual(['Caixa 1', 'Entregas', 'Balcão']);
});
