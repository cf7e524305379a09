import type { Company, Member, User } from '@vintem/domain';
import type { Auth } from 'firebase-admin/auth';
import type { Firestore } from 'firebase-admin/firestore';
import type { PaymentProvider } from '../provider/PaymentProvider';
import type { ServerConfig } from './config';
import type { Logger } from './logger';
import type { Mailer } from './mailer';

/** Everything that server logic takes from the outside, the clock included. */
export interface ServerContext {
  requestId: string;
  config: ServerConfig;
  firestore: Firestore;
  auth: Auth;
  provider: PaymentProvider;
  mailer: Mailer;
  logger: Logger;
  getNow: () => Date;
}

/** The caller has signed in with a password and may not have verified a code yet. */
export interface PasswordContext extends ServerContext {
  uid: string;
}

export interface UserContext extends ServerContext {
  user: User;
}

/** A member, or an API key acting with a member's reach. */
export type Actor = Pick<Member, 'id' | 'name' | 'role' | 'unitIds'>;

export interface ActorContext extends ServerContext {
  company: Company;
  actor: Actor;
}

export interface MemberContext extends ActorContext, UserContext {}
