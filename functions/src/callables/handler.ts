import type { OperationName, OperationRequest, OperationResponse, Operations } from '@vintem/domain';
import type { MemberContext, PasswordContext, ServerContext, UserContext } from '../core/context';

type ContextByAccess = { public: ServerContext; password: PasswordContext; user: UserContext };

type OperationContext<Name extends OperationName> = Operations[Name]['access'] extends keyof ContextByAccess
  ? ContextByAccess[Operations[Name]['access']]
  : MemberContext;

/** Receives an authorized caller and a validated request. A handler with nothing to answer returns void. */
export type Handler<Name extends OperationName> = (
  context: OperationContext<Name>,
  request: OperationRequest<Name>,
) => Promise<OperationResponse<Name> extends null ? void : OperationResponse<Name>>;

export type Handlers = { [Name in OperationName]: Handler<Name> };
