import type { ProtectedAction } from '@vintem/domain';
import { expect, test } from 'vitest';
import { consumeActionCode } from '../../../functions/src/accounts/actionCodes';
import { getUsers, requireData } from '../../../functions/src/core/references';
import { setUpTestServer } from '../../support/setUpTestServer';
import { createTestCompany, type TestCompany } from '../../support/TestCompany';
import { getOutcome } from './accountFixtures';

const PIX_KEY = { type: 'email', value: 'moinho@example.com' } as const;
const WITHDRAWAL = { kind: 'withdrawToNewKey', pixKey: PIX_KEY, amountCents: 123_456 } as const;
const KEY_CHANGE = { kind: 'changePixKey', pixKey: PIX_KEY } as const;
const OWNER_GRANT = { kind: 'grantOwner', email: 'bia@example.com' } as const;

const server = await setUpTestServer();

async function consumeCode(
  company: TestCompany,
  code: string | null,
  { action = WITHDRAWAL, userId = company.owner.id, idempotencyKey }: ConsumeOptions = {},
): Promise<string> {
  const context = {
    ...server.context,
    company: await company.getCompany(),
    user: requireData(await getUsers(server.context).doc(userId).get()),
    actor: await company.get('members', userId),
  };
  return getOutcome(consumeActionCode(context, action, code, idempotencyKey));
}

interface ConsumeOptions {
  action?: ProtectedAction;
  userId?: string;
  idempotencyKey?: string;
}

async function createCompanyWithCode(): Promise<{ company: TestCompany; code: string }> {
  const company = await createTestCompany(server);
  return { company, code: await company.getActionCode(company.owner, WITHDRAWAL) };
}

test('requires a code', async () => {
  expect(await consumeCode(await createTestCompany(server), null)).toBe('actionCodeRequired');
});

test('accepts a code once', async () => {
  const { company, code } = await createCompanyWithCode();

  expect([await consumeCode(company, code), await consumeCode(company, code)]).toEqual(['ok', 'codeExpired']);
});

test('accepts a used code again under the same idempotency key only, until it expires', async () => {
  const { company, code } = await createCompanyWithCode();
  await consumeCode(company, code, { idempotencyKey: 'first' });

  expect(await consumeCode(company, code, { idempotencyKey: 'first' })).toBe('ok');
  expect(await consumeCode(company, code, { idempotencyKey: 'second' })).toBe('codeExpired');
  expect(await consumeCode(company, code)).toBe('codeExpired');
  server.clock.advance(600_000);
  expect(await consumeCode(company, code, { idempotencyKey: 'first' })).toBe('codeExpired');
});

test('refuses the code for another amount, key or kind of action', async () => {
  const { company, code } = await createCompanyWithCode();
  const otherKey = { type: 'email', value: 'outro@example.com' } as const;

  for (const action of [{ ...WITHDRAWAL, amountCents: 123_457 }, { ...WITHDRAWAL, pixKey: otherKey }, KEY_CHANGE]) {
    expect(await consumeCode(company, code, { action })).toBe('invalidCode');
  }
});

test('refuses the code in another company of the same owner', async () => {
  const { company, code } = await createCompanyWithCode();

  expect(await consumeCode(await createTestCompany(server, { owner: company.owner }), code)).toBe('invalidCode');
});

test('refuses the code from another member', async () => {
  const { company, code } = await createCompanyWithCode();
  const manager = await company.addMember('manager');

  expect(await consumeCode(company, code, { userId: manager.id })).toBe('invalidCode');
});

test('delays a resend, but not a code for other values', async () => {
  const { owner } = (await createCompanyWithCode()).company;

  expect(await getOutcome(owner.call('sendActionCode', { action: WITHDRAWAL }))).toBe('codeResendTooSoon');
  expect(await getOutcome(owner.call('sendActionCode', { action: { ...WITHDRAWAL, amountCents: 500 } }))).toBe('ok');
});

test.each([
  ['manager', ['ok', 'permissionDenied', 'permissionDenied']],
  ['operator', ['permissionDenied', 'permissionDenied', 'permissionDenied']],
] as const)('sends a code to a member with the role %s only for what they may do', async (role, expected) => {
  const member = await (await createTestCompany(server)).addMember(role);

  const calls = [WITHDRAWAL, KEY_CHANGE, OWNER_GRANT].map((action) => member.call('sendActionCode', { action }));

  expect(await Promise.all(calls.map(getOutcome))).toEqual(expected);
});

test.each([
  [WITHDRAWAL, 'saque de R$ 1.234,56 de Padaria Aurora para a chave PIX moinho@example.com'],
  [KEY_CHANGE, 'troca da chave PIX de Padaria Aurora para moinho@example.com'],
  [OWNER_GRANT, 'torna bia@example.com proprietário de Padaria Aurora'],
])('says what a code of $kind confirms', async (action, expected) => {
  const { owner } = await createTestCompany(server);

  await owner.call('sendActionCode', { action });

  expect(server.emails.at(-1)).toMatchObject({ to: owner.email, text: expect.stringContaining(expected) });
});
