import type { ApiKey } from '@vintem/domain';
import type { ActorContext, ServerContext } from '../core/context';

export interface ApiContext extends ActorContext {
  apiKey: ApiKey;
}

export interface ApiEnvironment {
  /** `context` is set once the request is authenticated. */
  Variables: { serverContext: ServerContext; context: ApiContext };
}
