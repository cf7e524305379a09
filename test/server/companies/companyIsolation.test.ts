import { describe, expect, test } from 'vitest';
import { setUpTestServer } from '../../support/setUpTestServer';
import { createTestCompany, type TestCompany } from '../../support/TestCompany';
import { dumpCompany } from './inspectCompany';

const server = await setUpTestServer();

async function createStaffedCompany() {
  const company = await createTestCompany(server, { unitNames: ['Centro', 'Shopping'] });
  const { unitId } = company;
  const { deviceId } = await company.addDevice();
  const { id: userId } = await company.addMember('operator');
  const invitation = { email: 'convidada@example.com', role: 'operator' as const, unitIds: [unitId] };
  const { invitationId } = await company.owner.call('inviteMember', invitation);
  return { company, unitId, deviceId, userId, invitationId };
}

type Call = (owner: TestCompany['owner']) => Promise<unknown>;

const own = await createStaffedCompany();
const foreign = await createStaffedCompany();
const suspended = await createStaffedCompany();
await suspended.company.applyEvent({ type: 'merchant.suspended', reason: 'Análise de risco' });

describe("another company's ID", () => {
  const { unitId, deviceId, userId, invitationId } = foreign;
  const calls: Record<string, Call> = {
    renameUnit: (owner) => owner.call('renameUnit', { unitId, name: 'Nova' }),
    setUnitArchived: (owner) => owner.call('setUnitArchived', { unitId, isArchived: true }),
    inviteMember: (owner) => owner.call('inviteMember', { email: 'a@example.com', role: 'manager', unitIds: [unitId] }),
    resendInvitation: (owner) => owner.call('resendInvitation', { invitationId }),
    revokeInvitation: (owner) => owner.call('revokeInvitation', { invitationId }),
    'updateMember (user)': (owner) => owner.call('updateMember', { userId, role: 'manager', unitIds: [own.unitId] }),
    'updateMember (unit)': (owner) =>
      owner.call('updateMember', { userId: own.userId, role: 'manager', unitIds: [unitId] }),
    removeMember: (owner) => owner.call('removeMember', { userId }),
    addDevice: (owner) => owner.call('addDevice', { serial: 'PB0001', label: 'Caixa', unitId }),
    'updateDevice (device)': (owner) => owner.call('updateDevice', { deviceId, label: 'Caixa', unitId: own.unitId }),
    'updateDevice (unit)': (owner) => owner.call('updateDevice', { deviceId: own.deviceId, label: 'Caixa', unitId }),
    setDeviceBlocked: (owner) => owner.call('setDeviceBlocked', { deviceId, isBlocked: true }),
  };

  test.each(Object.entries(calls))('is not found by %s', async (_name, call) => {
    await expect(call(own.company.owner)).rejects.toMatchObject({ code: 'notFound' });
  });
});

describe('a suspended company', () => {
  const { company, unitId, deviceId, userId, invitationId } = suspended;
  const calls: Record<string, Call> = {
    renameCompany: (owner) => owner.call('renameCompany', { tradeName: 'Nova' }),
    changeSettlementPixKey: (owner) =>
      owner.call('changeSettlementPixKey', { pixKey: { type: 'email', value: 'nova@example.com' } }),
    addUnit: (owner) => owner.call('addUnit', { name: 'Nova' }),
    renameUnit: (owner) => owner.call('renameUnit', { unitId, name: 'Nova' }),
    setUnitArchived: (owner) => owner.call('setUnitArchived', { unitId, isArchived: true }),
    inviteMember: (owner) => owner.call('inviteMember', { email: 'a@example.com', role: 'manager', unitIds: [unitId] }),
    resendInvitation: (owner) => owner.call('resendInvitation', { invitationId }),
    updateMember: (owner) => owner.call('updateMember', { userId, role: 'manager', unitIds: [unitId] }),
    addDevice: (owner) => owner.call('addDevice', { serial: 'PB0001', label: 'Caixa', unitId }),
    updateDevice: (owner) => owner.call('updateDevice', { deviceId, label: 'Balcão', unitId }),
  };

  test('refuses every change and writes nothing', async () => {
    const documents = await dumpCompany(company);

    for (const [name, call] of Object.entries(calls)) {
      await expect(call(company.owner), name).rejects.toMatchObject({ code: 'companyNotActive' });
    }

    expect(await dumpCompany(company)).toEqual(documents);
  });

  test('can block a device but not unblock it', async () => {
    await company.owner.call('setDeviceBlocked', { deviceId, isBlocked: true });

    await expect(company.owner.call('setDeviceBlocked', { deviceId, isBlocked: false })).rejects.toMatchObject({
      code: 'companyNotActive',
    });
    expect((await company.get('devices', deviceId)).status).toBe('blocked');
  });

  test('can remove a member and revoke an invitation', async () => {
    await company.owner.call('removeMember', { userId });
    await company.owner.call('revokeInvitation', { invitationId });

    expect(await company.list('members')).toMatchObject([{ role: 'owner' }]);
    expect(await company.list('invitations')).toEqual([]);
  });
});
