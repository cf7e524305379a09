import { expect, test } from 'vitest';
import { getCompanies } from '../../../functions/src/core/references';
import { UNKNOWN_PIX_KEY } from '../../fakeProvider/FakeMerchant';
import { setUpTestServer } from '../../support/setUpTestServer';
import { COMPANY_PIX_KEY, type TestCompany } from '../../support/TestCompany';
import {
  buildWithdrawal,
  countOutcomes,
  listAlerts,
  listPaidCents,
  setUpFundedCompanies,
  SUPPLIER_PIX_KEY,
} from './payoutFixtures';

const server = await setUpTestServer();
const createFundedCompany = setUpFundedCompanies(server);

async function buildConfirmedWithdrawal(company: TestCompany, member = company.owner) {
  const values = { pixKey: SUPPLIER_PIX_KEY, amountCents: 4_000 };
  const actionCode = await company.getActionCode(member, { kind: 'withdrawToNewKey', ...values });
  return buildWithdrawal(company, { ...values, actionCode });
}

test("looks up a key's holder", async () => {
  const { owner } = await createFundedCompany();

  expect(await owner.call('lookupPixKey', { pixKey: SUPPLIER_PIX_KEY })).toEqual({ holderName: 'Moinho Sul Ltda' });
  await expect(owner.call('lookupPixKey', { pixKey: UNKNOWN_PIX_KEY })).rejects.toMatchObject({
    code: 'unknownPixKey',
  });
});

test('a first withdrawal to another key needs a code', async () => {
  const company = await createFundedCompany(10_000);
  const request = buildWithdrawal(company, { pixKey: SUPPLIER_PIX_KEY });

  expect(await company.owner.call('previewWithdrawal', request)).toMatchObject({ requiresActionCode: true });
  await expect(company.owner.call('requestWithdrawal', request)).rejects.toMatchObject({ code: 'actionCodeRequired' });
  expect(await company.getAvailableCents()).toBe(10_000);
});

test("the company's own key needs no code when it is typed", async () => {
  const company = await createFundedCompany(10_000);
  const pixKey = { ...COMPANY_PIX_KEY, value: ' Financeiro@Aurora.example' };

  await company.owner.call('requestWithdrawal', buildWithdrawal(company, { pixKey }));

  expect(await listPaidCents(company)).toEqual([4_000]);
});

test('refuses a code that was sent for another amount', async () => {
  const company = await createFundedCompany(10_000);
  const request = { ...(await buildConfirmedWithdrawal(company)), amountCents: 9_000 };

  await expect(company.owner.call('requestWithdrawal', request)).rejects.toMatchObject({ code: 'invalidCode' });
  expect(await listPaidCents(company)).toEqual([]);
});

test('only the first withdrawal to a key needs a code and alerts the owners', async () => {
  const company = await createFundedCompany(10_000);
  const manager = await company.addMember('manager');

  const { withdrawalId } = await manager.call('requestWithdrawal', await buildConfirmedWithdrawal(company, manager));
  await manager.call('requestWithdrawal', buildWithdrawal(company, { pixKey: SUPPLIER_PIX_KEY, amountCents: 1_000 }));

  expect(await listAlerts(company, 'newPixKeyUsed')).toMatchObject([
    { recipientId: company.owner.id, content: { withdrawalId, pixKeyDisplay: 'co•••••@moinho.example' } },
  ]);
  expect(await listPaidCents(company)).toEqual([4_000, 1_000]);
});

test('a refusal leaves the code unused', async () => {
  const company = await createFundedCompany(1_000);
  const request = await buildConfirmedWithdrawal(company);
  await expect(company.owner.call('requestWithdrawal', request)).rejects.toMatchObject({ code: 'insufficientBalance' });

  await company.fund(3_000);
  await company.owner.call('requestWithdrawal', request);

  expect(await listPaidCents(company)).toEqual([4_000]);
});

test('concurrent copies of one request share its code and pay once', async () => {
  const company = await createFundedCompany(10_000);
  const request = await buildConfirmedWithdrawal(company);

  const calls = Array.from({ length: 10 }, () => company.owner.call('requestWithdrawal', request));

  expect(await countOutcomes(calls)).toEqual({ succeeded: 10 });
  expect(await listPaidCents(company)).toEqual([4_000]);
});

test('a replay needs no code', async () => {
  const company = await createFundedCompany(10_000);
  const request = await buildConfirmedWithdrawal(company);
  await company.owner.call('requestWithdrawal', request);

  expect(await company.owner.call('requestWithdrawal', { ...request, actionCode: null })).toEqual({
    withdrawalId: request.idempotencyKey,
  });
});

test('no document or log holds the key as plaintext', async () => {
  const company = await createFundedCompany(10_000);
  await server.provider.queueBehavior(company.id, 'payout', { fault: 'loseReply' });
  await company.owner.call('requestWithdrawal', await buildConfirmedWithdrawal(company));

  const collections = await getCompanies(server.context).doc(company.id).listCollections();
  const snapshots = (await Promise.all(collections.map((collection) => collection.get()))).flatMap(({ docs }) => docs);
  const storedText = JSON.stringify([snapshots.map((snapshot) => [snapshot.ref.path, snapshot.data()]), server.logs]);

  expect(storedText).toContain('encryptedOrder');
  expect(storedText).not.toContain(SUPPLIER_PIX_KEY.value);
});
