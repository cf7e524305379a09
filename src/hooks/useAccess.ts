import { createContext, use } from 'react';

export interface Access {
  companyId: string | null;
  /** Identifies the user, company, role and units. Data read under one key is never shown under another. */
  accessKey: string | null;
}

export const AccessContext = createContext<Access>({ companyId: null, accessKey: null });

export function useAccess(): Access {
  return use(AccessContext);
}
