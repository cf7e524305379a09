import { describe, expect, test } from 'vitest';
import { AtomicWrite } from '../../../functions/src/core/atomicWrite';
import { getCollection } from '../../../functions/src/core/references';
import { recordDeviceActivity } from '../../../functions/src/devices/recordDeviceActivity';
import { jobs } from '../../../functions/src/jobs';
import { setUpTestServer, TEST_START } from '../../support/setUpTestServer';
import { createTestCompany } from '../../support/TestCompany';
import { createTestUser } from '../../support/TestUser';
import { DAY_MS, listAlertRecipientIds, MINUTE_MS } from '../companies/inspectCompany';

const server = await setUpTestServer();
const owner = await createTestUser(server);

/** A device of a new company, last seen now. */
async function createSeenDevice() {
  const company = await createTestCompany(server, { owner });
  const { deviceId, serial } = await company.addDevice();
  const sendHeartbeat = (occurredAt = server.clock.getNow().toISOString()) =>
    company.applyEvent({ type: 'device.heartbeat', deviceSerial: serial, occurredAt });
  await sendHeartbeat();
  return {
    company,
    deviceId,
    serial,
    sendHeartbeat,
    getDevice: () => company.get('devices', deviceId),
    setBlocked: (isBlocked: boolean) => company.owner.call('setDeviceBlocked', { deviceId, isBlocked }),
    countAlerts: async () => (await listAlertRecipientIds(company, 'deviceOffline')).length,
  };
}

async function runJobAfter(durationMs: number): Promise<void> {
  server.clock.advance(durationMs);
  await jobs.detectOfflineDevices.run(server.context);
}

describe('lastSeenAt', () => {
  test('is not rewritten within a minute, and is after one', async () => {
    const { company, serial, sendHeartbeat, getDevice } = await createSeenDevice();
    const device = await getDevice();

    server.clock.advance(59_000);
    await sendHeartbeat();
    await company.sendSale({ deviceSerial: serial });
    expect(await getDevice()).toEqual(device);

    server.clock.advance(1000);
    await company.sendSale({ deviceSerial: serial });
    expect((await getDevice()).lastSeenAt).toBe('2027-01-11T15:01:00.000Z');
    expect(await company.verifyLedger()).toEqual([]);
  });

  test('moves neither backward nor past the server clock', async () => {
    const { sendHeartbeat, getDevice } = await createSeenDevice();

    await sendHeartbeat('2027-01-11T14:00:00Z');
    await sendHeartbeat('2027-01-12T15:00:00Z');

    expect((await getDevice()).lastSeenAt).toBe(TEST_START);
  });

  test('a heartbeat from an unregistered serial is acknowledged and stores nothing', async () => {
    const company = await createTestCompany(server, { owner });

    const reply = await company.sendEvent({ type: 'device.heartbeat', deviceSerial: 'PB9999' });

    expect(reply.status).toBe(200);
    expect(await company.list('devices')).toEqual([]);
  });
});

describe('the offline status', () => {
  test('starts after 15 silent minutes and ends with a heartbeat', async () => {
    const { sendHeartbeat, getDevice } = await createSeenDevice();

    await runJobAfter(15 * MINUTE_MS - 1);
    expect((await getDevice()).status).toBe('active');
    await runJobAfter(1);
    expect((await getDevice()).status).toBe('offline');
    await sendHeartbeat();
    expect(await getDevice()).toMatchObject({ status: 'active', outage: null });
  });

  test('is not ended by a late heartbeat from before the outage', async () => {
    const { sendHeartbeat, getDevice } = await createSeenDevice();
    await runJobAfter(60 * MINUTE_MS);

    await sendHeartbeat('2027-01-11T15:05:00Z');

    expect(await getDevice()).toMatchObject({ status: 'offline', lastSeenAt: '2027-01-11T15:05:00.000Z' });
  });

  test('applies to a device that never connected, with no alert', async () => {
    const company = await createTestCompany(server, { owner });
    const { deviceId } = await company.addDevice();

    await runJobAfter(2 * DAY_MS);

    expect((await company.get('devices', deviceId)).status).toBe('offline');
    expect(await company.list('alerts')).toEqual([]);
  });

  test('is outranked by blocked, through the job and a heartbeat', async () => {
    const { sendHeartbeat, getDevice, setBlocked, countAlerts } = await createSeenDevice();
    await runJobAfter(15 * MINUTE_MS);
    await setBlocked(true);

    await runJobAfter(DAY_MS);
    await sendHeartbeat();

    expect((await getDevice()).status).toBe('blocked');
    expect(await countAlerts()).toBe(0);
  });

  test('returns when a device that is still silent is unblocked', async () => {
    const { getDevice, setBlocked } = await createSeenDevice();
    await runJobAfter(15 * MINUTE_MS);
    await setBlocked(true);

    await setBlocked(false);

    expect((await getDevice()).status).toBe('offline');
  });

  test('cannot be ended over a block that followed the read', async () => {
    const { company, deviceId, getDevice, setBlocked } = await createSeenDevice();
    await runJobAfter(15 * MINUTE_MS);
    const snapshot = await getCollection(server.context, company.id, 'devices').doc(deviceId).get();
    await setBlocked(true);
    const write = new AtomicWrite(server.context.firestore);

    recordDeviceActivity(write, snapshot, server.clock.getNow());

    await expect(write.commit()).rejects.toThrow('FAILED_PRECONDITION');
    expect((await getDevice()).status).toBe('blocked');
  });
});

describe('the offline alert', () => {
  test("goes once to the unit's members after another sale in the unit, also under concurrent runs", async () => {
    const { company } = await createSeenDevice();
    const { unitId: otherUnitId } = await company.owner.call('addUnit', { name: 'Shopping' });
    const operator = await company.addMember('operator');
    await company.addMember('manager', [otherUnitId]);
    await runJobAfter(20 * MINUTE_MS);
    await company.sendSale();

    await Promise.all([runJobAfter(0), runJobAfter(0)]);
    await runJobAfter(DAY_MS);

    expect(await listAlertRecipientIds(company, 'deviceOffline')).toEqual([owner.id, operator.id].sort());
  });

  test('is not raised by closing for the night', async () => {
    const { company, countAlerts } = await createSeenDevice();
    const { unitId: otherUnitId } = await company.owner.call('addUnit', { name: 'Shopping' });
    server.clock.advance(5 * MINUTE_MS);
    await company.sendSale();
    server.clock.advance(120 * MINUTE_MS);
    await company.sendSale({ method: 'transfer' });
    await company.sendSale({ unitId: otherUnitId });

    await runJobAfter(600 * MINUTE_MS);

    expect(await countAlerts()).toBe(0);
  });

  test('is raised after 24 hours with no sale, and again by the next outage', async () => {
    const { sendHeartbeat, countAlerts } = await createSeenDevice();

    await runJobAfter(DAY_MS - 1);
    expect(await countAlerts()).toBe(0);
    await runJobAfter(1);
    expect(await countAlerts()).toBe(1);
    await sendHeartbeat();
    await runJobAfter(DAY_MS);
    expect(await countAlerts()).toBe(2);
  });
});
