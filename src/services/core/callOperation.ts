import { operations, type OperationInput, type OperationName, type OperationResponse } from '@vintem/domain';
import { httpsCallable } from 'firebase/functions';

import { hasErrorCode } from '@/lib/hasErrorCode';

import type { AppServices } from './appServices';
import { REQUEST_TIMEOUT_MS } from './connection';

interface OperationCall<Name extends OperationName> {
  operation: Name;
  companyId: string | null;
  request: OperationInput<Name>;
}

export async function callOperation<Name extends OperationName>(
  { backend, connection, session }: AppServices,
  call: OperationCall<Name>,
  timeoutMs = REQUEST_TIMEOUT_MS,
): Promise<OperationResponse<Name>> {
  const { callable, access } = operations[call.operation];
  const functions = access === 'password' ? backend.passwordFunctions : backend.functions;
  const invoke = httpsCallable<OperationCall<Name>, OperationResponse<Name>>(functions, callable, {
    timeout: timeoutMs,
  });

  try {
    return (await connection.sendRequest(() => invoke(call), timeoutMs)).data;
  } catch (error) {
    if (hasErrorCode(error, 'sessionRevoked')) await session.signOut();
    throw error;
  }
}
