import { DomainError, operations, type OperationName } from '@vintem/domain';
import { expect, test } from 'vitest';
import type { Caller } from '../../../functions/src/callables/authorize';
import { getFunctionsErrorCode } from '../../../functions/src/callables/functionsErrorCode';
import { runOperation } from '../../../functions/src/callables/runOperation';
import type { ServerContext } from '../../../functions/src/core/context';
import { setUpTestServer } from '../../support/setUpTestServer';
import { createTestUser } from '../../support/TestUser';
import { findViolations, type Reply } from './findViolations';
import { buildValidRequests, createInputFixture } from './validRequests';

const SERVER_ERROR_CODES = ['internal', 'unavailable', 'aborted'];

const server = await setUpTestServer();
const fixture = await createInputFixture(server);
const { company } = fixture;
const operationNames = Object.keys(operations).filter((name): name is OperationName => name in operations);

async function sendCall(context: ServerContext, name: OperationName, caller: Caller, data: unknown): Promise<Reply> {
  try {
    await runOperation(context, { callable: operations[name].callable, caller, data });
    return { status: 200 };
  } catch (error) {
    if (!(error instanceof DomainError)) return { status: 500, message: String(error) };
    const isServerError = SERVER_ERROR_CODES.includes(getFunctionsErrorCode(error.code));
    return { status: isServerError ? 500 : 400, message: error.message };
  }
}

test.each(operationNames)('%s refuses bad input with a client error and writes nothing', async (operation) => {
  // An accepted mutation can sign its caller out, or issue a code whose wrong attempts are then counted.
  const { caller } = ['password', 'user'].includes(operations[operation].access)
    ? await createTestUser(server)
    : company.owner;
  const buildRequest = (): unknown => buildValidRequests(fixture)[operation];
  expect(operations[operation].request.safeParse(buildRequest()).error).toBeUndefined();

  const violations = await findViolations(server, {
    buildRequest,
    sendRequest: (context, json) =>
      sendCall(context, operation, caller, { operation, companyId: company.id, request: JSON.parse(json) }),
  });

  expect(violations).toEqual([]);
});

test('refuses a bad operation name or companyId', async () => {
  const violations = await findViolations(server, {
    buildRequest: () => ({ operation: 'getCompanyOpenItems', companyId: company.id, request: {} }),
    sendRequest: (context, json) => sendCall(context, 'getCompanyOpenItems', company.owner.caller, JSON.parse(json)),
  });

  expect(violations).toEqual([]);
});

test('leaves a sound ledger after the mutations that were accepted', async () => {
  expect(await company.verifyLedger()).toEqual([]);
});
