import { DomainError, type Role } from '@vintem/domain';
import { describe, expect, test, vi } from 'vitest';
import { getCollection, getUsers } from '../../../functions/src/core/references';
import { setUpTestServer } from '../../support/setUpTestServer';
import { createTestCompany, type TestCompany } from '../../support/TestCompany';
import { createTestUser, type TestUser } from '../../support/TestUser';
import { DAY_MS, listAlertRecipientIds } from '../companies/inspectCompany';

const server = await setUpTestServer();
const owner = await createTestUser(server);

async function invite(company: TestCompany, email: string, role: Role = 'manager', sender: TestUser = company.owner) {
  const actionCode = role === 'owner' ? await company.getActionCode(sender, { kind: 'grantOwner', email }) : null;
  const { invitationId } = await sender.call('inviteMember', { email, role, unitIds: [company.unitId], actionCode });
  return { companyId: company.id, invitationId };
}

describe('inviting', () => {
  test('e-mails the normalized address, with names escaped, and completes the first step', async () => {
    const company = await createTestCompany(server, { owner, tradeName: 'Pão <b>& Cia' });

    await invite(company, ' Bruno@Example.com ');

    const email = server.emails.at(-1);
    expect(email).toMatchObject({
      to: 'bruno@example.com',
      subject: 'Convite para a equipe de Pão <b>& Cia no Vintém',
    });
    expect(email?.html).toContain('Ana Souza convidou você para a equipe de Pão &lt;b&gt;&amp; Cia, como gerente.');
    expect(await company.list('invitations')).toMatchObject([
      { expiresAt: '2027-01-18T15:00:00.000Z', deleteAt: expect.anything() },
    ]);
    expect((await company.getCompany()).firstSteps.memberInvited).toBe(true);
  });

  test('the same address again replaces its invitation', async () => {
    const company = await createTestCompany(server, { owner });
    await invite(company, 'bruno@example.com', 'manager');

    await invite(company, 'bruno@example.com', 'operator');

    expect(await company.list('invitations')).toMatchObject([{ role: 'operator' }]);
  });

  test('a member is refused', async () => {
    const company = await createTestCompany(server, { owner });

    await expect(invite(company, owner.email)).rejects.toMatchObject({ code: 'alreadyMember' });
  });

  test('reports an SMTP failure, and keeps the invitation for a resend', async () => {
    const company = await createTestCompany(server, { owner });
    vi.spyOn(server.context.mailer, 'sendEmail').mockRejectedValueOnce(new DomainError('emailNotSent'));

    await expect(invite(company, 'bruno@example.com')).rejects.toMatchObject({ code: 'emailNotSent' });

    expect(await company.list('invitations')).toHaveLength(1);
  });

  test('sends one address 5 e-mails in 24 hours, also across a revocation', async () => {
    const company = await createTestCompany(server, { owner });
    const { invitationId } = await invite(company, 'dora@example.com');

    await Promise.allSettled(Array.from({ length: 6 }, () => company.owner.call('resendInvitation', { invitationId })));
    await company.owner.call('revokeInvitation', { invitationId });

    await expect(invite(company, 'dora@example.com')).rejects.toMatchObject({ code: 'invitationLimitReached' });
    expect(server.emails.filter((email) => email.to === 'dora@example.com')).toHaveLength(5);
    server.clock.advance(DAY_MS);
    await expect(invite(company, 'dora@example.com')).resolves.toBeDefined();
  });
});

