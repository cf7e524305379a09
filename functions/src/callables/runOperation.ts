import { DomainError, idSchema, operations, type CallableName, type OperationName } from '@vintem/domain';
import { z } from 'zod';
import type { ServerContext } from '../core/context';
import { parseInput } from '../core/parseInput';
import { authorizeCaller, type Caller } from './authorize';
import { handlers } from './handlers';

const callSchema = z.object({
  operation: z.custom<OperationName>(
    (name) => typeof name === 'string' && Object.hasOwn(operations, name),
    'expected the name of an operation',
  ),
  companyId: idSchema.nullish(),
  request: z.unknown().optional(),
});

/** Authorizes and validates a call once, for every handler. */
export async function runOperation(
  context: ServerContext,
  call: { callable: CallableName; caller: Caller | undefined; data: unknown },
): Promise<unknown> {
  const { operation, companyId, request } = parseInput(callSchema, call.data);
  const definition = operations[operation];
  if (definition.callable !== call.callable) {
    throw new DomainError('invalidRequest', {
      message: `${operation} is served by ${definition.callable}, not ${call.callable}`,
      param: 'operation',
    });
  }

  const authorizedContext = await authorizeCaller(context, {
    access: definition.access,
    caller: call.caller,
    companyId,
  });
  // TypeScript cannot correlate three lookups by one name; the Handlers type checks each handler against its definition.
  const handle = handlers[operation] as (context: ServerContext, request: unknown) => Promise<unknown>;
  const response = await handle(authorizedContext, parseInput(definition.request, request));
  context.logger.info('Operation completed', { operation, companyId: companyId ?? null });
  return definition.response.parse(response ?? null);
}
