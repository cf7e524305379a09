import { describe, expect, test } from 'vitest';
import { UNKNOWN_PIX_KEY } from '../../fakeProvider/FakeMerchant';
import { setUpTestServer } from '../../support/setUpTestServer';
import { COMPANY_PIX_KEY, createTestCompany } from '../../support/TestCompany';
import {
  buildWithdrawal,
  getBalancesCents,
  getUnitId,
  listPaidCents,
  overdrawUnit,
  setUpFundedCompanies,
} from './payoutFixtures';

const server = await setUpTestServer();
const createFundedCompany = setUpFundedCompanies(server);

test("pays to the company's key, with an entry and an audit event", async () => {
  const company = await createFundedCompany(10_000);

  const { withdrawalId } = await company.owner.call('requestWithdrawal', buildWithdrawal(company));

  expect(await company.get('withdrawals', withdrawalId)).toMatchObject({
    status: 'paid',
    amountCents: 4_000,
    userName: 'Ana Souza',
    holderName: 'Padaria Aurora Ltda',
    pixKeyDisplay: 'fi•••••@aurora.example',
    saoPauloDate: '2027-01-11',
    completedAt: '2027-01-11T15:00:00.000Z',
    transactionId: expect.stringMatching(/^E\w{31}$/),
  });
  expect(await company.getAvailableCents()).toBe(6_000);
  expect((await company.list('statementEntries')).filter((entry) => entry.refId === withdrawalId)).toMatchObject([
    { kind: 'withdrawal', amountCents: -4_000, details: { counterparty: 'fi•••••@aurora.example' } },
  ]);
  expect((await company.list('auditEvents')).filter((event) => event.target === withdrawalId)).toMatchObject([
    { action: 'withdrawal.requested', userId: company.owner.id, amountCents: 4_000 },
  ]);
  expect((await server.provider.getState(company.id)).payouts).toMatchObject([
    { id: withdrawalId, order: { kind: 'withdrawal', amountCents: 4_000, pixKey: COMPANY_PIX_KEY } },
  ]);
});

test('withdraws the whole balance', async () => {
  const company = await createFundedCompany(10_000);

  await company.owner.call('requestWithdrawal', buildWithdrawal(company, { amountCents: 10_000 }));

  expect(await company.getAvailableCents()).toBe(0);
});

test("previews the holder and today's count, and moves nothing", async () => {
  const company = await createFundedCompany(10_000);
  await company.owner.call('requestWithdrawal', buildWithdrawal(company));

  expect(await company.owner.call('previewWithdrawal', buildWithdrawal(company))).toEqual({
    holderName: 'Padaria Aurora Ltda',
    pixKeyDisplay: 'fi•••••@aurora.example',
    todayCount: 1,
    requiresActionCode: false,
  });
  expect(await company.getAvailableCents()).toBe(6_000);
});

describe.each(['previewWithdrawal', 'requestWithdrawal'] as const)('%s refuses', (operation) => {
  test('an invalid amount or key, each with its own code', async () => {
    const company = await createFundedCompany(10_000);
    const refusals = [
      [{ amountCents: 99 }, 'withdrawalBelowMinimum'],
      [{ amountCents: 10_001 }, 'insufficientBalance'],
      [{ amountCents: 15_000 }, 'insufficientBalance'],
      [{ amountCents: 100_000_001 }, 'amountAboveLimit'],
      [{ amountCents: 100.5 }, 'invalidAmount'],
      [{ pixKey: UNKNOWN_PIX_KEY }, 'unknownPixKey'],
      [{ pixKey: { type: 'cpf', value: '123' } }, 'invalidPixKey'],
    ] as const;

    for (const [overrides, code] of refusals) {
      await expect(company.owner.call(operation, buildWithdrawal(company, overrides))).rejects.toMatchObject({ code });
    }
    expect(await company.getAvailableCents()).toBe(10_000);
    expect(await listPaidCents(company)).toEqual([]);
  });

  test('a pending company', async () => {
    const company = await createTestCompany(server, { status: 'pending' });

    await expect(company.owner.call(operation, buildWithdrawal(company))).rejects.toMatchObject({
      code: 'companyNotActive',
    });
  });
});

