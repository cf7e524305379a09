import { randomUUID } from 'node:crypto';
import { DomainError, operations, type OperationName } from '@vintem/domain';
import { expect, test } from 'vitest';
import type { Caller } from '../../functions/src/callables/authorize';
import { runOperation } from '../../functions/src/callables/runOperation';
import { setUpTestServer } from '../support/setUpTestServer';
import { createTestCompany } from '../support/TestCompany';

/** From the least to the most privileged. Each level can do all that the earlier ones can. */
const ACCESS_LEVELS = ['anyone', 'password', 'user', 'operator', 'manager', 'owner'] as const;
type AccessLevel = (typeof ACCESS_LEVELS)[number];

// Written out rather than derived from the definitions, so that loosening an operation's `access` fails this test.
const REQUIRED_LEVEL_BY_OPERATION: Record<OperationName, AccessLevel> = {
  sendPasswordResetCode: 'anyone',
  resetPassword: 'anyone',

  sendSignInCode: 'password',
  verifySignInCode: 'password',

  changePassword: 'user',
  signOutEverywhere: 'user',
  exportPersonalData: 'user',
  listSolelyOwnedCompanies: 'user',
  deleteAccount: 'user',
  submitCompany: 'user',
  listInvitations: 'user',
  acceptInvitation: 'user',
  declineInvitation: 'user',

  createCharge: 'operator',
  issueChargeCode: 'operator',
  cancelCharge: 'operator',
  writeAudit: 'operator',

  sendActionCode: 'manager',
  computeFees: 'manager',
  reconcileEntries: 'manager',
  previewWithdrawal: 'manager',
  requestWithdrawal: 'manager',
  lookupPixKey: 'manager',
  lookupBill: 'manager',
  payBill: 'manager',
  saveBill: 'manager',
  deleteSavedBill: 'manager',
  refundSale: 'manager',
  addDevice: 'manager',
  updateDevice: 'manager',
  setDeviceBlocked: 'manager',

  getCompanyOpenItems: 'owner',
  closeCompany: 'owner',
  renameCompany: 'owner',
  changeSettlementPixKey: 'owner',
  addUnit: 'owner',
  renameUnit: 'owner',
  setUnitArchived: 'owner',
  inviteMember: 'owner',
  resendInvitation: 'owner',
  revokeInvitation: 'owner',
  updateMember: 'owner',
  removeMember: 'owner',
  createApiKey: 'owner',
  revokeApiKey: 'owner',
  addWebhookEndpoint: 'owner',
  removeWebhookEndpoint: 'owner',
  sendTestWebhook: 'owner',
  resendWebhookDelivery: 'owner',
};

const operationNames = Object.keys(operations) as OperationName[];
const server = await setUpTestServer();
const company = await createTestCompany(server);
const otherCompany = await createTestCompany(server);
const manager = await company.addMember('manager');
const operator = await company.addMember('operator');
const signedOutOwner = await company.addMember('owner');
await signedOutOwner.call('signOutEverywhere', {});
const removedManager = await company.addMember('manager');
await company.owner.call('removeMember', { userId: removedManager.id });

/** A malformed request keeps every handler from running: a caller who is authorized gets its validation error. */
async function getOutcome(operation: OperationName, caller: Caller | undefined, companyId: string): Promise<string> {
  const call = { callable: operations[operation].callable, caller, data: { operation, companyId, request: 0 } };
  const error = await runOperation(server.context, call).catch((reason: unknown) => reason);
  if (!(error instanceof DomainError)) throw new Error(`${operation} ended with ${String(error)}`);
  return error.code === 'invalidRequest' && error.param === null ? 'authorized' : error.code;
}

interface CallerCase {
  name: string;
  caller: Caller | undefined;
  companyId?: string;
  level: AccessLevel;
  refusal: string;
}

const passwordCaller: Caller = { uid: company.owner.id, token: { email: company.owner.email } };
const refusal = 'permissionDenied';
const CALLER_CASES: CallerCase[] = [
  { name: 'no token', caller: undefined, level: 'anyone', refusal: 'unauthenticated' },
  { name: "an owner's password-only token", caller: passwordCaller, level: 'password', refusal: 'unauthenticated' },
  { name: "an owner's revoked session", caller: signedOutOwner.caller, level: 'password', refusal: 'sessionRevoked' },
  { name: "another company's owner", caller: otherCompany.owner.caller, level: 'user', refusal },
  { name: 'a removed manager', caller: removedManager.caller, level: 'user', refusal },
  { name: 'an unknown companyId', caller: company.owner.caller, companyId: randomUUID(), level: 'user', refusal },
  { name: 'an operator', caller: operator.caller, level: 'operator', refusal },
  { name: 'a manager', caller: manager.caller, level: 'manager', refusal },
  { name: 'an owner', caller: company.owner.caller, level: 'owner', refusal },
];

test('the table lists every operation', () => {
  expect(Object.keys(REQUIRED_LEVEL_BY_OPERATION).sort()).toEqual([...operationNames].sort());
});

test.each(CALLER_CASES)('$name reaches exactly the operations up to level $level', async (callerCase) => {
  const { caller, companyId = company.id, level } = callerCase;
  const actual: Record<string, string> = {};
  const expected: Record<string, string> = {};

  for (const operation of operationNames) {
    const isAllowed = ACCESS_LEVELS.indexOf(level) >= ACCESS_LEVELS.indexOf(REQUIRED_LEVEL_BY_OPERATION[operation]);
    expected[operation] = isAllowed ? 'authorized' : callerCase.refusal;
    actual[operation] = await getOutcome(operation, caller, companyId);
  }

  expect(actual).toEqual(expected);
});

test('an operation is refused through a callable that does not serve it', async () => {
  const data = { operation: 'addUnit', companyId: company.id, request: { name: 'Nova' } };

  await expect(
    runOperation(server.context, { callable: 'sendCode', caller: company.owner.caller, data }),
  ).rejects.toMatchObject({ code: 'invalidRequest', param: 'operation' });
});
