import type { User } from '@vintem/domain';
import { createContext, use } from 'react';

export interface Session {
  user: User;
  signOut(): Promise<void>;
  /** Opens that company's Home as soon as `user.companyIds` includes it. */
  switchCompany(companyId: string): void;
  /** Wraps an operation that revokes the current token and returns a new one, such as `changePassword`. */
  renewSession(requestSession: () => Promise<{ customToken: string }>): Promise<void>;
  /** Wraps an operation that revokes the current token, such as `deleteAccount`, and signs out after it. */
  endSession(revokeSession: () => Promise<unknown>): Promise<void>;
}

export const SessionContext = createContext<Session | null>(null);

export function useSession(): Session {
  const session = use(SessionContext);
  if (session === null) throw new Error('useSession requires a route whose access is "user" or a permission');
  return session;
}
