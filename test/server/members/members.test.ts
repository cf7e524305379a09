import type { AlertContent } from '@vintem/domain';
import { describe, expect, onTestFinished, test, vi } from 'vitest';
import { writeAlerts } from '../../../functions/src/alerts/writeAlerts';
import { AtomicWrite, runAtomically } from '../../../functions/src/core/atomicWrite';
import { getUsers } from '../../../functions/src/core/references';
import { setUpTestServer } from '../../support/setUpTestServer';
import { createTestCompany, type TestCompany } from '../../support/TestCompany';
import type { TestUser } from '../../support/TestUser';
import { listAlertRecipientIds } from '../companies/inspectCompany';

const server = await setUpTestServer();

async function countOwners(company: TestCompany): Promise<number> {
  return (await company.list('members')).filter((member) => member.role === 'owner').length;
}

describe('updateMember', () => {
  test('stores the role, and each unit once', async () => {
    const company = await createTestCompany(server);
    const manager = await company.addMember('manager');
    const { unitId } = company;

    await company.owner.call('updateMember', { userId: manager.id, role: 'operator', unitIds: [unitId, unitId] });

    expect(await company.get('members', manager.id)).toMatchObject({ role: 'operator', unitIds: [unitId] });
  });

  test('takes effect on the next call', async () => {
    const company = await createTestCompany(server);
    const manager = await company.addMember('manager');
    const { unitId } = company;

    await company.owner.call('updateMember', { userId: manager.id, role: 'operator', unitIds: [unitId] });

    await expect(manager.call('addDevice', { serial: 'PB0001', label: 'Caixa', unitId })).rejects.toMatchObject({
      code: 'permissionDenied',
    });
  });

  test('refuses to grant ownership without a code', async () => {
    const company = await createTestCompany(server);
    const manager = await company.addMember('manager');

    const call = company.owner.call('updateMember', { userId: manager.id, role: 'owner', unitIds: [] });

    await expect(call).rejects.toMatchObject({ code: 'actionCodeRequired' });
  });

  test('grants ownership with a code, and alerts the owners', async () => {
    const company = await createTestCompany(server);
    const manager = await company.addMember('manager');
    const request = { userId: manager.id, role: 'owner' as const, unitIds: [company.unitId] };
    const actionCode = await company.getActionCode(company.owner, { kind: 'grantOwner', email: manager.email });

    await company.owner.call('updateMember', { ...request, actionCode });

    expect(await company.get('members', manager.id)).toMatchObject({ role: 'owner', unitIds: [] });
    expect(await listAlertRecipientIds(company, 'ownerGranted')).toEqual([company.owner.id]);
  });

  test('lets a member keep a unit that was archived', async () => {
    const company = await createTestCompany(server, { unitNames: ['Centro', 'Shopping'] });
    const { id: userId } = await company.addMember('operator');
    await company.owner.call('setUnitArchived', { unitId: company.unitId, isArchived: true });

    await company.owner.call('updateMember', { userId, role: 'manager', unitIds: company.unitIds });

    expect((await company.get('members', userId)).unitIds).toEqual(company.unitIds);
  });
});

test("removeMember ends the member's access at once", async () => {
  const company = await createTestCompany(server);
  const operator = await company.addMember('operator');

  await company.owner.call('removeMember', { userId: operator.id });

  expect((await getUsers(server.context).doc(operator.id).get()).data()?.companyIds).toEqual([]);
  await expect(operator.call('writeAudit', { action: 'closing.shared', target: '2027-01-11' })).rejects.toMatchObject({
    code: 'permissionDenied',
  });
});

describe('the last owner', () => {
  test('is neither demoted nor removed', async () => {
    const { owner, unitIds } = await createTestCompany(server);

    await expect(owner.call('updateMember', { userId: owner.id, role: 'manager', unitIds })).rejects.toMatchObject({
      code: 'lastOwner',
    });
    await expect(owner.call('removeMember', { userId: owner.id })).rejects.toMatchObject({ code: 'lastOwner' });
  });

  test.each([
    ['updateMember', 'themselves'],
    ['updateMember', 'each other'],
    ['removeMember', 'themselves'],
    ['removeMember', 'each other'],
  ] as const)('stays when two owners concurrently call %s on %s', async (operation, target) => {
    const company = await createTestCompany(server);
    const first = company.owner;
    const second = await company.addMember('owner');
    const revokeOwnership = (caller: TestUser, other: TestUser) =>
      caller.call(operation, {
        userId: target === 'themselves' ? caller.id : other.id,
        role: 'manager',
        unitIds: company.unitIds,
      });

    await Promise.allSettled([revokeOwnership(first, second), revokeOwnership(second, first)]);

    expect(await countOwners(company)).toBe(1);
  });
});

describe("a member's alerts", () => {
  /** A manager of two units, with a sales alert and a finance alert in each. */
  async function createAlertedManager() {
    const company = await createTestCompany(server, { unitNames: ['Centro', 'Shopping'] });
    const { id: userId } = await company.addMember('manager', company.unitIds);
    const contents: AlertContent[] = [
      { kind: 'deviceOffline', deviceId: 'device', deviceLabel: 'Caixa 1' },
      { kind: 'chargeback', saleId: 'sale', grossCents: 10_000 },
    ];
    await runAtomically(server.context, async (write) => {
      for (const unitId of company.unitIds) {
        for (const content of contents) {
          await writeAlerts(write, server.context, { companyId: company.id, unitId, content });
        }
      }
    });
    const listAlerts = async (recipientId: string) =>
      (await company.list('alerts')).filter((alert) => alert.recipientId === recipientId);
    return { company, userId, listAlerts };
  }

  test('lose the kinds of the former role', async () => {
    const { company, userId, listAlerts } = await createAlertedManager();

    await company.owner.call('updateMember', { userId, role: 'operator', unitIds: company.unitIds });

    expect((await listAlerts(userId)).map((alert) => alert.content.kind)).toEqual(['deviceOffline', 'deviceOffline']);
  });

  test('lose the former units', async () => {
    const { company, userId, listAlerts } = await createAlertedManager();

    await company.owner.call('updateMember', { userId, role: 'manager', unitIds: [company.unitId] });

    expect((await listAlerts(userId)).map((alert) => alert.unitId)).toEqual([company.unitId, company.unitId]);
  });

  test("are deleted on removal, and other members' stay", async () => {
    const { company, userId, listAlerts } = await createAlertedManager();

    await company.owner.call('removeMember', { userId });

    expect(await listAlerts(userId)).toEqual([]);
    expect(await listAlerts(company.owner.id)).toHaveLength(4);
  });

  // Firestore refuses a commit above 10 MiB, index entries included. The emulator does not.
  test('are deleted in commits of bounded size', async () => {
    const { company, userId, listAlerts } = await createAlertedManager();
    const [alert] = await listAlerts(userId);
    const alerts = server.context.firestore.collection(`companies/${company.id}/alerts`);
    const batch = server.context.firestore.batch();
    for (let index = 0; index < 300; index += 1) batch.create(alerts.doc(), { ...alert });
    await batch.commit();
    const deleteSpy = vi.spyOn(AtomicWrite.prototype, 'deleteUnchecked');
    onTestFinished(() => deleteSpy.mockRestore());

    await company.owner.call('removeMember', { userId });

    const deletesByWrite = Map.groupBy(deleteSpy.mock.contexts, (write) => write);
    expect([...deletesByWrite.values()].map((deletes) => deletes.length)).toEqual([200, 104]);
  });
});
