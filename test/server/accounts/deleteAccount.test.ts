import { randomUUID } from 'node:crypto';
import type { CollectionReference } from 'firebase-admin/firestore';
import { expect, test, vi } from 'vitest';
import { accountJobs } from '../../../functions/src/accounts';
import { getAccountDeletions } from '../../../functions/src/accounts/accountDeletions';
import { findAuthUser } from '../../../functions/src/accounts/authUsers';
import { writeAudit } from '../../../functions/src/audit/writeAudit';
import { runAtomically } from '../../../functions/src/core/atomicWrite';
import { setUpTestServer } from '../../support/setUpTestServer';
import { createTestCompany, type TestCompany } from '../../support/TestCompany';
import { bindToCompany, createTestUser, type TestUser } from '../../support/TestUser';
import { buildBillPayment, buildWithdrawal } from '../payouts/payoutFixtures';
import { createPasswordToken, getOutcome, getPasswordCaller } from './accountFixtures';

const server = await setUpTestServer();
const { context } = server;

async function deleteAccount(user: TestUser): Promise<string> {
  return getOutcome(user.call('deleteAccount', { passwordToken: await createPasswordToken(server, user) }));
}

async function runJobLater(): Promise<void> {
  server.clock.advance(10 * 60_000);
  await accountJobs.finishAccountDeletions.run(context);
}

/** Searches the root collections and all subcollections of `companies`. Returns the names of those that match. */
async function listCollectionsNaming(user: TestUser, companies: TestCompany[]): Promise<string[]> {
  const parents = [context.firestore, ...companies.map(({ id }) => context.firestore.doc(`companies/${id}`))];
  const collections: CollectionReference[] = (
    await Promise.all(parents.map((parent) => parent.listCollections()))
  ).flat();
  const names = new Set<string>();
  for (const collection of collections) {
    const text = JSON.stringify((await collection.get()).docs.map((snapshot) => [snapshot.id, snapshot.data()]));
    if (text.includes(user.name) || text.includes(user.email)) names.add(collection.id);
  }
  return [...names].sort();
}

async function inviteUser(company: TestCompany, { email }: TestUser): Promise<{ invitationId: string }> {
  return company.owner.call('inviteMember', { email, role: 'manager', unitIds: [company.unitId] });
}

async function moveMoney(company: TestCompany, member: TestUser): Promise<void> {
  const { saleId } = await company.sendSale();
  await company.fund(10_000);
  await member.call('requestWithdrawal', buildWithdrawal(company));
  await member.call('payBill', buildBillPayment(company));
  await member.call('refundSale', { idempotencyKey: randomUUID(), saleId });
  const entryIds = (await company.list('statementEntries')).map((entry) => entry.id);
  await member.call('reconcileEntries', { entryIds, reconciled: true });
}

test("erases the user's name and address everywhere, also in a company they left, and the ledgers still verify", async () => {
  const [current, former, inviting] = [
    await createTestCompany(server),
    await createTestCompany(server),
    await createTestCompany(server),
  ];
  const companies = [current, former, inviting];
  const user = await current.addMember('owner', [], { name: 'Zuleica Quintanilha' });
  await user.call('acceptInvitation', { companyId: former.id, ...(await inviteUser(former, user)) });
  await moveMoney(current, user);
  await moveMoney(former, bindToCompany(server, user, former.id));
  await former.owner.call('removeMember', { userId: user.id });
  await inviteUser(inviting, user);
  expect(await listCollectionsNaming(user, companies)).toEqual([
    'alerts',
    'auditEvents',
    'billPayments',
    'invitations',
    'members',
    'saleRefunds',
    'statementEntries',
    'users',
    'withdrawals',
  ]);

  expect(await deleteAccount(user)).toBe('ok');

  expect(await listCollectionsNaming(user, companies)).toEqual([]);
  expect(await findAuthUser(context, { email: user.email })).toBeUndefined();
  expect(await former.list('withdrawals')).toMatchObject([{ userId: user.id, userName: null, amountCents: 4_000 }]);
  expect(await listCollectionsNaming(current.owner, [current])).toContain('auditEvents');
  expect([...(await current.verifyLedger()), ...(await former.verifyLedger())]).toEqual([]);
});

test('ends the session', async () => {
  const user = await createTestUser(server);

  await deleteAccount(user);

  expect(await getOutcome(user.call('exportPersonalData', {}))).toBe('sessionRevoked');
});

test('requires the password', async () => {
  const user = await createTestUser(server);

  expect(await getOutcome(user.call('deleteAccount', { passwordToken: 'not-a-token' }))).toBe('wrongPassword');
});

test('refuses a sole owner and removes none of their memberships', async () => {
  const employer = await createTestCompany(server);
  const user = await employer.addMember('manager');
  await createTestCompany(server, { owner: user });

  expect(await deleteAccount(user)).toBe('soleOwner');
  expect(await employer.list('members')).toHaveLength(2);
});

test('allows a sole owner after the company is closed', async () => {
  const { owner } = await createTestCompany(server);
  await owner.call('closeCompany', { passwordToken: await createPasswordToken(server, owner) });

  expect(await deleteAccount(owner)).toBe('ok');
});

test('leaves one owner when both delete their accounts at once', async () => {
  const company = await createTestCompany(server);
  const secondOwner = await company.addMember('owner');

  const outcomes = await Promise.all([deleteAccount(company.owner), deleteAccount(secondOwner)]);

  expect(outcomes.sort()).toEqual(['ok', 'soleOwner']);
  expect(await company.list('members')).toMatchObject([{ role: 'owner' }]);
});

test('resumes an interrupted deletion, and refuses a sign-in meanwhile', async () => {
  const company = await createTestCompany(server);
  const user = await company.addMember('manager', undefined, { name: 'Teobaldo Xavier' });
  vi.spyOn(context.auth, 'deleteUsers').mockRejectedValueOnce(new Error('unavailable'));
  await deleteAccount(user);
  await server.call(getPasswordCaller(user.id), 'sendSignInCode', { language: 'en' });
  const request = { code: server.getLatestCode(user.email), language: 'en' } as const;
  expect(await getOutcome(server.call(getPasswordCaller(user.id), 'verifySignInCode', request))).toBe(
    'unauthenticated',
  );

  await runJobLater();

  expect(await listCollectionsNaming(user, [company])).toEqual([]);
  expect(await findAuthUser(context, { uid: user.id })).toBeUndefined();
  expect((await getAccountDeletions(context).doc(user.id).get()).exists).toBe(false);
});

test('erases a name that a request in flight wrote after the deletion', async () => {
  const company = await createTestCompany(server);
  const user = await company.addMember('manager', undefined, { name: 'Ubirajara Valente' });
  await deleteAccount(user);
  await runAtomically(context, (write) =>
    writeAudit(write, { ...context, company, actor: user }, { action: 'export.created', target: 'sales' }),
  );

  await runJobLater();

  expect(await listCollectionsNaming(user, [company])).toEqual([]);
});

test('lets the address register again, and leaves the new account alone', async () => {
  const company = await createTestCompany(server);
  const user = await createTestUser(server);
  await deleteAccount(user);
  const successor = await createTestUser(server, { email: user.email });
  await inviteUser(company, successor);

  await runJobLater();

  expect(await successor.call('listInvitations', {})).toHaveLength(1);
});