describe('answering', () => {
  test('an address that registers later sees the offer and joins, also on a retry', async () => {
    const company = await createTestCompany(server, { owner });
    const reference = await invite(company, 'nova@example.com');
    const invitee = await createTestUser(server, { email: 'nova@example.com', name: 'Nina Reis' });
    expect(await invitee.call('listInvitations', {})).toEqual([
      {
        id: reference.invitationId,
        companyId: company.id,
        tradeName: 'Padaria Aurora',
        role: 'manager',
        unitNames: ['Matriz'],
      },
    ]);

    await invitee.call('acceptInvitation', reference);
    await invitee.call('acceptInvitation', reference);

    expect(await company.get('members', invitee.id)).toMatchObject({
      name: 'Nina Reis',
      role: 'manager',
      unitIds: [company.unitId],
    });
    expect((await getUsers(server.context).doc(invitee.id).get()).data()?.companyIds).toEqual([company.id]);
    expect(await company.list('invitations')).toEqual([]);
  });

  test('another address can neither see, accept nor decline an invitation', async () => {
    const company = await createTestCompany(server, { owner });
    const reference = await invite(company, 'bruno@example.com');
    const stranger = await createTestUser(server);

    expect(await stranger.call('listInvitations', {})).toEqual([]);
    await expect(stranger.call('acceptInvitation', reference)).rejects.toMatchObject({ code: 'notFound' });
    await expect(stranger.call('declineInvitation', reference)).rejects.toMatchObject({ code: 'notFound' });
  });

  test('an invitation expires after 7 days, and a resend renews it', async () => {
    const company = await createTestCompany(server, { owner });
    const invitee = await createTestUser(server);
    const reference = await invite(company, invitee.email);
    server.clock.advance(7 * DAY_MS);

    expect(await invitee.call('listInvitations', {})).toEqual([]);
    await expect(invitee.call('acceptInvitation', reference)).rejects.toMatchObject({ code: 'invitationExpired' });
    await company.owner.call('resendInvitation', reference);
    await expect(invitee.call('acceptInvitation', reference)).resolves.toBeNull();
  });

  test.each(['declineInvitation', 'revokeInvitation'] as const)('after %s it cannot be accepted', async (operation) => {
    const company = await createTestCompany(server, { owner });
    const invitee = await createTestUser(server);
    const reference = await invite(company, invitee.email);

    await (operation === 'declineInvitation' ? invitee : company.owner).call(operation, reference);

    await expect(invitee.call('acceptInvitation', reference)).rejects.toMatchObject({ code: 'notFound' });
  });

  test("a suspended company's invitation is neither offered nor accepted", async () => {
    const company = await createTestCompany(server, { owner });
    const invitee = await createTestUser(server);
    const reference = await invite(company, invitee.email);

    await company.applyEvent({ type: 'merchant.suspended', reason: 'Análise de risco' });

    expect(await invitee.call('listInvitations', {})).toEqual([]);
    await expect(invitee.call('acceptInvitation', reference)).rejects.toMatchObject({ code: 'companyNotActive' });
  });
});

describe('an invitation to the owner role', () => {
  test('needs a code for that address', async () => {
    const company = await createTestCompany(server);
    const request = { email: 'bruno@example.com', role: 'owner' as const, unitIds: [] };
    const actionCode = await company.getActionCode(company.owner, { kind: 'grantOwner', email: 'outro@example.com' });

    await expect(company.owner.call('inviteMember', request)).rejects.toMatchObject({ code: 'actionCodeRequired' });
    await expect(company.owner.call('inviteMember', { ...request, actionCode })).rejects.toMatchObject({
      code: 'invalidCode',
    });
    expect(await company.list('invitations')).toEqual([]);
  });

  test('alerts the owners when it is sent, and lists no units', async () => {
    const company = await createTestCompany(server);

    await invite(company, 'bruno@example.com', 'owner');

    expect(await listAlertRecipientIds(company, 'ownerGranted')).toEqual([company.owner.id]);
    expect(await company.list('invitations')).toMatchObject([{ role: 'owner', unitIds: [] }]);
  });

  test.each(['updateMember', 'removeMember'] as const)('is deleted by %s of its sender', async (operation) => {
    const company = await createTestCompany(server);
    const sender = await company.addMember('owner');
    await invite(company, 'socio@example.com', 'owner', sender);
    await invite(company, 'gerente@example.com', 'manager', sender);

    await company.owner.call(operation, { userId: sender.id, role: 'manager', unitIds: [company.unitId] });

    expect(await company.list('invitations')).toMatchObject([{ email: 'gerente@example.com' }]);
  });

  test("is not accepted once its sender's membership has ended in any other way", async () => {
    const company = await createTestCompany(server);
    const sender = await company.addMember('owner');
    const invitee = await createTestUser(server);
    const reference = await invite(company, invitee.email, 'owner', sender);

    await getCollection(server.context, company.id, 'members').doc(sender.id).delete();

    await expect(invitee.call('acceptInvitation', reference)).rejects.toMatchObject({ code: 'invitationExpired' });
  });
});
