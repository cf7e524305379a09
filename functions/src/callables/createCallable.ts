import { DomainError, type CallableName } from '@vintem/domain';
import { HttpsError, onCall, type CallableFunction, type CallableOptions } from 'firebase-functions/https';
import type { ServerContext } from '../core/context';
import { getErrorFields } from '../core/logger';
import { getFunctionsErrorCode } from './functionsErrorCode';
import { refuseUndecodableBodies } from './refuseUndecodableBodies';
import { runOperation } from './runOperation';

export function createCallable(
  callable: CallableName,
  createContext: () => ServerContext,
  options: CallableOptions = {},
): CallableFunction<unknown, Promise<unknown>> {
  const callableFunction = onCall(options, async ({ auth, data }) => {
    const context = createContext();
    try {
      return await runOperation(context, { callable, caller: auth, data });
    } catch (error) {
      throw toHttpsError(context, callable, error);
    }
  });
  return refuseUndecodableBodies(callableFunction);
}

function toHttpsError(context: ServerContext, callable: CallableName, error: unknown): HttpsError {
  const { requestId } = context;
  if (error instanceof DomainError) {
    const { code, param, message } = error;
    context.logger.warn('Operation refused', { callable, code, param, reason: message });
    return new HttpsError(getFunctionsErrorCode(code), message, { code, param, requestId });
  }
  context.logger.error('Operation failed', { callable, ...getErrorFields(error) });
  return new HttpsError('internal', 'Internal error', { code: 'internal', param: null, requestId });
}
