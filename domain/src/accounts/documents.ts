import type { Language } from '../fields';

/** `users/{uid}`, created by the first verified code. */
export interface User {
  id: string;
  authId: string;
  /** The verified address. Codes go only here, whatever Firebase Authentication holds. */
  email: string;
  name: string;
  language: Language;
  companyIds: string[];
  /** Rules and callables accept only tokens whose `sessionVersion` claim equals this. */
  sessionVersion: number;
  createdAt: string;
}

/** Claims of the custom token that a verified code returns. */
export interface SessionClaims {
  codeVerified: true;
  sessionVersion: number;
}
