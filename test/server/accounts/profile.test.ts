import { expect, test } from 'vitest';
import { copyUserName } from '../../../functions/src/accounts/copyUserName';
import { getUsers } from '../../../functions/src/core/references';
import { setUpTestServer } from '../../support/setUpTestServer';
import { createTestCompany } from '../../support/TestCompany';

const server = await setUpTestServer();

test('copies a changed name to the member document in each company', async () => {
  const first = await createTestCompany(server);
  const second = await createTestCompany(server, { owner: first.owner });
  const userId = first.owner.id;
  await getUsers(server.context).doc(userId).update({ name: ' Ana Prado ' });

  await copyUserName(server.context, userId);

  expect((await first.get('members', userId)).name).toBe('Ana Prado');
  expect((await second.get('members', userId)).name).toBe('Ana Prado');
});

test("exports the user's profile, memberships, invitations and actions, and nothing about others", async () => {
  const company = await createTestCompany(server);
  const manager = await company.addMember('manager');
  const other = await createTestCompany(server);
  await other.owner.call('inviteMember', { email: manager.email, role: 'operator', unitIds: [other.unitId] });
  server.clock.advance(1000);
  await manager.call('addDevice', { serial: 'PB1234', label: 'Caixa', unitId: company.unitId });

  const { json } = await manager.call('exportPersonalData', {});

  expect(JSON.parse(json)).toMatchObject({
    profile: { id: manager.id, name: 'Bruno Alves', email: manager.email, language: 'pt-BR' },
    memberships: [{ companyId: company.id, tradeName: 'Padaria Aurora', role: 'manager' }],
    invitations: [{ companyId: other.id, role: 'operator' }],
    activity: [{ action: 'device.added', at: '2027-01-11T15:00:01.000Z' }, { action: 'member.joined' }],
    hasOlderActivity: false,
  });
  expect(json).not.toContain(company.owner.email);
  expect(json).not.toContain('Ana Souza');
});
