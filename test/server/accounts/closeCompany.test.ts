import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { getLocalUrl } from '../../../dev/stack/settings';
import { getUsers } from '../../../functions/src/core/references';
import { getWebhookSecretReference } from '../../../functions/src/integrations/webhookSecrets';
import { setUpTestServer } from '../../support/setUpTestServer';
import { createTestCompany, type TestCompany } from '../../support/TestCompany';
import { buildWithdrawal, setUpFundedCompanies } from '../payouts/payoutFixtures';
import { createPasswordToken, getOutcome } from './accountFixtures';

const NOTHING_OPEN = { availableCents: 0, receivableCents: 0, pendingChargeCount: 0, openPayoutCount: 0 };

const server = await setUpTestServer();
const createFundedCompany = setUpFundedCompanies(server);

async function closeCompany(company: TestCompany, member = company.owner): Promise<string> {
  return getOutcome(member.call('closeCompany', { passwordToken: await createPasswordToken(server, member) }));
}

test.each([
  { openItem: { availableCents: 5_000 }, addOpenItem: (company: TestCompany) => company.fund(5_000) },
  {
    openItem: { receivableCents: 10_000 },
    addOpenItem: (company: TestCompany) => company.sendSale({ method: 'transfer' }),
  },
  {
    openItem: { pendingChargeCount: 1 },
    addOpenItem: ({ owner, unitId }: TestCompany) =>
      owner.call('createCharge', { idempotencyKey: randomUUID(), method: 'pix', amountCents: 5_000, unitId }),
  },
  {
    openItem: { openPayoutCount: 1 },
    async addOpenItem(company: TestCompany) {
      await company.fund(4_000);
      await server.provider.queueBehavior(company.id, 'payout', { payoutStatus: 'processing' });
      await company.owner.call('requestWithdrawal', buildWithdrawal(company));
    },
  },
])('lists $openItem and refuses to close', async ({ openItem, addOpenItem }) => {
  const company = await createFundedCompany(0);
  await addOpenItem(company);

  expect(await company.owner.call('listSolelyOwnedCompanies', {})).toEqual([
    { companyId: company.id, tradeName: 'Padaria Aurora', ...NOTHING_OPEN, ...openItem },
  ]);
  expect(await closeCompany(company)).toBe('companyHasOpenItems');
});

test('lists no company that has a second owner, or that the user does not own', async () => {
  const company = await createTestCompany(server);
  const manager = await company.addMember('manager');
  expect(await manager.call('listSolelyOwnedCompanies', {})).toEqual([]);

  await company.addMember('owner');

  expect(await company.owner.call('listSolelyOwnedCompanies', {})).toEqual([]);
});

test('closes a company whose money is withdrawn, and keeps its records', async () => {
  const company = await createFundedCompany(4_000);
  await company.owner.call('requestWithdrawal', buildWithdrawal(company));

  expect(await closeCompany(company)).toBe('ok');

  expect((await company.getCompany()).status).toBe('closed');
  expect(await company.list('statementEntries')).toHaveLength(3);
  expect((await company.list('auditEvents')).map((event) => event.action)).toContain('company.closed');
});

test('ends the access of members, invitees, API keys and webhook endpoints', async () => {
  const company = await createTestCompany(server);
  const { owner, unitId } = company;
  const manager = await company.addMember('manager');
  await owner.call('inviteMember', { email: 'bia@example.com', role: 'operator', unitIds: [unitId] });
  await owner.call('createApiKey', { name: 'ERP', scopes: ['read'], unitIds: null });
  const { endpointId } = await owner.call('addWebhookEndpoint', { url: getLocalUrl('webhookReceiver') });

  await closeCompany(company);

  for (const name of ['members', 'invitations', 'webhookEndpoints'] as const)
    expect(await company.list(name)).toEqual([]);
  for (const { id } of [owner, manager]) {
    expect((await getUsers(server.context).doc(id).get()).data()?.companyIds).toEqual([]);
  }
  expect(await company.list('apiKeys')).toMatchObject([{ revoked: true }]);
  expect((await getWebhookSecretReference(server.context, company.id, endpointId).get()).exists).toBe(false);
  expect((await company.getCompany()).webhookEndpointIds).toEqual([]);
});

test("deletes the members' alerts", async () => {
  const company = await createTestCompany(server);
  await company.addMember('owner');
  expect(await company.list('alerts')).toHaveLength(1);

  await closeCompany(company);

  expect(await company.list('alerts')).toEqual([]);
});

test('frees the tax ID', async () => {
  await closeCompany(await createTestCompany(server, { taxId: '11.222.333/0001-81' }));

  const successor = await createTestCompany(server, { taxId: '11.222.333/0001-81' });

  expect((await successor.getCompany()).status).toBe('active');
});

test('refuses a manager', async () => {
  const company = await createTestCompany(server);

  expect(await closeCompany(company, await company.addMember('manager'))).toBe('permissionDenied');
});

test('requires the password', async () => {
  const { owner } = await createTestCompany(server);

  expect(await getOutcome(owner.call('closeCompany', { passwordToken: 'not-a-token' }))).toBe('wrongPassword');
});

test('tells any owner what is open, also when the company has a second owner', async () => {
  const company = await createTestCompany(server);
  const secondOwner = await company.addMember('owner');
  await company.fund(5_000);

  expect(await secondOwner.call('getCompanyOpenItems', {})).toEqual({
    companyId: company.id,
    tradeName: 'Padaria Aurora',
    ...NOTHING_OPEN,
    availableCents: 5_000,
  });
});