test('reserves nothing when the key lookup gets no answer', async () => {
  const company = await createFundedCompany(10_000);
  await server.provider.queueBehavior(company.id, 'lookup', { fault: 'dropRequest' });

  await expect(company.owner.call('requestWithdrawal', buildWithdrawal(company))).rejects.toMatchObject({
    code: 'providerUnavailable',
  });
  expect(await company.list('withdrawals')).toEqual([]);
});

describe('daily limit', () => {
  test('refuses a sixth withdrawal until midnight in São Paulo', async () => {
    const company = await createFundedCompany(100_000);
    const withdraw = () => company.owner.call('requestWithdrawal', buildWithdrawal(company));
    for (let count = 0; count < 5; count += 1) await withdraw();

    server.clock.set('2027-01-12T02:59:59.999Z');
    await expect(withdraw()).rejects.toMatchObject({ code: 'dailyWithdrawalLimit' });

    server.clock.set('2027-01-12T03:00:00.000Z');
    await withdraw();
    expect(await company.getAvailableCents()).toBe(76_000);
  });

  test('does not count a failed withdrawal', async () => {
    const company = await createFundedCompany(100_000);
    await server.provider.queueBehavior(company.id, 'payout', { payoutStatus: 'failed' });

    for (let count = 0; count < 6; count += 1) await company.owner.call('requestWithdrawal', buildWithdrawal(company));

    expect(await listPaidCents(company)).toEqual([4_000, 4_000, 4_000, 4_000, 4_000]);
  });
});

describe('several units', () => {
  test("refuses more than the unit's balance although the company has it", async () => {
    const company = await createFundedCompany(3_000, 9_000);

    await expect(company.owner.call('requestWithdrawal', buildWithdrawal(company))).rejects.toMatchObject({
      code: 'insufficientBalance',
    });
  });

  test('draws on all units, largest balance first, with one entry for each', async () => {
    const company = await createFundedCompany(3_000, 9_000, 1_000);
    const request = buildWithdrawal(company, { unitId: null, amountCents: 11_000 });

    const { withdrawalId } = await company.owner.call('requestWithdrawal', request);

    expect(await company.get('withdrawals', withdrawalId)).toMatchObject({
      unitId: null,
      allocations: [
        { unitId: getUnitId(company, 1), amountCents: 9_000 },
        { unitId: getUnitId(company, 0), amountCents: 2_000 },
      ],
    });
    expect(await getBalancesCents(company)).toEqual([1_000, 0, 1_000]);
    expect((await company.list('statementEntries')).filter((entry) => entry.refId === withdrawalId)).toMatchObject([
      { details: { isCompanyWide: true } },
      { details: { isCompanyWide: true } },
    ]);
    expect(await listPaidCents(company)).toEqual([11_000]);
  });

  test('returns a failed withdrawal to the units that it came from', async () => {
    const company = await createFundedCompany(3_000, 9_000);
    await server.provider.queueBehavior(company.id, 'payout', { payoutStatus: 'failed' });

    await company.owner.call('requestWithdrawal', buildWithdrawal(company, { unitId: null, amountCents: 11_000 }));

    expect(await getBalancesCents(company)).toEqual([3_000, 9_000]);
  });

  test("caps every payout at the company's total while a unit is negative", async () => {
    const company = await createFundedCompany(10_000, 0);
    await overdrawUnit(company, getUnitId(company, 1), 4_000);
    const withdraw = (unitId: string | null, amountCents: number) =>
      company.owner.call('requestWithdrawal', buildWithdrawal(company, { unitId, amountCents }));

    await expect(withdraw(company.unitId, 6_001)).rejects.toMatchObject({ code: 'insufficientBalance' });
    await expect(withdraw(null, 6_001)).rejects.toMatchObject({ code: 'insufficientBalance' });
    await expect(withdraw(getUnitId(company, 1), 100)).rejects.toMatchObject({ code: 'insufficientBalance' });
    await withdraw(null, 6_000);
    expect(await getBalancesCents(company)).toEqual([4_000, -4_000]);
  });
});
