import type { AuditEvent } from '@vintem/domain';
import { expect, test } from 'vitest';
import { setUpTestServer } from '../../support/setUpTestServer';
import { createTestCompany, type TestCompany } from '../../support/TestCompany';
import { createTestUser } from '../../support/TestUser';

const server = await setUpTestServer();

/** Runs `act` and expects it to add one event, or none when `expected` is null. */
async function expectAudit<Result>(
  company: TestCompany,
  expected: Partial<AuditEvent> | null,
  act: () => Promise<Result>,
): Promise<Result> {
  const earlierIds = new Set((await company.list('auditEvents')).map((event) => event.id));
  const result = await act();
  const addedEvents = (await company.list('auditEvents')).filter((event) => !earlierIds.has(event.id));
  expect(addedEvents).toMatchObject(expected ? [expected] : []);
  return result;
}

test('each verification event is audited once, with no actor', async () => {
  const company = await createTestCompany(server, { status: 'pending' });
  const pixRule = { method: 'pix', installments: 1, rateBp: 99, fixedCents: 0 } as const;
  expect(await company.list('auditEvents')).toMatchObject([{ action: 'company.submitted', userName: 'Ana Souza' }]);

  await expectAudit(company, { action: 'company.rejected', userId: null }, () =>
    company.applyEvent({ type: 'merchant.rejected', reason: 'Documento ilegível' }),
  );
  await expectAudit(company, { action: 'company.approved', userId: null }, () =>
    company.applyEvent({ type: 'merchant.approved', settlementPlan: 'd1', feeRules: [pixRule] }),
  );
  await expectAudit(company, { action: 'company.feesChanged', userId: null }, () =>
    company.applyEvent({ type: 'merchant.feesChanged', feeRules: [{ ...pixRule, rateBp: 129 }] }),
  );
  await expectAudit(company, { action: 'company.suspended', userId: null }, () =>
    company.applyEvent({ type: 'merchant.suspended', reason: 'Análise de risco' }),
  );
});

test('each company, unit and device change is audited once, and its repetition is not', async () => {
  const company = await createTestCompany(server);
  const { call, id: userId } = company.owner;
  const pixKey = { type: 'email', value: 'contas@aurora.example' } as const;
  const actionCode = await company.getActionCode(company.owner, { kind: 'changePixKey', pixKey });
  const { unitId } = await expectAudit(company, { action: 'unit.added', targetLabel: 'Shopping' }, () =>
    call('addUnit', { name: 'Shopping' }),
  );
  const { deviceId } = await expectAudit(company, { action: 'device.added', targetLabel: 'Caixa 1' }, () =>
    company.addDevice(),
  );
  const changes: [AuditEvent['action'], string, () => Promise<unknown>][] = [
    ['company.renamed', 'Café', () => call('renameCompany', { tradeName: 'Café' })],
    ['company.pixKeyChanged', 'co•••••@aurora.example', () => call('changeSettlementPixKey', { pixKey, actionCode })],
    ['unit.renamed', 'Praia', () => call('renameUnit', { unitId, name: 'Praia' })],
    ['unit.archived', 'Praia', () => call('setUnitArchived', { unitId, isArchived: true })],
    ['unit.restored', 'Praia', () => call('setUnitArchived', { unitId, isArchived: false })],
    ['device.updated', 'Balcão', () => call('updateDevice', { deviceId, label: 'Balcão', unitId })],
    ['device.blocked', 'Balcão', () => call('setDeviceBlocked', { deviceId, isBlocked: true })],
    ['device.unblocked', 'Balcão', () => call('setDeviceBlocked', { deviceId, isBlocked: false })],
  ];

  for (const [action, targetLabel, act] of changes) {
    await expectAudit(company, { action, targetLabel, userId }, act);
    await expectAudit(company, null, act);
  }
});

test('each invitation and member change is audited once', async () => {
  const company = await createTestCompany(server);
  const { call } = company.owner;
  const invitee = await createTestUser(server, { name: 'Caio Lima' });
  const invite = () => call('inviteMember', { email: invitee.email, role: 'operator', unitIds: company.unitIds });
  const invited = { targetLabel: invitee.email, role: 'operator' } as const;
  const member = { target: invitee.id, targetLabel: 'Caio Lima' };

  const { invitationId } = await expectAudit(company, { action: 'invitation.sent', ...invited }, invite);
  const reference = { companyId: company.id, invitationId };
  await expectAudit(company, { action: 'invitation.resent', ...invited }, () => call('resendInvitation', reference));
  await expectAudit(company, { action: 'invitation.revoked', ...invited }, () => call('revokeInvitation', reference));
  await invite();
  await expectAudit(company, { action: 'member.joined', userId: invitee.id, ...member }, () =>
    invitee.call('acceptInvitation', reference),
  );
  const promote = () => call('updateMember', { userId: invitee.id, role: 'manager', unitIds: company.unitIds });
  await expectAudit(company, { action: 'member.updated', role: 'manager', ...member }, promote);
  await expectAudit(company, null, promote);
  await expectAudit(company, { action: 'member.removed', ...member }, () =>
    call('removeMember', { userId: invitee.id }),
  );
  await company.addMember('owner');
  await expectAudit(company, { action: 'member.left' }, () => call('removeMember', { userId: company.owner.id }));
});
