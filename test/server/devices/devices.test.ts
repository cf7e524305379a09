import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { deriveSaleId } from '../../../functions/src/core/ids';
import { setUpTestServer } from '../../support/setUpTestServer';
import { createTestCompany } from '../../support/TestCompany';
import { listAuditEvents } from '../companies/inspectCompany';

const server = await setUpTestServer();
const company = await createTestCompany(server);
const { unitId: otherUnitId } = await company.owner.call('addUnit', { name: 'Shopping' });
const manager = await company.addMember('manager');

describe('addDevice', () => {
  test('normalizes the serial and completes the first step', async () => {
    const { deviceId } = await manager.call('addDevice', {
      serial: ' pb 12 34 ',
      label: 'Caixa',
      unitId: company.unitId,
    });

    expect(await company.get('devices', deviceId)).toMatchObject({
      serial: 'PB1234',
      status: 'active',
      lastSeenAt: null,
    });
    expect((await company.getCompany()).firstSteps.deviceAdded).toBe(true);
  });

  test('refuses a duplicate serial, also under concurrent calls', async () => {
    const results = await Promise.allSettled(['PB5678', 'pb 5678'].map((serial) => company.addDevice({ serial })));

    expect(results.filter((result) => result.status === 'rejected')).toMatchObject([
      { reason: { code: 'serialInUse', param: 'serial' } },
    ]);
  });
});

test('updateDevice renames and moves a device', async () => {
  const { deviceId } = await company.addDevice();

  await company.owner.call('updateDevice', { deviceId, label: 'Balcão', unitId: otherUnitId });

  expect(await company.get('devices', deviceId)).toMatchObject({ label: 'Balcão', unitId: otherUnitId });
});

test("a blocked device's sale is voided, and the block is audited once", async () => {
  const { deviceId, serial } = await company.addDevice();
  const providerRef = randomUUID();
  await manager.call('setDeviceBlocked', { deviceId, isBlocked: true });
  await manager.call('setDeviceBlocked', { deviceId, isBlocked: true });

  const reply = await company.sendEvent({
    type: 'sale.approved',
    providerRef,
    method: 'debit',
    grossCents: 5000,
    deviceSerial: serial,
  });

  expect(reply.body.results).toEqual([{ decision: 'void' }]);
  expect((await company.get('sales', deriveSaleId(company.id, providerRef))).status).toBe('refused');
  expect(await listAuditEvents(company, 'device.blocked')).toMatchObject([{ userId: manager.id, target: deviceId }]);
});

describe("outside a manager's units", async () => {
  const ownDevice = await company.addDevice();
  const { deviceId } = await company.addDevice({ unitId: otherUnitId });
  const calls = {
    'adding a device': () => manager.call('addDevice', { serial: 'PB0001', label: 'Caixa', unitId: otherUnitId }),
    'moving a device out': () =>
      manager.call('updateDevice', { deviceId: ownDevice.deviceId, label: 'Caixa', unitId: otherUnitId }),
    'moving a device in': () => manager.call('updateDevice', { deviceId, label: 'Caixa', unitId: company.unitId }),
    'blocking a device': () => manager.call('setDeviceBlocked', { deviceId, isBlocked: true }),
  };

  test.each(Object.entries(calls))('%s is refused', async (_description, call) => {
    await expect(call()).rejects.toMatchObject({ code: 'permissionDenied' });
  });
});
