import { MAX_UNITS_PER_COMPANY } from '@vintem/domain';
import { describe, expect, test } from 'vitest';
import { getSettlementPixKey } from '../../../functions/src/companies/companySecrets';
import { getCollection } from '../../../functions/src/core/references';
import { UNKNOWN_PIX_KEY } from '../../fakeProvider/FakeMerchant';
import { setUpTestServer, TEST_START } from '../../support/setUpTestServer';
import { COMPANY_PIX_KEY, createTestCompany } from '../../support/TestCompany';
import { createTestUser } from '../../support/TestUser';
import { listAlertRecipientIds } from './inspectCompany';

const server = await setUpTestServer();
const owner = await createTestUser(server);
const NEW_PIX_KEY = { type: 'email', value: 'contas@aurora.example' } as const;

test('renameCompany changes the trade name only', async () => {
  const company = await createTestCompany(server, { owner });

  await company.owner.call('renameCompany', { tradeName: '  Café Aurora ' });

  expect(await company.getCompany()).toMatchObject({ tradeName: 'Café Aurora', legalName: 'Padaria Aurora Ltda' });
});

describe('changeSettlementPixKey', () => {
  test('stores the key and alerts only the owners', async () => {
    const company = await createTestCompany(server);
    await company.addMember('manager');
    const actionCode = await company.getActionCode(company.owner, { kind: 'changePixKey', pixKey: NEW_PIX_KEY });

    await company.owner.call('changeSettlementPixKey', { pixKey: NEW_PIX_KEY, actionCode });

    expect(await getSettlementPixKey(server.context, company.id)).toEqual(NEW_PIX_KEY);
    expect((await company.getCompany()).settlementPixKeyDisplay).toBe('co•••••@aurora.example');
    expect(await listAlertRecipientIds(company, 'pixKeyChanged')).toEqual([company.owner.id]);
  });

  test('refuses a missing code', async () => {
    const company = await createTestCompany(server, { owner });

    await expect(company.owner.call('changeSettlementPixKey', { pixKey: NEW_PIX_KEY })).rejects.toMatchObject({
      code: 'actionCodeRequired',
    });
  });

  test('refuses the code of another key', async () => {
    const company = await createTestCompany(server);
    const otherKey = { type: 'email', value: 'outra@aurora.example' } as const;
    const actionCode = await company.getActionCode(company.owner, { kind: 'changePixKey', pixKey: otherKey });

    await expect(
      company.owner.call('changeSettlementPixKey', { pixKey: NEW_PIX_KEY, actionCode }),
    ).rejects.toMatchObject({ code: 'invalidCode' });
    expect(await getSettlementPixKey(server.context, company.id)).toEqual(COMPANY_PIX_KEY);
  });

  test('refuses a key that the provider does not find', async () => {
    const company = await createTestCompany(server, { owner });

    await expect(company.owner.call('changeSettlementPixKey', { pixKey: UNKNOWN_PIX_KEY })).rejects.toMatchObject({
      code: 'unknownPixKey',
    });
  });

  test('keeps the code usable when the provider fails', async () => {
    const company = await createTestCompany(server);
    const actionCode = await company.getActionCode(company.owner, { kind: 'changePixKey', pixKey: NEW_PIX_KEY });
    const request = { pixKey: NEW_PIX_KEY, actionCode };
    await server.provider.queueBehavior(company.id, 'lookup', { fault: 'dropRequest' });

    await expect(company.owner.call('changeSettlementPixKey', request)).rejects.toMatchObject({
      code: 'providerUnavailable',
    });
    await expect(company.owner.call('changeSettlementPixKey', request)).resolves.toBeNull();
  });
});

describe('units', () => {
  test('a name is unique regardless of case and spacing, also under concurrent calls', async () => {
    const company = await createTestCompany(server, { owner });

    const results = await Promise.allSettled(
      ['Loja Centro', 'loja  CENTRO'].map((name) => company.owner.call('addUnit', { name })),
    );

    expect(results.filter((result) => result.status === 'rejected')).toMatchObject([
      { reason: { code: 'unitNameInUse' } },
    ]);
    expect(await company.list('units')).toHaveLength(2);
  });

  test("a unit can change its name's case, but not take another unit's name", async () => {
    const company = await createTestCompany(server, { owner, unitNames: ['Centro', 'Shopping'] });
    const { unitId } = company;

    await company.owner.call('renameUnit', { unitId, name: 'CENTRO' });

    await expect(company.owner.call('renameUnit', { unitId, name: 'shopping' })).rejects.toMatchObject({
      code: 'unitNameInUse',
    });
    expect((await company.get('units', unitId)).name).toBe('CENTRO');
  });

  test('a company at the unit limit cannot add one', async () => {
    const company = await createTestCompany(server, { owner });
    const batch = server.context.firestore.batch();
    for (let index = 1; index < MAX_UNITS_PER_COMPANY; index += 1) {
      const id = `unit-${index}`;
      const unit = { id, companyId: company.id, name: id, isArchived: false, createdAt: TEST_START };
      batch.create(getCollection(server.context, company.id, 'units').doc(id), unit);
    }
    await batch.commit();

    await expect(company.owner.call('addUnit', { name: 'Nova' })).rejects.toMatchObject({ code: 'unitLimitReached' });
  });

  test('one unit stays open under concurrent archiving, and becomes the first unit', async () => {
    const company = await createTestCompany(server, { owner, unitNames: ['Centro', 'Shopping'] });

    const results = await Promise.allSettled(
      company.unitIds.map((unitId) => company.owner.call('setUnitArchived', { unitId, isArchived: true })),
    );

    expect(results.filter((result) => result.status === 'rejected')).toMatchObject([{ reason: { code: 'lastUnit' } }]);
    expect((await company.get('units', (await company.getCompany()).firstUnitId)).isArchived).toBe(false);
  });

  test('a unit is archived only once its devices are blocked, and they stay blocked until it is restored', async () => {
    const company = await createTestCompany(server, { owner, unitNames: ['Centro', 'Shopping'] });
    const { deviceId } = await company.addDevice();
    const setArchived = (isArchived: boolean) =>
      company.owner.call('setUnitArchived', { unitId: company.unitId, isArchived });
    const setBlocked = (isBlocked: boolean) => company.owner.call('setDeviceBlocked', { deviceId, isBlocked });

    await expect(setArchived(true)).rejects.toMatchObject({ code: 'unitHasDevices' });
    await setBlocked(true);
    await setArchived(true);
    await expect(setBlocked(false)).rejects.toMatchObject({ code: 'unitArchived' });
    await setArchived(false);
    await expect(setBlocked(false)).resolves.toBeNull();
  });

  test('an archived unit takes no new device or member', async () => {
    const company = await createTestCompany(server, { owner, unitNames: ['Centro', 'Shopping'] });
    const { unitId } = company;
    await company.owner.call('setUnitArchived', { unitId, isArchived: true });

    await expect(company.addDevice()).rejects.toMatchObject({ code: 'unitArchived' });
    await expect(
      company.owner.call('inviteMember', { email: 'caio@example.com', role: 'operator', unitIds: [unitId] }),
    ).rejects.toMatchObject({ code: 'unitArchived' });
  });
});
